/** What each route offers at a stop, and what a route offers at each of its stops. */
import { findDepartures, type ScheduledDeparture } from './departures';
import { getPatternStops, getStopVisits, type PatternStop } from './patterns';
import type { Pattern, Route, Stop, Timetable } from './types';

/** One direction of one route at one stop. */
export interface StopService {
  route: Route;
  stop: Stop;
  /** Gives the direction and the usual destination: the main pattern, if it calls here. */
  pattern: Pattern;
  /** The calls at which riders can board. Empty where the route only sets down. */
  visits: PatternStop[];
  /** Set when the service stands for one of several calls that a loop makes at the stop. */
  loopSeq?: number;
  /** Set when the service stands for `pattern` alone, without the direction's other patterns. */
  isSinglePattern?: boolean;
}

/** Every route and direction that calls at `stop`, in order of route number. */
export function getStopServices(timetable: Timetable, stop: Stop): StopService[] {
  const services: StopService[] = [];
  let service: StopService | undefined;
  // Visits are ordered by pattern, so those of one route and direction are adjacent.
  for (const visit of getStopVisits(timetable, stop)) {
    const { pattern } = visit;
    if (!visit.canBoard && !visit.canAlight) continue;
    if (!service || !isSameDirection(service.pattern, pattern)) {
      service = { route: timetable.routes[pattern.routeIndex], stop, pattern, visits: [] };
      services.push(service);
    }
    if (visit.canBoard) {
      service.visits.push(visit);
      service.pattern = service.visits[0].pattern;
    }
  }
  // At a terminus, the arriving direction adds nothing to the departing one.
  const boardableRoutes = new Set(services.filter(canBoard).map(({ route }) => route));
  return services.filter((item) => canBoard(item) || !boardableRoutes.has(item.route));
}

export function canBoard(service: StopService): boolean {
  return service.visits.length > 0;
}

/**
 * The service at each stop of `pattern`, by `seq - 1`. A main pattern stands for its whole
 * direction, special departures included; a variant stands for itself.
 */
export function getPatternServices(timetable: Timetable, pattern: Pattern): StopService[] {
  const route = timetable.routes[pattern.routeIndex];
  const isSinglePattern = pattern.kind !== 'main';
  const ownVisits = getPatternStops(timetable, pattern);
  const otherVisits = route.patterns
    .filter((other) => !isSinglePattern && other !== pattern && isSameDirection(other, pattern))
    .flatMap((other) => getPatternStops(timetable, other));
  const ownVisitsByStop = groupBoardableVisits(ownVisits);
  const otherVisitsByStop = groupBoardableVisits(otherVisits);

  return ownVisits.map((visit) => {
    const { stop } = visit;
    const service = { route, stop, pattern, isSinglePattern };
    if (!visit.canBoard) return { ...service, visits: [] };
    if (ownVisitsByStop.get(stop)?.length !== 1) {
      return { ...service, visits: [visit], loopSeq: visit.seq };
    }
    return { ...service, visits: [visit, ...(otherVisitsByStop.get(stop) ?? [])] };
  });
}

/** The next three departures of each route and direction at `stop`, within 24 hours. */
export function getNextDepartures(
  timetable: Timetable,
  stop: Stop,
  nowMs: number,
): ScheduledDeparture[] {
  return getStopServices(timetable, stop)
    .flatMap(({ visits }) => findDepartures(timetable, visits, nowMs))
    .sort((left, right) => left.departureMs - right.departureMs);
}

/** The routes that call at `stop`, each once, in order of number. */
export function getStopRoutes(timetable: Timetable, stop: Stop): Route[] {
  const { arrays, patterns } = timetable;
  const routes: Route[] = [];
  const end = arrays.stopVisitStarts[stop.index + 1];
  for (let visit = arrays.stopVisitStarts[stop.index]; visit < end; visit++) {
    const patternIndex = arrays.stopVisitPatterns[visit];
    const position = arrays.patternStopStarts[patternIndex] + arrays.stopVisitPositions[visit];
    const route = timetable.routes[patterns[patternIndex].routeIndex];
    const isServed = arrays.patternStopFlags[position] !== 0;
    if (isServed && routes[routes.length - 1] !== route) routes.push(route);
  }
  return routes;
}

function isSameDirection(left: Pattern, right: Pattern): boolean {
  return left.routeIndex === right.routeIndex && left.direction === right.direction;
}

function groupBoardableVisits(visits: PatternStop[]): Map<Stop, PatternStop[]> {
  const visitsByStop = new Map<Stop, PatternStop[]>();
  for (const visit of visits) {
    if (visit.canBoard) {
      visitsByStop.set(visit.stop, [...(visitsByStop.get(visit.stop) ?? []), visit]);
    }
  }
  return visitsByStop;
}
