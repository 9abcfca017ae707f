/** The ways in which one journey can be worth offering beside another. */
import isEqual from 'lodash/isEqual';
import sum from 'lodash/sum';

import { getDistanceM } from '../geo';
import type { Journey } from './journey';
import { getRideRoute, getRideSeconds, getStopAt, type PlanContext } from './planContext';
import type { Ride } from './searchState';

/** What a journey must save to count as faster, as walking less or as cheaper. */
const MIN_TIME_SAVING_SECONDS = 120;
const MIN_TIME_SAVING_PER_TRANSFER_SECONDS = 240;
const MIN_WALK_SAVING_M = 280;
const MIN_FARE_SAVING_HKD = 3;
const MIN_FARE_SAVING_SHARE = 0.25;

/** Two rides of one mode are the same corridor when both their ends are this close. */
const SAME_CORRIDOR_M = 400;
/** Two journeys are variants of each other when they share this much of their riding time. */
const VARIANT_SHARE = 0.5;

function getTransferCount(journey: Journey): number {
  return Math.max(journey.rides.length - 1, 0);
}

export function isFaster(journey: Journey, other: Journey): boolean {
  const extraTransferCount = Math.max(getTransferCount(journey) - getTransferCount(other), 0);
  return (
    other.elapsedSeconds - journey.elapsedSeconds >=
    MIN_TIME_SAVING_SECONDS + extraTransferCount * MIN_TIME_SAVING_PER_TRANSFER_SECONDS
  );
}

/** Only rides are compared: a walk beside them does not count. */
export function hasFewerTransfers(journey: Journey, other: Journey): boolean {
  return other.rides.length === 0
    ? journey.rides.length > 0
    : getTransferCount(journey) < getTransferCount(other);
}

export function hasLessWalking(journey: Journey, other: Journey): boolean {
  return (
    other.walkM - journey.walkM >= MIN_WALK_SAVING_M && journey.effortSeconds < other.effortSeconds
  );
}

export function isCheaper(journey: Journey, other: Journey): boolean {
  if (journey.fareHkd === null || other.fareHkd === null) return false;
  const minSavingHkd = Math.max(MIN_FARE_SAVING_HKD, MIN_FARE_SAVING_SHARE * other.fareHkd);
  return other.fareHkd - journey.fareHkd >= minSavingHkd;
}

export function isBusOnly(journey: Journey): boolean {
  return journey.landMode === 'bus' && !journey.isByFerry;
}

export function isRailOnly({ routes }: Journey): boolean {
  return routes.length > 0 && routes.every(({ mode }) => mode === 'rail');
}

function hasSameModes(journey: Journey, other: Journey): boolean {
  return journey.landMode === other.landMode && journey.isByFerry === other.isByFerry;
}

/** A chain of three buses is not an option that riders look for. */
export function hasOtherMode(journey: Journey, other: Journey): boolean {
  const isBusChain = isBusOnly(journey) && journey.rides.length > 2;
  return !hasSameModes(journey, other) && !isBusChain;
}

function includesRoutes(journey: Journey, other: Journey): boolean {
  return other.routes.every((route) => journey.routes.includes(route));
}

export function hasSameRoutes(journey: Journey, other: Journey): boolean {
  return includesRoutes(journey, other) && includesRoutes(other, journey);
}

export function hasSameStops(context: PlanContext, journey: Journey, other: Journey): boolean {
  const listStopIndexes = ({ rides }: Journey) =>
    rides
      .flatMap((ride) => [ride.boardPosition, ride.alightPosition])
      .map((position) => context.forward.positionStops[position]);
  return isEqual(listStopIndexes(journey), listStopIndexes(other));
}

/** Whether `journey` spends more rides than `other` on the same way and gains nothing by them. */
export function isRedundant(journey: Journey, other: Journey): boolean {
  if (journey.rides.length <= other.rides.length) return false;
  if (other.rides.length === 0) {
    const savesWalking = journey.walkM < other.walkM / 2 && hasLessWalking(journey, other);
    return !savesWalking && !isFaster(journey, other);
  }
  if (journey.score < other.score - MIN_TIME_SAVING_PER_TRANSFER_SECONDS) return false;
  if (isFaster(journey, other) || hasLessWalking(journey, other) || isCheaper(journey, other)) {
    return false;
  }
  if (includesRoutes(journey, other)) return true;
  return hasSameModes(journey, other) && (isRailOnly(other) || !isRailOnly(journey));
}

export function isVariant(context: PlanContext, journey: Journey, other: Journey): boolean {
  if (journey.rides.length === 0) return false;
  const sumSeconds = (rides: Ride[]) => sum(rides.map((ride) => getRideSeconds(context, ride)));
  const sharedRides = journey.rides.filter((ride) =>
    other.rides.some((otherRide) => isSameCorridor(context, ride, otherRide)),
  );
  return sumSeconds(sharedRides) >= VARIANT_SHARE * sumSeconds(journey.rides);
}

function isSameCorridor(context: PlanContext, ride: Ride, other: Ride): boolean {
  const route = getRideRoute(context, ride);
  const otherRoute = getRideRoute(context, other);
  if (route === otherRoute) return true;
  const isNear = (position: number, otherPosition: number) =>
    getDistanceM(getStopAt(context, position), getStopAt(context, otherPosition)) <=
    SAME_CORRIDOR_M;
  return (
    route.mode === otherRoute.mode &&
    isNear(ride.boardPosition, other.boardPosition) &&
    isNear(ride.alightPosition, other.alightPosition)
  );
}
