import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView } from '@/components/map/MapView';
import type { MapViewProps } from '@/components/map/types';
import { createThemedStyles } from '@/theme/theme';

import { FLOATING_HEADER_HEIGHT, FloatingHeader } from './FloatingHeader';
import { MapBottomSheet, SHEET_HANDLE_HEIGHT } from './MapBottomSheet';
import { ScreenStatusBar } from './ScreenStatusBar';

const COLLAPSED_SHEET_HEIGHT = 110;
/** Leaves room for the map's attribution between the floating buttons and the expanded sheet. */
const ATTRIBUTION_HEIGHT = 18;
/** From the top of the safe area to the top of the expanded sheet. */
export const EXPANDED_SHEET_OFFSET = FLOATING_HEADER_HEIGHT + ATTRIBUTION_HEIGHT;
const INITIAL_SNAP_INDEX = 1;

interface MapSheetLayoutProps extends PropsWithChildren {
  map: Omit<MapViewProps, 'insets' | 'attributionInset' | 'style'>;
  /** Floating `RoundButton`s at the top right. */
  actions?: ReactNode;
  /** The share of the screen that the sheet covers when it opens. */
  sheetFraction?: number;
  /** The sheet opens no higher than content of this height needs. */
  contentHeight?: number;
}

/** A full-screen map under a bottom sheet. `children` use the sheet's own scrollable components. */
export function MapSheetLayout({
  map,
  actions,
  sheetFraction = 0.6,
  contentHeight = Infinity,
  children,
}: MapSheetLayoutProps): ReactNode {
  const styles = useStyles();
  const safeAreaTop = useSafeAreaInsets().top;
  const headerBottom = safeAreaTop + FLOATING_HEADER_HEIGHT;
  const [screenHeight, setScreenHeight] = useState(useWindowDimensions().height);
  const [snapIndex, setSnapIndex] = useState(INITIAL_SNAP_INDEX);
  const sheetHeight = Math.round(
    Math.min(screenHeight * sheetFraction, contentHeight + SHEET_HANDLE_HEIGHT),
  );
  const expandedHeight = screenHeight - safeAreaTop - EXPANDED_SHEET_OFFSET;
  const snapHeights = [COLLAPSED_SHEET_HEIGHT, sheetHeight, expandedHeight];

  return (
    <View
      style={styles.screen}
      // A hidden screen is laid out with a height of 0.
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height || screenHeight)}
    >
      <ScreenStatusBar />
      <MapView
        {...map}
        // The strip above the expanded sheet is too small to fit the camera in.
        insets={{ top: headerBottom, bottom: Math.min(snapHeights[snapIndex], sheetHeight) }}
        attributionInset={snapHeights[snapIndex]}
        style={StyleSheet.absoluteFill}
      />
      <FloatingHeader>{actions}</FloatingHeader>
      <MapBottomSheet
        index={INITIAL_SNAP_INDEX}
        snapPoints={snapHeights}
        keyboardBehavior="extend"
        onChange={setSnapIndex}
      >
        {children}
      </MapBottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.map.land, overflow: 'hidden' },
}));
