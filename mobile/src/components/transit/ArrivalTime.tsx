import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import type { Arrival } from '@/core/arrivals/types';
import { formatClockTime } from '@/core/time';
import { useColors } from '@/theme/theme';

import {
  formatLaterArrivals,
  formatNextRun,
  formatStatus,
  isShownAsScheduled,
} from './arrivalText';

interface ArrivalTimeProps extends ServiceBoard {
  nowMs: number;
  /** Includes the arrival in the headline. Defaults to all of the board's. */
  maxArrivalCount?: number;
}

/** The next arrival above its caption. The enclosing row carries the label (`describeBoard`). */
export function ArrivalTime(props: ArrivalTimeProps): ReactNode {
  return (
    <View style={styles.column}>
      <ArrivalHeadline service={props.service} board={props.board} />
      <ArrivalCaption {...props} />
    </View>
  );
}

/** A countdown, a clock time, or why no vehicle is coming. */
export function ArrivalHeadline({ service, board }: ServiceBoard): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const arrival = board.arrivals.at(0);

  if (!arrival) {
    const color = board.status.kind === 'suspended' ? colors.danger : colors.secondaryText;
    return (
      <AppText variant="label" color={color} style={styles.status}>
        {formatStatus(t, board.status, service.route.mode)}
      </AppText>
    );
  }
  if (arrival.hasDeparted) {
    return (
      <AppText color={colors.secondaryText} style={styles.word}>
        {t('transit.arrivals.departed')}
      </AppText>
    );
  }
  if (arrival.source === 'scheduled') {
    return <AppText variant="time">{formatClockTime(arrival.etaMs)}</AppText>;
  }
  return <Countdown arrival={arrival} />;
}

/** The label "scheduled", the later arrivals, or when the service next runs. */
export function ArrivalCaption({
  board: { arrivals, status },
  nowMs,
  maxArrivalCount = arrivals.length,
}: ArrivalTimeProps): ReactNode {
  const { t } = useTranslation();
  const first = arrivals.at(0);
  const isScheduled = first !== undefined && isShownAsScheduled(first);
  // After "Departed", the following vehicle is what the rider waits for.
  const shownCount = first?.hasDeparted ? Math.max(2, maxArrivalCount) : maxArrivalCount;
  const text = first
    ? formatLaterArrivals(t, arrivals.slice(0, shownCount))
    : formatNextRun(t, status, nowMs);

  if (!isScheduled && text === '') {
    return null;
  }
  return (
    <AppText variant="secondary" style={styles.caption}>
      {isScheduled && t('transit.arrivals.scheduled')}
      {isScheduled && text !== '' && ' · '}
      {text}
    </AppText>
  );
}

function Countdown({ arrival }: { arrival: Arrival }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isStale = arrival.staleMinutes !== null;
  const color = isStale ? colors.secondaryText : colors.realtime;
  return (
    <View style={styles.countdown}>
      <Icon name={isStale ? 'time-outline' : 'radio-outline'} size={15} color={color} />
      {arrival.minutes === 0 ? (
        <AppText color={color} style={styles.word}>
          {t('transit.arrivals.due')}
        </AppText>
      ) : (
        <AppText variant="time" color={color}>
          {arrival.minutes}
          <AppText variant="secondary"> {t('common.minuteUnit')}</AppText>
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  word: { fontSize: 17, lineHeight: 26, fontWeight: '700' },
  status: { fontSize: 13, fontWeight: '500' },
  caption: { fontVariant: ['tabular-nums'] },
});
