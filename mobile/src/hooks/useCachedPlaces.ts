import { selectFreshEntries, type CachedPlace } from '@/core/places/placeCache';
import { usePlaceCacheStore } from '@/stores/placeCacheStore';

import { useNowMs } from './useNowMs';

/** The details saved in the last 24 hours, newest first. */
export function useCachedPlaces(): CachedPlace[] {
  const entries = usePlaceCacheStore((state) => state.entries);
  return selectFreshEntries(entries, useNowMs());
}
