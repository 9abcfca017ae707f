/** Adult fares in Hong Kong dollars. Null means unknown. */
import { findFirstIndexAtLeast } from '../binarySearch';
import { getPatternStop, getPatternStopCount } from './patterns';
import type { Pattern, Stop, Timetable } from './types';

export const UNKNOWN_FARE = 65_535;
export const FARE_UNITS_PER_HKD = 10;
export const THROUGH_FARE_KEY_FACTOR = 65_536;

/** The fare for one ride. On MTR and Light Rail it is the through fare of the two stops. */
export function getPatternFareHkd(
  timetable: Timetable,
  pattern: Pattern,
  fromSeq: number,
  toSeq: number,
): number | null {
  const stopCount = getPatternStopCount(timetable, pattern);
  if (fromSeq < 1 || toSeq <= fromSeq || toSeq > stopCount) return null;

  const { patternFareStarts, fares } = timetable.arrays;
  const start = patternFareStarts[pattern.index];
  if (start < patternFareStarts[pattern.index + 1]) {
    const rowStart = ((fromSeq - 1) * (2 * stopCount - fromSeq)) / 2;
    return convertToHkd(fares[start + rowStart + toSeq - fromSeq - 1]);
  }
  if (timetable.routes[pattern.routeIndex].fareNetwork === null) return null;
  return getThroughFareHkd(
    timetable,
    getPatternStop(timetable, pattern, fromSeq).stop,
    getPatternStop(timetable, pattern, toSeq).stop,
  );
}

/** The single fare for consecutive rides within one fare network. */
export function getThroughFareHkd(
  { arrays }: Timetable,
  entryStop: Stop,
  exitStop: Stop,
): number | null {
  const key = entryStop.index * THROUGH_FARE_KEY_FACTOR + exitStop.index;
  const index = findFirstIndexAtLeast(arrays.throughFareKeys, key);
  return arrays.throughFareKeys[index] === key ? convertToHkd(arrays.throughFares[index]) : null;
}

/**
 * Whether a walk between two stations of one fare network keeps one fare. Their through fare is
 * then 0, or absent in a feed from release 1.0.0.
 */
export function areStationsLinked(timetable: Timetable, fromStop: Stop, toStop: Stop): boolean {
  const fareHkd = getThroughFareHkd(timetable, fromStop, toStop);
  return fareHkd === 0 || fareHkd === null;
}

function convertToHkd(fareUnits: number): number | null {
  return fareUnits === UNKNOWN_FARE ? null : fareUnits / FARE_UNITS_PER_HKD;
}
