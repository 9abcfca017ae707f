/**
 * RAPTOR (Delling, Pajor and Werneck, 2012) over patterns. Round `k` finds the lowest cost of
 * reaching each stop with `k + 1` rides: it scans the patterns of the stops that the previous
 * round improved, then relaxes the transfers of the stops that the scans improved.
 */
import { findDepartureIndex, UNREACHED } from './departureTable';
import {
  createSearchState,
  NO_LABEL,
  type Ride,
  type SearchQuery,
  type SearchState,
  type StopBounds,
  type TargetArrival,
} from './searchState';

/** Reads the buffers that searches share, so it is valid only until the next search. */
export interface SearchResult {
  /** Lowest cost first. */
  arrivals: TargetArrival[];
  /** The limit at the end of the search: every lower cost was explored. */
  costLimit: number;
  /** The rides that lead to `arrival`, in travel order and in the forward network's terms. */
  getRides: (arrival: TargetArrival) => Ride[];
  copyBounds: () => StopBounds;
}

export function runSearch(query: SearchQuery): SearchResult {
  const state = createSearchState(query);
  const targetPatterns = markTargets(state);
  markSources(state);
  for (; state.boardStops.length > 0; state.round++) {
    // Arrivals lower the cost limit, so the patterns that can produce one are scanned first.
    for (const pattern of targetPatterns) {
      scanPattern(state, pattern, query.network.patternStarts[pattern]);
    }
    if (state.round === state.lastRound) break;
    scanOtherPatterns(state);
    relaxTransfers(state);
  }
  return {
    arrivals: state.arrivals.sort((left, right) => left.cost - right.cost),
    costLimit: state.costLimit,
    getRides: (arrival) => traceRides(state, arrival),
    copyBounds: () => ({
      boardSeconds: state.buffers.boardCosts.slice(),
      alightSeconds: state.buffers.alightCosts.slice(),
    }),
  };
}

/** Returns the patterns that call at a target. */
function markTargets({ query, network, buffers }: SearchState): number[] {
  const { visitStarts, visitPatterns } = network;
  const targetPatterns: number[] = [];
  for (const { stopIndex, seconds, effortSeconds } of query.targets) {
    buffers.targetCosts[stopIndex] = seconds + effortSeconds * query.walkPenalty;
    for (let visit = visitStarts[stopIndex]; visit < visitStarts[stopIndex + 1]; visit++) {
      const pattern = visitPatterns[visit];
      if (!buffers.isTargetPattern[pattern]) targetPatterns.push(pattern);
      buffers.isTargetPattern[pattern] = 1;
    }
  }
  return targetPatterns;
}

function markSources({ query, buffers, boardStops }: SearchState): void {
  for (const { stopIndex, seconds, effortSeconds } of query.sources) {
    buffers.boardCosts[stopIndex] =
      query.startSeconds + seconds + effortSeconds * query.walkPenalty;
    buffers.boardSeconds[stopIndex] = query.startSeconds + seconds;
    buffers.boardLabels[stopIndex] = NO_LABEL;
    buffers.boardRounds[stopIndex] = 0;
    boardStops.push(stopIndex);
  }
}

/** Scans each pattern without a target that calls at `boardStops`, from its first such call. */
function scanOtherPatterns(state: SearchState): void {
  const { visitStarts, visitPatterns, visitPositions } = state.network;
  const { scanStarts, isTargetPattern } = state.buffers;
  const { boardStops } = state;
  const patterns: number[] = [];
  scanStarts.fill(UNREACHED);
  for (let index = 0; index < boardStops.length; index++) {
    const end = visitStarts[boardStops[index] + 1];
    for (let visit = visitStarts[boardStops[index]]; visit < end; visit++) {
      const pattern = visitPatterns[visit];
      if (visitPositions[visit] >= scanStarts[pattern]) continue;
      if (scanStarts[pattern] === UNREACHED && !isTargetPattern[pattern]) patterns.push(pattern);
      scanStarts[pattern] = visitPositions[visit];
    }
  }
  for (const pattern of patterns) scanPattern(state, pattern, scanStarts[pattern]);
}

/** The innermost loop. It is one function because calls are costly on an engine without a JIT. */
function scanPattern(state: SearchState, pattern: number, scanStart: number): void {
  const { network, buffers, round, costLimit } = state;
  const ridePenalty = state.query.ridePenalties[pattern];
  if (ridePenalty === UNREACHED) return;

  const { positionStops, positionOffsets, positionFlags, departureSeconds } = network;
  const { boardCosts, boardSeconds, boardRounds, alightCosts, targetCosts } = buffers;
  const isTargetPattern = buffers.isTargetPattern[pattern] === 1;
  const end = network.patternEnds[pattern];
  let departureIndex = -1;
  // The trip being ridden. Its cost at a position is `tripCost` plus the position's offset.
  let tripCost = UNREACHED;
  let tripSeconds = 0;
  let boardPosition = 0;
  let bestArrival: TargetArrival | undefined;

  for (let position = scanStart; position < end; position++) {
    const stop = positionStops[position];
    const offset = positionOffsets[position];
    const cost = tripCost + offset;

    if (
      cost < costLimit &&
      (isTargetPattern || cost < alightCosts[stop]) &&
      positionFlags[position] & network.alightFlag &&
      tripSeconds + offset + state.oppositeBoardSeconds[stop] <= 0
    ) {
      if (cost < alightCosts[stop]) {
        recordLabel(state, cost, pattern, boardPosition, position, tripSeconds);
      }
      if (isTargetPattern && cost + targetCosts[stop] < (bestArrival?.cost ?? costLimit)) {
        bestArrival = {
          cost: cost + targetCosts[stop],
          rideCount: round + 1,
          parentLabel: buffers.boardLabels[positionStops[boardPosition]],
          patternIndex: pattern,
          boardPosition,
          alightPosition: position,
          tripSeconds,
        };
      }
    }

    if (boardRounds[stop] !== round) continue;
    const readyCost = boardCosts[stop] + ridePenalty;
    if (readyCost >= cost || !(positionFlags[position] & network.boardFlag)) continue;

    const earliestTripSeconds = boardSeconds[stop] - offset;
    if (departureIndex < 0) {
      departureIndex = findDepartureIndex(network, pattern, earliestTripSeconds);
      // Many patterns run only at the peak or at night: one trip is over and the next too late.
      const previousEndSeconds = departureSeconds[departureIndex - 1] + positionOffsets[end - 1];
      const isTooLate = departureSeconds[departureIndex] + offset >= costLimit;
      if (isTooLate && previousEndSeconds < state.query.startSeconds) return;
    }
    while (departureSeconds[departureIndex] < earliestTripSeconds) departureIndex++;
    while (departureSeconds[departureIndex - 1] >= earliestTripSeconds) departureIndex--;
    const waitSeconds = departureSeconds[departureIndex] - earliestTripSeconds;
    if (readyCost + waitSeconds < cost) {
      tripCost = readyCost + waitSeconds - offset;
      tripSeconds = departureSeconds[departureIndex];
      boardPosition = position;
    }
  }
  if (bestArrival) recordArrival(state, bestArrival);
}

