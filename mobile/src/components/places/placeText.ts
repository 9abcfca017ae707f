/** Formats a place's names, rating, hours and dates. */
import type { TFunction } from 'i18next';

import type { Language } from '@/core/language';
import { createPointLink } from '@/core/mapLinks';
import {
  formatWeekMinute,
  getWeekdayOfMinute,
  MINUTES_PER_DAY,
  type OpeningStatus,
} from '@/core/places/openingHours';
import { getPlaceAddress, getPlaceName, type Place, type PlaceDetail } from '@/core/places/types';
import { getDayNumber } from '@/core/time';
import type { Colors } from '@/theme/colors';
import { formatDate, formatWeekday } from '@/translations/formatDate';
import { joinDetails } from '@/translations/joinText';

const CLOSING_SOON_MINUTES = 30;
const MAX_RELATIVE_DAY_COUNT = 30;

/** The name in the other language, for showing a driver or matching a shop sign. */
export function getOtherName(place: Place, language: Language): string | null {
  const name = getPlaceName(place);
  return name.en === name.zh ? null : name[language === 'en' ? 'zh' : 'en'];
}

export function describeRating(t: TFunction, { rating, ratingCount }: Place): string {
  return rating === null
    ? t('places.rating.none')
    : t('places.rating.label', { rating: rating.toFixed(1), count: ratingCount });
}

export interface OpeningText {
  /** For example "Open". */
  state: string;
  color: string;
  /** For example "closes 22:00". */
  change?: string;
}

export function formatOpeningStatus(
  t: TFunction,
  colors: Colors,
  status: OpeningStatus,
): OpeningText {
  const closed = { state: t('places.hours.closed'), color: colors.danger };
  if (!('changeMinute' in status)) {
    return status.kind === 'alwaysOpen'
      ? { state: t('places.hours.alwaysOpen'), color: colors.realtime }
      : closed;
  }
  const clockTime = formatWeekMinute(status.changeMinute);
  const day = formatWeekday(t, getWeekdayOfMinute(status.changeMinute));
  const time =
    status.minutesUntilChange < MINUTES_PER_DAY
      ? clockTime
      : t('places.hours.onDay', { day, time: clockTime });
  if (status.kind === 'closed') {
    return { ...closed, change: t('places.hours.opens', { time }) };
  }
  const change = t('places.hours.closes', { time });
  return status.minutesUntilChange <= CLOSING_SOON_MINUTES
    ? { state: t('places.hours.closingSoon'), color: colors.warning, change }
    : { state: t('places.hours.open'), color: colors.realtime, change };
}

/** For example "2 days ago", or the date for an older `timeMs`. */
export function formatAge(t: TFunction, timeMs: number, nowMs: number): string {
  const dayCount = getDayNumber(nowMs) - getDayNumber(timeMs);
  if (dayCount > MAX_RELATIVE_DAY_COUNT) {
    return formatDate(t, timeMs);
  }
  return dayCount > 0
    ? t('places.reviews.daysAgo', { count: dayCount })
    : t('places.reviews.today');
}

/** The plain text that Share sends. */
export function createPlaceMessage(t: TFunction, language: Language, place: PlaceDetail): string {
  return [
    joinDetails(getPlaceName(place)[language], getOtherName(place, language)),
    joinDetails(
      t(`places.categories.${place.category}.one`),
      place.rating !== null && `★ ${place.rating.toFixed(1)} (${place.ratingCount})`,
    ),
    getPlaceAddress(place)?.[language],
    place.phone,
    place.website,
    createPointLink(place),
  ]
    .filter(Boolean)
    .join('\n');
}
