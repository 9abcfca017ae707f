import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker, MapViewProps } from '@/components/map/types';
import { getRouteName } from '@/components/transit/routeText';
import { getPatternStops } from '@/core/timetable/patterns';
import { getPatternPolyline } from '@/core/timetable/shapes';
import type { Pattern } from '@/core/timetable/types';
import { useLanguage } from '@/hooks/useLanguage';
import { useTimetable } from '@/hooks/useTimetable';
import { openStop } from '@/navigation/navigate';

/** On each side of the focused stop. */
const ADJACENT_STOP_COUNT = 1;

/** The line and its stops. The camera fits the stops around `focusSeq`, or else the whole line. */
export function useRouteMap(pattern: Pattern, color: string, focusSeq?: number): MapViewProps {
  const { t } = useTranslation();
  const language = useLanguage();
  const timetable = useTimetable();

  return useMemo(() => {
    const route = timetable.routes[pattern.routeIndex];
    const stops = getPatternStops(timetable, pattern).map(({ stop }) => stop);
    const polyline = getPatternPolyline(timetable, pattern);
    const focusStop = focusSeq === undefined ? undefined : stops[focusSeq - 1];
    const markers = uniq(stops).map<MapMarker>((stop) => ({
      id: stop.id,
      lat: stop.lat,
      lon: stop.lon,
      color,
      kind: stop === focusStop ? 'pin' : 'stop',
    }));
    return {
      accessibilityLabel: t('transit.route.map', { route: getRouteName(route, language) }),
      lines: [{ polyline, color }],
      markers,
      focus:
        focusSeq === undefined
          ? polyline.map(([lat, lon]) => ({ lat, lon }))
          : stops.slice(
              Math.max(0, focusSeq - 1 - ADJACENT_STOP_COUNT),
              focusSeq + ADJACENT_STOP_COUNT,
            ),
      onMarkerPress: openStop,
    };
  }, [color, focusSeq, language, pattern, t, timetable]);
}
