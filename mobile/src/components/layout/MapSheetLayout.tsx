import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView } from '@/components/map/MapView';
import type { MapViewProps } from '@/components/map/types';
import { metrics } from '@/theme/metrics';
import { createThemedStyles, useIsDarkTheme } from '@/theme/theme';

import { FLOATING_HEADER_HEIGHT, FloatingHeader } from './FloatingHeader';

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
  const isDark = useIsDarkTheme();
  const isFocused = useIsFocused();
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
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <MapView
        {...map}
        insets={{ top: headerBottom, bottom: isCollapsed ? COLLAPSED_SHEET_HEIGHT : sheetHeight }}
        style={StyleSheet.absoluteFill}
      />
      <FloatingHeader>{actions}</FloatingHeader>
      <BottomSheet
        index={1}
        snapPoints={[COLLAPSED_SHEET_HEIGHT, sheetHeight, screenHeight - headerBottom]}
        enableDynamicSizing={false}
        animateOnMount={false}
        keyboardBehavior="extend"
        // Otherwise a screen reader treats the sheet as one element and cannot reach its content.
        accessible={false}
        onChange={(snapIndex) => setIsCollapsed(snapIndex === 0)}
        backgroundStyle={styles.sheet}
        handleIndicatorStyle={styles.handle}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.map.land, overflow: 'hidden' },
  sheet: {
    borderRadius: metrics.sheetRadius,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  handle: { width: 38, backgroundColor: colors.outline },
}));
