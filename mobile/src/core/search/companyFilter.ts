/** The company filter. An empty `agencyIds` accepts everything. */
import { cachePerTimetable } from '../timetable/cachePerTimetable';
import type { Route, Stop, Timetable } from '../timetable/types';

/** A joint route belongs to each of its operators. */
export function isOperatedBy(route: Route, agencyIds: readonly string[]): boolean {
  return agencyIds.length === 0 || route.agencyIds.some((id) => agencyIds.includes(id));
}

/** Bit `i` stands for `timetable.agencies[i]`. */
function getAgencyMask({ agencies }: Timetable, agencyIds: readonly string[]): number {
  return agencies.reduce(
    (mask, { id }, index) => (agencyIds.includes(id) ? mask | (1 << index) : mask),
    0,
  );
}

/** The agencies that call at each stop, by stop index. */
const getStopAgencyMasks = cachePerTimetable((timetable) => {
  const { patternStopStarts, patternStops } = timetable.arrays;
  const stopMasks = new Int32Array(timetable.stops.length);
  for (const route of timetable.routes) {
    const routeMask = getAgencyMask(timetable, route.agencyIds);
    for (const { index } of route.patterns) {
      const end = patternStopStarts[index + 1];
      for (let position = patternStopStarts[index]; position < end; position++) {
        stopMasks[patternStops[position]] |= routeMask;
      }
    }
  }
  return stopMasks;
});

/** Returns a predicate for the stops at which one of `agencyIds` calls. */
export function createStopFilter(
  timetable: Timetable,
  agencyIds: readonly string[],
): (stop: Stop) => boolean {
  if (agencyIds.length === 0) return () => true;
  const mask = getAgencyMask(timetable, agencyIds);
  const stopMasks = getStopAgencyMasks(timetable);
  return (stop) => (stopMasks[stop.index] & mask) !== 0;
}
