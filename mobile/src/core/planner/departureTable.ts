/** Every departure that a search on one date can use, in one flat array. */
import { findFirstIndexAtLeast } from '../binarySearch';
import { SECONDS_PER_DAY } from '../time';
import { expandDepartures, getDayMask } from '../timetable/schedule';
import type { Timetable } from '../timetable/types';
import { SEARCH_HORIZON_SECONDS } from './rules';

/** Beyond every time and cost. Twice this value is still a small integer to the engine. */
export const UNREACHED = 2 ** 28;

export interface DepartureTable {
  /**
   * By pattern: its departures from the first stop, ascending, in seconds since the date's
   * midnight. `-UNREACHED` precedes them and `UNREACHED` follows, so a scan needs no range check.
   */
  departureSeconds: Int32Array;
  /** By pattern: the index of its leading `-UNREACHED`. The last element is the total length. */
  departureStarts: Uint32Array;
}

/** Merges the service days before, on and after `dayNumber`. */
export function buildDepartureTable(timetable: Timetable, dayNumber: number): DepartureTable {
  const { patternStopStarts, patternStopOffsets } = timetable.arrays;
  const serviceDays = [-1, 0, 1].map((dayOffset) => ({
    dayMask: getDayMask(timetable, dayNumber + dayOffset),
    shiftSeconds: dayOffset * SECONDS_PER_DAY,
  }));
  const latestSeconds = SECONDS_PER_DAY + SEARCH_HORIZON_SECONDS;
  const values: number[] = [];
  const departureStarts = new Uint32Array(timetable.patterns.length + 1);

  for (const pattern of timetable.patterns) {
    const runSeconds = patternStopOffsets[patternStopStarts[pattern.index + 1] - 1];
    const earliestSeconds = -SEARCH_HORIZON_SECONDS - runSeconds;
    const start = values.push(-UNREACHED);
    let isAscending = true;
    for (const { dayMask, shiftSeconds } of serviceDays) {
      const range = { from: earliestSeconds - shiftSeconds, to: latestSeconds - shiftSeconds };
      const departures = expandDepartures(timetable, pattern, dayMask, range);
      if (departures[0] + shiftSeconds < values[values.length - 1]) isAscending = false;
      for (let index = 0; index < departures.length; index++) {
        values.push(departures[index] + shiftSeconds);
      }
    }
    // A service day that runs past midnight can overlap the next one.
    if (!isAscending) values.push(...values.splice(start).sort((left, right) => left - right));
    departureStarts[pattern.index + 1] = values.push(UNREACHED);
  }
  return { departureSeconds: new Int32Array(values), departureStarts };
}

/** The index of the pattern's first departure at or after `seconds`, or of its `UNREACHED`. */
export function findDepartureIndex(
  { departureSeconds, departureStarts }: DepartureTable,
  patternIndex: number,
  seconds: number,
): number {
  const start = departureStarts[patternIndex];
  return findFirstIndexAtLeast(departureSeconds, seconds, start, departureStarts[patternIndex + 1]);
}

/** The first departure at or after `seconds`, or `UNREACHED`. */
export function findNextDeparture(
  table: DepartureTable,
  patternIndex: number,
  seconds: number,
): number {
  return table.departureSeconds[findDepartureIndex(table, patternIndex, seconds)];
}

/** The last departure at or before `seconds`, or `-UNREACHED`. */
export function findPreviousDeparture(
  table: DepartureTable,
  patternIndex: number,
  seconds: number,
): number {
  return table.departureSeconds[findDepartureIndex(table, patternIndex, seconds + 1) - 1];
}
