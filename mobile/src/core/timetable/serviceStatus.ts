/** Whether a route runs now and, if not, when it next does. */
import { getDayNumber, getDayStartMs, MS_PER_DAY, MS_PER_MINUTE } from '../time';
import { findDepartures } from './departures';
import { getPatternStop, getPatternStopCount, type PatternStop } from './patterns';
import type { Route, Timetable } from './types';

export type ServiceStatus =
  | { kind: 'running' }
  | { kind: 'startsLater'; nextDepartureMs: number }
  | { kind: 'ended' | 'notRunningToday'; nextDepartureMs: number | null };

/** A service is running when its next departure is at most this far away. */
const MAX_RUNNING_WAIT_MS = 60 * MS_PER_MINUTE;
/** For riders, "today" ends at 04:00: a bus at 00:30 is still tonight's. */
export const OPERATING_DAY_START_SECONDS = 4 * 3600;
/** Covers a weekly service whose next day is a public holiday. */
const LOOKAHEAD_MS = 15 * MS_PER_DAY;

/** The instant at which the operating day that contains `epochMs` ends. */
export function getOperatingDayEndMs(epochMs: number): number {
  const day = getDayNumber(epochMs - OPERATING_DAY_START_SECONDS * 1000);
  return getDayStartMs(day + 1) + OPERATING_DAY_START_SECONDS * 1000;
}

export function findNextDepartureMs(
  timetable: Timetable,
  visits: readonly PatternStop[],
  fromMs: number,
): number | null {
  const [next] = findDepartures(timetable, visits, fromMs, fromMs + LOOKAHEAD_MS, 1);
  return next?.departureMs ?? null;
}

/** Whether `getServiceStatus` is `running`, without its search for a later departure. */
export function isServiceRunning(
  timetable: Timetable,
  visits: readonly PatternStop[],
  nowMs: number,
): boolean {
  return findDepartures(timetable, visits, nowMs, nowMs + MAX_RUNNING_WAIT_MS, 1).length > 0;
}

/** The status of the service that `visits` give at one stop. */
export function getServiceStatus(
  timetable: Timetable,
  visits: readonly PatternStop[],
  nowMs: number,
  nextDepartureMs = findNextDepartureMs(timetable, visits, nowMs),
): ServiceStatus {
  const dayEndMs = getOperatingDayEndMs(nowMs);
  if (nextDepartureMs !== null) {
    if (nextDepartureMs - nowMs <= MAX_RUNNING_WAIT_MS) return { kind: 'running' };
    if (nextDepartureMs < dayEndMs) return { kind: 'startsLater', nextDepartureMs };
  }
  if (findDepartures(timetable, visits, dayEndMs - MS_PER_DAY, nowMs, 1).length > 0) {
    return { kind: 'ended', nextDepartureMs };
  }
  if (nextDepartureMs !== null && getDayNumber(nextDepartureMs) === getDayNumber(nowMs)) {
    return { kind: 'startsLater', nextDepartureMs };
  }
  return { kind: 'notRunningToday', nextDepartureMs };
}

/** The status of a whole route. It is running until its last vehicle has reached the terminus. */
export function getRouteStatus(timetable: Timetable, route: Route, nowMs: number): ServiceStatus {
  const origins = route.patterns.map((pattern) => getPatternStop(timetable, pattern, 1));
  const hasVehicleEnRoute = origins.some((origin) => {
    const lastSeq = getPatternStopCount(timetable, origin.pattern);
    const durationMs = getPatternStop(timetable, origin.pattern, lastSeq).offsetSeconds * 1000;
    return findDepartures(timetable, [origin], nowMs - durationMs, nowMs, 1).length > 0;
  });
  return hasVehicleEnRoute ? { kind: 'running' } : getServiceStatus(timetable, origins, nowMs);
}
