import range from 'lodash/range';

import {
  addCacheEntry,
  MAX_CACHE_CHARACTER_COUNT,
  MAX_CACHED_PLACE_COUNT,
  selectFreshEntries,
  type CachedPlace,
} from '@/core/places/placeCache';
import { MS_PER_DAY } from '@/core/time';

import { createFakePlace } from '../../../dev/FakePlacesSource';

function fillCache(ids: (string | number)[], nameEn = 'Café') {
  return ids.reduce<CachedPlace[]>(
    (entries, id) => addCacheEntry(entries, createFakePlace({ id: String(id), nameEn }), 0),
    [],
  );
}

const getIds = (entries: CachedPlace[]) => entries.map(({ place }) => place.id);

test('an entry is fresh until 24 hours have passed', () => {
  const entries = fillCache(['a']);

  expect(selectFreshEntries(entries, MS_PER_DAY - 1)).toHaveLength(1);
  expect(selectFreshEntries(entries, MS_PER_DAY)).toHaveLength(0);
});

test('adding a place again moves its one entry to the front', () => {
  expect(getIds(fillCache(['a', 'b', 'a']))).toEqual(['a', 'b']);
});

test('adding a place drops the expired entries', () => {
  const place = createFakePlace({ id: 'new', nameEn: 'Café' });

  expect(getIds(addCacheEntry(fillCache(['old']), place, MS_PER_DAY))).toEqual(['new']);
});

test('the oldest entry is evicted when the count exceeds the limit', () => {
  const ids = getIds(fillCache(range(MAX_CACHED_PLACE_COUNT + 1)));

  expect(ids).toHaveLength(MAX_CACHED_PLACE_COUNT);
  expect(ids).not.toContain('0');
});

test('the oldest entry is evicted when the size exceeds the limit', () => {
  // The name is stored in both languages, so that three entries do not fit.
  const name = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT / 5);

  expect(getIds(fillCache(['a', 'b', 'c'], name))).toEqual(['c', 'b']);
});
