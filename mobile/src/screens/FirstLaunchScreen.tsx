import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { FeedProgress } from '@/components/settings/FeedProgress';
import { useFeedUpdate } from '@/hooks/useFeedUpdate';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';

/** Continues the splash screen until the first timetable is installed. */
export function FirstLaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { state, startUpdate } = useFeedUpdate();
  const hasFailed = state.status === 'failed';

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="light" />
      <View style={[styles.brand, { marginTop: insets.top }]}>
        <Image source={require('../../assets/images/splash.png')} style={styles.logo} aria-hidden />
        <AppText
          variant="title"
          color={colors.onBand}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {t('common.appName')}
        </AppText>
        <AppText color={colors.onBandSecondary} maxFontSizeMultiplier={1.3}>
          {t('settings.firstLaunch.tagline')}
        </AppText>
      </View>
      <View style={[styles.sheet, { paddingBottom: insets.bottom + 24 }]}>
        <View aria-live="polite" style={styles.text}>
          <AppText variant="heading" role="heading">
            {t(hasFailed ? 'settings.firstLaunch.failedTitle' : 'settings.firstLaunch.title')}
          </AppText>
          <AppText color={colors.secondaryText}>
            {t(
              hasFailed
                ? `settings.update.failure.${state.failure}`
                : 'settings.firstLaunch.message',
            )}
          </AppText>
        </View>
        {hasFailed ? (
          <PillButton icon="refresh" label={t('common.retry')} onPress={startUpdate} />
        ) : (
          <FeedProgress state={state} />
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.band },
  content: { flexGrow: 1 },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 24 },
  logo: { width: 170, height: 170 },
  name: { fontSize: 32, lineHeight: 40 },
  sheet: {
    gap: 18,
    padding: 24,
    borderTopLeftRadius: metrics.sheetRadius,
    borderTopRightRadius: metrics.sheetRadius,
    backgroundColor: colors.card,
  },
  text: { gap: 6 },
}));
