import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import type { IconName } from '@/components/common/Icon';
import { useLanguage } from '@/hooks/useLanguage';
import { connectQueriesToDevice, createQueryClient } from '@/query/client';
import { useSettingsStore } from '@/stores/settingsStore';
import { darkNavigationTheme, lightNavigationTheme } from '@/theme/navigationThemes';
import { darkTheme, lightTheme } from '@/theme/theme';
import { i18n } from '@/translations/i18n';

/** Makes react-native-paper's `icon` props take Ionicons names. */
const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <Ionicons name={name as IconName} size={size} color={color} aria-hidden />
  ),
};

/** Theme, language, gestures and server state. */
export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const language = useLanguage();
  const systemTheme = useColorScheme();
  const chosenTheme = useSettingsStore((settings) => settings.theme);
  const isDark = (chosenTheme === 'system' ? systemTheme : chosenTheme) === 'dark';

  useEffect(() => connectQueriesToDevice(), []);
  useEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={isDark ? darkTheme : lightTheme} settings={paperSettings}>
            <ThemeProvider value={isDark ? darkNavigationTheme : lightNavigationTheme}>
              {children}
            </ThemeProvider>
          </PaperProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
