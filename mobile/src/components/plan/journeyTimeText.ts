import type { TFunction } from 'i18next';

import type { JourneyTime } from '@/core/journey';
import { formatDayAndTime } from '@/translations/formatDate';

/** For example "Depart now" or "Arrive by tomorrow 08:30". */
export function formatJourneyTime(t: TFunction, journeyTime: JourneyTime, nowMs: number): string {
  if (journeyTime.timeKind === 'now') {
    return t('plan.time.departNow');
  }
  const time = formatDayAndTime(t, journeyTime.timeMs, nowMs);
  return t(`plan.time.${journeyTime.timeKind}Time`, { time });
}
