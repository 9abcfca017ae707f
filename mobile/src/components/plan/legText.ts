/** Itineraries in words, for cards, screen readers and shared messages. */
import type { TFunction } from 'i18next';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { getRouteName } from '@/components/transit/routeText';
import { getLegMinutes, isRideLeg, type Journey } from '@/core/journey';
import type { Language } from '@/core/language';
import type { Itinerary, Leg, RideLeg, WalkLeg } from '@/core/planner/types';
import type { Route } from '@/core/timetable/types';
import { formatDistance, formatFare } from '@/translations/format';
import { joinDetails } from '@/translations/joinText';

const MINIBUS_AGENCY_ID = 'GMB';

function isMinibus(route: Route): boolean {
  return route.agencyIds.includes(MINIBUS_AGENCY_ID);
}

/** For text with no mode icon: "Bus 1A", "Minibus 61", "Light Rail 610" or "Tsuen Wan Line". */
export function formatRouteWithVehicle(t: TFunction, route: Route, language: Language): string {
  const name = getRouteName(route, language);
  if (route.shortName === '') {
    return name;
  }
  const roadVehicle = isMinibus(route) ? 'minibus' : 'bus';
  return t(`plan.vehicles.${route.mode === 'rail' ? 'lightRail' : roadVehicle}`, { name });
}

/** The routes that serve `leg`, its own first, without those that a rider cannot tell apart. */
export function getLegRoutes(t: TFunction, leg: RideLeg, language: Language): Route[] {
  const routes = [leg.route, ...leg.alternativeRoutes];
  return uniqBy(routes, (route) => formatRouteWithVehicle(t, route, language));
}

/**
 * The names beside a mode icon. A minibus is named as one, because it shares its icon and often its
 * number with a bus; among minibuses alone, only the first is.
 */
export function getLegRouteNames(t: TFunction, leg: RideLeg, language: Language): string[] {
  const routes = getLegRoutes(t, leg, language);
  const hasOnlyMinibuses = routes.every(isMinibus);
  return routes.map((route, index) =>
    isMinibus(route) && (index === 0 || !hasOnlyMinibuses)
      ? formatRouteWithVehicle(t, route, language)
      : getRouteName(route, language),
  );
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
  return isRideLeg(leg) ? formatRouteWithVehicle(t, leg.route, language) : formatWalk(t, leg);
}

/** For example "11 min walk", "1 transfer" and "$14.2". */
export function listItineraryTotals(t: TFunction, itinerary: Itinerary): string[] {
  const { transfers, fareHkd, legs } = itinerary;
  // `walkMin` is rounded once, so it can differ from the sum of the minutes shown for each walk.
  const walkMinutes = sumBy(legs, (leg) => (isRideLeg(leg) ? 0 : getLegMinutes(leg)));
  const totals: string[] = [t('plan.walkMinutes', { count: walkMinutes })];
  if (legs.some(isRideLeg)) {
    totals.push(
      transfers === 0 ? t('plan.noTransfer') : t('plan.transfers', { count: transfers }),
      formatFareOrUnknown(t, fareHkd),
    );
  }
  return totals;
}

/** For example "Exit C1 · 450 m to Hong Kong Park". Empty for a change of platform. */
export function formatWalkDetails(
  t: TFunction,
  leg: WalkLeg,
  journey: Journey,
  language: Language,
): string {
  if (isPlatformChange(leg)) {
    return '';
  }
  const name = (leg.toStop?.name ?? journey.to.label)[language];
  return joinDetails(
    leg.exitLabel && t('plan.itinerary.exit', { label: leg.exitLabel }),
    t('plan.itinerary.distanceTo', { distance: formatDistance(t, leg.distanceM), name }),
    leg.entranceLabel && t('plan.itinerary.entrance', { label: leg.entranceLabel }),
  );
}

function formatFareOrUnknown(t: TFunction, fareHkd: number | null): string {
  return fareHkd === null ? t('plan.unknownFare') : formatFare(fareHkd);
}

export function formatLegFare(t: TFunction, leg: RideLeg): string {
  return leg.isFareIncluded
    ? t('plan.itinerary.fareIncluded')
    : formatFareOrUnknown(t, leg.fareHkd);
}
