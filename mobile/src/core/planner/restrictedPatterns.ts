/** Premium services that are offered only for journeys to or from the terminal that they serve. */
import maxBy from 'lodash/maxBy';

import { getDistanceM } from '../geo';
import { cachePerTimetable } from '../timetable/cachePerTimetable';
import { getPatternStops } from '../timetable/patterns';
import type { Pattern, Stop, Timetable } from '../timetable/types';
import type { PlanRequest } from './types';

const AIRPORT_EXPRESS_ROUTE_ID = 'MTR-AEL';
const AIRPORT_STOP_ID = 'MTR-AIR';
const CROSS_BOUNDARY_AGENCY_ID = 'XB';
const TERMINAL_RADIUS_M = 2000;

const getRestrictions = cachePerTimetable((timetable) =>
  timetable.patterns.flatMap((pattern) => {
    const terminal = findTerminal(timetable, pattern);
    return terminal ? [{ pattern, terminal }] : [];
  }),
);

function findTerminal(timetable: Timetable, pattern: Pattern): Stop | undefined {
  const route = timetable.routes[pattern.routeIndex];
  if (route.id === AIRPORT_EXPRESS_ROUTE_ID) return timetable.stopsById.get(AIRPORT_STOP_ID);
  if (route.agencyIds[0] !== CROSS_BOUNDARY_AGENCY_ID) return undefined;
  // The control point is the northernmost stop.
  return maxBy(getPatternStops(timetable, pattern), ({ stop }) => stop.lat)?.stop;
}

/** The indexes of the patterns that `request` must not use. */
export function findExcludedPatterns(timetable: Timetable, { from, to }: PlanRequest): Set<number> {
  const isNear = (terminal: Stop) =>
    Math.min(getDistanceM(from, terminal), getDistanceM(to, terminal)) <= TERMINAL_RADIUS_M;
  const excluded = getRestrictions(timetable).filter(({ terminal }) => !isNear(terminal));
  return new Set(excluded.map(({ pattern }) => pattern.index));
}
