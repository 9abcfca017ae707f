/** Weekly opening hours. A week minute counts from Monday 00:00 in the place's own time zone. */
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { MS_PER_MINUTE } from '../time';
import type { OpeningInterval, Place } from './types';

export const MINUTES_PER_DAY = 1440;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export type OpeningStatus =
  | { kind: 'alwaysOpen' | 'neverOpen' }
  /** `changeMinute` is the week minute of the next closing or opening. */
  | { kind: 'open' | 'closed'; changeMinute: number; minutesUntilChange: number };

/** Creating a formatter is slow, and each row of a list needs one. Null for an unknown zone. */
const getFormatter = memoize((timeZone: string): Intl.DateTimeFormat | null => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  } catch {
    return null;
  }
});

/** Null when `timeZone` is missing or unknown to the device. */
export function getWeekMinute(timeZone: string | null, epochMs: number): number | null {
  // Hermes on iOS does not type the pieces of `formatToParts` reliably, so this parses "Wed 09:41".
  const text = timeZone && getFormatter(timeZone)?.format(epochMs);
  const match = text && /([A-Z][a-z]{2})\D+(\d+):(\d+)/.exec(text);
  if (!match) {
    return null;
  }
  const [, weekday, hour, minute] = match;
  return WEEKDAY_NAMES.indexOf(weekday) * MINUTES_PER_DAY + Number(hour) * 60 + Number(minute);
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayOfMinute(weekMinute: number): number {
  return Math.floor(weekMinute / MINUTES_PER_DAY) % 7;
}

/** Rejoins the interval that spans Sunday midnight. It then ends after the week does. */
function joinAcrossWeekEnd(intervals: OpeningInterval[]): OpeningInterval[] {
  const [first, ...others] = intervals;
  const last = others.at(-1);
  if (last?.endMinute !== MINUTES_PER_WEEK || first.startMinute !== 0) {
    return intervals;
  }
  return [...others.slice(0, -1), { ...last, endMinute: MINUTES_PER_WEEK + first.endMinute }];
}

/** Null when the place has no weekly hours or no usable time zone. */
export function getOpeningStatus(
  { openingIntervals, timeZone }: Pick<Place, 'openingIntervals' | 'timeZone'>,
  nowMs: number,
): OpeningStatus | null {
  const nowMinute = openingIntervals && getWeekMinute(timeZone, nowMs);
  if (!openingIntervals || nowMinute === null) {
    return null;
  }
  const intervals = joinAcrossWeekEnd(openingIntervals);
  if (intervals.length === 0) {
    return { kind: 'neverOpen' };
  }
  if (intervals[0].endMinute - intervals[0].startMinute === MINUTES_PER_WEEK) {
    return { kind: 'alwaysOpen' };
  }
  const countMinutesUntil = (weekMinute: number): number =>
    (weekMinute - nowMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK || MINUTES_PER_WEEK;
  const changes = intervals.flatMap(({ startMinute, endMinute }) => [
    { kind: 'closed' as const, changeMinute: startMinute },
    { kind: 'open' as const, changeMinute: endMinute % MINUTES_PER_WEEK },
  ]);
  return changes
    .map((change) => ({ ...change, minutesUntilChange: countMinutesUntil(change.changeMinute) }))
    .sort((first, second) => first.minutesUntilChange - second.minutesUntilChange)[0];
}

/** Splits an interval of 24 hours or more at each midnight. A shorter one stays whole. */
function splitLongInterval({ startMinute, endMinute }: OpeningInterval): OpeningInterval[] {
  const midnightMinute = (Math.floor(startMinute / MINUTES_PER_DAY) + 1) * MINUTES_PER_DAY;
  if (endMinute - startMinute < MINUTES_PER_DAY || endMinute === midnightMinute) {
    return [{ startMinute, endMinute }];
  }
  return [
    { startMinute, endMinute: midnightMinute },
    ...splitLongInterval({ startMinute: midnightMinute, endMinute }),
  ];
}

/** For Monday to Sunday, the intervals that start on that day, earliest first. */
export function groupIntervalsByWeekday(intervals: OpeningInterval[]): OpeningInterval[][] {
  const dayIntervals = sortBy(
    joinAcrossWeekEnd(intervals).flatMap(splitLongInterval),
    ({ startMinute }) => startMinute % MINUTES_PER_DAY,
  );
  return WEEKDAY_NAMES.map((_, weekdayIndex) =>
    dayIntervals.filter(({ startMinute }) => getWeekdayOfMinute(startMinute) === weekdayIndex),
  );
}

/** For example `07:30`. */
export function formatWeekMinute(weekMinute: number): string {
  return new Date(weekMinute * MS_PER_MINUTE).toISOString().slice(11, 16);
}
