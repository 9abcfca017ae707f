/** Lays out the typed arrays of `docs/feed-format.md` for `buildTimetable`. */
import { getDistanceM, type Coordinate } from '../../src/core/geo';
import {
  FARE_UNITS_PER_HKD,
  THROUGH_FARE_KEY_FACTOR,
  UNKNOWN_FARE,
} from '../../src/core/timetable/fares';
import { DAY_MASKS } from '../../src/core/timetable/schedule';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  COORDINATE_SCALE,
  FEED_ARRAY_TYPES,
  type FeedArrays,
} from '../../src/core/timetable/types';
import type { PatternSpec, RouteSpec, TimetableSpec, WindowSpec } from './timetableSpec';

/** A spec whose stops and routes are in index order. */
export type OrderedSpec = TimetableSpec & { routes: RouteSpec[] };

const DEFAULT_HOP_MIN = 5;
const DEFAULT_WINDOW: WindowSpec = { first: '06:00', last: '23:00', headwayMin: 10 };

export function scaleDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE);
}

export function buildFeedArrays(spec: OrderedSpec): FeedArrays {
  const { stops, barriers = [], bridges = [] } = spec;
  const getIndex = (stopId: string) => stops.findIndex(({ id }) => id === stopId);
  const patterns = spec.routes.flatMap((route) => route.patterns);
  const visits = stops.map(({ id }) =>
    patterns.flatMap((pattern, patternIndex) =>
      pattern.stops.flatMap((stopId, position) =>
        stopId === id ? [{ patternIndex, position }] : [],
      ),
    ),
  );
  const transfers = stops.map(({ id }) =>
    (spec.transfers ?? [])
      .filter(([fromId, toId]) => fromId === id || toId === id)
      .map(([fromId, toId, metres]) => ({ stop: getIndex(fromId === id ? toId : fromId), metres }))
      .sort((left, right) => left.stop - right.stop),
  );
  const throughFares = (spec.throughFares ?? [])
    .map(([entryId, exitId, fareHkd]) => ({
      key: getIndex(entryId) * THROUGH_FARE_KEY_FACTOR + getIndex(exitId),
      fare: encodeFare(fareHkd),
    }))
    .sort((left, right) => left.key - right.key);
  const windows = patterns.map(listWindows);
  const fares = patterns.map(listFares);
  // Shape 0 is the empty shape; every pattern stop then has a shape of its own.
  const hopShapes = patterns.flatMap((pattern) =>
    pattern.stops.map((stopId, position) =>
      listDeltas([stops[getIndex(stopId)], ...(pattern.hopShapes?.[position + 1] ?? [])]),
    ),
  );

  const values: Record<keyof FeedArrays, number[]> = {
    stopLats: stops.map(({ lat }) => scaleDegrees(lat)),
    stopLons: stops.map(({ lon }) => scaleDegrees(lon)),
    stopPlatformSeconds: stops.map((stop) => stop.platformSeconds ?? 0),
    stopInterchangeSeconds: stops.map((stop) => stop.interchangeSeconds ?? 0),
    patternStopStarts: listStarts(patterns.map((pattern) => pattern.stops)),
    patternStops: patterns.flatMap((pattern) => pattern.stops.map(getIndex)),
    patternStopOffsets: patterns.flatMap(listOffsets),
    patternStopFlags: patterns.flatMap(listFlags),
    patternStopShapes: hopShapes.map((_, index) => index + 1),
    stopVisitStarts: listStarts(visits),
    stopVisitPatterns: visits.flat().map((visit) => visit.patternIndex),
    stopVisitPositions: visits.flat().map((visit) => visit.position),
    patternWindowStarts: listStarts(windows),
    windowDayMasks: windows.flat().map((window) => window.dayMask ?? DAY_MASKS.everyDay),
    windowFirstSeconds: windows.flat().map((window) => parseSeconds(window.first)),
    windowHeadways: windows.flat().map((window) => window.headwayMin * 60),
    windowDepartureCounts: windows.flat().map(countDepartures),
    stopTransferStarts: listStarts(transfers),
    transferStops: transfers.flat().map((transfer) => transfer.stop),
    transferMetres: transfers.flat().map((transfer) => transfer.metres),
    shapeStarts: listStarts([[], ...hopShapes]),
    shapeLatDeltas: hopShapes.flat().map(({ lat }) => lat),
    shapeLonDeltas: hopShapes.flat().map(({ lon }) => lon),
    patternFareStarts: listStarts(fares),
    fares: fares.flat(),
    throughFareKeys: throughFares.map(({ key }) => key),
    throughFares: throughFares.map(({ fare }) => fare),
    barrierStarts: listStarts(barriers),
    barrierLats: barriers.flat().map(({ lat }) => scaleDegrees(lat)),
    barrierLons: barriers.flat().map(({ lon }) => scaleDegrees(lon)),
    bridgeLats: bridges.flat().map(({ lat }) => scaleDegrees(lat)),
    bridgeLons: bridges.flat().map(({ lon }) => scaleDegrees(lon)),
    bridgeMetres: bridges.map(([start, end]) => Math.round(getDistanceM(start, end))),
  };
  const names = Object.keys(values) as (keyof FeedArrays)[];
  return Object.fromEntries(
    names.map((name) => [name, new FEED_ARRAY_TYPES[name](values[name])]),
  ) as FeedArrays;
}

