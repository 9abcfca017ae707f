/** Opens screens. A detail screen opens on the stack of the current tab; see also `useTabNavigation`. */
import { router } from 'expo-router';

import type { Journey } from '@/core/journey';
import type { TravelMode } from '@/core/places/types';
import type { SearchCentre } from '@/core/searchCentre';
import type { Direction } from '@/core/timetable/types';

import { formatCentreParams } from './centreParams';
import { formatJourneyParams } from './journeyParams';

export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function openSettings(): void {
  router.push('/settings');
}

export function openCredits(): void {
  router.push('/credits');
}

export function openPrivacy(): void {
  router.push('/privacy');
}

/** `stopId` is the stop to scroll to, in place of the rider's nearest. */
export function openRoute(params: {
  routeId: string;
  direction?: Direction;
  stopId?: string;
}): void {
  router.push({ pathname: '/route/[routeId]', params });
}

export function openTimetable(params: { routeId: string; direction: Direction }): void {
  router.push({ pathname: '/timetable/[routeId]', params });
}

export function openStop(stopId: string): void {
  router.push({ pathname: '/stop/[stopId]', params: { stopId } });
}

/** `near` is the centre of the search that found the place, unless that was the current location. */
export function openPlace(placeId: string, near?: SearchCentre | null): void {
  const params = { placeId, ...(near && formatCentreParams('near', near)) };
  router.push({ pathname: '/place/[placeId]', params });
}

export function openStreetView(placeId: string): void {
  router.push({ pathname: '/street-view/[placeId]', params: { placeId } });
}

/** The route starts from the current location, or from `near` when that is withheld. */
export function openDirections(
  mode: TravelMode,
  to: SearchCentre,
  near: SearchCentre | null,
): void {
  const params = {
    mode,
    ...formatCentreParams('to', to),
    ...(near && formatCentreParams('near', near)),
  };
  router.push({ pathname: '/directions', params });
}

export function openPlacesNear(centre: SearchCentre): void {
  router.push({ pathname: '/places-near', params: formatCentreParams('near', centre) });
}

export function openItinerary(journey: Journey, itineraryId: string): void {
  router.push({ pathname: '/itinerary', params: { ...formatJourneyParams(journey), itineraryId } });
}