function recordLabel(
  state: SearchState,
  cost: number,
  pattern: number,
  boardPosition: number,
  alightPosition: number,
  tripSeconds: number,
): void {
  const { buffers, round } = state;
  const { positionStops } = state.network;
  const stop = positionStops[alightPosition];
  const label = round * state.stopCount + stop;
  buffers.alightCosts[stop] = cost;
  buffers.labelPatterns[label] = pattern;
  buffers.labelBoardPositions[label] = boardPosition;
  buffers.labelAlightPositions[label] = alightPosition;
  buffers.labelTripSeconds[label] = tripSeconds;
  buffers.labelParents[label] = buffers.boardLabels[positionStops[boardPosition]];
  if (buffers.alightRounds[stop] !== round) {
    buffers.alightRounds[stop] = round;
    state.alightStops.push(stop);
  }
}

function recordArrival(state: SearchState, arrival: TargetArrival): void {
  const slackSeconds = state.query.getSlackSeconds(arrival.cost - state.query.startSeconds);
  state.costLimit = Math.min(state.costLimit, arrival.cost + slackSeconds);
  state.arrivals.push(arrival);
}

/** Lowers the boarding costs of the next round, at `alightStops` and at the stops near them. */
function relaxTransfers(state: SearchState): void {
  const { buffers, costLimit, oppositeAlightSeconds } = state;
  const { transferStarts, transferStops, transferSeconds, changeSeconds } = state.network;
  const { boardCosts, boardSeconds, boardLabels, boardRounds } = buffers;
  const costPerSecond = 1 + state.query.walkPenalty;
  const nextRound = state.round + 1;
  // With only the last ride left, a stop is useless unless that ride can end within the limit.
  const bounds = nextRound === state.lastRound ? state.query.lastRideBounds : undefined;
  state.boardStops = [];

  const lowerBoardCost = (stop: number, cost: number, seconds: number, label: number) => {
    if (cost >= costLimit || seconds + oppositeAlightSeconds[stop] > 0) return;
    boardCosts[stop] = cost;
    boardSeconds[stop] = seconds;
    boardLabels[stop] = label;
    if (boardRounds[stop] !== nextRound) state.boardStops.push(stop);
    boardRounds[stop] = nextRound;
  };

  for (const stop of state.alightStops) {
    const alightCost = buffers.alightCosts[stop];
    if (alightCost + (bounds?.[stop] ?? 0) >= costLimit) continue;
    const label = state.round * state.stopCount + stop;
    const offset = state.network.positionOffsets[buffers.labelAlightPositions[label]];
    const alightSeconds = buffers.labelTripSeconds[label] + offset;

    const changeCost = alightCost + changeSeconds[stop] * costPerSecond;
    if (changeCost < boardCosts[stop]) {
      lowerBoardCost(stop, changeCost, alightSeconds + changeSeconds[stop], label);
    }
    const end = transferStarts[stop + 1];
    for (let transfer = transferStarts[stop]; transfer < end; transfer++) {
      const cost = alightCost + transferSeconds[transfer] * costPerSecond;
      const toStop = transferStops[transfer];
      if (cost >= boardCosts[toStop] || oppositeAlightSeconds[toStop] === UNREACHED) continue;
      lowerBoardCost(toStop, cost, alightSeconds + transferSeconds[transfer], label);
    }
  }
  state.alightStops = [];
}

function traceRides({ network, buffers }: SearchState, arrival: TargetArrival): Ride[] {
  const { patternIndex, boardPosition, alightPosition, tripSeconds } = arrival;
  const rides: Ride[] = [{ patternIndex, boardPosition, alightPosition, tripSeconds }];
  for (let label = arrival.parentLabel; label !== NO_LABEL; label = buffers.labelParents[label]) {
    rides.push({
      patternIndex: buffers.labelPatterns[label],
      boardPosition: buffers.labelBoardPositions[label],
      alightPosition: buffers.labelAlightPositions[label],
      tripSeconds: buffers.labelTripSeconds[label],
    });
  }
  if (!network.isBackward) return rides.reverse();

  const lastPosition = network.positionStops.length - 1;
  return rides.map((ride) => ({
    patternIndex: ride.patternIndex,
    boardPosition: lastPosition - ride.alightPosition,
    alightPosition: lastPosition - ride.boardPosition,
    tripSeconds: -ride.tripSeconds,
  }));
}
