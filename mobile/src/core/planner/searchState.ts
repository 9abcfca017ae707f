/** The input, working memory and output of one search. Times are in the network's direction. */
import { UNREACHED } from './departureTable';
import { MAX_RIDE_COUNT } from './rules';
import type { SearchNetwork } from './searchNetwork';

/** A stop at which a search starts or ends, with the time between it and the endpoint. */
export interface Terminal {
  stopIndex: number;
  seconds: number;
  /** The seconds to which `walkPenalty` applies. */
  effortSeconds: number;
}

/** By stop: the earliest times to board and to alight that a search without penalties found. */
export interface StopBounds {
  boardSeconds: Int32Array;
  alightSeconds: Int32Array;
}

/** A search minimises cost: the arrival time plus penalties. Without penalties it is exact. */
export interface SearchQuery {
  network: SearchNetwork;
  startSeconds: number;
  sources: Terminal[];
  targets: Terminal[];
  /** From `computeLastRideBounds` for these targets. */
  lastRideBounds: Int32Array;
  /** Only lower costs are explored. */
  costLimit: number;
  /** The penalty for each second of a transfer or of a terminal's effort. An integer. */
  walkPenalty: number;
  /** By pattern: the penalty for a ride. `UNREACHED` excludes the pattern. */
  ridePenalties: Int32Array;
  /** By how much a result may exceed the lowest cost, given that cost less `startSeconds`. */
  getSlackSeconds: (elapsedSeconds: number) => number;
  /** At most, and by default, `MAX_RIDE_COUNT`. */
  maxRideCount?: number;
  /** From a search in the other direction: stops reached after these bounds are pruned. */
  oppositeBounds?: StopBounds;
}

/** A ride between two positions, on the trip that leaves its first stop at `tripSeconds`. */
export interface Ride {
  patternIndex: number;
  boardPosition: number;
  alightPosition: number;
  tripSeconds: number;
}

/** The best way to finish with one pattern in one round. */
export interface TargetArrival extends Ride {
  cost: number;
  rideCount: number;
  parentLabel: number;
}

export const NO_LABEL = -1;

/** A label is the best ride to a stop in a round. Its index is `round * stopCount + stop`. */
function allocateBuffers(stopCount: number, patternCount: number) {
  const labelCount = MAX_RIDE_COUNT * stopCount;
  return {
    /** By stop: the lowest cost of being ready to board, with its time, label and round. */
    boardCosts: new Int32Array(stopCount),
    boardSeconds: new Int32Array(stopCount),
    boardLabels: new Int32Array(stopCount),
    boardRounds: new Int8Array(stopCount),
    /** By stop: the lowest cost of alighting, and the round that found it. */
    alightCosts: new Int32Array(stopCount),
    alightRounds: new Int8Array(stopCount),
    /** By stop: the cost from it to the endpoint, or `UNREACHED`. */
    targetCosts: new Int32Array(stopCount),
    /** By pattern: whether it calls at a target, and the position at which its next scan starts. */
    isTargetPattern: new Uint8Array(patternCount),
    scanStarts: new Int32Array(patternCount),
    labelPatterns: new Uint16Array(labelCount),
    labelBoardPositions: new Int32Array(labelCount),
    labelAlightPositions: new Int32Array(labelCount),
    labelTripSeconds: new Int32Array(labelCount),
    labelParents: new Int32Array(labelCount),
    /** By stop: a bound that prunes nothing. */
    openBounds: new Int32Array(stopCount).fill(-UNREACHED),
  };
}

// Searches are synchronous, so all searches on one timetable can share one set of buffers.
const buffersByTimetable = new WeakMap<object, SearchState['buffers']>();

export interface SearchState {
  query: SearchQuery;
  network: SearchNetwork;
  buffers: ReturnType<typeof allocateBuffers>;
  stopCount: number;
  oppositeBoardSeconds: Int32Array;
  oppositeAlightSeconds: Int32Array;
  /** From 0: the number of rides before the one being scanned. */
  round: number;
  lastRound: number;
  costLimit: number;
  /** The stops whose boarding cost fell for this round, and whose alighting cost fell in it. */
  boardStops: number[];
  alightStops: number[];
  arrivals: TargetArrival[];
}

export function createSearchState(query: SearchQuery): SearchState {
  const { network } = query;
  const stopCount = network.changeSeconds.length;
  const buffers =
    buffersByTimetable.get(network.visitStarts) ??
    allocateBuffers(stopCount, network.patternEnds.length);
  buffersByTimetable.set(network.visitStarts, buffers);

  buffers.boardCosts.fill(UNREACHED);
  buffers.boardRounds.fill(-1);
  buffers.alightCosts.fill(UNREACHED);
  buffers.alightRounds.fill(-1);
  buffers.targetCosts.fill(UNREACHED);
  buffers.isTargetPattern.fill(0);
  return {
    query,
    network,
    buffers,
    stopCount,
    oppositeBoardSeconds: query.oppositeBounds?.boardSeconds ?? buffers.openBounds,
    oppositeAlightSeconds: query.oppositeBounds?.alightSeconds ?? buffers.openBounds,
    round: 0,
    lastRound: (query.maxRideCount ?? MAX_RIDE_COUNT) - 1,
    costLimit: query.costLimit,
    boardStops: [],
    alightStops: [],
    arrivals: [],
  };
}
