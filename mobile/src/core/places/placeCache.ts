/** The rules of the offline cache of place details. Entries are ordered newest first. */
import takeWhile from 'lodash/takeWhile';

import { MS_PER_DAY } from '../time';
import type { PlaceDetail } from './types';

export interface CachedPlace {
  place: PlaceDetail;
  savedAtMs: number;
}

export const MAX_CACHED_PLACE_COUNT = 50;
/** Under 1 MB of UTF-8. Android cannot read an AsyncStorage value above 2 MB. */
export const MAX_CACHE_CHARACTER_COUNT = 300_000;

/** The absolute age also expires an entry that a clock set far ahead has stamped. */
export function selectFreshEntries(entries: CachedPlace[], nowMs: number): CachedPlace[] {
  return entries.filter(({ savedAtMs }) => Math.abs(nowMs - savedAtMs) < MS_PER_DAY);
}

/** Puts `place` first, and drops the entries that have expired or no longer fit. */
export function addCacheEntry(
  entries: CachedPlace[],
  place: PlaceDetail,
  nowMs: number,
): CachedPlace[] {
  const others = selectFreshEntries(entries, nowMs).filter((entry) => entry.place.id !== place.id);
  let characterCount = 0;
  return takeWhile([{ place, savedAtMs: nowMs }, ...others], (entry, index) => {
    characterCount += JSON.stringify(entry).length;
    return index < MAX_CACHED_PLACE_COUNT && characterCount <= MAX_CACHE_CHARACTER_COUNT;
  });
}
