/** Itineraries in words, for cards, screen readers and shared messages. */
import type { TFunction } from 'i18next';

import { getRouteName } from '@/components/transit/routeText';
import { getLegMinutes, isRideLeg, type Journey } from '@/core/journey';
import type { Language } from '@/core/language';
import type { Itinerary, Leg, RideLeg, WalkLeg } from '@/core/planner/types';
import { formatDistance, formatFare } from '@/translations/format';
import { joinDetails } from '@/translations/joinText';

/** The distinct names of the routes that serve `leg`, its own first. */
export function getLegRouteNames(leg: RideLeg, language: Language): string[] {
  const routes = [leg.route, ...leg.alternativeRoutes];
  return [...new Set(routes.map((route) => getRouteName(route, language)))];
}

export function formatStopCount(t: TFunction, leg: RideLeg): string {
  const key = leg.mode === 'rail' ? 'plan.itinerary.stations' : 'plan.itinerary.stops';
  return t(key, { count: leg.stopTimes.length - 1 });
}

export function isPlatformChange(leg: WalkLeg): boolean {
  return leg.fromStop !== null && leg.fromStop.id === leg.toStop?.id;
}

export function formatWalk(t: TFunction, leg: WalkLeg): string {
  const key = isPlatformChange(leg) ? 'plan.itinerary.changePlatform' : 'plan.itinerary.walk';
  return t(key, { count: getLegMinutes(leg) });
}

export function formatLegBriefly(t: TFunction, leg: Leg, language: Language): string {
  return isRideLeg(leg)
    ? `${t(`common.modes.${leg.mode}`)} ${getRouteName(leg.route, language)}`
    : formatWalk(t, leg);
}

/** For example "11 min walk · 1 transfer · $14.2". */
export function formatItinerarySummary(t: TFunction, itinerary: Itinerary): string {
  const { walkMin, transfers, fareHkd, legs } = itinerary;
  const parts: string[] = [t('plan.walkMinutes', { count: walkMin })];
  if (legs.some(isRideLeg)) {
    parts.push(
      transfers === 0 ? t('plan.noTransfer') : t('plan.transfers', { count: transfers }),
      fareHkd === null ? t('plan.unknownFare') : formatFare(fareHkd),
    );
  }
  return joinDetails(...parts);
}

/** For example "Exit C1 · 450 m to Hong Kong Park". Empty for a change of platform. */
export function formatWalkDetails(
  t: TFunction,
  leg: WalkLeg,
  journey: Journey,
  language: Language,
): string {
  const name = (leg.toStop?.name ?? journey.to.label)[language];
  if (isPlatformChange(leg)) {
    return '';
  }
  return joinDetails(
    leg.exitLabel && t('plan.itinerary.exit', { label: leg.exitLabel }),
    t('plan.itinerary.distanceTo', { distance: formatDistance(t, leg.distanceM), name }),
    leg.entranceLabel && t('plan.itinerary.entrance', { label: leg.entranceLabel }),
  );
}

export function formatLegFare(t: TFunction, leg: RideLeg): string {
  if (leg.isFareIncluded) {
    return t('plan.itinerary.fareIncluded');
  }
  return leg.fareHkd === null ? t('plan.unknownFare') : formatFare(leg.fareHkd);
}
