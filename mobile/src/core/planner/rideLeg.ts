/** Describes one ride for the rider: its stops, the routes that can replace it, and its warning. */
import { getDayStartMs, SECONDS_PER_DAY } from '../time';
import { getPatternFareHkd } from '../timetable/fares';
import { getPatternDepartures } from '../timetable/schedule';
import { getPatternPolyline } from '../timetable/shapes';
import { CAN_ALIGHT, CAN_BOARD, type Route } from '../timetable/types';
import { findNextDeparture, UNREACHED } from './departureTable';
import {
  getAlightSeconds,
  getBoardSeconds,
  getRidePattern,
  getRideRoute,
  getRideSeconds,
  getRideSeqs,
  getStopAt,
  type PlanContext,
} from './planContext';
import type { RideFare } from './rideFares';
import type { Ride } from './searchState';
import type { RideLeg } from './types';

/** An alternative route leaves within this time of the ride, and is not much slower or dearer. */
const ALTERNATIVE_WINDOW_SECONDS = 15 * 60;
const ALTERNATIVE_EXTRA_SECONDS = 180;
const ALTERNATIVE_EXTRA_HKD = 3;
const ALTERNATIVE_FACTOR = 1.25;
/** A departure this soon continues the service, even if the next service day lists it. */
const CONTINUED_SERVICE_SECONDS = 3600;

export function convertToMs(dayNumber: number, seconds: number): number {
  return getDayStartMs(dayNumber) + seconds * 1000;
}

export function buildRideLeg(context: PlanContext, ride: Ride, fare: RideFare): RideLeg {
  const { timetable, dayNumber, forward } = context;
  const route = getRideRoute(context, ride);
  const pattern = getRidePattern(context, ride);
  const { fromSeq, toSeq } = getRideSeqs(context, ride);
  const stopTimes = [];
  for (let position = ride.boardPosition; position <= ride.alightPosition; position++) {
    const timeMs = convertToMs(dayNumber, ride.tripSeconds + forward.positionOffsets[position]);
    stopTimes.push({ stop: getStopAt(context, position), timeMs });
  }
  const parallelRides = findParallelRides(context, ride);
  const sameRouteRides = parallelRides.filter((other) => getRideRoute(context, other) === route);
  const isLastDeparture = !sameRouteRides.some((other) => hasLaterRun(context, ride, other));

  return {
    mode: route.mode,
    startMs: convertToMs(dayNumber, getBoardSeconds(context, ride)),
    endMs: convertToMs(dayNumber, getAlightSeconds(context, ride)),
    polyline: getPatternPolyline(timetable, pattern, fromSeq, toSeq),
    route,
    pattern,
    fromStop: getStopAt(context, ride.boardPosition),
    toStop: getStopAt(context, ride.alightPosition),
    fromSeq,
    toSeq,
    stopTimes,
    alternativeRoutes: findAlternativeRoutes(context, ride, parallelRides),
    ...fare,
    isLastDeparture,
    nextDepartureMs: isLastDeparture ? null : findNextDepartureMs(context, ride, sameRouteRides),
  };
}

/** The first time after `ride` at which the pattern of one of `others` leaves its boarding stop. */
function findNextDepartureMs(context: PlanContext, ride: Ride, others: Ride[]): number | null {
  const seconds = Math.min(...others.map((other) => findNextBoardSeconds(context, ride, other)));
  return seconds >= UNREACHED ? null : convertToMs(context.dayNumber, seconds);
}

/** When the pattern of `other` next leaves the boarding stop after `ride`; at least `UNREACHED` if never. */
function findNextBoardSeconds(context: PlanContext, ride: Ride, other: Ride): number {
  const offsetSeconds = context.forward.positionOffsets[other.boardPosition];
  const minTripSeconds = getBoardSeconds(context, ride) - offsetSeconds + 1;
  return findNextDeparture(context.forward, other.patternIndex, minTripSeconds) + offsetSeconds;
}

/** Every pattern's way between the two stops of `ride`, each on its first trip from then on. */
function findParallelRides(context: PlanContext, ride: Ride): Ride[] {
  const { forward } = context;
  const { visitStarts, visitPatterns, visitPositions, positionStops, positionFlags } = forward;
  const fromStop = positionStops[ride.boardPosition];
  const toStop = positionStops[ride.alightPosition];
  const rides: Ride[] = [];
  for (let visit = visitStarts[fromStop]; visit < visitStarts[fromStop + 1]; visit++) {
    const patternIndex = visitPatterns[visit];
    const boardPosition = visitPositions[visit];
    const laterStops = positionStops.subarray(0, forward.patternEnds[patternIndex]);
    const alightPosition = laterStops.indexOf(toStop, boardPosition + 1);
    if (alightPosition < 0 || context.excludedPatterns.has(patternIndex)) continue;
    if (!(positionFlags[boardPosition] & CAN_BOARD)) continue;
    if (!(positionFlags[alightPosition] & CAN_ALIGHT)) continue;
    const seconds = getBoardSeconds(context, ride) - forward.positionOffsets[boardPosition];
    const tripSeconds = findNextDeparture(forward, patternIndex, seconds);
    rides.push({ patternIndex, boardPosition, alightPosition, tripSeconds });
  }
  return rides;
}

function findAlternativeRoutes(context: PlanContext, ride: Ride, parallelRides: Ride[]): Route[] {
  const getFareHkd = (anyRide: Ride) => {
    const { fromSeq, toSeq } = getRideSeqs(context, anyRide);
    return getPatternFareHkd(context.timetable, getRidePattern(context, anyRide), fromSeq, toSeq);
  };
  const latestSeconds = getBoardSeconds(context, ride) + ALTERNATIVE_WINDOW_SECONDS;
  const maxSeconds = ALTERNATIVE_FACTOR * getRideSeconds(context, ride) + ALTERNATIVE_EXTRA_SECONDS;
  const maxFareHkd = ALTERNATIVE_FACTOR * (getFareHkd(ride) ?? Infinity) + ALTERNATIVE_EXTRA_HKD;
  const routes = parallelRides
    .filter((other) => getBoardSeconds(context, other) <= latestSeconds)
    .filter((other) => getRideSeconds(context, other) <= maxSeconds)
    .filter((other) => (getFareHkd(other) ?? 0) <= maxFareHkd)
    .map((other) => getRideRoute(context, other));
  return [...new Set(routes)].filter((route) => route !== getRideRoute(context, ride));
}

/** Whether the pattern of `other` leaves the boarding stop after `ride`, in the same service. */
function hasLaterRun(context: PlanContext, ride: Ride, other: Ride): boolean {
  const { timetable, dayNumber, forward } = context;
  const boardSeconds = getBoardSeconds(context, ride);
  const gapSeconds = findNextBoardSeconds(context, ride, other) - boardSeconds;
  if (gapSeconds <= CONTINUED_SERVICE_SECONDS) return true;

  const sameTimeTripSeconds = boardSeconds - forward.positionOffsets[other.boardPosition];
  return [-1, 0, 1].some((dayOffset) => {
    const shiftSeconds = dayOffset * SECONDS_PER_DAY;
    const getDepartures = (anyRide: Ride) =>
      getPatternDepartures(timetable, getRidePattern(context, anyRide), dayNumber + dayOffset);
    return (
      getDepartures(ride).includes(ride.tripSeconds - shiftSeconds) &&
      getDepartures(other).some((seconds) => seconds + shiftSeconds > sameTimeTripSeconds)
    );
  });
}
