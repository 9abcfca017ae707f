import chunk from 'lodash/chunk';

import { cachePerTimetable } from '../timetable/cachePerTimetable';
import type { Stop, Timetable } from '../timetable/types';
import { createStopFilter } from './companyFilter';
import { getReservedCount, MAX_RESULT_COUNT } from './resultLimit';
import { hasKeyPrefix, makeSearchKey, makeSpellingKey, normalizeCode } from './searchKey';

type StopPredicate = (stop: Stop) => boolean;

const HAN_RUN = /[\u3400-\u9fff]+/;

const STOPS_PER_BLOCK = 64;

const getSortedStops = cachePerTimetable(({ stops }) =>
  stops.slice().sort((left, right) => left.nameRank - right.nameRank),
);
/** Alphabetical blocks with their keys joined, so that one native scan rules out a whole block. */
const getStopBlocks = cachePerTimetable((timetable) =>
  chunk(getSortedStops(timetable), STOPS_PER_BLOCK).map((stops) => ({
    stops,
    searchKeys: stops.map((stop) => stop.searchKeys).join('|'),
  })),
);
const getStations = cachePerTimetable((timetable) => getSortedStops(timetable).filter(isStation));
const getStopsByKey = cachePerTimetable((timetable) =>
  indexStops(timetable, (stop) => stop.searchKeys.split('|')),
);
const getStopsByCode = cachePerTimetable((timetable) =>
  indexStops(timetable, (stop) => stop.codes.map((code) => code.toUpperCase())),
);

/** The stops that have `searchText` as one of their codes, ignoring case. */
export function findStopsByCode(
  timetable: Timetable,
  searchText: string,
  agencyIds: readonly string[] = [],
): Stop[] {
  const stops = getStopsByCode(timetable).get(normalizeCode(searchText)) ?? [];
  return stops.filter(createStopFilter(timetable, agencyIds)).slice(0, MAX_RESULT_COUNT);
}

/**
 * The stops with `searchText` in a name of either language. Whole names come first, then names
 * spelled as typed, then variant spellings. Each group is alphabetical, after its stations.
 */
export function findStopsByName(
  timetable: Timetable,
  searchText: string,
  agencyIds: readonly string[] = [],
  limit = MAX_RESULT_COUNT,
): Stop[] {
  const isAccepted = createStopFilter(timetable, agencyIds);
  const key = makeSearchKey(timetable, searchText);
  if (key === '') return findStopsByPunctuation(timetable, searchText, isAccepted).slice(0, limit);

  const spelling = HAN_RUN.exec(makeSpellingKey(searchText))?.[0] ?? '';
  const isSpelledAsTyped: StopPredicate = (stop) => stop.name.zh.includes(spelling);
  const getRank = (stop: Stop): number => (isStation(stop) ? 0 : isSpelledAsTyped(stop) ? 1 : 2);
  const exact = (getStopsByKey(timetable).get(key) ?? [])
    .filter(isAccepted)
    .sort((left, right) => getRank(left) - getRank(right))
    .slice(0, limit);

  const seen = new Set(exact);
  const asTyped: Stop[] = [];
  const variants: Stop[] = [];
  function addMatch(stop: Stop): void {
    if (!isAccepted(stop) || !stop.searchKeys.includes(key) || seen.has(stop)) return;
    seen.add(stop);
    (isSpelledAsTyped(stop) ? asTyped : variants).push(stop);
  }
  for (const station of getStations(timetable)) {
    if (hasKeyPrefix(station.searchKeys, key)) addMatch(station);
  }
  for (const block of getStopBlocks(timetable)) {
    if (asTyped.length >= limit) break;
    if (block.searchKeys.includes(key)) block.stops.forEach(addMatch);
  }

  const remainingCount = limit - exact.length;
  const asTypedCount = remainingCount - getReservedCount(variants.length, remainingCount);
  return exact.concat(asTyped.slice(0, asTypedCount), variants).slice(0, limit);
}

/** Search keys hold no punctuation, so text such as `'` is looked for in the names themselves. */
function findStopsByPunctuation(
  timetable: Timetable,
  searchText: string,
  isAccepted: StopPredicate,
): Stop[] {
  // iOS types the typographic apostrophe.
  const text = searchText.normalize('NFKC').replace(/’/g, "'").trim();
  if (text === '') return [];
  return getSortedStops(timetable).filter(
    (stop) => (stop.name.en.includes(text) || stop.name.zh.includes(text)) && isAccepted(stop),
  );
}

function isStation(stop: Stop): boolean {
  return stop.mode === 'rail' || stop.mode === 'ferry';
}

/** Maps each key to its stops, in alphabetical order. */
function indexStops(timetable: Timetable, getKeys: (stop: Stop) => string[]): Map<string, Stop[]> {
  const stopsByKey = new Map<string, Stop[]>();
  for (const stop of getSortedStops(timetable)) {
    for (const key of getKeys(stop)) {
      const stops = stopsByKey.get(key);
      if (!stops) stopsByKey.set(key, [stop]);
      else if (stops[stops.length - 1] !== stop) stops.push(stop);
    }
  }
  return stopsByKey;
}
