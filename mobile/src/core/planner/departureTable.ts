/** Every departure that a search on one date can use, in one flat array. */
import sumBy from 'lodash/sumBy';

import { findFirstIndexAtLeast } from '../binarySearch';
import { SECONDS_PER_DAY } from '../time';
import { getDayMask } from '../timetable/schedule';
import type { FeedArrays, Timetable } from '../timetable/types';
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

/**
 * Merges the service days before, on and after `dayNumber`. It writes the windows straight into
 * one array, which is several times faster than joining the lists of `getPatternDepartures`.
 */
export function buildDepartureTable(timetable: Timetable, dayNumber: number): DepartureTable {
  const { arrays } = timetable;
  const patternCount = arrays.patternStopStarts.length - 1;
  const dayMasks = [-1, 0, 1].map((dayOffset) => getDayMask(timetable, dayNumber + dayOffset));
  const maxDepartureCount = sumBy(dayMasks, (dayMask) => countDepartures(arrays, dayMask));
  const values = new Int32Array(maxDepartureCount + 2 * patternCount);
  const departureStarts = new Uint32Array(patternCount + 1);
  let length = 0;
  for (let pattern = 0; pattern < patternCount; pattern++) {
    length = writeDepartures(arrays, pattern, dayMasks, values, length);
    departureStarts[pattern + 1] = length;
  }
  return { departureSeconds: values.slice(0, length), departureStarts };
}

function countDepartures(arrays: FeedArrays, dayMask: number): number {
  const { windowDayMasks, windowDepartureCounts } = arrays;
  const windowCount = windowDayMasks.length;
  let count = 0;
  for (let window = 0; window < windowCount; window++) {
    if (windowDayMasks[window] & dayMask) count += windowDepartureCounts[window];
  }
  return count;
}

/** Writes the departures of `pattern` into `values` from `start`. Returns the index after them. */
function writeDepartures(
  arrays: FeedArrays,
  pattern: number,
  dayMasks: number[],
  values: Int32Array,
  start: number,
): number {
  const { patternStopStarts, patternStopOffsets, patternWindowStarts } = arrays;
  const { windowDayMasks, windowFirstSeconds, windowHeadways, windowDepartureCounts } = arrays;
  const runSeconds = patternStopOffsets[patternStopStarts[pattern + 1] - 1];
  const earliestSeconds = -SEARCH_HORIZON_SECONDS - runSeconds;
  const latestSeconds = SECONDS_PER_DAY + SEARCH_HORIZON_SECONDS;
  const endWindow = patternWindowStarts[pattern + 1];
  let isAscending = true;
  let end = start;
  values[end++] = -UNREACHED;
  for (let day = 0; day < dayMasks.length; day++) {
    for (let window = patternWindowStarts[pattern]; window < endWindow; window++) {
      if ((windowDayMasks[window] & dayMasks[day]) === 0) continue;
      const headway = windowHeadways[window];
      let seconds = windowFirstSeconds[window] + (day - 1) * SECONDS_PER_DAY;
      let count = windowDepartureCounts[window];
      if (seconds > latestSeconds || seconds + count * headway < earliestSeconds) continue;
      if (seconds < values[end - 1]) isAscending = false;
      for (; count > 0; count--, seconds += headway) values[end++] = seconds;
    }
  }
  values[end++] = UNREACHED;
  // Windows can overlap, and so can service days.
  if (!isAscending) values.subarray(start, end).sort();
  return end;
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
