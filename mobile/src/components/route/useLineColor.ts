import type { Route } from '@/core/timetable/types';
import { getContrastRatio, getLiveryColors } from '@/theme/liveries';
import { useColors, useIsDarkTheme } from '@/theme/theme';

const MIN_CONTRAST_ON_DARK = 2.2;

/** The operator's colour, or the mode's where a dark livery would vanish in the dark theme. */
export function useLineColor(route: Route): string {
  const colors = useColors();
  const [livery] = getLiveryColors(route);
  const isTooDark =
    useIsDarkTheme() && getContrastRatio(livery, colors.card) < MIN_CONTRAST_ON_DARK;
  return isTooDark ? colors.mode[route.mode] : livery;
}
