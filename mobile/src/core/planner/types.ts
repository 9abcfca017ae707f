/** Requests and results of the journey planner. Times are epoch milliseconds. */
import type { Coordinate, Polyline } from '../geo';
import type { Mode, Pattern, Route, Stop } from '../timetable/types';

export interface JourneyEndpoint extends Coordinate {
  /** Set when the rider chose a stop or station. */
  stopId?: string;
}

export interface PlanRequest {
  from: JourneyEndpoint;
  to: JourneyEndpoint;
  timeKind: 'departAt' | 'arriveBy';
  timeMs: number;
}

interface LegBase {
  startMs: number;
  endMs: number;
  polyline: Polyline;
}

export interface WalkLeg extends LegBase {
  mode: 'walk';
  /** Null at the journey's origin and destination. Equal for a change of platform. */
  fromStop: Stop | null;
  toStop: Stop | null;
  distanceM: number;
  /** The exit by which the walk leaves `fromStop`, such as "C1". */
  exitLabel: string | null;
  /** The entrance by which the walk enters `toStop`. */
  entranceLabel: string | null;
}

export interface RideLeg extends LegBase {
  mode: Mode;
  route: Route;
  pattern: Pattern;
  fromStop: Stop;
  toStop: Stop;
  fromSeq: number;
  toSeq: number;
  /** Every stop from `fromStop` to `toStop`, with its scheduled time. */
  stopTimes: { stop: Stop; timeMs: number }[];
  /** Other routes that serve the same two stops at about the same time. */
  alternativeRoutes: Route[];
  /** Null when unknown. 0 when `isFareIncluded`. */
  fareHkd: number | null;
  /** The through fare of an earlier leg covers this one. */
  isFareIncluded: boolean;
  /** No later departure of this route serves the two stops on this service day. */
  isLastDeparture: boolean;
  /** The route's next departure that serves the two stops. Null after the last departure. */
  nextDepartureMs: number | null;
}

export type Leg = WalkLeg | RideLeg;

export type ItineraryTag = 'fastest' | 'fewestTransfers' | 'leastWalking' | 'cheapest';

export interface Itinerary {
  /** Unique within one plan. */
  id: string;
  startMs: number;
  endMs: number;
  durationMin: number;
  walkMin: number;
  transfers: number;
  /** Null when the fare of any leg is unknown. */
  fareHkd: number | null;
  tags: ItineraryTag[];
  legs: Leg[];
}
