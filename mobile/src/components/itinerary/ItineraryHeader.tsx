import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import { RoundButton } from '@/components/common/RoundButton';
import { DurationText } from '@/components/plan/DurationText';
import { listItineraryTotals } from '@/components/plan/legText';
import type { Itinerary } from '@/core/planner/types';
import { formatClockTime } from '@/core/time';
import { useNowMs } from '@/hooks/useNowMs';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';
import { formatDuration } from '@/translations/format';
import { formatDayAndTime } from '@/translations/formatDate';
import { joinDetails, joinPhrases } from '@/translations/joinText';

/** Below this window width, divided by the font scale, Share is an icon. */
const MIN_WIDTH_FOR_SHARE_LABEL = 340;

interface ShareButtonProps {
  isPreparingShare: boolean;
  onShare: () => void;
}

export function ItineraryHeader({
  itinerary,
  ...shareProps
}: ShareButtonProps & { itinerary: Itinerary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const start = formatDayAndTime(t, itinerary.startMs, useNowMs());
  const end = formatClockTime(itinerary.endMs);
  const totals = listItineraryTotals(t, itinerary);
  const label = joinPhrases(
    formatDuration(t, itinerary.durationMin),
    t('plan.timeRange', { start, end }),
    ...totals,
  );

  return (
    <View style={styles.header}>
      <View accessible role="heading" aria-label={label} style={styles.summary}>
        <View style={styles.times}>
          <DurationText minutes={itinerary.durationMin} />
          <AppText variant="row" maxFontSizeMultiplier={1.5}>
            {start} – {end}
          </AppText>
        </View>
        <AppText variant="secondary" maxFontSizeMultiplier={1.5}>
          {joinDetails(...totals)}
        </AppText>
      </View>
      <ShareButton {...shareProps} />
    </View>
  );
}

function ShareButton({ isPreparingShare, onShare }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = {
    icon: 'share-outline',
    label: t('common.share'),
    onPress: onShare,
  } as const;

  if (width / fontScale >= MIN_WIDTH_FOR_SHARE_LABEL) {
    return <PillButton {...buttonProps} isLoading={isPreparingShare} />;
  }
  return isPreparingShare ? (
    <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
  ) : (
    <RoundButton {...buttonProps} variant="tonal" />
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  summary: { flex: 1, gap: 2 },
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  spinner: { width: metrics.touchTarget, height: metrics.touchTarget },
}));
