/** A timed ride sequence with the measures by which it is ranked. */
import { getDistanceM } from '../geo';
import { getLeaveSeconds } from './chooseTrips';
import { FARE_PENALTY_SECONDS_PER_HKD, RIDE_PENALTY_SECONDS } from './penalties';
import {
  getAlightSeconds,
  getBoardSeconds,
  getDestinationWalk,
  getOriginWalk,
  getRideRoute,
  getStopAt,
  getTransferWalk,
  type PlanContext,
} from './planContext';
import { getRideFares, sumFaresHkd } from './rideFares';
import { MAX_INITIAL_WAIT_SECONDS, MAX_TRANSFER_WAIT_SECONDS } from './rules';
import type { Ride } from './searchState';

export interface Journey {
  /** Empty for a walk. */
  rides: Ride[];
  startSeconds: number;
  endSeconds: number;
  /** From the requested time to the far end of the journey. */
  elapsedSeconds: number;
  walkSeconds: number;
  walkM: number;
  fareHkd: number | null;
  /** Whether a ride is so short that most riders would walk it. */
  hasShortHop: boolean;
  /** Time and penalties together, in seconds. Lower is better. */
  score: number;
}

/** Extra weight of a second on foot, and of a second on the road, where times are estimates. */
const WALK_PENALTY = 0.8;
const ROAD_PENALTY = 0.12;
/** The share of the wait before leaving that the rider can put to use. */
const INITIAL_WAIT_DISCOUNT = 0.35;
const SHORT_HOP_M = 500;
const SHORT_HOP_PENALTY_SECONDS = 300;
const UNKNOWN_FARE_HKD = 10;

/** A walk can start at any time, so its times count from 0. */
export function createWalkJourney(seconds: number, walkM: number): Journey {
  return {
    rides: [],
    startSeconds: 0,
    endSeconds: seconds,
    elapsedSeconds: seconds,
    walkSeconds: seconds,
    walkM,
    fareHkd: 0,
    hasShortHop: false,
    score: seconds * (1 + WALK_PENALTY),
  };
}

export function createJourney(context: PlanContext, rides: Ride[]): Journey {
  const destinationWalk = getDestinationWalk(context, rides);
  const walks = [
    getOriginWalk(context, rides),
    ...rides.slice(1).map((ride, index) => getTransferWalk(context, rides[index], ride)),
    destinationWalk,
  ];
  const startSeconds = getLeaveSeconds(context, rides);
  const endSeconds = getAlightSeconds(context, rides[rides.length - 1]) + destinationWalk.seconds;
  const elapsedSeconds = context.isArriveBy
    ? context.requestSeconds - startSeconds
    : endSeconds - context.requestSeconds;
  const walkSeconds = sum(walks.map((walk) => walk.seconds));
  const fares = getRideFares(context, rides);
  const shortHopCount = rides.filter((ride) => isShortHop(context, ride, rides)).length;
  const score =
    elapsedSeconds -
    INITIAL_WAIT_DISCOUNT * (elapsedSeconds - (endSeconds - startSeconds)) +
    WALK_PENALTY * walkSeconds +
    sum(rides.map((ride) => getRidePenaltySeconds(context, ride))) +
    SHORT_HOP_PENALTY_SECONDS * shortHopCount +
    FARE_PENALTY_SECONDS_PER_HKD * sum(fares.map(({ fareHkd }) => fareHkd ?? UNKNOWN_FARE_HKD));

  return {
    rides,
    startSeconds,
    endSeconds,
    elapsedSeconds,
    walkSeconds,
    walkM: sum(walks.map((walk) => walk.distanceM)),
    fareHkd: sumFaresHkd(fares),
    hasShortHop: shortHopCount > 0,
    score,
  };
}

/** Whether the journey keeps to the requested time, waits within the limits and never doubles back. */
export function isAcceptable(context: PlanContext, journey: Journey): boolean {
  const { rides } = journey;
  const initialWaitSeconds = journey.elapsedSeconds - (journey.endSeconds - journey.startSeconds);
  if (initialWaitSeconds < 0 || initialWaitSeconds > MAX_INITIAL_WAIT_SECONDS) return false;
  const isFullLoop = (ride: Ride) =>
    getStopAt(context, ride.boardPosition) === getStopAt(context, ride.alightPosition);
  if (rides.some(isFullLoop)) return false;
  return rides.slice(1).every((ride, index) => {
    const waitSeconds = getBoardSeconds(context, ride) - getAlightSeconds(context, rides[index]);
    const earlierRides = rides.slice(0, index + 1);
    return (
      waitSeconds <= MAX_TRANSFER_WAIT_SECONDS &&
      !earlierRides.some((earlier) => isReboarding(context, earlier, ride))
    );
  });
}

export function getRideSeconds(context: PlanContext, ride: Ride): number {
  return getAlightSeconds(context, ride) - getBoardSeconds(context, ride);
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getRidePenaltySeconds(context: PlanContext, ride: Ride): number {
  const { mode } = getRideRoute(context, ride);
  const isOnRoad = mode === 'bus' || mode === 'tram';
  return RIDE_PENALTY_SECONDS[mode] + (isOnRoad ? ROAD_PENALTY * getRideSeconds(context, ride) : 0);
}

/** A ferry cannot be walked, and neither can a short ride between two others within a railway. */
function isShortHop(context: PlanContext, ride: Ride, rides: Ride[]): boolean {
  const { mode } = getRideRoute(context, ride);
  if (mode === 'ferry' || (mode === 'rail' && rides.length > 1)) return false;
  const fromStop = getStopAt(context, ride.boardPosition);
  return getDistanceM(fromStop, getStopAt(context, ride.alightPosition)) < SHORT_HOP_M;
}

/** Changing to another branch of a railway line is the one reason to ride a route twice. */
function isReboarding(context: PlanContext, earlier: Ride, later: Ride): boolean {
  const route = getRideRoute(context, earlier);
  if (route !== getRideRoute(context, later)) return false;
  if (route.mode !== 'rail') return true;
  return (
    callsAt(context, earlier, later.alightPosition) ||
    callsAt(context, later, earlier.boardPosition)
  );
}

function callsAt({ timetable }: PlanContext, ride: Ride, position: number): boolean {
  const { patternStops, patternStopStarts } = timetable.arrays;
  const start = patternStopStarts[ride.patternIndex];
  const stops = patternStops.subarray(start, patternStopStarts[ride.patternIndex + 1]);
  return stops.includes(patternStops[position]);
}
