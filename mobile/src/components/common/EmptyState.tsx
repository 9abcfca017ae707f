import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { PillButton } from './PillButton';
import { SkylineIllustration } from './SkylineIllustration';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** Fills a list that is empty, failed, offline or lacks a permission. Put it in a scroll view. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      <View style={isShortScreen && styles.smallIllustration}>
        <SkylineIllustration icon={icon} />
      </View>
      <AppText variant="heading" role="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message && (
        <AppText color={colors.secondaryText} style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <PillButton label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingHorizontal: 20, paddingVertical: 28 },
  // Keeps the action in view on a small phone.
  smallIllustration: { marginTop: -42, marginBottom: -26, transform: [{ scale: 0.62 }] },
  text: { maxWidth: 320, textAlign: 'center' },
  title: { marginTop: 10 },
  action: { marginTop: 12, paddingHorizontal: 24 },
});
