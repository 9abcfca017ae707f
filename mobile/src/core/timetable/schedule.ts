/** When patterns leave their first stop. Times are seconds of a service day and may exceed 24 h. */
import { getWeekdayIndex } from '../time';
import { cachePerTimetable } from './cachePerTimetable';
import type { Pattern, Timetable } from './types';

/** Bits of a day mask. On a public holiday only `holiday` applies. */
export const DAY_MASKS = {
  mondayToFriday: 0b0001_1111,
  saturday: 0b0010_0000,
  sunday: 0b0100_0000,
  holiday: 0b1000_0000,
  everyDay: 0b1111_1111,
};

/** Evenly spaced departures from a pattern's first stop. */
export interface DepartureWindow {
  dayMask: number;
  firstSeconds: number;
  headwaySeconds: number;
  departureCount: number;
}

/** The single bit that selects the windows of the service day `dayNumber`. */
export function getDayMask(timetable: Timetable, dayNumber: number): number {
  return timetable.holidays.has(dayNumber) ? DAY_MASKS.holiday : 1 << getWeekdayIndex(dayNumber);
}

export function getPatternWindows({ arrays }: Timetable, pattern: Pattern): DepartureWindow[] {
  const windows: DepartureWindow[] = [];
  const end = arrays.patternWindowStarts[pattern.index + 1];
  for (let index = arrays.patternWindowStarts[pattern.index]; index < end; index++) {
    windows.push({
      dayMask: arrays.windowDayMasks[index],
      firstSeconds: arrays.windowFirstSeconds[index],
      headwaySeconds: arrays.windowHeadways[index],
      departureCount: arrays.windowDepartureCounts[index],
    });
  }
  return windows;
}

/** The departures in [`from`, `to`] of the windows matching `dayMask`: ascending and distinct. */
export function expandDepartures(
  { arrays }: Timetable,
  pattern: Pattern,
  dayMask: number,
  { from, to } = { from: 0, to: Infinity },
): number[] {
  const departures: number[] = [];
  let isAscending = true;
  let previousSeconds = -1;
  const end = arrays.patternWindowStarts[pattern.index + 1];
  for (let index = arrays.patternWindowStarts[pattern.index]; index < end; index++) {
    if ((arrays.windowDayMasks[index] & dayMask) === 0) continue;
    const headwaySeconds = arrays.windowHeadways[index];
    let seconds = arrays.windowFirstSeconds[index];
    let count = arrays.windowDepartureCounts[index];
    if (seconds + count * headwaySeconds < from) continue;
    for (; count > 0 && seconds <= to; count--, seconds += headwaySeconds) {
      if (seconds < from || seconds === previousSeconds) continue;
      if (seconds < previousSeconds) isAscending = false;
      departures.push(seconds);
      previousSeconds = seconds;
    }
  }
  return isAscending ? departures : [...new Set(departures)].sort((left, right) => left - right);
}

const getDepartureCache = cachePerTimetable(() => new Map<number, readonly number[]>());

/** The departures of `pattern` on the service day `dayNumber`: ascending, without duplicates. */
export function getPatternDepartures(
  timetable: Timetable,
  pattern: Pattern,
  dayNumber: number,
): readonly number[] {
  const dayMask = getDayMask(timetable, dayNumber);
  const cache = getDepartureCache(timetable);
  const key = pattern.index * (DAY_MASKS.everyDay + 1) + dayMask;
  let departures = cache.get(key);
  if (!departures) {
    departures = expandDepartures(timetable, pattern, dayMask);
    cache.set(key, departures);
  }
  return departures;
}
