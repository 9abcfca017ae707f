/** Quantities as riders read them. */
import type { TFunction } from 'i18next';

export function formatDistance(t: TFunction, distanceM: number): string {
  const roundedM = Math.round(distanceM);
  if (roundedM < 1000) {
    return t('common.metres', { value: roundedM });
  }
  const kilometres = roundedM / 1000;
  return t('common.kilometres', { value: Number(kilometres.toFixed(kilometres < 100 ? 1 : 0)) });
}

export function formatDuration(t: TFunction, minutes: number): string {
  if (minutes < 60) {
    return t('common.minutes', { count: minutes });
  }
  return t('common.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function formatFare(fareHkd: number): string {
  return `$${fareHkd.toFixed(1)}`;
}
