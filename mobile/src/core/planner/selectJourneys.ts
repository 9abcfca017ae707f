/** Picks the few journeys that differ usefully from the many that the searches found. */
import { getDistanceM } from '../geo';
import { findMinimum } from './findMinimum';
import { getRideSeconds, sum, type Journey } from './journey';
import { getRideRoute, getStopAt, type PlanContext } from './planContext';
import { MAX_ITINERARY_COUNT } from './rules';
import type { Ride } from './searchState';

/** What a journey must save to count as faster, as walking less or as cheaper. */
const MIN_TIME_SAVING_SECONDS = 120;
const MIN_TIME_SAVING_PER_TRANSFER_SECONDS = 240;
const MIN_WALK_SAVING_M = 280;
const MIN_FARE_SAVING_HKD = 3;
const MIN_FARE_SAVING_SHARE = 0.25;

/** How much worse than the best a journey may score: with an advantage, and as just another way. */
const ADVANTAGE_MARGIN = { baseSeconds: 600, share: 0.35, maxSeconds: 2100 };
const CORRIDOR_MARGIN = { baseSeconds: 360, share: 0.15, maxSeconds: 900 };

/** Two rides of one mode are the same corridor when both their ends are this close. */
const SAME_CORRIDOR_M = 400;
/** Two journeys are variants of each other when they share this much of their riding time. */
const VARIANT_SHARE = 0.5;
const MAX_VARIANT_COUNT = 2;

/** Best first. */
export function selectJourneys(context: PlanContext, journeys: Journey[]): Journey[] {
  const ranked = journeys
    .filter((journey) => !journeys.some((other) => isPointless(journey, other)))
    .sort((left, right) => left.score - right.score);
  if (ranked.length === 0) return [];

  const [best] = ranked;
  const selected = [best];
  const countVariants = (journey: Journey) =>
    selected.filter((other) => isVariant(context, journey, other)).length;
  const select = (journey: Journey | undefined) => {
    if (journey && selected.length < MAX_ITINERARY_COUNT) selected.push(journey);
  };
  const plausible = ranked.filter(
    (journey) => !journey.isDoubtful && isWithinMargin(journey, best, ADVANTAGE_MARGIN),
  );
  const findAdvantage = (hasAdvantage: (journey: Journey, other: Journey) => boolean) =>
    plausible.filter(
      (journey) =>
        selected.every((other) => hasAdvantage(journey, other)) &&
        !selected.some((other) => hasSameRoutes(context, journey, other)) &&
        countVariants(journey) < MAX_VARIANT_COUNT,
    );

  select(ranked.find((journey) => journey.rides.length === 0 && journey !== best));
  select(findMinimum(findAdvantage(isFaster), getHurriedScore));
  select(findAdvantage(hasFewerTransfers)[0]);
  select(findAdvantage(hasOtherMode)[0]);
  select(findAdvantage(walksLess)[0]);
  select(findAdvantage(hasOtherMode)[0]);
  select(findAdvantage(isCheaper)[0]);
  for (const journey of plausible) {
    const isClose = isWithinMargin(journey, best, CORRIDOR_MARGIN);
    if (isClose && !selected.includes(journey) && countVariants(journey) === 0) select(journey);
  }
  return selected.sort((left, right) => left.score - right.score);
}

function isWithinMargin(journey: Journey, best: Journey, margin: typeof CORRIDOR_MARGIN): boolean {
  const marginSeconds = Math.min(margin.baseSeconds + margin.share * best.score, margin.maxSeconds);
  return journey.score <= best.score + marginSeconds;
}

/** A chain of three buses is not an option that riders look for. */
function hasOtherMode(journey: Journey, other: Journey): boolean {
  const isBusChain = journey.mainMode === 'bus' && journey.rides.length > 2;
  return journey.mainMode !== other.mainMode && !isBusChain;
}

function getTransferCount(journey: Journey): number {
  return Math.max(journey.rides.length - 1, 0);
}

function getHurriedScore(journey: Journey): number {
  return journey.elapsedSeconds + journey.score / 10;
}

function isFaster(journey: Journey, other: Journey): boolean {
  const extraTransferCount = Math.max(getTransferCount(journey) - getTransferCount(other), 0);
  return (
    other.elapsedSeconds - journey.elapsedSeconds >=
    MIN_TIME_SAVING_SECONDS + extraTransferCount * MIN_TIME_SAVING_PER_TRANSFER_SECONDS
  );
}

function hasFewerTransfers(journey: Journey, other: Journey): boolean {
  return other.rides.length === 0
    ? journey.rides.length > 0
    : getTransferCount(journey) < getTransferCount(other);
}

function walksLess(journey: Journey, other: Journey): boolean {
  return (
    other.walkM - journey.walkM >= MIN_WALK_SAVING_M && journey.effortSeconds < other.effortSeconds
  );
}

function isCheaper(journey: Journey, other: Journey): boolean {
  if (journey.fareHkd === null || other.fareHkd === null) return false;
  const minSavingHkd = Math.max(MIN_FARE_SAVING_HKD, MIN_FARE_SAVING_SHARE * other.fareHkd);
  return other.fareHkd - journey.fareHkd >= minSavingHkd;
}

/** Whether `journey` spends more rides than `other` on the same way and gains nothing by them. */
function isPointless(journey: Journey, other: Journey): boolean {
  if (journey.rides.length <= other.rides.length) return false;
  if (other.rides.length === 0) {
    const savesWalking = journey.walkM < other.walkM / 2 && walksLess(journey, other);
    return !savesWalking && !isFaster(journey, other);
  }
  if (journey.score < other.score - MIN_TIME_SAVING_PER_TRANSFER_SECONDS) return false;
  if (isFaster(journey, other) || walksLess(journey, other) || isCheaper(journey, other)) {
    return false;
  }
  return journey.mainMode === other.mainMode;
}

function hasSameRoutes(context: PlanContext, journey: Journey, other: Journey): boolean {
  const getKey = ({ rides }: Journey) => rides.map((ride) => getRideRoute(context, ride).id).join();
  return getKey(journey) === getKey(other);
}

function isVariant(context: PlanContext, journey: Journey, other: Journey): boolean {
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
