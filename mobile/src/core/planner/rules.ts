/** The limits and allowances that every itinerary obeys. `docs/planner.md` explains them. */
import type { Mode } from '../timetable/types';

export const WALK_METRES_PER_MINUTE = 80;
export const MAX_ACCESS_WALK_M = 800;
/** Closer endpoints get a walk and nothing else. */
export const WALK_ONLY_DISTANCE_M = 150;
/** The longest walk that is offered as a whole journey. */
export const MAX_DIRECT_WALK_M = 1200;
export const MAX_RIDE_COUNT = 4;
export const MAX_ITINERARY_COUNT = 5;

/** From the requested time to the start of the journey, or to its end for `arriveBy`. */
export const MAX_INITIAL_WAIT_SECONDS = 2 * 3600;
export const MAX_TRANSFER_WAIT_SECONDS = 90 * 60;
/** How far from the requested time a search looks. */
export const SEARCH_HORIZON_SECONDS = 6 * 3600;

/**
 * The margin at each end of a transfer, by the stop's mode. Bus and tram times between terminals
 * are estimates, and a pier closes its gate before the departure.
 */
export const TRANSFER_BUFFER_SECONDS: Record<Mode, number> = {
  bus: 60,
  tram: 60,
  ferry: 180,
  rail: 0,
};

const BOARDING_BUFFER_SECONDS = 60;
/** The median walk along the streets is 1.4 times the straight line. */
const WALK_DETOUR_SHARE = 0.4;

/** At least a second, so that a walk between two stops at one point is still a leg. */
export function getWalkSeconds(distanceM: number): number {
  return Math.ceil((distanceM * 60) / WALK_METRES_PER_MINUTE) || 1;
}

/** The margin between a straight-line walk of `distanceM` and the first ride. */
export function getBoardingBufferSeconds(distanceM: number): number {
  return BOARDING_BUFFER_SECONDS + Math.round(WALK_DETOUR_SHARE * getWalkSeconds(distanceM));
}
