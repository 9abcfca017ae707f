import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinate } from '@/core/geo';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/services/ServicesContext';
import { useColors } from '@/theme/theme';

import type { MapScene } from './messages';
import type { MapViewProps } from './types';

function getBounds(points: Coordinate[]): MapScene['focusBounds'] {
  if (points.length === 0) {
    return null;
  }
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

export function useMapScene(props: MapViewProps): MapScene {
  return {
    colors: useColors().map,
    language: useLanguage(),
    hasArchive: useServices().mapArchive !== null,
    isMotionReduced: useReducedMotion(),
    focusBounds: getBounds(props.focus),
    insets: props.insets ?? { top: 0, bottom: 0 },
    lines: props.lines ?? [],
    markers: props.markers ?? [],
    circle: props.circle ?? null,
    userPosition: props.userPosition ?? null,
  };
}
