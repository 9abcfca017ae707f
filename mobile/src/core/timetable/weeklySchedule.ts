/** The timetable of a pattern for each type of day. */
import isEqual from 'lodash/isEqual';

import { getDayNumber, getDayStartMs } from '../time';
import { DAY_MASKS, expandDepartures, getDayMask, getPatternDepartures } from './schedule';
import { groupIntoPeriods, type HeadwayRange, type ServicePeriod } from './servicePeriods';
import type { Pattern, Timetable } from './types';

export const DAY_TYPES = ['weekday', 'saturday', 'sunday'] as const;

export type DayType = (typeof DAY_TYPES)[number];

export const DAY_TYPE_MASKS: Record<DayType, number> = {
  weekday: DAY_MASKS.mondayToFriday,
  saturday: DAY_MASKS.saturday,
  sunday: DAY_MASKS.sunday | DAY_MASKS.holiday,
};

/** The departures from the first stop on days that have the same ones. */
export interface DaySchedule {
  dayMask: number;
  firstSeconds: number;
  lastSeconds: number;
  periods: ServicePeriod[];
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
  return groups.map(({ dayMask, departures }) => ({
    dayMask,
    firstSeconds: departures[0],
    lastSeconds: departures[departures.length - 1],
    periods: groupIntoPeriods(departures, timetable.routes[pattern.routeIndex].mode),
  }));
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
