import BottomSheet, {
  useBottomSheet,
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { metrics } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/theme';

export const SHEET_HANDLE_HEIGHT = 24;
const SNAP_POINT_COUNT = 3;

/** A sheet of three heights over a map. The library's own parts have English-only labels. */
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
      {...sheetProps}
    />
  );
}

function SheetBackground({ pointerEvents, style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, { pointerEvents }]} />;
}

/** The content scrolls only at full height, which a screen reader cannot reach by dragging. */
function SheetHandle(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Pressable
      accessibilityRole="button"
      // This Pressable ignores a drag. Its native view does not read `aria-label`.
      accessibilityLabel={t('map.resizeSheet')}
      onPress={() => snapToIndex((Math.round(animatedIndex.get()) + 1) % SNAP_POINT_COUNT)}
      style={styles.handle}
    >
      <View style={styles.indicator} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: metrics.sheetRadius,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: { width: 38, height: 4, borderRadius: 2, backgroundColor: colors.outline },
}));
