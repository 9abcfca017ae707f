import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EXPANDED_SHEET_OFFSET } from '@/components/layout/MapSheetLayout';

/**
 * Scrolls at any height of a `MapSheetLayout`'s sheet, which the content above it still drags.
 * The sheet's own scroll view stays at its top until the sheet is fully open, so it cannot open at a row.
 */
export function SheetScrollView(props: ScrollViewProps & { ref: Ref<ScrollView> }): ReactNode {
  const { animatedPosition } = useBottomSheet();
  const expandedPosition = useSafeAreaInsets().top + EXPANDED_SHEET_OFFSET;
  const visibleAreaStyle = useAnimatedStyle(() => ({
    marginBottom: Math.max(0, animatedPosition.value - expandedPosition),
  }));
  return (
    <Animated.View style={[styles.area, visibleAreaStyle]}>
      <ScrollView {...props} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
