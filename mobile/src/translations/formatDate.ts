/** Dates as riders read them, in Hong Kong time. */
import type { TFunction } from 'i18next';

import { formatClockTime, getDayNumber, getWeekdayIndex, MS_PER_DAY } from '@/core/time';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

function formatDayAndMonth(t: TFunction, timeMs: number, year?: 'numeric'): string {
  return new Date(getDayNumber(timeMs) * MS_PER_DAY).toLocaleDateString(t('settings.locale'), {
    year,
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
}

/** For example `11 Sept 2026` or `2026年9月11日`. */
export function formatDate(t: TFunction, timeMs: number): string {
  return formatDayAndMonth(t, timeMs, 'numeric');
}

/** For example `13 Jan, 09:41`. */
export function formatDateAndTime(t: TFunction, timeMs: number): string {
  return t('plan.time.onDate', {
    date: formatDayAndMonth(t, timeMs),
    time: formatClockTime(timeMs),
  });
}

export function formatWeekday(t: TFunction, weekdayIndex: number): string {
  return t(`transit.weekdays.${WEEKDAYS[weekdayIndex]}`);
}

/** A time with its day unless that is today: `09:41`, `tomorrow 09:41`, `Sat 09:41` or a date. */
export function formatDayAndTime(t: TFunction, timeMs: number, nowMs: number): string {
  const dayNumber = getDayNumber(timeMs);
  const dayOffset = dayNumber - getDayNumber(nowMs);
  const time = formatClockTime(timeMs);
  if (dayOffset === 0) {
    return time;
  }
  if (dayOffset === 1) {
    return t('plan.time.tomorrow', { time });
  }
  return dayOffset > 0 && dayOffset < WEEKDAYS.length
    ? `${formatWeekday(t, getWeekdayIndex(dayNumber))} ${time}`
    : formatDateAndTime(t, timeMs);
}
