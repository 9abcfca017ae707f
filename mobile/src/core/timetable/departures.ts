/** Scheduled departures as instants. A service day can run past midnight, into the next date. */
import { findFirstIndexAtLeast } from '../binarySearch';
import { getDayNumber, getDayStartMs, MS_PER_DAY } from '../time';
import type { PatternStop } from './patterns';
import { getPatternDepartures } from './schedule';
import type { Timetable } from './types';

export const NEXT_DEPARTURE_COUNT = 3;

export interface ScheduledDeparture {
  visit: PatternStop;
  departureMs: number;
}

/** The first `count` departures of `visits` from `fromMs` to `untilMs`, in order of time. */
export function findDepartures(
  timetable: Timetable,
  visits: readonly PatternStop[],
  fromMs: number,
  untilMs = fromMs + MS_PER_DAY,
  count = NEXT_DEPARTURE_COUNT,
): ScheduledDeparture[] {
  const found: ScheduledDeparture[] = [];
  for (let day = getDayNumber(fromMs) - 1; getDayStartMs(day) <= untilMs; day++) {
    if (found.length === count && found[count - 1].departureMs <= getDayStartMs(day)) break;
    for (const visit of visits) {
      const originMs = getDayStartMs(day) + visit.offsetSeconds * 1000;
      const departures = getPatternDepartures(timetable, visit.pattern, day);
      const start = findFirstIndexAtLeast(departures, (fromMs - originMs) / 1000);
      const end = Math.min(start + count, departures.length);
      for (let index = start; index < end; index++) {
        const departureMs = originMs + departures[index] * 1000;
        if (departureMs <= untilMs) insertDeparture(found, { visit, departureMs }, count);
      }
    }
  }
  return found;
}

/** Keeps `sorted` in order and at most `count` long. Variants that leave together count once. */
function insertDeparture(
  sorted: ScheduledDeparture[],
  departure: ScheduledDeparture,
  count: number,
): void {
  let index = sorted.length;
  while (index > 0 && sorted[index - 1].departureMs > departure.departureMs) index--;
  if (index === count || sorted[index - 1]?.departureMs === departure.departureMs) return;
  sorted.splice(index, 0, departure);
  if (sorted.length > count) sorted.pop();
}
