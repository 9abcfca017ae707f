import { getDistanceM } from '@/core/geo';
import type { LocationSuggestion } from '@/core/locations/suggestLocations';
import type { PlaceFilter } from '@/core/places/types';
import { useGeocode } from '@/query/geocode';

const MAX_MATCH_COUNT = 5;

/** The locations named `keyword` outside the circle of `filter`, or anywhere if that is null. */
export function useDistantMatches(
  keyword: string,
  filter: PlaceFilter | null,
): LocationSuggestion[] {
  const { data: matches = [] } = useGeocode(keyword);
  return matches
    .filter(({ centre }) => !filter || getDistanceM(filter, centre) > filter.radiusM)
    .slice(0, MAX_MATCH_COUNT);
}
