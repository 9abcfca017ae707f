/** Offline autocomplete for the ends of a journey. */
import minBy from 'lodash/minBy';

import { getDistanceM } from '../geo';
import type { BilingualText } from '../language';
import { hasExactKey, hasKeyPrefix, makeSearchKey } from '../search/searchKey';
import { findStopsByName } from '../search/stopSearch';
import { createStopCentre, type SearchCentre } from '../searchCentre';
import { cachePerTimetable } from '../timetable/cachePerTimetable';
import type { Landmark, Mode, Stop, Timetable } from '../timetable/types';

export interface LocationSuggestion {
  centre: SearchCentre;
  /** A `LocationKind` of the API. */
  kind: string;
  /** Set for a stop of the timetable. */
  stopMode?: Mode;
  /** The area or country, which tells equal names apart. */
  context?: BilingualText;
}

const MAX_LOCAL_COUNT = 8;
const MAX_MERGED_COUNT = 15;
const MAX_STOP_CANDIDATE_COUNT = 30;
/** With more landmarks that start with the text, none that only contains it is suggested. */
const MAX_PREFIX_MATCH_COUNT = 100;
const DUPLICATE_DISTANCE_M = 500;
const STATION_AREA_RADIUS_M = 800;
const MAX_CONTEXT_DISTANCE_M = 2500;

/** Street stops are many and share names with what they serve, so they rank one step lower. */
const STREET_STOP_PENALTY = 1.5;
/** The rider does not see an alias, so a part of one ranks below the names that are shown. */
const PARTIAL_ALIAS_PENALTY = 2;

const getMtrStations = cachePerTimetable(({ stops }) =>
  stops.filter((stop) => stop.id.startsWith('MTR-')),
);
const getDistricts = cachePerTimetable(({ landmarks }) =>
  landmarks.filter(({ kind }) => kind === 'district'),
);

/** 0 for a whole name or alias, 1 for the start of a name, 2 for another part, 3 or 4 for an alias's. */
function rankMatch(searchKeys: string, key: string): number {
  if (hasExactKey(searchKeys, key)) return 0;
  // The keys of the English and the Chinese name precede those of the aliases.
  const nameKeys = searchKeys.split('|', 2).join('|');
  if (nameKeys.includes(key)) return hasKeyPrefix(nameKeys, key) ? 1 : 2;
  return PARTIAL_ALIAS_PENALTY + (hasKeyPrefix(searchKeys, key) ? 1 : 2);
}

function isStreetStop({ mode }: Stop): boolean {
  return mode === 'bus' || mode === 'tram';
}

function suggestStop(stop: Stop): LocationSuggestion {
  return { centre: createStopCentre(stop), kind: 'station', stopMode: stop.mode };
}

function suggestLandmark({ name, kind, lat, lon }: Landmark): LocationSuggestion {
  return { centre: { label: name, lat, lon }, kind };
}

/** People in Hong Kong name an area by its MTR station or, away from one, by its district. */
function findArea(timetable: Timetable, centre: SearchCentre): BilingualText | undefined {
  const findNearest = (areas: (Stop | Landmark)[], radiusM: number) => {
    const nearest = minBy(areas, (area) => getDistanceM(area, centre));
    return nearest && getDistanceM(nearest, centre) <= radiusM ? nearest : undefined;
  };
  const stations = getMtrStations(timetable);
  const area =
    findNearest(stations, STATION_AREA_RADIUS_M) ??
    findNearest([...stations, ...getDistricts(timetable)], MAX_CONTEXT_DISTANCE_M);
  return area?.name.en === centre.label.en ? undefined : area?.name;
}

/** The matches of `key` that can reach the list. One letter is part of thousands of names. */
function findLandmarks({ landmarks }: Timetable, key: string): Landmark[] {
  const matches = landmarks.filter(({ searchKeys }) => searchKeys.includes(key));
  const prefixMatches = matches.filter(({ searchKeys }) => hasKeyPrefix(searchKeys, key));
  return prefixMatches.length > MAX_PREFIX_MATCH_COUNT ? prefixMatches : matches;
}

/** Stations, landmarks and stops that match `searchText`, best first. */
export function suggestLocations(timetable: Timetable, searchText: string): LocationSuggestion[] {
  const key = makeSearchKey(timetable, searchText);
  if (key === '') return [];

  const stops = findStopsByName(timetable, searchText, [], MAX_STOP_CANDIDATE_COUNT).map(
    (stop) => ({
      suggestion: suggestStop(stop),
      rank: rankMatch(stop.searchKeys, key) + (isStreetStop(stop) ? STREET_STOP_PENALTY : 0),
    }),
  );
  const landmarks = findLandmarks(timetable, key).map((landmark) => ({
    suggestion: suggestLandmark(landmark),
    rank: rankMatch(landmark.searchKeys, key),
  }));
  const ranked = [...stops, ...landmarks].sort((left, right) => left.rank - right.rank);

  return mergeSuggestions(ranked.map(({ suggestion }) => suggestion))
    .slice(0, MAX_LOCAL_COUNT)
    .map((suggestion) => ({ ...suggestion, context: findArea(timetable, suggestion.centre) }));
}

function isDuplicate(first: SearchCentre, second: SearchCentre): boolean {
  const hasSameName = first.label.en === second.label.en || first.label.zh === second.label.zh;
  return hasSameName && getDistanceM(first, second) < DUPLICATE_DISTANCE_M;
}

/** Joins the lists in order, and keeps the first of the suggestions that name the same location. */
export function mergeSuggestions(...lists: LocationSuggestion[][]): LocationSuggestion[] {
  const merged: LocationSuggestion[] = [];
  for (const suggestion of lists.flat()) {
    if (merged.length === MAX_MERGED_COUNT) break;
    if (!merged.some(({ centre }) => isDuplicate(centre, suggestion.centre))) {
      merged.push(suggestion);
    }
  }
  return merged;
}
