/** The input of `buildTimetable`. Clock times are `HH:MM` or `HH:MM:SS` and may exceed `24:00`. */
import type { Coordinate } from '../../src/core/geo';
import type {
  Agency,
  Entrance,
  Landmark,
  Pattern,
  Route,
  Stop,
} from '../../src/core/timetable/types';

export interface StopSpec extends Coordinate, Partial<Pick<Stop, 'name' | 'codes' | 'mode'>> {
  /** Also the default name. */
  id: string;
  aliases?: string[];
  entrances?: Entrance[];
  platformSeconds?: number;
  interchangeSeconds?: number;
}

export interface WindowSpec {
  first: string;
  /** Inclusive. */
  last: string;
  headwayMin: number;
  /** Bits of `DAY_MASKS`. The default is every day. */
  dayMask?: number;
}

export interface PatternSpec extends Partial<Omit<Pattern, 'index' | 'routeIndex'>> {
  stops: string[];
  /** Minutes after the first stop. The default is 5 minutes a hop. */
  offsetsMin?: number[];
  /** Single departures on every day. */
  departures?: string[];
  /** Without `windows` and `departures`: every 10 minutes from 06:00 to 23:00. */
  windows?: WindowSpec[];
  noBoardingSeqs?: number[];
  noAlightingSeqs?: number[];
  /** A flat fare, or the fare of each pair of stops. */
  fareHkd?: number | ((fromSeq: number, toSeq: number) => number | null);
  /** The points between two stops, by the `seq` of the first. */
  hopShapes?: Record<number, Coordinate[]>;
}

export interface RouteSpec extends Partial<Omit<Route, 'index' | 'patterns' | 'searchKeys'>> {
  /** Also the default `shortName`. */
  id: string;
  /** Ordered by direction, with the main pattern first. */
  patterns: PatternSpec[];
  variantIds?: string[];
  aliases?: string[];
}

export interface TimetableSpec {
  stops: StopSpec[];
  routes?: RouteSpec[];
  /** The default is one agency for each id that the routes use. */
  agencies?: Agency[];
  /** Each walk is added in both directions. */
  transfers?: [fromStopId: string, toStopId: string, metres: number][];
  throughFares?: [entryStopId: string, exitStopId: string, fareHkd: number][];
  barriers?: Coordinate[][];
  bridges?: [start: Coordinate, end: Coordinate][];
  landmarks?: (Omit<Landmark, 'searchKeys'> & { aliases?: string[] })[];
  /** `YYYY-MM-DD` dates. */
  holidays?: string[];
  characterFolding?: Record<string, string>;
  feedDate?: string;
}
