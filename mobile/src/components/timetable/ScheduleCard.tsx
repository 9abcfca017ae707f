import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { formatHeadway } from '@/components/transit/routeText';
import type { HeadwayRange } from '@/core/timetable/servicePeriods';
import { findCurrentPeriod, type DaySchedule } from '@/core/timetable/weeklySchedule';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useColors } from '@/theme/theme';
import { joinPhrases } from '@/translations/joinText';

import { formatServiceTime, formatServiceTimeRange } from './serviceTimeText';

interface ScheduleCardProps {
  schedule: DaySchedule;
  /** The time of the service day, if the schedule is the one in force. */
  nowSeconds: number | undefined;
}

/** The first and last departure, then each period. */
export function ScheduleCard({ schedule, nowSeconds }: ScheduleCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { periods, firstSeconds, lastSeconds } = schedule;
  const currentPeriod =
    nowSeconds === undefined ? undefined : findCurrentPeriod(periods, nowSeconds);
  const nextSeconds = currentPeriod?.departures.find((seconds) => seconds >= (nowSeconds ?? 0));

  return (
    <Card>
      <View style={styles.summary}>
        <LabelledTime label={t('transit.timetable.first')} seconds={firstSeconds} />
        <LabelledTime label={t('transit.timetable.last')} seconds={lastSeconds} />
      </View>
      {periods.map((period) =>
        period.headway ? (
          <HeadwayRow
            key={period.departures[0]}
            departures={period.departures}
            headway={period.headway}
            isCurrent={period === currentPeriod}
          />
        ) : (
          <View key={period.departures[0]} style={[styles.row, styles.times]}>
            {period.departures[0] < firstSeconds && (
              <AppText variant="secondary">{t('transit.timetable.earlyHours')}</AppText>
            )}
            {period.departures.map((seconds) => (
              <DepartureTime key={seconds} seconds={seconds} isNext={seconds === nextSeconds} />
            ))}
          </View>
        ),
      )}
    </Card>
  );
}

function LabelledTime({ label, seconds }: { label: string; seconds: number }): ReactNode {
  const styles = useStyles();
  const time = formatServiceTime(seconds);
  return (
    <View accessible aria-label={joinPhrases(label, time)} style={styles.labelledTime}>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="time">{time}</AppText>
    </View>
  );
}

interface HeadwayRowProps {
  departures: number[];
  headway: HeadwayRange;
  isCurrent: boolean;
}

function HeadwayRow({ departures, headway, isCurrent }: HeadwayRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const timeRange = formatServiceTimeRange(departures[0], departures[departures.length - 1]);
  const nowLabel = t('transit.timetable.now');
  return (
    <View
      accessible
      aria-label={joinPhrases(timeRange, formatHeadway(t, headway), isCurrent && nowLabel)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <AppText variant="row" style={styles.figures}>
        {timeRange}
      </AppText>
      {isCurrent && (
        <AppText variant="caption" color={colors.onBrand} style={styles.nowTag}>
          {nowLabel}
        </AppText>
      )}
      <AppText color={isCurrent ? colors.brand : colors.secondaryText} style={styles.headway}>
        {formatHeadway(t, headway)}
      </AppText>
    </View>
  );
}

function DepartureTime({ seconds, isNext }: { seconds: number; isNext: boolean }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const time = formatServiceTime(seconds);
  return (
    <AppText
      aria-label={joinPhrases(time, isNext && t('transit.timetable.next'))}
      color={isNext ? colors.onBrand : colors.text}
      style={[styles.figures, styles.time, isNext && styles.nextTime]}
    >
      {time}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { flexDirection: 'row', padding: metrics.margin },
  labelledTime: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: metrics.margin,
    paddingVertical: 13,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  currentRow: { backgroundColor: colors.tint },
  figures: { fontVariant: ['tabular-nums'] },
  nowTag: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 9,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  headway: { flexGrow: 1, fontWeight: '500', textAlign: 'right' },
  times: { columnGap: 6, rowGap: 6, paddingVertical: 10 },
  time: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.field,
    fontWeight: '500',
    overflow: 'hidden',
  },
  nextTime: { backgroundColor: colors.brand, fontWeight: '700' },
}));
