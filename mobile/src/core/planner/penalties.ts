/** What riders mind besides time, in seconds that they would give to avoid it. */
import { cachePerTimetable } from '../timetable/cachePerTimetable';
import { getPatternFareHkd } from '../timetable/fares';
import { getPatternStopCount } from '../timetable/patterns';
import type { Mode, Timetable } from '../timetable/types';
import { UNREACHED } from './departureTable';

/** For each ride: trains are frequent and punctual, whereas a bus can be late or full. */
export const RIDE_PENALTY_SECONDS: Record<Mode, number> = {
  rail: 180,
  ferry: 300,
  tram: 360,
  bus: 420,
};
export const FARE_PENALTY_SECONDS_PER_HKD = 20;

const AVOIDED_MODE_PENALTY_SECONDS = 1200;

/** What one search prefers. Each profile finds journeys that the others hide. */
export interface SearchProfile {
  walkPenalty: number;
  ridePenalties: Int32Array;
}

export const getSearchProfiles = cachePerTimetable((timetable) => {
  const balanced = listRidePenalties(timetable);
  const getMode = (pattern: number) =>
    timetable.routes[timetable.patterns[pattern].routeIndex].mode;
  const avoidBuses = balanced.map((seconds, pattern) =>
    getMode(pattern) === 'bus' ? seconds + AVOIDED_MODE_PENALTY_SECONDS : seconds,
  );
  const excludeRail = balanced.map((seconds, pattern) =>
    getMode(pattern) === 'rail' ? UNREACHED : seconds,
  );
  const onlyRail = balanced.map((seconds, pattern) =>
    getMode(pattern) === 'rail' ? seconds : UNREACHED,
  );
  return {
    exact: { walkPenalty: 0, ridePenalties: new Int32Array(balanced.length) },
    balanced: { walkPenalty: 1, ridePenalties: balanced },
    leastWalking: { walkPenalty: 4, ridePenalties: balanced },
    avoidBuses: { walkPenalty: 1, ridePenalties: avoidBuses },
    excludeRail: { walkPenalty: 1, ridePenalties: excludeRail },
    onlyRail: { walkPenalty: 1, ridePenalties: onlyRail },
  } satisfies Record<string, SearchProfile>;
});

/** A search does not know where a ride ends, so it charges the fare of the whole pattern. */
function listRidePenalties(timetable: Timetable): Int32Array {
  return Int32Array.from(timetable.patterns, (pattern) => {
    const { mode, fareNetwork } = timetable.routes[pattern.routeIndex];
    const lastSeq = getPatternStopCount(timetable, pattern);
    const fareHkd = fareNetwork ? 0 : (getPatternFareHkd(timetable, pattern, 1, lastSeq) ?? 0);
    return RIDE_PENALTY_SECONDS[mode] + fareHkd * FARE_PENALTY_SECONDS_PER_HKD;
  });
}
