import type { Map as MapLibreMap, Point } from 'maplibre-gl';

/** Half of a touch target. */
const TAP_RADIUS_PX = 22;
const MARKER_LAYER_IDS = ['stops', 'dots', 'clusters', 'pins', 'marker-labels'];

/** The id of the marker nearest to a tap, among those whose shape or label is in the touch target. */
export function findTappedMarkerId(map: MapLibreMap, tap: Point): string | undefined {
  const features = map.queryRenderedFeatures(
    [
      [tap.x - TAP_RADIUS_PX, tap.y - TAP_RADIUS_PX],
      [tap.x + TAP_RADIUS_PX, tap.y + TAP_RADIUS_PX],
    ],
    { layers: MARKER_LAYER_IDS },
  );
  const candidates = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point') {
      return [];
    }
    const [lon, lat] = geometry.coordinates;
    return { markerId: String(properties.markerId), distancePx: map.project([lon, lat]).dist(tap) };
  });
  // The sort is stable and the features come top first, so a pin precedes the stop beneath it.
  return candidates.sort((first, second) => first.distancePx - second.distancePx)[0]?.markerId;
}
