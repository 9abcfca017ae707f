import { useMemo } from 'react';

import { isOperatedBy } from '@/core/search/companyFilter';
import { findRoutesByNumber } from '@/core/search/routeSearch';
import { hasExactKey, makeSearchKey } from '@/core/search/searchKey';
import {
  searchTimetable,
  type SearchMode,
  type SearchResults,
} from '@/core/search/searchTimetable';
import type { Route } from '@/core/timetable/types';

import { useDebouncedValue } from './useDebouncedValue';
import { useTimetable } from './useTimetable';

interface RouteSearch {
  /** The debounced, trimmed text of `results`. */
  searchText: string;
  /** Without text, the routes of the chosen companies. */
  results: SearchResults;
  /** The text is the name of a line, such as "tram", so its routes belong above the stops. */
  isLineName: boolean;
  /** Whether a Frequent route belongs above these results. */
  includesRoute: (route: Route) => boolean;
}

/** Searches once typing has paused for 250 ms. */
export function useRouteSearch(
  mode: SearchMode,
  typedText: string,
  agencyIds: string[],
): RouteSearch {
  const timetable = useTimetable();
  const searchText = useDebouncedValue(typedText).trim();

  return useMemo(() => {
    const isFilterOnly = searchText === '' && agencyIds.length > 0;
    const results = isFilterOnly
      ? { routes: findRoutesByNumber(timetable, '', agencyIds), stops: [] }
      : searchTimetable(timetable, { mode, searchText, agencyIds });
    const key = makeSearchKey(timetable, searchText);
    const bestRoute = results.routes.at(0);
    return {
      searchText,
      results,
      isLineName: bestRoute?.shortName === '' && hasExactKey(bestRoute.searchKeys, key),
      includesRoute: (route) =>
        searchText === '' ? isOperatedBy(route, agencyIds) : results.routes.includes(route),
    };
  }, [agencyIds, mode, searchText, timetable]);
}
