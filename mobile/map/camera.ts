import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapScene } from '../src/components/map/messages';
import { isInHongKong } from '../src/core/geo';

const URBAN_AREA_BOUNDS: MapScene['focusBounds'] & object = [114.08, 22.24, 114.27, 22.38];
const MAX_STREET_ZOOM = 16.3;
/** Room for a pin's height and a label's width around the focused points. */
const MARGIN_PX = { top: 36, bottom: 36, left: 44, right: 44 };
/** The smallest height to fit the points in, however large the insets are. */
const MIN_FIT_HEIGHT_PX = 48;

export function fitCamera(map: MapLibreMap, scene: MapScene, isAnimated: boolean): void {
  const top = scene.insets.top + MARGIN_PX.top;
  const bottom = scene.insets.bottom + MARGIN_PX.bottom;
  const maxPadding = Math.max(map.getContainer().clientHeight - MIN_FIT_HEIGHT_PX, 0);
  const scale = Math.min(maxPadding / (top + bottom), 1);
  map.fitBounds(scene.focusBounds ?? URBAN_AREA_BOUNDS, {
    padding: { ...MARGIN_PX, top: top * scale, bottom: bottom * scale },
    maxZoom: MAX_STREET_ZOOM,
    linear: true,
    duration: isAnimated && !scene.isMotionReduced ? 450 : 0,
  });
}

export function isCameraInHongKong(map: MapLibreMap): boolean {
  const corners = map.getBounds().toArray();
  return corners.every(([lon, lat]) => isInHongKong({ lat, lon }));
}
