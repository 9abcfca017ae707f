/** Chooses the trips of a ride sequence whose stops are fixed. */
import { findNextDeparture, findPreviousDeparture, UNREACHED } from './departureTable';
import {
  getAlightSeconds,
  getBoardSeconds,
  getConnectionSeconds,
  getLeadSeconds,
  getOriginWalk,
  getRideRoute,
  type PlanContext,
} from './planContext';
import type { Ride } from './searchState';

/** A later bus is chosen only if it makes its connection with this much to spare. */
const LATER_BUS_MARGIN_SECONDS = 180;

/** The rides on the earliest trips when leaving the origin at `leaveSeconds`; null without trips. */
export function takeEarliestTrips(
  context: PlanContext,
  rides: Ride[],
  leaveSeconds: number,
): Ride[] | null {
  const { forward } = context;
  const earliestRides: Ride[] = [];
  let readySeconds = leaveSeconds + getLeadSeconds(getOriginWalk(context, rides));
  for (const [index, ride] of rides.entries()) {
    if (index > 0) {
      const previous = earliestRides[index - 1];
      readySeconds =
        getAlightSeconds(context, previous) +
        getConnectionSeconds(context, previous.alightPosition, ride.boardPosition);
    }
    const earliestTripSeconds = readySeconds - forward.positionOffsets[ride.boardPosition];
    const tripSeconds = findNextDeparture(forward, ride.patternIndex, earliestTripSeconds);
    if (tripSeconds === UNREACHED) return null;
    earliestRides.push({ ...ride, tripSeconds });
  }
  return earliestRides;
}

/** When the rider must leave the origin to make the first ride. */
export function getLeaveSeconds(context: PlanContext, rides: Ride[]): number {
  return getBoardSeconds(context, rides[0]) - getLeadSeconds(getOriginWalk(context, rides));
}

/** Starts as late as the last ride allows, then takes each connection at the first chance. */
export function postponeStart(context: PlanContext, rides: Ride[]): Ride[] {
  const { forward } = context;
  const latestRides = [...rides];
  for (let index = rides.length - 2; index >= 0; index--) {
    const ride = rides[index];
    const next = latestRides[index + 1];
    const marginSeconds =
      getRideRoute(context, ride).mode === 'rail' ? 0 : LATER_BUS_MARGIN_SECONDS;
    const latestTripSeconds =
      getBoardSeconds(context, next) -
      getConnectionSeconds(context, ride.alightPosition, next.boardPosition) -
      marginSeconds -
      forward.positionOffsets[ride.alightPosition];
    const tripSeconds = findPreviousDeparture(forward, ride.patternIndex, latestTripSeconds);
    latestRides[index] = { ...ride, tripSeconds: Math.max(tripSeconds, ride.tripSeconds) };
  }
  return takeEarliestTrips(context, rides, getLeaveSeconds(context, latestRides)) ?? latestRides;
}
