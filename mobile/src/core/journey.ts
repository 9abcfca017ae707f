import type { Itinerary, Leg, PlanRequest, RideLeg } from './planner/types';
import type { SearchCentre } from './searchCentre';
import { MS_PER_MINUTE } from './time';

/** A plan request whose endpoints have names. */
export interface Journey extends PlanRequest {
  from: SearchCentre;
  to: SearchCentre;
}

export type JourneyTime = { timeKind: 'now' } | Pick<PlanRequest, 'timeKind' | 'timeMs'>;

export function isRideLeg(leg: Leg): leg is RideLeg {
  return leg.mode !== 'walk';
}

export function getLegMinutes(leg: Leg): number {
  return Math.max(1, Math.round((leg.endMs - leg.startMs) / MS_PER_MINUTE));
}

export function hasLastDeparture(itinerary: Itinerary): boolean {
  return itinerary.legs.some((leg) => isRideLeg(leg) && leg.isLastDeparture);
}
