import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Touchable } from '@/components/common/Touchable';
import { hasLastDeparture } from '@/core/journey';
import type { Itinerary } from '@/core/planner/types';
import { formatClockTime } from '@/core/time';
import { useLanguage } from '@/hooks/useLanguage';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';
import { formatDuration } from '@/translations/format';
import { joinDetails, joinPhrases } from '@/translations/joinText';

import { DurationText } from './DurationText';
import { LegChips } from './LegChips';
import { formatLegBriefly, listItineraryTotals } from './legText';

export const ITINERARY_CARD_HEIGHT = 110;

interface ItineraryCardProps {
  itinerary: Itinerary;
  /** The first ride has left. */
  hasDeparted: boolean;
  onPress: () => void;
}

export function ItineraryCard({ itinerary, hasDeparted, onPress }: ItineraryCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const language = useLanguage();
  const start = formatClockTime(itinerary.startMs);
  const end = formatClockTime(itinerary.endMs);
  const totals = listItineraryTotals(t, itinerary);
  const tags = hasDeparted
    ? [t('plan.departed')]
    : itinerary.tags.map((tag) => t(`plan.tags.${tag}`));
  const warning = hasLastDeparture(itinerary) && t('plan.lastDeparture');
  const label = joinPhrases(
    t('plan.timeRange', { start, end }),
    formatDuration(t, itinerary.durationMin),
    ...tags,
    ...itinerary.legs.map((leg) => formatLegBriefly(t, leg, language)),
    ...totals,
    warning,
  );
  const tagChips = tags.map((tag) => (
    <AppText
      key={tag}
      variant="caption"
      color={hasDeparted ? colors.danger : colors.brand}
      maxFontSizeMultiplier={1.5}
      style={[styles.tag, hasDeparted && styles.departedTag]}
    >
      {tag}
    </AppText>
  ));

  return (
    <Card>
      <Touchable aria-label={label} onPress={onPress} style={styles.content}>
        <View style={styles.header}>
          <View style={styles.timesAndTag}>
            <AppText variant="row" maxFontSizeMultiplier={1.5} style={styles.times}>
              {start} – {end}
            </AppText>
            {tags.length === 1 && tagChips}
          </View>
          <DurationText minutes={itinerary.durationMin} />
        </View>
        {tags.length > 1 && <View style={styles.tags}>{tagChips}</View>}
        <LegChips legs={itinerary.legs} />
        <AppText variant="secondary">{joinDetails(...totals)}</AppText>
        {warning && <Notice severity="warning" icon="moon" message={warning} />}
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 8, paddingHorizontal: metrics.margin, paddingVertical: 12 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  timesAndTag: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingTop: 3,
  },
  times: { fontWeight: '700' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: -3 },
  tag: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  departedTag: { backgroundColor: colors.dangerTint },
}));
