import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { RefreshControl, type ScrollView } from 'react-native-gesture-handler';

import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import { getDayNumber, getDayStartMs } from '@/core/time';
import type { Arrivals } from '@/hooks/useArrivals';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const isShortScreen = useIsShortScreen();
  // Where there is room, the previous stop stays in view.
  const scrollMargin = useIsLargeText() || isShortScreen ? 0 : metrics.rowHeight;
  const focusOffset = useRef(0);
  const hasBeenTouched = useRef(false);
  // A row needs only the date, to say "tomorrow".
  const dayStartMs = getDayStartMs(getDayNumber(arrivals.context.nowMs));
  const focusIndex = (focusSeq ?? 1) - 1;

  /** Runs after every layout until the first touch, because the sheet sizes the list late. */
  function scrollToFocusedRow(): void {
    if (!hasBeenTouched.current) {
      const y = Math.max(0, focusOffset.current - scrollMargin);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
  }

  const rows = boards.map((serviceBoard, index) => {
    const seq = index + 1;
    return (
      <View key={seq} style={seq === focusSeq && styles.focusedRow}>
        <TimelineRow
          serviceBoard={serviceBoard}
          nowMs={dayStartMs}
          fare={fares[index]}
          lineColor={lineColor}
          isFirst={seq === 1}
          isLast={seq === boards.length}
          isFocused={seq === focusSeq}
          isPinned={serviceBoard.service.stop.id === pinnedStopId}
          distanceM={seq === nearest?.seq ? nearest.distanceM : undefined}
        />
      </View>
    );
  });

  return (
    <SheetScrollView
      ref={scrollViewRef}
      onLayout={scrollToFocusedRow}
      onContentSizeChange={scrollToFocusedRow}
      onTouchStart={() => (hasBeenTouched.current = true)}
      refreshControl={
        <RefreshControl refreshing={arrivals.isRefreshing} onRefresh={arrivals.refresh} />
      }
      contentContainerStyle={styles.content}
    >
      <View
        onLayout={({ nativeEvent }) => {
          focusOffset.current = nativeEvent.layout.height;
          scrollToFocusedRow();
        }}
      >
        {rows.slice(0, focusIndex)}
      </View>
      {rows.slice(focusIndex)}
    </SheetScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: metrics.margin },
  focusedRow: { backgroundColor: colors.tint },
}));
