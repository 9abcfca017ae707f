/** A timed ride sequence with the measures by which it is ranked. */
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { getDistanceM } from '../geo';
import type { Mode, Route } from '../timetable/types';
import type { AccessWalk } from './accessWalks';
import { getLeaveSeconds } from './chooseTrips';
import { FARE_PENALTY_SECONDS_PER_HKD, RIDE_PENALTY_SECONDS } from './penalties';
import {
  getAlightSeconds,
  getDestinationWalk,
  getOriginWalk,
  getRideRoute,
  getRideSeconds,
  getStopAt,
  getTransferWalk,
  type PlanContext,
} from './planContext';
import { getRideFares, sumFaresHkd } from './rideFares';
import type { Ride } from './searchState';

export interface Journey {
  /** Empty for a walk. */
  rides: Ride[];
  /** The route of each ride. */
  routes: Route[];
  startSeconds: number;
  endSeconds: number;
  /** From the requested time to the far end of the journey. */
  elapsedSeconds: number;
  /** All walking, with the allowances of `AccessWalk`. */
  effortSeconds: number;
  walkM: number;
  /** With `isByFerry`, how riders would describe it. A ferry alone counts as `bus`. */
  landMode: Exclude<Mode, 'ferry'> | 'walk';
  isByFerry: boolean;
  fareHkd: number | null;
  /** Whether a ride covers so little ground that most riders would walk instead. */
  hasShortHop: boolean;
  /** Whether the streets probably do not allow the straight walk at one of its ends. */
  hasDoubtfulWalk: boolean;
  /** Time and penalties together, in seconds. Lower is better. */
  score: number;
}

/** Extra weight of a second on foot, and of a second on the road, where times are estimates. */
const WALK_PENALTY = 0.8;
const ROAD_PENALTY = 0.12;
/** The share of the wait before leaving that the rider can put to use. */
const INITIAL_WAIT_DISCOUNT = 0.35;
const MAX_INITIAL_WAIT_DISCOUNT_SECONDS = 600;
const SHORT_HOP_M = 500;
const SHORT_HOP_PENALTY_SECONDS = 300;
const DOUBTFUL_EXTRA_EFFORT_SECONDS = 600;
const UNKNOWN_FARE_HKD = 10;
const LAND_MODE_SHARE = 0.2;
const FERRY_SHARE = 0.25;

/** A walk can start at any time, so its times count from 0. */
export function createWalkJourney(seconds: number, walkM: number): Journey {
  return {
    rides: [],
    routes: [],
    startSeconds: 0,
    endSeconds: seconds,
    elapsedSeconds: seconds,
    effortSeconds: seconds,
    walkM,
    landMode: 'walk',
    isByFerry: false,
    fareHkd: 0,
    hasShortHop: false,
    hasDoubtfulWalk: false,
    score: seconds * (1 + WALK_PENALTY),
  };
}

export function createJourney(context: PlanContext, rides: Ride[]): Journey {
  const destinationWalk = getDestinationWalk(context, rides);
  const originWalk = getOriginWalk(context, rides);
  const transfers = rides
    .slice(1)
    .map((ride, index) => getTransferWalk(context, rides[index], ride));
  const walks = [originWalk, ...transfers, destinationWalk];
  const startSeconds = getLeaveSeconds(context, rides);
  const endSeconds = getAlightSeconds(context, rides[rides.length - 1]) + destinationWalk.seconds;
  const elapsedSeconds = context.isArriveBy
    ? context.requestSeconds - startSeconds
    : endSeconds - context.requestSeconds;
  const initialWaitSeconds = elapsedSeconds - (endSeconds - startSeconds);
  const walkM = sum(walks.map((walk) => walk.distanceM));
  const effortSeconds =
    originWalk.effortSeconds +
    destinationWalk.effortSeconds +
    sum(transfers.map((walk) => walk.seconds));
  const fares = getRideFares(context, rides);
  const shortHopCount = rides.filter((ride) =>
    isShortHop(context, ride, rides.length, walkM),
  ).length;
  const score =
    elapsedSeconds -
    Math.min(INITIAL_WAIT_DISCOUNT * initialWaitSeconds, MAX_INITIAL_WAIT_DISCOUNT_SECONDS) +
    WALK_PENALTY * effortSeconds +
    sum(rides.map((ride) => getRidePenaltySeconds(context, ride))) +
    SHORT_HOP_PENALTY_SECONDS * shortHopCount +
    FARE_PENALTY_SECONDS_PER_HKD * sum(fares.map(({ fareHkd }) => fareHkd ?? UNKNOWN_FARE_HKD));

  const routes = rides.map((ride) => getRideRoute(context, ride));
  return {
    rides,
    routes,
    startSeconds,
    endSeconds,
    elapsedSeconds,
    effortSeconds,
    walkM,
    landMode: getLandMode(context, rides),
    isByFerry: isByFerry(context, rides),
    fareHkd: sumFaresHkd(fares),
    hasShortHop: shortHopCount > 0,
    hasDoubtfulWalk: [originWalk, destinationWalk].some(isDoubtfulWalk),
    score,
  };
}

function isDoubtfulWalk(walk: AccessWalk): boolean {
  return walk.effortSeconds - walk.seconds > DOUBTFUL_EXTRA_EFFORT_SECONDS;
}

function getRidePenaltySeconds(context: PlanContext, ride: Ride): number {
  const { mode } = getRideRoute(context, ride);
  const isOnRoad = mode === 'bus' || mode === 'tram';
  return RIDE_PENALTY_SECONDS[mode] + (isOnRoad ? ROAD_PENALTY * getRideSeconds(context, ride) : 0);
}

/** A train or tram names the journey when it does a real share of the riding on land. */
function getLandMode(context: PlanContext, rides: Ride[]): Journey['landMode'] {
  const seconds = { bus: 0, tram: 0, rail: 0, ferry: 0 };
  for (const ride of rides)
    seconds[getRideRoute(context, ride).mode] += getRideSeconds(context, ride);
  const minSeconds = LAND_MODE_SHARE * (seconds.bus + seconds.tram + seconds.rail);
  return (['rail', 'tram'] as const).find((mode) => seconds[mode] > minSeconds) ?? 'bus';
}

/** A ferry names the journey when it covers a real share of the distance, unlike a short sampan. */
function isByFerry(context: PlanContext, rides: Ride[]): boolean {
  const ferryRides = rides.filter((ride) => getRideRoute(context, ride).mode === 'ferry');
  const sumDistanceM = (someRides: Ride[]) =>
    sumBy(someRides, (ride) => getRideDistanceM(context, ride));
  return ferryRides.length > 0 && sumDistanceM(ferryRides) >= FERRY_SHARE * sumDistanceM(rides);
}

/** In a straight line. */
function getRideDistanceM(context: PlanContext, { boardPosition, alightPosition }: Ride): number {
  return getDistanceM(getStopAt(context, boardPosition), getStopAt(context, alightPosition));
}

/**
 * A ride is a short hop when it covers little ground, or when it is the only ride and covers less
 * than the walks do. A ferry is never one, nor a train that connects to another ride.
 */
function isShortHop(context: PlanContext, ride: Ride, rideCount: number, walkM: number): boolean {
  const { mode } = getRideRoute(context, ride);
  if (mode === 'ferry' || (mode === 'rail' && rideCount > 1)) return false;
  const distanceM = getRideDistanceM(context, ride);
  return distanceM < SHORT_HOP_M || (rideCount === 1 && distanceM < walkM);
}
