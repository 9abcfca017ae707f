import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useIsDarkTheme } from '@/theme/theme';

/** Styles the status bar while its screen is focused. `isOverDark` is for a band or a photo. */
export function ScreenStatusBar({ isOverDark = false }: { isOverDark?: boolean }): ReactNode {
  const isDarkTheme = useIsDarkTheme();
  return useIsFocused() && <StatusBar style={isOverDark || isDarkTheme ? 'light' : 'dark'} />;
}
