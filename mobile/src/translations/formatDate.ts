import type { TFunction } from 'i18next';

/** The Hong Kong date at `timeMs`, for example `11 Sept 2026` or `2026年9月11日`. */
export function formatDate(t: TFunction, timeMs: number): string {
  return new Date(timeMs).toLocaleDateString(t('settings.locale'), {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone: 'Asia/Hong_Kong',
  });
}
