import type { Itinerary, ItineraryTag } from './types';

const TAG_MEASURES: [ItineraryTag, (itinerary: Itinerary) => number | null][] = [
  ['fastest', (itinerary) => itinerary.durationMin],
  ['fewestTransfers', (itinerary) => itinerary.transfers],
  ['leastWalking', (itinerary) => itinerary.walkMin],
  ['cheapest', (itinerary) => itinerary.fareHkd],
];

/** Gives each tag to the first itinerary that is best by its measure, if another one is worse. */
export function tagItineraries(itineraries: Itinerary[]): Itinerary[] {
  const tagged = itineraries.map((itinerary) => ({ ...itinerary, tags: [] as ItineraryTag[] }));
  for (const [tag, getValue] of TAG_MEASURES) {
    const values = itineraries.map(getValue);
    const knownValues = values.filter((value) => value !== null);
    const bestValue = Math.min(...knownValues);
    const bestCount = knownValues.filter((value) => value === bestValue).length;
    // Transfer counts tie so often that the tag informs only when it singles one out.
    const maxBestCount = Math.min(tag === 'fewestTransfers' ? 1 : Infinity, knownValues.length - 1);
    if (bestCount > 0 && bestCount <= maxBestCount)
      tagged[values.indexOf(bestValue)].tags.push(tag);
  }
  return tagged;
}
