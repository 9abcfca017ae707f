import { formatClockTime, getDayStartMs } from '@/core/time';

/** `seconds` since the start of a service day, as a clock time. */
export function formatServiceTime(seconds: number): string {
  return formatClockTime(getDayStartMs(1) + seconds * 1000);
}

/** For example `05:30 – 18:01`, or one time when both are equal. */
export function formatServiceTimeRange(firstSeconds: number, lastSeconds: number): string {
  const first = formatServiceTime(firstSeconds);
  return firstSeconds === lastSeconds ? first : `${first} – ${formatServiceTime(lastSeconds)}`;
}
