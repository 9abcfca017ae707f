/** What every step of one plan reads. Times are seconds since the midnight of the request's date. */
import { findFirstIndexAtLeast } from '../binarySearch';
import { getDayNumber, getDayStartMs } from '../time';
import type { Pattern, Route, Stop, Timetable } from '../timetable/types';
import { findAccessWalks, type AccessWalk } from './accessWalks';
import { findExcludedPatterns } from './restrictedPatterns';
import { getBoardingBufferSeconds, getWalkSeconds } from './rules';
import { getSearchNetworks, type SearchNetworks } from './searchNetwork';
import type { Ride } from './searchState';
import type { PlanRequest } from './types';

export interface PlanContext extends SearchNetworks {
  timetable: Timetable;
  dayNumber: number;
  isArriveBy: boolean;
  requestSeconds: number;
  /** By stop index. */
  originWalks: Map<number, AccessWalk>;
  destinationWalks: Map<number, AccessWalk>;
  excludedPatterns: Set<number>;
}

export function createPlanContext(timetable: Timetable, request: PlanRequest): PlanContext {
  const dayNumber = getDayNumber(request.timeMs);
  const isArriveBy = request.timeKind === 'arriveBy';
  const seconds = (request.timeMs - getDayStartMs(dayNumber)) / 1000;
  return {
    ...getSearchNetworks(timetable, dayNumber),
    timetable,
    dayNumber,
    isArriveBy,
    requestSeconds: isArriveBy ? Math.floor(seconds) : Math.ceil(seconds),
    originWalks: findAccessWalks(timetable, request.from),
    destinationWalks: findAccessWalks(timetable, request.to),
    excludedPatterns: findExcludedPatterns(timetable, request),
  };
}

/** From leaving the origin to the departure of the first ride. */
export function getLeadSeconds(walk: AccessWalk): number {
  return walk.seconds === 0 ? 0 : walk.seconds + getBoardingBufferSeconds(walk.distanceM);
}

export function getStopAt({ timetable, forward }: PlanContext, position: number): Stop {
  return timetable.stops[forward.positionStops[position]];
}

export function getRidePattern({ timetable }: PlanContext, ride: Ride): Pattern {
  return timetable.patterns[ride.patternIndex];
}

export function getRideRoute(context: PlanContext, ride: Ride): Route {
  return context.timetable.routes[getRidePattern(context, ride).routeIndex];
}

export function getRideSeqs(
  { forward }: PlanContext,
  ride: Ride,
): { fromSeq: number; toSeq: number } {
  const start = forward.patternStarts[ride.patternIndex];
  return { fromSeq: ride.boardPosition - start + 1, toSeq: ride.alightPosition - start + 1 };
}

export function getBoardSeconds({ forward }: PlanContext, ride: Ride): number {
  return ride.tripSeconds + forward.positionOffsets[ride.boardPosition];
}

export function getAlightSeconds({ forward }: PlanContext, ride: Ride): number {
  return ride.tripSeconds + forward.positionOffsets[ride.alightPosition];
}

export function getRideSeconds(context: PlanContext, ride: Ride): number {
  return getAlightSeconds(context, ride) - getBoardSeconds(context, ride);
}

/** The index of the transfer between two stops, or -1. */
function findTransferIndex({ forward }: PlanContext, fromStop: number, toStop: number): number {
  const end = forward.transferStarts[fromStop + 1];
  const start = forward.transferStarts[fromStop];
  const index = findFirstIndexAtLeast(forward.transferStops, toStop, start, end);
  return index < end && forward.transferStops[index] === toStop ? index : -1;
}

/** The least time between alighting and boarding at two positions; Infinity without a transfer. */
export function getConnectionSeconds(
  context: PlanContext,
  alightPosition: number,
  boardPosition: number,
): number {
  const { positionStops, changeSeconds, transferSeconds } = context.forward;
  const fromStop = positionStops[alightPosition];
  const toStop = positionStops[boardPosition];
  if (fromStop === toStop) return changeSeconds[fromStop];
  const index = findTransferIndex(context, fromStop, toStop);
  return index < 0 ? Infinity : transferSeconds[index];
}

export function getOriginWalk(context: PlanContext, rides: Ride[]): AccessWalk {
  return getWalkAt(context.originWalks, getStopAt(context, rides[0].boardPosition));
}

export function getDestinationWalk(context: PlanContext, rides: Ride[]): AccessWalk {
  const stop = getStopAt(context, rides[rides.length - 1].alightPosition);
  return getWalkAt(context.destinationWalks, stop);
}

function getWalkAt(walks: Map<number, AccessWalk>, stop: Stop): AccessWalk {
  const walk = walks.get(stop.index);
  if (!walk) throw new Error(`stop ${stop.id} is not within walking distance of the endpoint`);
  return walk;
}

/** The walk between two consecutive rides, without buffers. */
export function getTransferWalk(
  context: PlanContext,
  previous: Ride,
  next: Ride,
): { fromStop: Stop; toStop: Stop; distanceM: number; seconds: number } {
  const { stopInterchangeSeconds, stopPlatformSeconds, transferMetres } = context.timetable.arrays;
  const fromStop = getStopAt(context, previous.alightPosition);
  const toStop = getStopAt(context, next.boardPosition);
  if (fromStop === toStop) {
    return { fromStop, toStop, distanceM: 0, seconds: stopInterchangeSeconds[fromStop.index] };
  }
  const distanceM = transferMetres[findTransferIndex(context, fromStop.index, toStop.index)];
  const platformSeconds = stopPlatformSeconds[fromStop.index] + stopPlatformSeconds[toStop.index];
  return { fromStop, toStop, distanceM, seconds: getWalkSeconds(distanceM) + platformSeconds };
}
