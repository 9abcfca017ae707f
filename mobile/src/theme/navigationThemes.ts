/** The navigators paint these backgrounds behind their screens, for example during a transition. */
import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';

import { darkColors, lightColors, type Colors } from './colors';

function createNavigationTheme(baseTheme: Theme, { background, card }: Colors): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card } };
}

export const lightNavigationTheme = createNavigationTheme(DefaultTheme, lightColors);
export const darkNavigationTheme = createNavigationTheme(DarkTheme, darkColors);
