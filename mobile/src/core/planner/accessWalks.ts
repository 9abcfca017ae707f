/** The walks between a journey's endpoint and the stops around it. */
import minBy from 'lodash/minBy';

import { getDistanceM, type Coordinate } from '../geo';
import { findStopsWithin } from '../timetable/stopsWithin';
import type { Entrance, Stop, Timetable } from '../timetable/types';
import { getWalkSeconds, MAX_ACCESS_WALK_M } from './rules';
import type { JourneyEndpoint } from './types';
import { estimateExtraEffortM } from './walkEffort';
import { createWalkFinder, type WalkPath } from './waterBarriers';

/** `points` run from the endpoint to the stop. They are empty when the endpoint is the stop. */
export interface AccessWalk extends WalkPath {
  stop: Stop;
  entrance: Entrance | null;
  /** The walk and the time between the entrance and the platform. */
  seconds: number;
  /** `seconds`, plus an allowance for a long walk or a likely detour. Only for ranking. */
  effortSeconds: number;
}

/** An endpoint this close to a stop is at that stop. */
const SAME_POINT_DISTANCE_M = 3;
const SHORE_TOLERANCE_M = 150;
const NO_WALK = { points: [], distanceM: 0, seconds: 0, effortSeconds: 0 };

/** The walks from `endpoint`, by stop index. */
export function findAccessWalks(
  timetable: Timetable,
  endpoint: JourneyEndpoint,
): Map<number, AccessWalk> {
  const origin = getLandPoint(timetable, endpoint);
  const findWalk = createWalkFinder(timetable, origin, MAX_ACCESS_WALK_M, SHORE_TOLERANCE_M);
  const walks = new Map<number, AccessWalk>();

  const stops = findStopsWithin(timetable, endpoint, MAX_ACCESS_WALK_M);
  const extraEffortM = estimateExtraEffortM(timetable, stops);
  for (const { stop, distanceM } of stops) {
    if (stop.id === endpoint.stopId || distanceM < SAME_POINT_DISTANCE_M) {
      walks.set(stop.index, { stop, entrance: null, ...NO_WALK });
      continue;
    }
    const platformSeconds = timetable.arrays.stopPlatformSeconds[stop.index];
    for (const entrance of timetable.entrancesByStopIndex.get(stop.index) ?? [null]) {
      const path = findWalk(entrance ?? stop);
      if (!path || path.distanceM >= (walks.get(stop.index)?.distanceM ?? Infinity)) continue;
      const seconds = getWalkSeconds(path.distanceM) + platformSeconds;
      walks.set(stop.index, {
        stop,
        entrance,
        points: entrance ? [...path.points, stop] : path.points,
        distanceM: path.distanceM,
        seconds,
        effortSeconds: seconds + getWalkSeconds(extraEffortM.get(stop.index) ?? 0),
      });
    }
  }
  return walks;
}

/** Where walks from `endpoint` start. A pier lies beyond the shore, so its entrance stands in. */
export function getLandPoint(timetable: Timetable, endpoint: JourneyEndpoint): Coordinate {
  const stop = timetable.stopsById.get(endpoint.stopId ?? '');
  const pierEntrance = stop?.mode === 'ferry' ? findNearestEntrance(timetable, stop, stop) : null;
  return pierEntrance ?? endpoint;
}

export function findNearestEntrance(
  timetable: Timetable,
  stop: Stop,
  point: Coordinate,
): Entrance | null {
  const entrances = timetable.entrancesByStopIndex.get(stop.index) ?? [];
  return minBy(entrances, (entrance) => getDistanceM(entrance, point)) ?? null;
}
