/** The timetable of a pattern for each type of day. */
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { getDayNumber, getDayStartMs } from '../time';
import { DAY_MASKS, expandDepartures, getDayMask, getPatternDepartures } from './schedule';
import { groupIntoPeriods, type HeadwayRange, type ServicePeriod } from './servicePeriods';
import { OPERATING_DAY_START_SECONDS } from './serviceStatus';
import type { Mode, Pattern, Timetable } from './types';

export const DAY_TYPES = ['weekday', 'saturday', 'sunday'] as const;

export type DayType = (typeof DAY_TYPES)[number];

export const DAY_TYPE_MASKS: Record<DayType, number> = {
  weekday: DAY_MASKS.mondayToFriday,
  saturday: DAY_MASKS.saturday,
  sunday: DAY_MASKS.sunday | DAY_MASKS.holiday,
};

const NOON_SECONDS = 12 * 3600;
/** A gap this long separates one night's departures from the next day's. */
const MIN_SERVICE_BREAK_SECONDS = 3 * 3600;

/** The departures from the first stop on days that have the same ones. */
export interface DaySchedule {
  dayMask: number;
  /** Excludes the departures of the previous night. */
  firstSeconds: number;
  lastSeconds: number;
  /** A period before `firstSeconds` lists the departures of the previous night. */
  periods: ServicePeriod[];
}

/** The first and last departure of the trains that cover one part of a line. */
export interface ShortWorking {
  pattern: Pattern;
  firstSeconds: number;
  lastSeconds: number;
}

/** An instant as a time of the service day that is in progress. */
export interface ServiceTime {
  dayType: DayType;
  dayMask: number;
  seconds: number;
}

/** One schedule, or several when, for example, Fridays differ. None if the pattern does not run. */
export function getDaySchedules(
  timetable: Timetable,
  pattern: Pattern,
  dayType: DayType,
): DaySchedule[] {
  const groups: { dayMask: number; departures: number[] }[] = [];
  for (let bit = 1; bit <= DAY_MASKS.holiday; bit <<= 1) {
    const departures = expandDepartures(timetable, pattern, bit & DAY_TYPE_MASKS[dayType]);
    const group = groups.find((candidate) => isEqual(candidate.departures, departures));
    if (group) group.dayMask |= bit;
    else if (departures.length > 0) groups.push({ dayMask: bit, departures });
  }
  const { mode } = timetable.routes[pattern.routeIndex];
  return groups.map(({ dayMask, departures }) => createDaySchedule(dayMask, departures, mode));
}

function createDaySchedule(dayMask: number, departures: number[], mode: Mode): DaySchedule {
  const firstIndex = findDayStartIndex(departures);
  const nightPeriod = { departures: departures.slice(0, firstIndex), headway: null };
  const dayPeriods = groupIntoPeriods(departures.slice(firstIndex), mode);
  return {
    dayMask,
    firstSeconds: departures[firstIndex],
    lastSeconds: departures[departures.length - 1],
    periods: firstIndex > 0 ? [nightPeriod, ...dayPeriods] : dayPeriods,
  };
}

/**
 * The index of the departure that starts the day's service. The source dates some night departures
 * to the next day, such as a Friday night's ferry to 02:30 on Saturday.
 */
function findDayStartIndex(departures: number[]): number {
  const isNightService = departures[departures.length - 1] < NOON_SECONDS;
  if (isNightService || departures[0] >= OPERATING_DAY_START_SECONDS) return 0;
  const lastNightIndex = departures.findIndex(
    (seconds, index) =>
      seconds < NOON_SECONDS && departures[index + 1] - seconds >= MIN_SERVICE_BREAK_SECONDS,
  );
  return lastNightIndex + 1;
}

/** The short workings in the direction of `mainPattern`, by first departure. */
export function getShortWorkings(
  timetable: Timetable,
  mainPattern: Pattern,
  dayType: DayType,
): ShortWorking[] {
  const shortWorkings = timetable.routes[mainPattern.routeIndex].patterns
    .filter(({ kind, direction }) => kind === 'shortWorking' && direction === mainPattern.direction)
    .flatMap((pattern) => {
      const departures = expandDepartures(timetable, pattern, DAY_TYPE_MASKS[dayType]);
      const lastSeconds = departures.at(-1);
      return lastSeconds === undefined ? [] : { pattern, firstSeconds: departures[0], lastSeconds };
    });
  return sortBy(shortWorkings, 'firstSeconds');
}

/** Yesterday's service day lasts until `pattern` has made its last departure of that day. */
export function getServiceTime(timetable: Timetable, pattern: Pattern, nowMs: number): ServiceTime {
  const getSeconds = (day: number): number => (nowMs - getDayStartMs(day)) / 1000;
  const today = getDayNumber(nowMs);
  const lastSeconds = getPatternDepartures(timetable, pattern, today - 1).at(-1) ?? 0;
  const day = getSeconds(today - 1) <= lastSeconds ? today - 1 : today;
  const dayMask = getDayMask(timetable, day);
  const dayType = DAY_TYPES.find((type) => DAY_TYPE_MASKS[type] & dayMask) ?? 'sunday';
  return { dayType, dayMask, seconds: getSeconds(day) };
}

/** The period that holds the next departure, unless it is a headway period yet to begin. */
export function findCurrentPeriod(
  periods: ServicePeriod[],
  seconds: number,
): ServicePeriod | undefined {
  const period = periods.find(({ departures }) => departures[departures.length - 1] >= seconds);
  return period?.headway && period.departures[0] > seconds ? undefined : period;
}

export function findCurrentHeadway(
  timetable: Timetable,
  pattern: Pattern,
  nowMs: number,
): HeadwayRange | null {
  const { dayMask, seconds } = getServiceTime(timetable, pattern, nowMs);
  const { mode } = timetable.routes[pattern.routeIndex];
  const periods = groupIntoPeriods(expandDepartures(timetable, pattern, dayMask), mode);
  return findCurrentPeriod(periods, seconds)?.headway ?? null;
}
