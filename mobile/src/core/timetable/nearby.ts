import type { Coordinate } from '../geo';
import { createKeywordMatcher } from '../search/keyword';
import { getStopVisits } from './patterns';
import { isServiceRunning } from './serviceStatus';
import { getStopRoutes, getStopServices, type StopService } from './stopServices';
import { findStopsWithin, type StopWithDistance } from './stopsWithin';
import type { Mode, Stop, Timetable } from './types';

export const NEARBY_RADIUS_M = 500;
const WIDE_NEARBY_RADIUS_M = 1000;

export interface NearbyStops {
  radiusM: number;
  /** Nearest first. */
  stops: StopWithDistance[];
}

export interface NearbyFilter {
  /** A stop name or a route number. */
  keyword: string;
  /** Null for every mode. */
  mode: Mode | null;
}

/** The stops within 500 m of `position` or, if there is none, within 1 km. */
export function findNearbyStops(timetable: Timetable, position: Coordinate): NearbyStops {
  const stops = findStopsWithin(timetable, position, NEARBY_RADIUS_M);
  if (stops.length > 0) return { radiusM: NEARBY_RADIUS_M, stops };
  return {
    radiusM: WIDE_NEARBY_RADIUS_M,
    stops: findStopsWithin(timetable, position, WIDE_NEARBY_RADIUS_M),
  };
}

/** Unless `runningAtMs` is null, a stop also needs a matching route that is running at that time. */
export function filterNearbyStops(
  timetable: Timetable,
  stops: StopWithDistance[],
  { keyword, mode }: NearbyFilter,
  runningAtMs: number | null = null,
): StopWithDistance[] {
  const { matchesStop, matchesRoute } = createKeywordMatcher(timetable, keyword);
  const hasRunningRoute = (stop: Stop, nowMs: number): boolean => {
    const isStopMatch = matchesStop(stop);
    return getStopVisits(timetable, stop).some(
      (visit) =>
        visit.canBoard &&
        (isStopMatch || matchesRoute(timetable.routes[visit.pattern.routeIndex])) &&
        isServiceRunning(timetable, [visit], nowMs),
    );
  };
  return stops.filter(({ stop }) => {
    if (mode !== null && stop.mode !== mode) return false;
    if (runningAtMs !== null) return hasRunningRoute(stop, runningAtMs);
    return matchesStop(stop) || getStopRoutes(timetable, stop).some(matchesRoute);
  });
}

/**
 * The routes to list under a stop: all of them, unless `keyword` names routes instead of the stop.
 * Unless `runningAtMs` is null, only those that are running at that time.
 */
export function selectNearbyServices(
  timetable: Timetable,
  stop: Stop,
  keyword: string,
  runningAtMs: number | null = null,
): StopService[] {
  const { matchesStop, matchesRoute } = createKeywordMatcher(timetable, keyword);
  const isStopMatch = matchesStop(stop);
  return getStopServices(timetable, stop).filter(
    ({ route, visits }) =>
      (isStopMatch || matchesRoute(route)) &&
      (runningAtMs === null || isServiceRunning(timetable, visits, runningAtMs)),
  );
}
