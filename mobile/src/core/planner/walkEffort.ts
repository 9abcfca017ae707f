/**
 * How much a rider minds a straight-line walk. The line can run up a cliff or across a motorway.
 * The phone has no street graph, but the transfers between stops were measured on one, so a chain
 * of transfers from the nearest stops shows which of the farther stops the streets really reach.
 */
import type { StopWithDistance } from '../timetable/stopsWithin';
import type { Timetable } from '../timetable/types';

/** Stops this much farther than the nearest one are taken to be on the rider's own streets. */
const OWN_STREETS_M = 200;
/** A chain of transfers zigzags, so only a length beyond this factor counts as a detour. */
const ORDINARY_DETOUR_FACTOR = 1.7;
const MAX_DETOUR_FACTOR = 4;
/** Each metre beyond this counts twice. */
const COMFORTABLE_WALK_M = 400;

/** By stop index: the metres to add to the straight line. `stops` are ordered nearest first. */
export function estimateExtraEffortM(
  { arrays }: Timetable,
  stops: StopWithDistance[],
): Map<number, number> {
  const { stopTransferStarts, transferStops, transferMetres } = arrays;
  const streetMetres = new Map<number, number>();
  const extraMetres = new Map<number, number>();

  for (const { stop, distanceM } of stops) {
    let streetM = distanceM;
    if (distanceM > stops[0].distanceM + OWN_STREETS_M) {
      streetM = MAX_DETOUR_FACTOR * distanceM;
      const end = stopTransferStarts[stop.index + 1];
      for (let transfer = stopTransferStarts[stop.index]; transfer < end; transfer++) {
        const previousM = streetMetres.get(transferStops[transfer]);
        if (previousM !== undefined && previousM + transferMetres[transfer] < streetM) {
          streetM = previousM + transferMetres[transfer];
        }
      }
    }
    streetMetres.set(stop.index, streetM);
    const detourM = Math.max(streetM - ORDINARY_DETOUR_FACTOR * distanceM, 0);
    extraMetres.set(stop.index, detourM + Math.max(distanceM - COMFORTABLE_WALK_M, 0));
  }
  return extraMetres;
}
