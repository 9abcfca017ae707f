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

/** The single bit that selects the windows of the service day `dayNumber`. */
export function getDayMask(timetable: Timetable, dayNumber: number): number {
  return timetable.holidays.has(dayNumber) ? DAY_MASKS.holiday : 1 << getWeekdayIndex(dayNumber);
}

/** The departures of the windows that match `dayMask`: ascending, without duplicates. */
export function expandDepartures(
  { arrays }: Timetable,
  pattern: Pattern,
  dayMask: number,
): number[] {
  const departures: number[] = [];
  let isAscending = true;
  const end = arrays.patternWindowStarts[pattern.index + 1];
  for (let window = arrays.patternWindowStarts[pattern.index]; window < end; window++) {
    if ((arrays.windowDayMasks[window] & dayMask) === 0) continue;
    const firstSeconds = arrays.windowFirstSeconds[window];
    if (firstSeconds <= departures[departures.length - 1]) isAscending = false;
    for (let index = 0; index < arrays.windowDepartureCounts[window]; index++) {
      departures.push(firstSeconds + index * arrays.windowHeadways[window]);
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
