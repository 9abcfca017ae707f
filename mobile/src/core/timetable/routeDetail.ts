/** Queries about one route: its patterns, the stop to show, the fares. */
import minBy from 'lodash/minBy';

import { getDistanceM, type Coordinate } from '../geo';
import { getPatternFareHkd } from './fares';
import { getPatternStopCount, getPatternStops, type PatternStop } from './patterns';
import { getStopServices, type StopService } from './stopServices';
import type { Direction, Pattern, Route, Timetable } from './types';

/** The main pattern of `direction`, then its special departures. Empty if the route lacks it. */
export function getPatternChoices(route: Route, direction: Direction): Pattern[] {
  return route.patterns.filter(
    (pattern) => pattern.direction === direction && pattern.kind !== 'shortWorking',
  );
}

/** The main pattern of the other direction. A circular or one-way route has none. */
export function findOppositePattern(route: Route, pattern: Pattern): Pattern | undefined {
  return getPatternChoices(route, pattern.direction === 1 ? 2 : 1).at(0);
}

/** The call of `pattern` at the stop `stopId`, preferring one at which riders can board. */
export function findVisit(
  timetable: Timetable,
  pattern: Pattern,
  stopId: string | null | undefined,
): PatternStop | undefined {
  const visits = getPatternStops(timetable, pattern).filter(({ stop }) => stop.id === stopId);
  return visits.find(({ canBoard }) => canBoard) ?? visits.at(0);
}

/** The call nearest to `position` at which riders can board. */
export function findNearestVisit(
  timetable: Timetable,
  pattern: Pattern,
  position: Coordinate | null,
): PatternStop | undefined {
  if (!position) return undefined;
  const visits = getPatternStops(timetable, pattern).filter(({ canBoard }) => canBoard);
  return minBy(visits, ({ stop }) => getDistanceM(position, stop));
}

/** The service of `pattern`'s direction at `stopId` or, failing that, nearest to `position`. */
export function findBoardingService(
  timetable: Timetable,
  pattern: Pattern,
  stopId: string | null,
  position: Coordinate | null,
): StopService | undefined {
  const stops = [
    stopId === null ? undefined : timetable.stopsById.get(stopId),
    findNearestVisit(timetable, pattern, position)?.stop,
  ];
  return stops
    .flatMap((stop) => (stop ? getStopServices(timetable, stop) : []))
    .find(
      (service) =>
        service.route.index === pattern.routeIndex &&
        service.pattern.direction === pattern.direction,
    );
}

/**
 * The highest fare from each stop, by `seq - 1`, which on a bus is the fare paid on boarding.
 * Null where it is unknown.
 */
export function getBoardingFaresHkd(timetable: Timetable, pattern: Pattern): (number | null)[] {
  const stopCount = getPatternStopCount(timetable, pattern);
  return getPatternStops(timetable, pattern).map(({ seq, canBoard }) => {
    let highestHkd: number | null = null;
    for (let toSeq = seq + 1; canBoard && toSeq <= stopCount; toSeq++) {
      const fareHkd = getPatternFareHkd(timetable, pattern, seq, toSeq);
      if (fareHkd !== null) highestHkd = Math.max(highestHkd ?? 0, fareHkd);
    }
    return highestHkd;
  });
}
