import type { Coordinate } from '../../../src/core/geo';
import { planJourney } from '../../../src/core/planner/planJourney';
import type { Itinerary, JourneyEndpoint, PlanRequest } from '../../../src/core/planner/types';
import { formatClockTime } from '../../../src/core/time';
import {
  buildTimetable,
  getTimeMs,
  createCoordinate,
  type PatternSpec,
  type RouteSpec,
  type StopSpec,
  type TimetableSpec,
} from '../../support/buildTimetable';
import { getRideLegs } from '../../support/itineraryChecks';

const ORIGIN = createCoordinate(0);
const DESTINATION = createCoordinate(6000);

/** Stops on the line from `ORIGIN` to `DESTINATION`, by their distance from the origin in metres. */
export function createStops(eastMById: Record<string, number>, extra: Partial<StopSpec> = {}) {
  return Object.entries(eastMById).map(([id, eastM]) => ({
    id,
    ...createCoordinate(eastM),
    ...extra,
  }));
}

export function createRoute(
  id: string,
  stops: string[],
  pattern: Partial<PatternSpec> = {},
  route: Partial<RouteSpec> = {},
): RouteSpec {
  return { id, patterns: [{ stops, ...pattern }], ...route };
}

interface PlanOptions {
  from?: JourneyEndpoint;
  to?: Coordinate | JourneyEndpoint;
  time?: string;
  date?: string;
  timeKind?: PlanRequest['timeKind'];
}

export function createRequest(options: PlanOptions = {}): PlanRequest {
  const { from = ORIGIN, to = DESTINATION, time = '10:00', date, timeKind = 'departAt' } = options;
  return { from, to, timeKind, timeMs: getTimeMs(time, date) };
}

export function planOnNetwork(spec: TimetableSpec, options?: PlanOptions): Promise<Itinerary[]> {
  return planJourney(buildTimetable(spec), createRequest(options));
}

/** For example `['1 A 10:00 B 10:05']`. */
export function describeRides(itinerary: Itinerary): string[] {
  return getRideLegs(itinerary).map((leg) =>
    [
      leg.route.id,
      leg.fromStop.id,
      formatClockTime(leg.startMs),
      leg.toStop.id,
      formatClockTime(leg.endMs),
    ].join(' '),
  );
}

/** For example `['1+2', 'walk']`. */
export function listRoutes(itineraries: Itinerary[]): string[] {
  return itineraries.map(
    (itinerary) =>
      getRideLegs(itinerary)
        .map((leg) => leg.route.id)
        .join('+') || 'walk',
  );
}
