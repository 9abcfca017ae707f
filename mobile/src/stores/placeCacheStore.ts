import { z } from 'zod';

import { addCacheEntry } from '@/core/places/placeCache';
import { placeDetailSchema, type PlaceDetail } from '@/core/places/types';
import { getNowMs } from '@/services/clock';

import { createListSchema, createPersistedStore } from './persistedStore';

/** The details that the rider has opened. Read them through `selectFreshEntries`. */
export const usePlaceCacheStore = createPersistedStore(
  'dimgo.placeCache',
  z.object({
    entries: createListSchema(z.object({ place: placeDetailSchema, savedAtMs: z.number() })),
  }),
);

export function cachePlace(place: PlaceDetail): void {
  usePlaceCacheStore.setState(({ entries }) => ({
    entries: addCacheEntry(entries, place, getNowMs()),
  }));
}

export function removeCachedPlace(placeId: string): void {
  usePlaceCacheStore.setState(({ entries }) => ({
    entries: entries.filter(({ place }) => place.id !== placeId),
  }));
}
