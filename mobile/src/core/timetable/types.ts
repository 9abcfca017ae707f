/** The timetable in memory. `docs/feed-format.md` describes every field and array. */
import type { Coordinate } from '../geo';
import type { BilingualText } from '../language';

export type Mode = 'bus' | 'tram' | 'ferry' | 'rail';
export type Direction = 1 | 2;

export interface Agency {
  id: string;
  name: BilingualText;
  mode: Mode;
}

export interface Stop extends Coordinate {
  index: number;
  id: string;
  /** Public stop numbers, the one to display first. May be empty. */
  codes: string[];
  name: BilingualText;
  mode: Mode;
  /** Search keys of every name, joined by `|`. */
  searchKeys: string;
  nameRank: number;
}

export interface Route {
  index: number;
  id: string;
  /** Two for a joint route. */
  agencyIds: string[];
  /** The route number; empty for MTR lines, trams and ferries. */
  shortName: string;
  longName: BilingualText;
  /** What riders call a route without a number, such as "Tsuen Wan Line" or "Star Ferry". */
  lineName: BilingualText | null;
  mode: Mode;
  /** The colour of an MTR line or Light Rail route. */
  color: string | null;
  region: 'HKI' | 'KLN' | 'NT' | null;
  isCircular: boolean;
  fareNetwork: 'mtr' | 'lightRail' | null;
  searchKeys: string;
  /** Ordered by direction, with the main pattern first. */
  patterns: Pattern[];
}

export interface Pattern {
  index: number;
  routeIndex: number;
  direction: Direction;
  kind: 'main' | 'variant' | 'shortWorking';
  origin: BilingualText;
  destination: BilingualText;
  label: BilingualText | null;
}

/** A station exit or a pier's land-side access point. */
export interface Entrance extends Coordinate {
  /** An exit name such as "A1", or empty. */
  label: string;
}

export interface Landmark extends Coordinate {
  name: BilingualText;
  kind: string;
  searchKeys: string;
}

/** The element type of each array in the feed's `array` table. */
export const FEED_ARRAY_TYPES = {
  stopLats: Int32Array,
  stopLons: Int32Array,
  stopPlatformSeconds: Uint16Array,
  stopInterchangeSeconds: Uint16Array,
  patternStopStarts: Uint32Array,
  patternStops: Uint16Array,
  patternStopOffsets: Uint16Array,
  patternStopFlags: Uint8Array,
  patternStopShapes: Uint32Array,
  stopVisitStarts: Uint32Array,
  stopVisitPatterns: Uint16Array,
  stopVisitPositions: Uint16Array,
  patternWindowStarts: Uint32Array,
  windowDayMasks: Uint8Array,
  windowFirstSeconds: Uint32Array,
  windowHeadways: Uint16Array,
  windowDepartureCounts: Uint16Array,
  stopTransferStarts: Uint32Array,
  transferStops: Uint16Array,
  transferMetres: Uint16Array,
  shapeStarts: Uint32Array,
  shapeLatDeltas: Int16Array,
  shapeLonDeltas: Int16Array,
  patternFareStarts: Uint32Array,
  fares: Uint16Array,
  throughFareKeys: Uint32Array,
  throughFares: Uint16Array,
  barrierStarts: Uint32Array,
  barrierLats: Int32Array,
  barrierLons: Int32Array,
  bridgeLats: Int32Array,
  bridgeLons: Int32Array,
  bridgeMetres: Uint16Array,
};

export type FeedArrays = {
  [Name in keyof typeof FEED_ARRAY_TYPES]: InstanceType<(typeof FEED_ARRAY_TYPES)[Name]>;
};

/** Bits of `patternStopFlags`. */
export const CAN_BOARD = 1;
export const CAN_ALIGHT = 2;

/** Coordinates in the arrays are integers in units of 1 / COORDINATE_SCALE degrees. */
export const COORDINATE_SCALE = 100_000;

export interface Timetable {
  feedDate: string;
  characterFolding: Record<string, string>;
  /** Day numbers of the public holidays. */
  holidays: Set<number>;
  agencies: Agency[];
  stops: Stop[];
  /** By stop index. The planner's tables use it, so that they need no `Stop` objects. */
  stopModes: Mode[];
  routes: Route[];
  patterns: Pattern[];
  landmarks: Landmark[];
  stopsById: Map<string, Stop>;
  /** Also resolves the id of a variant to its route. */
  routesById: Map<string, Route>;
  entrancesByStopIndex: Map<number, Entrance[]>;
  arrays: FeedArrays;
}

/** The part of an open SQLite database that reading a feed needs. */
export interface FeedDatabase {
  getAllAsync<Row>(sql: string): Promise<Row[]>;
}
