import { Map as MapLibreMap, type MapOptions } from 'maplibre-gl';

import { addIcon } from './icons';

/** A flat, north-up map. Throws where the web view has no WebGL. */
export function createMap(options: MapOptions): MapLibreMap {
  const map = new MapLibreMap({
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    maxZoom: 18.5,
    localIdeographFontFamily: false,
    ...options,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('styleimagemissing', ({ id }) => addIcon(map, id));
  // The app's own view describes the map to screen readers.
  map.getCanvas().setAttribute('aria-hidden', 'true');
  map.getCanvas().tabIndex = -1;
  return map;
}
