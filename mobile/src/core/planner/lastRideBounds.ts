/** A lower bound that spares a search most of the transfers into its last round. */
import { UNREACHED } from './departureTable';
import type { SearchNetwork } from './searchNetwork';
import type { Terminal } from './searchState';

/**
 * By stop: the least time from alighting there to the endpoint with exactly one more ride, if no
 * vehicle had to be waited for. `UNREACHED` where one ride is not enough.
 */
export function computeLastRideBounds(network: SearchNetwork, targets: Terminal[]): Int32Array {
  const { transferStarts, transferStops, transferSeconds, changeSeconds } = network;
  const bounds = new Int32Array(changeSeconds.length).fill(UNREACHED);
  // Transfers are symmetric, so those that leave a stop are also those that reach it.
  computeSecondsFromBoarding(network, targets).forEach((seconds, stop) => {
    bounds[stop] = Math.min(bounds[stop], changeSeconds[stop] + seconds);
    const end = transferStarts[stop + 1];
    for (let transfer = transferStarts[stop]; transfer < end; transfer++) {
      const bound = transferSeconds[transfer] + seconds;
      if (bound < bounds[transferStops[transfer]]) bounds[transferStops[transfer]] = bound;
    }
  });
  return bounds;
}

/** By stop: the least time from boarding there to the endpoint, for the stops one ride from it. */
function computeSecondsFromBoarding(
  network: SearchNetwork,
  targets: Terminal[],
): Map<number, number> {
  const { visitStarts, visitPatterns, patternStarts, patternEnds } = network;
  const { positionStops, positionOffsets } = network;
  const targetSeconds = new Map(targets.map(({ stopIndex, seconds }) => [stopIndex, seconds]));
  const patterns = new Set(
    targets.flatMap(({ stopIndex }) => [
      ...visitPatterns.subarray(visitStarts[stopIndex], visitStarts[stopIndex + 1]),
    ]),
  );
  const secondsByStop = new Map<number, number>();
  for (const pattern of patterns) {
    // The earliest end of the journey by a later stop, relative to the trip's departure.
    let endOffset = UNREACHED;
    for (let position = patternEnds[pattern] - 1; position >= patternStarts[pattern]; position--) {
      const stop = positionStops[position];
      const seconds = endOffset - positionOffsets[position];
      if (endOffset < UNREACHED && seconds < (secondsByStop.get(stop) ?? UNREACHED)) {
        secondsByStop.set(stop, seconds);
      }
      const walkSeconds = targetSeconds.get(stop);
      if (walkSeconds !== undefined)
        endOffset = Math.min(endOffset, positionOffsets[position] + walkSeconds);
    }
  }
  return secondsByStop;
}
