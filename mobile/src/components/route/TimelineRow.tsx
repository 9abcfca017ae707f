import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ArrivalRow } from '@/components/transit/ArrivalRow';
import {
  describeBoard,
  formatArrivalNotes,
  formatOtherDestination,
} from '@/components/transit/arrivalText';
import { getPublicCode } from '@/components/transit/stopText';
import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import { useLanguage } from '@/hooks/useLanguage';
import { openStop } from '@/navigation/navigate';
import { createThemedStyles, useColors } from '@/theme/theme';
import { formatDistance } from '@/translations/format';
import { joinDetails, joinPhrases } from '@/translations/joinText';

interface TimelineRowProps {
  serviceBoard: ServiceBoard;
  nowMs: number;
  fare: string;
  lineColor: string;
  isFirst: boolean;
  isLast: boolean;
  isFocused: boolean;
  isPinned: boolean;
  /** Set for the stop nearest to the rider. */
  distanceM: number | undefined;
}

/** A route has up to 100 rows and rebuilds their boards on each clock tick, mostly unchanged. */
export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps): ReactNode {
  const { serviceBoard, nowMs, fare, isFirst, isLast, isFocused, isPinned, distanceM } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const { stop, pattern } = serviceBoard.service;
  const details = joinDetails(
    distanceM !== undefined &&
      t('transit.route.nearest', { distance: formatDistance(t, distanceM) }),
    getPublicCode(stop),
    formatOtherDestination(t, language, serviceBoard, pattern.destination),
    formatArrivalNotes(t, language, serviceBoard),
    isLast ? t('transit.route.terminus') : fare,
  );
  const isRealtime = serviceBoard.board.arrivals.at(0)?.source === 'realtime';

  return (
    <ArrivalRow
      aria-selected={isFocused}
      leading={<TimelineNode {...props} />}
      title={
        <>
          {isPinned && <Icon name="star" size={14} color={colors.star} />}
          {isPinned && ' '}
          {stop.name[language]}
        </>
      }
      subtitle={details}
      hasLongSubtitle={distanceM !== undefined}
      serviceBoard={isLast ? undefined : serviceBoard}
      // Three clock times on every row would crowd the list.
      maxArrivalCount={isRealtime || isFocused || isFirst ? undefined : 1}
      nowMs={nowMs}
      label={joinPhrases(
        stop.name[language],
        isPinned && t('transit.route.pinnedStop'),
        details,
        !isLast && describeBoard(t, serviceBoard, nowMs),
      )}
      onPress={() => openStop(stop.id)}
    />
  );
}, isEqual);

function TimelineNode({ lineColor, isFirst, isLast, isFocused }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const lineStyle = { backgroundColor: lineColor };
  return (
    <View style={styles.node}>
      <View style={[styles.line, !isFirst && lineStyle]} />
      <View style={[styles.line, !isLast && lineStyle]} />
      <View
        style={[
          styles.ring,
          { borderColor: lineColor },
          (isFirst || isLast) && lineStyle,
          isFocused && styles.focusedRing,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  node: { width: 24, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  line: { flex: 1, width: 4 },
  ring: {
    position: 'absolute',
    width: 14,
    height: 14,
    borderRadius: 11,
    borderWidth: 3,
    backgroundColor: colors.card,
  },
  focusedRing: { width: 22, height: 22, borderWidth: 5 },
}));
