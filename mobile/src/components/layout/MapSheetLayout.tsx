import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView } from '@/components/map/MapView';
import type { MapViewProps } from '@/components/map/types';
import { createThemedStyles } from '@/theme/theme';

import { FLOATING_HEADER_HEIGHT, FloatingHeader } from './FloatingHeader';
import { MapBottomSheet } from './MapBottomSheet';
import { ScreenStatusBar } from './ScreenStatusBar';

const COLLAPSED_SHEET_HEIGHT = 110;

interface MapSheetLayoutProps extends PropsWithChildren {
  map: Omit<MapViewProps, 'insets' | 'style'>;
  /** Floating `RoundButton`s at the top right. */
  actions?: ReactNode;
  /** The share of the screen that the sheet covers when it opens. */
  sheetFraction?: number;
}

/** A full-screen map under a bottom sheet. `children` use the sheet's own scrollable components. */
export function MapSheetLayout({
  map,
  actions,
  sheetFraction = 0.6,
  children,
}: MapSheetLayoutProps): ReactNode {
  const styles = useStyles();
  const headerBottom = useSafeAreaInsets().top + FLOATING_HEADER_HEIGHT;
  const [screenHeight, setScreenHeight] = useState(useWindowDimensions().height);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const sheetHeight = Math.round(screenHeight * sheetFraction);

  return (
    <View
      style={styles.screen}
      // A hidden screen is laid out with a height of 0.
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height || screenHeight)}
    >
      <ScreenStatusBar />
      <MapView
        {...map}
        insets={{ top: headerBottom, bottom: isCollapsed ? COLLAPSED_SHEET_HEIGHT : sheetHeight }}
        style={StyleSheet.absoluteFill}
      />
      <FloatingHeader>{actions}</FloatingHeader>
      <MapBottomSheet
        index={1}
        snapPoints={[COLLAPSED_SHEET_HEIGHT, sheetHeight, screenHeight - headerBottom]}
        keyboardBehavior="extend"
        onChange={(snapIndex) => setIsCollapsed(snapIndex === 0)}
      >
        {children}
      </MapBottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.map.land, overflow: 'hidden' },
}));
