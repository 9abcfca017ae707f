/**
 * The arrays that a search reads. A position is an index into the pattern stops of all patterns.
 *
 * The backward network mirrors the forward one: positions are reversed, times are negated, and
 * boarding and alighting change roles. An earliest-arrival search on it finds latest departures.
 */
import { cachePerTimetable } from '../timetable/cachePerTimetable';
import { CAN_ALIGHT, CAN_BOARD, type FeedArrays, type Timetable } from '../timetable/types';
import { buildDepartureTable, type DepartureTable } from './departureTable';
import { getWalkSeconds, TRANSFER_BUFFER_SECONDS } from './rules';

export interface SearchNetwork extends DepartureTable {
  isBackward: boolean;
  /** By position: the stop index. */
  positionStops: Uint16Array;
  /** By position: the seconds to add to a departure. */
  positionOffsets: Int32Array;
  /** By position: `boardFlag` and `alightFlag` bits. */
  positionFlags: Uint8Array;
  boardFlag: number;
  alightFlag: number;
  /** By pattern: its first position, and the position after its last. */
  patternStarts: Uint32Array;
  patternEnds: Uint32Array;
  /** By stop: its range of visits. */
  visitStarts: Uint32Array;
  visitPatterns: Uint16Array;
  visitPositions: Uint32Array;
  /** By stop: its range of transfers. */
  transferStarts: Uint32Array;
  transferStops: Uint16Array;
  /** By transfer: walk, platform times and buffers. The same in both directions. */
  transferSeconds: Uint16Array;
  /** By stop: the time to change vehicles without leaving it, buffers included. */
  changeSeconds: Uint16Array;
}

export interface SearchNetworks {
  forward: SearchNetwork;
  backward: SearchNetwork;
}

/** The network of earliest-arrival searches on the date `dayNumber`. The latest date's is cached. */
export function getForwardNetwork(timetable: Timetable, dayNumber: number): SearchNetwork {
  return getDateCache(timetable, dayNumber).forward;
}

/** The forward network of `dayNumber` and its mirror, which is built on first use. */
export function getSearchNetworks(timetable: Timetable, dayNumber: number): SearchNetworks {
  const cache = getDateCache(timetable, dayNumber);
  const { forward } = cache;
  cache.backward ??= { ...getBackwardTopology(timetable), ...mirrorDepartures(forward) };
  return { forward, backward: cache.backward };
}

type Topology = Omit<SearchNetwork, keyof DepartureTable>;

const getForwardTopology = cachePerTimetable(buildTopology);
const getBackwardTopology = cachePerTimetable((timetable) =>
  mirrorTopology(getForwardTopology(timetable)),
);

interface DateCache {
  dayNumber: number;
  forward: SearchNetwork;
  backward?: SearchNetwork;
}

const dateCaches = new WeakMap<Timetable, DateCache>();

function getDateCache(timetable: Timetable, dayNumber: number): DateCache {
  let cache = dateCaches.get(timetable);
  if (cache?.dayNumber !== dayNumber) {
    const departures = buildDepartureTable(timetable, dayNumber);
    cache = { dayNumber, forward: { ...getForwardTopology(timetable), ...departures } };
    dateCaches.set(timetable, cache);
  }
  return cache;
}

function buildTopology({ arrays, stopModes }: Timetable): Topology {
  const bufferSeconds = stopModes.map((mode) => TRANSFER_BUFFER_SECONDS[mode]);
  return {
    isBackward: false,
    positionStops: arrays.patternStops,
    positionOffsets: new Int32Array(arrays.patternStopOffsets),
    positionFlags: arrays.patternStopFlags,
    boardFlag: CAN_BOARD,
    alightFlag: CAN_ALIGHT,
    patternStarts: arrays.patternStopStarts.subarray(0, -1),
    patternEnds: arrays.patternStopStarts.subarray(1),
    visitStarts: arrays.stopVisitStarts,
    visitPatterns: arrays.stopVisitPatterns,
    visitPositions: computeVisitPositions(arrays),
    transferStarts: arrays.stopTransferStarts,
    transferStops: arrays.transferStops,
    transferSeconds: computeTransferSeconds(arrays, bufferSeconds),
    changeSeconds: arrays.stopInterchangeSeconds.map(
      (seconds, stop) => seconds + 2 * bufferSeconds[stop],
    ),
  };
}

function computeVisitPositions(arrays: FeedArrays): Uint32Array {
  const { patternStopStarts, stopVisitPatterns, stopVisitPositions } = arrays;
  const visitCount = stopVisitPositions.length;
  const positions = new Uint32Array(visitCount);
  for (let visit = 0; visit < visitCount; visit++) {
    positions[visit] = patternStopStarts[stopVisitPatterns[visit]] + stopVisitPositions[visit];
  }
  return positions;
}

function computeTransferSeconds(arrays: FeedArrays, bufferSeconds: number[]): Uint16Array {
  const { stopTransferStarts, transferStops, transferMetres } = arrays;
  const margins = arrays.stopPlatformSeconds.map((seconds, stop) => seconds + bufferSeconds[stop]);
  // Few distinct lengths occur, so each is converted once.
  const walkSecondsByMetres = new Uint16Array(2 ** 16);
  const transferSeconds = new Uint16Array(transferStops.length);
  for (let stop = 0; stop < margins.length; stop++) {
    const end = stopTransferStarts[stop + 1];
    for (let transfer = stopTransferStarts[stop]; transfer < end; transfer++) {
      const metres = transferMetres[transfer];
      const walkSeconds = (walkSecondsByMetres[metres] ||= getWalkSeconds(metres));
      transferSeconds[transfer] = margins[stop] + walkSeconds + margins[transferStops[transfer]];
    }
  }
  return transferSeconds;
}

function mirrorTopology(forward: Topology): Topology {
  const positionCount = forward.positionStops.length;
  return {
    ...forward,
    isBackward: true,
    positionStops: forward.positionStops.slice().reverse(),
    positionOffsets: subtractEachFrom(0, forward.positionOffsets.slice().reverse()),
    positionFlags: forward.positionFlags.slice().reverse(),
    boardFlag: CAN_ALIGHT,
    alightFlag: CAN_BOARD,
    patternStarts: subtractEachFrom(positionCount, forward.patternEnds.slice()),
    patternEnds: subtractEachFrom(positionCount, forward.patternStarts.slice()),
    visitPositions: subtractEachFrom(positionCount - 1, forward.visitPositions.slice()),
  };
}

/** In place. A loop is several times faster than a typed array's `map`. */
function subtractEachFrom<Values extends Int32Array | Uint32Array>(
  minuend: number,
  values: Values,
): Values {
  for (let index = 0; index < values.length; index++) values[index] = minuend - values[index];
  return values;
}

function mirrorDepartures({ departureSeconds, departureStarts }: DepartureTable): DepartureTable {
  const mirrored = new Int32Array(departureSeconds.length);
  for (let pattern = 0; pattern < departureStarts.length - 1; pattern++) {
    const end = departureStarts[pattern + 1];
    for (let index = departureStarts[pattern], source = end - 1; index < end; index++, source--) {
      mirrored[index] = -departureSeconds[source];
    }
  }
  return { departureSeconds: mirrored, departureStarts };
}
