/** Turns a journey into the legs that the screens show. */
import sum from 'lodash/sum';

import type { Coordinate, Polyline } from '../geo';
import { MS_PER_MINUTE } from '../time';
import { findNearestEntrance, type AccessWalk } from './accessWalks';
import type { Journey } from './journey';
import {
  getAlightSeconds,
  getDestinationWalk,
  getOriginWalk,
  getTransferWalk,
  type PlanContext,
} from './planContext';
import { getRideFares } from './rideFares';
import { buildRideLeg, convertToMs } from './rideLeg';
import { getWalkSeconds } from './rules';
import type { Ride } from './searchState';
import type { Itinerary, Leg, WalkLeg } from './types';
import type { WalkPath } from './waterBarriers';

const NO_STOPS = { fromStop: null, toStop: null, exitLabel: null, entranceLabel: null };

export function buildWalkItinerary(path: WalkPath, startMs: number): Itinerary {
  const leg = buildWalkLeg({ ...path, seconds: getWalkSeconds(path.distanceM) }, startMs);
  return createItineraryFromLegs('walk', [leg], 0);
}

export function buildItinerary(context: PlanContext, journey: Journey): Itinerary {
  const { rides } = journey;
  const fares = getRideFares(context, rides);
  const startMs = convertToMs(context.dayNumber, journey.startSeconds);
  const legs: Leg[] = [buildOriginLeg(getOriginWalk(context, rides), startMs)];
  for (const [index, ride] of rides.entries()) {
    if (index > 0) legs.push(buildTransferLeg(context, rides[index - 1], ride));
    legs.push(buildRideLeg(context, ride, fares[index]));
  }
  legs.push(buildDestinationLeg(getDestinationWalk(context, rides), legs[legs.length - 1].endMs));

  const id = rides.map((ride) => `${ride.boardPosition}-${ride.alightPosition}`).join('+');
  const timedLegs = legs.filter((leg) => leg.endMs > leg.startMs);
  return createItineraryFromLegs(`${id}@${journey.startSeconds}`, timedLegs, journey.fareHkd);
}

function createItineraryFromLegs(id: string, legs: Leg[], fareHkd: number | null): Itinerary {
  const { startMs } = legs[0];
  const { endMs } = legs[legs.length - 1];
  const walks = legs.filter((leg) => leg.mode === 'walk');
  const walkMin = convertToMinutes(sum(walks.map((leg) => leg.endMs - leg.startMs)));
  // Clock times are shown without their seconds, and the duration must agree with them.
  const clockMinutes = Math.floor(endMs / MS_PER_MINUTE) - Math.floor(startMs / MS_PER_MINUTE);
  return {
    id,
    startMs,
    endMs,
    durationMin: walks.length === legs.length ? walkMin : Math.max(clockMinutes, 1),
    walkMin,
    transfers: Math.max(legs.length - walks.length - 1, 0),
    fareHkd,
    tags: [],
    legs,
  };
}

/** To the nearest minute, except that a short time is one minute and not none. */
function convertToMinutes(durationMs: number): number {
  return durationMs === 0 ? 0 : Math.max(Math.round(durationMs / MS_PER_MINUTE), 1);
}

function convertToPolyline(points: Coordinate[]): Polyline {
  return points.map(({ lat, lon }) => [lat, lon]);
}

function buildWalkLeg(walk: WalkPath & { seconds: number }, startMs: number): WalkLeg {
  return {
    mode: 'walk',
    startMs,
    endMs: startMs + walk.seconds * 1000,
    polyline: convertToPolyline(walk.points),
    distanceM: Math.round(walk.distanceM),
    ...NO_STOPS,
  };
}

function buildOriginLeg(walk: AccessWalk, startMs: number): WalkLeg {
  const entranceLabel = walk.entrance?.label || null;
  return { ...buildWalkLeg(walk, startMs), toStop: walk.stop, entranceLabel };
}

function buildDestinationLeg(walk: AccessWalk, startMs: number): WalkLeg {
  const leg = buildWalkLeg({ ...walk, points: [...walk.points].reverse() }, startMs);
  return { ...leg, fromStop: walk.stop, exitLabel: walk.entrance?.label || null };
}

function buildTransferLeg(context: PlanContext, previous: Ride, next: Ride): WalkLeg {
  const { timetable, dayNumber } = context;
  const walk = getTransferWalk(context, previous, next);
  const { fromStop, toStop } = walk;
  // A change between two railways is signposted indoors, so it names no exit.
  const isIndoors = fromStop === toStop || (fromStop.mode === 'rail' && toStop.mode === 'rail');
  const exit = isIndoors ? null : findNearestEntrance(timetable, fromStop, toStop);
  const entrance = isIndoors ? null : findNearestEntrance(timetable, toStop, exit ?? fromStop);
  const points = [fromStop, exit, entrance, toStop].filter((point) => point !== null);
  const startMs = convertToMs(dayNumber, getAlightSeconds(context, previous));
  return {
    ...buildWalkLeg({ ...walk, points }, startMs),
    fromStop,
    toStop,
    exitLabel: exit?.label || null,
    entranceLabel: entrance?.label || null,
  };
}
