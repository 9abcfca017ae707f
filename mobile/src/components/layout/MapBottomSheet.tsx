import BottomSheet, {
  BottomSheetHandle,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

/** The sheet over a map. The library's own parts would be read out in English in any language. */
export function MapBottomSheet({ backgroundStyle, ...sheetProps }: BottomSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheet
      enableDynamicSizing={false}
      animateOnMount={false}
      // Otherwise a screen reader treats the sheet as one element and cannot reach its content.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backgroundComponent={SheetBackground}
      backgroundStyle={[styles.background, backgroundStyle]}
      handleComponent={SheetHandle}
      handleIndicatorStyle={styles.handle}
      {...sheetProps}
    />
  );
}

function SheetBackground({ pointerEvents, style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, { pointerEvents }]} />;
}

function SheetHandle(props: BottomSheetHandleProps): ReactNode {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: metrics.sheetRadius,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  handle: { width: 38, backgroundColor: colors.outline },
}));
