import type { Route } from '@/core/timetable/types';
import { darkenColor, getContrastRatio, getLiveryColors } from '@/theme/liveries';
import { useColors, useIsDarkTheme } from '@/theme/theme';

const MIN_LINE_CONTRAST = 2.2;

/** The operator's colour. If that is too faint, a darker shade, or the mode's in the dark theme. */
export function useLineColor(route: Route): string {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const [livery] = getLiveryColors(route);
  if (getContrastRatio(livery, colors.card) >= MIN_LINE_CONTRAST) {
    return livery;
  }
  return isDarkTheme ? colors.mode[route.mode] : darkenColor(livery);
}
