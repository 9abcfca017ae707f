import type { MapLine, MapMarker } from '@/components/map/types';
import type { Coordinate } from '@/core/geo';
import { isRideLeg, type Journey } from '@/core/journey';
import type { Language } from '@/core/language';
import type { Itinerary } from '@/core/planner/types';
import type { Colors } from '@/theme/colors';

export const DESTINATION_MARKER_ID = 'destination';

interface ItineraryMap {
  focus: Coordinate[];
  lines: MapLine[];
  markers: MapMarker[];
}

/** Each leg in its mode's colour, a ring where the rider boards or alights, and the two ends. */
export function createItineraryMap(
  { from, to }: Journey,
  { legs }: Itinerary,
  colors: Colors,
  language: Language,
): ItineraryMap {
  const stopMarkers = legs.filter(isRideLeg).flatMap((leg, legIndex) =>
    [leg.fromStop, leg.toStop].map(({ id, lat, lon }): MapMarker => ({
      id: `${legIndex} ${id}`,
      kind: 'stop',
      color: colors.mode[leg.mode],
      lat,
      lon,
    })),
  );
  return {
    focus: [from, to, ...legs.flatMap((leg) => leg.polyline.map(([lat, lon]) => ({ lat, lon })))],
    lines: legs.map(({ polyline, mode }) => ({
      polyline,
      color: colors.mode[mode],
      isDotted: mode === 'walk',
    })),
    markers: [
      { id: 'origin', kind: 'dot', color: colors.brand, lat: from.lat, lon: from.lon },
      ...stopMarkers,
      {
        id: DESTINATION_MARKER_ID,
        kind: 'pin',
        color: colors.danger,
        label: to.label[language],
        lat: to.lat,
        lon: to.lon,
      },
    ],
  };
}
