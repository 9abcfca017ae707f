import type { TFunction } from 'i18next';

import type { JourneyTime } from '@/core/journey';
import type { Language } from '@/core/language';
import { formatClockTime, getDayNumber, MS_PER_DAY } from '@/core/time';

/** For example "13 Jan, 09:41". */
export function formatDateAndTime(t: TFunction, timeMs: number, language: Language): string {
  const date = new Date(getDayNumber(timeMs) * MS_PER_DAY).toLocaleDateString(
    language === 'zh' ? 'zh-HK' : 'en-GB',
    { day: 'numeric', month: 'short', timeZone: 'UTC' },
  );
  return t('plan.time.onDate', { date, time: formatClockTime(timeMs) });
}

/** For example "Depart now" or "Arrive by tomorrow 08:30". */
export function formatJourneyTime(
  t: TFunction,
  journeyTime: JourneyTime,
  nowMs: number,
  language: Language,
): string {
  if (journeyTime.timeKind === 'now') {
    return t('plan.time.departNow');
  }
  const { timeKind, timeMs } = journeyTime;
  const clockTime = formatClockTime(timeMs);
  const textByDayOffset = [clockTime, t('plan.time.tomorrow', { time: clockTime })];
  const dayOffset = getDayNumber(timeMs) - getDayNumber(nowMs);
  const time = textByDayOffset[dayOffset] ?? formatDateAndTime(t, timeMs, language);
  return t(`plan.time.${timeKind}Time`, { time });
}
