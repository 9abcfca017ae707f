import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { FeedUpdateState } from '@/hooks/useFeedUpdate';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

/** The share of the feed's bytes that has arrived. */
export function FeedProgress({ state }: { state: FeedUpdateState }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDownloading = state.status === 'downloading';
  const percent = isDownloading ? Math.floor(state.fraction * 100) : 0;
  const downloadPhase = percent < 100 ? 'downloading' : 'installing';

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('settings.update.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="secondary" style={styles.caption}>
        {t(`settings.update.${isDownloading ? downloadPhase : 'checking'}`, { percent })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 8, justifyContent: 'center', minHeight: metrics.touchTarget },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.tint, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: 4, backgroundColor: colors.brand },
  caption: { fontVariant: ['tabular-nums'] },
}));