function listStarts(groups: unknown[][]): number[] {
  const starts = [0];
  for (const group of groups) starts.push(starts[starts.length - 1] + group.length);
  return starts;
}

function parseSeconds(clockTime: string): number {
  const [hours, minutes, seconds = 0] = clockTime.split(':').map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

function countDepartures({ first, last, headwayMin }: WindowSpec): number {
  return Math.floor((parseSeconds(last) - parseSeconds(first)) / (headwayMin * 60)) + 1;
}

function listWindows({ windows, departures }: PatternSpec): WindowSpec[] {
  if (!windows && !departures) return [DEFAULT_WINDOW];
  const singleDepartures = (departures ?? []).map((time) => ({
    first: time,
    last: time,
    headwayMin: 1,
  }));
  return [...(windows ?? []), ...singleDepartures];
}

function listOffsets({ stops, offsetsMin }: PatternSpec): number[] {
  return stops.map((_, index) => Math.round((offsetsMin?.[index] ?? index * DEFAULT_HOP_MIN) * 60));
}

function listFlags({ stops, noBoardingSeqs = [], noAlightingSeqs = [] }: PatternSpec): number[] {
  return stops.map((_, index) => {
    const seq = index + 1;
    const canBoard = seq < stops.length && !noBoardingSeqs.includes(seq);
    const canAlight = seq > 1 && !noAlightingSeqs.includes(seq);
    return (canBoard ? CAN_BOARD : 0) | (canAlight ? CAN_ALIGHT : 0);
  });
}

function encodeFare(fareHkd: number | null): number {
  return fareHkd === null ? UNKNOWN_FARE : Math.round(fareHkd * FARE_UNITS_PER_HKD);
}

function listFares({ stops, fareHkd }: PatternSpec): number[] {
  if (fareHkd === undefined) return [];
  const fares: number[] = [];
  for (let fromSeq = 1; fromSeq < stops.length; fromSeq++) {
    for (let toSeq = fromSeq + 1; toSeq <= stops.length; toSeq++) {
      fares.push(encodeFare(typeof fareHkd === 'number' ? fareHkd : fareHkd(fromSeq, toSeq)));
    }
  }
  return fares;
}

function listDeltas(points: Coordinate[]): Coordinate[] {
  return points.slice(1).map((point, index) => ({
    lat: scaleDegrees(point.lat) - scaleDegrees(points[index].lat),
    lon: scaleDegrees(point.lon) - scaleDegrees(points[index].lon),
  }));
}
