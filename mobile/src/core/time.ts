/**
 * Hong Kong time (UTC+8, no daylight saving), independent of the device's time zone.
 * An instant is epoch milliseconds. A day number counts Hong Kong dates since 1970-01-01.
 */

export const SECONDS_PER_DAY = 86_400;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = SECONDS_PER_DAY * 1000;

const UTC_OFFSET_MS = 8 * 60 * MS_PER_MINUTE;

export function getDayNumber(epochMs: number): number {
  return Math.floor((epochMs + UTC_OFFSET_MS) / MS_PER_DAY);
}

/** The instant of the midnight that starts `dayNumber`. */
export function getDayStartMs(dayNumber: number): number {
  return dayNumber * MS_PER_DAY - UTC_OFFSET_MS;
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(dayNumber: number): number {
  return (dayNumber + 3) % 7;
}

/** The day number of a `YYYY-MM-DD` date. */
export function parseDayNumber(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

/** For example `2027-01-13T23:30:00+08:00`. */
export function formatIsoTime(epochMs: number): string {
  return `${new Date(epochMs + UTC_OFFSET_MS).toISOString().slice(0, 19)}+08:00`;
}

/** For example `23:30`. */
export function formatClockTime(epochMs: number): string {
  return formatIsoTime(epochMs).slice(11, 16);
}

/** Whether the device's clock shows another time than Hong Kong's at `epochMs`. */
export function isDeviceInOtherTimeZone(epochMs: number): boolean {
  return new Date(epochMs).getTimezoneOffset() * MS_PER_MINUTE !== -UTC_OFFSET_MS;
}
