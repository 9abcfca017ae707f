/**
 * Moves the boarding and alighting points along the trips that a search chose. A search keeps the
 * first of equally early options, which can be the farther stop or the longer transfer.
 */
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/types';
import { getConnectionSeconds, getLeadSeconds, type PlanContext } from './planContext';
import type { Ride } from './searchState';

/** The cost of a second on foot, and of a second in a vehicle instead of at a stop. */
const WALK_WEIGHT = 2;
const DETOUR_WEIGHT = 0.25;

export function chooseStops(context: PlanContext, foundRides: Ride[]): Ride[] {
  const rides = foundRides.map((ride) => ({ ...ride }));
  moveFirstBoarding(context, rides[0]);
  moveLastAlighting(context, rides[rides.length - 1]);
  for (let index = 1; index < rides.length; index++) {
    moveTransfer(context, rides[index - 1], rides[index]);
  }
  return rides;
}

function moveFirstBoarding(context: PlanContext, ride: Ride): void {
  const { positionStops, positionOffsets, positionFlags } = context.forward;
  const earliestSeconds = context.isArriveBy ? -Infinity : context.requestSeconds;
  const start = context.forward.patternStarts[ride.patternIndex];
  let lowestCost = Infinity;
  for (let position = start; position < ride.alightPosition; position++) {
    const walk = context.originWalks.get(positionStops[position]);
    if (!walk || !(positionFlags[position] & CAN_BOARD)) continue;
    const leaveSeconds = ride.tripSeconds + positionOffsets[position] - getLeadSeconds(walk);
    const cost = WALK_WEIGHT * walk.effortSeconds - leaveSeconds;
    if (leaveSeconds >= earliestSeconds && cost < lowestCost) {
      lowestCost = cost;
      ride.boardPosition = position;
    }
  }
}

function moveLastAlighting(context: PlanContext, ride: Ride): void {
  const { positionStops, positionOffsets, positionFlags, patternEnds } = context.forward;
  const latestSeconds = context.isArriveBy ? context.requestSeconds : Infinity;
  const end = patternEnds[ride.patternIndex];
  let lowestCost = Infinity;
  for (let position = ride.boardPosition + 1; position < end; position++) {
    const walk = context.destinationWalks.get(positionStops[position]);
    if (!walk || !(positionFlags[position] & CAN_ALIGHT)) continue;
    const arrivalSeconds = ride.tripSeconds + positionOffsets[position] + walk.seconds;
    const cost = WALK_WEIGHT * walk.effortSeconds + arrivalSeconds;
    if (arrivalSeconds <= latestSeconds && cost < lowestCost) {
      lowestCost = cost;
      ride.alightPosition = position;
    }
  }
}

function moveTransfer(context: PlanContext, previous: Ride, next: Ride): void {
  const { positionOffsets, positionFlags, patternEnds } = context.forward;
  const nextStart = context.forward.patternStarts[next.patternIndex];
  const previousEnd = patternEnds[previous.patternIndex];
  let lowestCost = Infinity;

  for (let alight = previous.boardPosition + 1; alight < previousEnd; alight++) {
    if (!(positionFlags[alight] & CAN_ALIGHT)) continue;
    const alightSeconds = previous.tripSeconds + positionOffsets[alight];
    for (let board = next.alightPosition - 1; board >= nextStart; board--) {
      const gapSeconds = next.tripSeconds + positionOffsets[board] - alightSeconds;
      if (gapSeconds < 0) break;
      if (!(positionFlags[board] & CAN_BOARD)) continue;
      const connectionSeconds = getConnectionSeconds(context, alight, board);
      if (connectionSeconds > gapSeconds) continue;
      const cost = WALK_WEIGHT * connectionSeconds - DETOUR_WEIGHT * gapSeconds;
      if (cost < lowestCost) {
        lowestCost = cost;
        previous.alightPosition = alight;
        next.boardPosition = board;
      }
    }
  }
}
