import type { Route, Stop, Timetable } from '../timetable/types';
import { getReservedCount, MAX_RESULT_COUNT } from './resultLimit';
import { findRoutesByName, findRoutesByNumber } from './routeSearch';
import { findStopsByCode, findStopsByName } from './stopSearch';

export const SEARCH_MODES = ['routeNumber', 'stopNumber', 'stopName'] as const;

export type SearchMode = (typeof SEARCH_MODES)[number];

export interface SearchRequest {
  mode: SearchMode;
  searchText: string;
  /** Missing or empty for every company. */
  agencyIds?: readonly string[];
}

/** At most `MAX_RESULT_COUNT` in total, best first. */
export interface SearchResults {
  routes: Route[];
  stops: Stop[];
}

export function searchTimetable(
  timetable: Timetable,
  { mode, searchText, agencyIds }: SearchRequest,
): SearchResults {
  if (searchText.trim() === '') return { routes: [], stops: [] };
  switch (mode) {
    case 'routeNumber':
      return { routes: findRoutesByNumber(timetable, searchText, agencyIds), stops: [] };
    case 'stopNumber':
      return { routes: [], stops: findStopsByCode(timetable, searchText, agencyIds) };
    case 'stopName': {
      const routes = findRoutesByName(timetable, searchText, agencyIds);
      const stopLimit = MAX_RESULT_COUNT - getReservedCount(routes.length, MAX_RESULT_COUNT);
      const stops = findStopsByName(timetable, searchText, agencyIds, stopLimit);
      return { routes: routes.slice(0, MAX_RESULT_COUNT - stops.length), stops };
    }
  }
}
