import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import {
  formatWeekMinute,
  getOpeningStatus,
  getWeekdayOfMinute,
  getWeekMinute,
  groupIntervalsByWeekday,
  MINUTES_PER_DAY,
} from '@/core/places/openingHours';
import type { OpeningInterval, PlaceDetail } from '@/core/places/types';
import { useNowMs } from '@/hooks/useNowMs';
import { useColors } from '@/theme/theme';
import { formatWeekday } from '@/translations/formatDate';
import { joinPhrases } from '@/translations/joinText';

import { formatOpeningStatus } from '../placeText';
import { FactRow } from './FactRow';

/** Whether the place is open now, expandable to its weekly hours. Empty when the hours are unknown. */
export function OpeningHours({ place }: { place: PlaceDetail }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const nowMs = useNowMs();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!place.openingIntervals) {
    return (
      place.hours && (
        <FactRow icon="time-outline">
          <AppText selectable>{place.hours.join('\n')}</AppText>
        </FactRow>
      )
    );
  }

  const status = getOpeningStatus(place, nowMs);
  const opening = status && formatOpeningStatus(t, colors, status);
  const title = t('places.hours.title');
  return (
    <>
      <FactRow
        icon="time-outline"
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        button={{
          'aria-label': joinPhrases(title, opening?.state, opening?.change),
          'aria-expanded': isExpanded,
          onPress: () => setIsExpanded(!isExpanded),
        }}
      >
        <AppText>
          <AppText color={opening?.color} style={styles.emphasis}>
            {opening?.state ?? title}
          </AppText>
          {opening?.change && ` · ${opening.change}`}
        </AppText>
      </FactRow>
      {isExpanded && (
        <Week intervals={place.openingIntervals} nowMinute={getWeekMinute(place.timeZone, nowMs)} />
      )}
    </>
  );
}

interface WeekProps {
  intervals: OpeningInterval[];
  nowMinute: number | null;
}

function Week({ intervals, nowMinute }: WeekProps): ReactNode {
  const { t } = useTranslation();

  function formatInterval({ startMinute, endMinute }: OpeningInterval): string {
    return endMinute - startMinute === MINUTES_PER_DAY
      ? t('places.hours.alwaysOpen')
      : `${formatWeekMinute(startMinute)} – ${formatWeekMinute(endMinute)}`;
  }

  return (
    <View style={styles.week}>
      {groupIntervalsByWeekday(intervals).map((dayIntervals, weekdayIndex) => {
        const isToday = nowMinute !== null && getWeekdayOfMinute(nowMinute) === weekdayIndex;
        const day = formatWeekday(t, weekdayIndex);
        const hours = dayIntervals.map(formatInterval).join('\n') || t('places.hours.closedAllDay');
        return (
          <View key={day} accessible aria-label={joinPhrases(day, hours)} style={styles.day}>
            <AppText style={isToday && styles.emphasis}>{day}</AppText>
            <AppText style={[styles.hours, isToday && styles.emphasis]}>{hours}</AppText>
          </View>
        );
      })}
      <AppText variant="secondary">{t('places.hours.note')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  emphasis: { fontWeight: '600' },
  week: { gap: 6, paddingLeft: 52, paddingRight: 18, paddingBottom: 14 },
  day: { flexDirection: 'row', gap: 12 },
  hours: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
