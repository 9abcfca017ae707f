import type { Map as MapLibreMap } from 'maplibre-gl';

import type { MapScene } from '../src/components/map/messages';
import { isInHongKong } from '../src/core/geo';

const URBAN_AREA_BOUNDS: MapScene['focusBounds'] & object = [114.08, 22.24, 114.27, 22.38];
const MAX_STREET_ZOOM = 16.3;
/** Room around the focused points for a pin, its label and the attribution. */
const MARGIN_PX = { top: 36, bottom: 50, left: 44, right: 44 };
/** The smallest height to fit the points in, however large the insets are. */
const MIN_FIT_HEIGHT_PX = 80;

export function fitCamera(map: MapLibreMap, scene: MapScene, isAnimated: boolean): void {
  const heightPx = map.getContainer().clientHeight;
  const sheetPx = Math.max(Math.min(scene.insets.bottom, heightPx - MIN_FIT_HEIGHT_PX), 0);
  const topPx = scene.insets.top + MARGIN_PX.top;
  // On a small screen the margins and the top inset shrink, since only the sheet is opaque.
  const availablePx = Math.max(heightPx - sheetPx - MIN_FIT_HEIGHT_PX, 0);
  const marginScale = Math.min(availablePx / (topPx + MARGIN_PX.bottom), 1);
  map.fitBounds(scene.focusBounds ?? URBAN_AREA_BOUNDS, {
    padding: {
      ...MARGIN_PX,
      top: topPx * marginScale,
      bottom: sheetPx + MARGIN_PX.bottom * marginScale,
    },
    maxZoom: MAX_STREET_ZOOM,
    linear: true,
    duration: isAnimated && !scene.isMotionReduced ? 450 : 0,
  });
}

export function isCameraInHongKong(map: MapLibreMap): boolean {
  const corners = map.getBounds().toArray();
  return corners.every(([lon, lat]) => isInHongKong({ lat, lon }));
}
