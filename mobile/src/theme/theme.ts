/** The theme that react-native-paper carries to every component. */
import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';
import { FONT_FAMILY } from './metrics';

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.brand,
      onPrimary: colors.onBrand,
      primaryContainer: colors.tint,
      onPrimaryContainer: colors.brand,
      secondaryContainer: colors.tint,
      onSecondaryContainer: colors.brand,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      inversePrimary: colors.tint,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: { ...baseTheme.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}

export const lightTheme = createPaperTheme(MD3LightTheme, lightColors);
export const darkTheme = createPaperTheme(MD3DarkTheme, darkColors);

export function useIsDarkTheme(): boolean {
  return useTheme().dark;
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
