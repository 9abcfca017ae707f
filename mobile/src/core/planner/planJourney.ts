/** The journey planner's entry point. `docs/planner.md` describes its steps. */
import uniqWith from 'lodash/uniqWith';

import { getDistanceM, isInHongKong } from '../geo';
import type { Timetable } from '../timetable/types';
import { getLandPoint } from './accessWalks';
import { buildItinerary, buildWalkItinerary } from './buildItinerary';
import { chooseStops } from './chooseStops';
import { postponeStart, takeEarliestTrips } from './chooseTrips';
import { hasSameRoutes } from './compareJourneys';
import { findCandidates } from './findCandidates';
import { isAcceptable } from './isAcceptable';
import { createJourney, createWalkJourney, type Journey } from './journey';
import { createPlanContext, type PlanContext } from './planContext';
import { getWalkSeconds, MAX_DIRECT_WALK_M, WALK_ONLY_DISTANCE_M } from './rules';
import type { Ride } from './searchState';
import { selectJourneys } from './selectJourneys';
import { tagItineraries } from './tagItineraries';
import type { Itinerary, PlanRequest } from './types';
import { createWalkFinder } from './waterBarriers';

/** The planner yields to the event loop once it has run for this long. */
const TIME_SLICE_MS = 24;
/** A short list also gets a later departure, unless that waits much longer on the way. */
const SHORT_LIST_LENGTH = 3;
const MIN_DEPARTURE_GAP_SECONDS = 5 * 60;
const MAX_EXTRA_WAIT_SECONDS = 10 * 60;

export class PlanAbortedError extends Error {
  constructor() {
    super('planning was aborted through its signal');
    this.name = 'AbortError';
  }
}

/** Up to five itineraries, best first. Rejects with `PlanAbortedError` once `signal` aborts. */
export async function planJourney(
  timetable: Timetable,
  request: PlanRequest,
  signal?: AbortSignal,
): Promise<Itinerary[]> {
  const yieldIfBusy = createYielder(signal);
  await yieldIfBusy();
  if (!isInHongKong(request.from) || !isInHongKong(request.to)) return [];

  const walk = planDirectWalk(timetable, request);
  if (walk && getDistanceM(request.from, request.to) < WALK_ONLY_DISTANCE_M)
    return [walk.itinerary];

  const context = createPlanContext(timetable, request);
  await yieldIfBusy();
  const candidates: Ride[][] = [];
  for (const searchCandidates of findCandidates(context)) {
    candidates.push(...searchCandidates);
    await yieldIfBusy();
  }

  const journeys = createJourneys(context, candidates);
  if (walk) journeys.push(walk.journey);
  await yieldIfBusy();
  const selected = selectJourneys(context, journeys, createEarliestJourney(context, candidates));
  const itineraries = selected.map((journey) =>
    journey === walk?.journey ? walk.itinerary : buildItinerary(context, journey),
  );
  const next = findNextJourney(context, selected);
  return [...tagItineraries(itineraries), ...(next ? [buildItinerary(context, next)] : [])];
}

function createYielder(signal: AbortSignal | undefined): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) throw new PlanAbortedError();
  };
}

function planDirectWalk(timetable: Timetable, { from, to, timeKind, timeMs }: PlanRequest) {
  const distanceM = getDistanceM(from, to);
  if (distanceM > MAX_DIRECT_WALK_M) return null;
  // Unlike a stop, either endpoint can be at sea, so only the shortest walks may cross a shore.
  const shoreToleranceM = distanceM < WALK_ONLY_DISTANCE_M ? distanceM : 0;
  const origin = getLandPoint(timetable, from);
  const findWalk = createWalkFinder(timetable, origin, MAX_DIRECT_WALK_M, shoreToleranceM);
  const path = findWalk(getLandPoint(timetable, to));
  if (!path) return null;
  const seconds = getWalkSeconds(path.distanceM);
  return {
    journey: createWalkJourney(seconds, path.distanceM),
    itinerary: buildWalkItinerary(path, timeKind === 'arriveBy' ? timeMs - seconds * 1000 : timeMs),
  };
}

/** The acceptable journeys among `candidates`, with their stops and trips chosen. */
function createJourneys(context: PlanContext, candidates: Ride[][]): Journey[] {
  const getKey = (rides: Ride[]) =>
    rides.map((ride) => `${ride.patternIndex}@${ride.tripSeconds}`).join();
  const distinctCandidates = new Map(candidates.map((rides) => [getKey(rides), rides]));
  return [...distinctCandidates.values()]
    .map((rides) => chooseTrips(context, chooseStops(context, rides)))
    .map((rides) => createJourney(context, rides))
    .filter((journey) => isAcceptable(context, journey));
}

/** The exact search's first result with its own stops: nearer ones can delay the arrival. */
function createEarliestJourney(context: PlanContext, candidates: Ride[][]): Journey | null {
  if (candidates.length === 0) return null;
  const journey = createJourney(context, chooseTrips(context, candidates[0]));
  return isAcceptable(context, journey) ? journey : null;
}

function chooseTrips(context: PlanContext, rides: Ride[]): Ride[] {
  if (context.isArriveBy) return postponeStart(context, rides);
  return postponeStart(context, takeEarliestTrips(context, rides, context.requestSeconds) ?? rides);
}

/** The best ride sequence once more, for a rider who cannot make its first departure. */
function findNextJourney(context: PlanContext, selected: Journey[]): Journey | null {
  const best = selected.find((journey) => journey.rides.length > 0);
  if (!best || selected.length > SHORT_LIST_LENGTH || context.isArriveBy) return null;
  if (uniqWith(selected, hasSameRoutes).length < selected.length) return null;
  const rides = takeEarliestTrips(
    context,
    best.rides,
    best.startSeconds + MIN_DEPARTURE_GAP_SECONDS,
  );
  if (!rides) return null;
  const next = createJourney(context, postponeStart(context, rides));
  const endDelaySeconds = next.endSeconds - best.endSeconds;
  const extraSeconds = endDelaySeconds - (next.startSeconds - best.startSeconds);
  const isUseful = endDelaySeconds > 0 && extraSeconds <= MAX_EXTRA_WAIT_SECONDS;
  return isUseful && isAcceptable(context, next) ? next : null;
}
