import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { RefreshControl, type ScrollView } from 'react-native-gesture-handler';

import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import type { Arrivals } from '@/hooks/useArrivals';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

import { SheetScrollView } from './SheetScrollView';
import { TimelineRow } from './TimelineRow';

interface StopTimelineProps {
  /** By `seq - 1`, as `fares`. */
  boards: ServiceBoard[];
  fares: string[];
  lineColor: string;
  arrivals: Arrivals;
  /** The stop that is highlighted, and at which the list opens. */
  focusSeq: number | undefined;
  nearest: { seq: number; distanceM: number } | undefined;
  pinnedStopId: string | null | undefined;
}

export function StopTimeline({
  boards,
  fares,
  lineColor,
  arrivals,
  focusSeq,
  nearest,
  pinnedStopId,
}: StopTimelineProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  // Where there is room, the previous stop stays in view.
  const scrollMargin = useIsShortScreen() ? 0 : metrics.rowHeight;
  const isOffsetFinal = useRef(false);

  function scrollToFocus(rowY: number): void {
    if (!isOffsetFinal.current) {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, rowY - scrollMargin), animated: false });
    }
  }

  return (
    <SheetScrollView
      ref={scrollViewRef}
      // The list follows the focused stop only until the rider touches it.
      onTouchStart={() => (isOffsetFinal.current = true)}
      refreshControl={
        <RefreshControl refreshing={arrivals.isRefreshing} onRefresh={arrivals.refresh} />
      }
      contentContainerStyle={styles.content}
    >
      {boards.map((serviceBoard, index) => {
        const seq = index + 1;
        const isFocused = seq === focusSeq;
        return (
          <View
            // A new key makes the row report its layout when it gains the focus.
            key={`${seq} ${isFocused}`}
            onLayout={isFocused ? (event) => scrollToFocus(event.nativeEvent.layout.y) : undefined}
            style={isFocused && styles.focusedRow}
          >
            <TimelineRow
              serviceBoard={serviceBoard}
              nowMs={arrivals.context.nowMs}
              fare={fares[index]}
              lineColor={lineColor}
              isFirst={seq === 1}
              isLast={seq === boards.length}
              isFocused={isFocused}
              isPinned={serviceBoard.service.stop.id === pinnedStopId}
              distanceM={seq === nearest?.seq ? nearest.distanceM : undefined}
            />
          </View>
        );
      })}
    </SheetScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: metrics.margin },
  focusedRow: { backgroundColor: colors.tint },
}));
