import { isInHongKong } from '@/core/geo';
import type { LocationSuggestion } from '@/core/locations/suggestLocations';
import type { Place } from '@/core/places/types';
import { useGeocode } from '@/query/geocode';

const MAX_MATCH_COUNT = 5;

/**
 * The locations named `keyword` that `places` lacks, such as a pier or a distant landmark.
 * Those outside Hong Kong are included only when `places` is empty.
 */
export function useLocationMatches(keyword: string, places: Place[]): LocationSuggestion[] {
  const { data: matches = [] } = useGeocode(keyword);
  return matches
    .filter(({ centre }) => !places.some(({ nameEn }) => nameEn === centre.label.en))
    .filter(({ centre }) => places.length === 0 || isInHongKong(centre))
    .slice(0, MAX_MATCH_COUNT);
}
