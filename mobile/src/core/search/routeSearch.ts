import type { Route, Timetable } from '../timetable/types';
import { isOperatedBy } from './companyFilter';
import { MAX_RESULT_COUNT } from './resultLimit';
import { hasExactKey, makeSearchKey, normalizeCode } from './searchKey';

/**
 * The routes whose number starts with `searchText`, in the feed's order (1, 1A, 10), which puts
 * exact matches first. An empty `searchText` lists the routes of `agencyIds`.
 */
export function findRoutesByNumber(
  timetable: Timetable,
  searchText: string,
  agencyIds: readonly string[] = [],
): Route[] {
  return filterByNumberPrefix(timetable, normalizeCode(searchText), agencyIds).slice(
    0,
    MAX_RESULT_COUNT,
  );
}

/** The characters that extend `searchText` towards a route number, in ascending order. */
export function getNextRouteCharacters(
  timetable: Timetable,
  searchText: string,
  agencyIds: readonly string[] = [],
): string[] {
  const prefix = normalizeCode(searchText);
  const characters = new Set<string>();
  for (const { shortName } of filterByNumberPrefix(timetable, prefix, agencyIds)) {
    if (shortName.length > prefix.length) characters.add(shortName[prefix.length]);
  }
  return [...characters].sort();
}

/** Exact names first, then the routes that have only a name, then the numbered ones. */
export function findRoutesByName(
  timetable: Timetable,
  searchText: string,
  agencyIds: readonly string[] = [],
): Route[] {
  const key = makeSearchKey(timetable, searchText);
  if (key === '') return [];
  const exact: Route[] = [];
  const unnumbered: Route[] = [];
  const numbered: Route[] = [];
  for (const route of timetable.routes) {
    if (!route.searchKeys.includes(key) || !isOperatedBy(route, agencyIds)) continue;
    if (route.shortName !== '') numbered.push(route);
    else (hasExactKey(route.searchKeys, key) ? exact : unnumbered).push(route);
  }
  return exact.concat(unnumbered, numbered).slice(0, MAX_RESULT_COUNT);
}

function filterByNumberPrefix(
  { routes }: Timetable,
  prefix: string,
  agencyIds: readonly string[],
): Route[] {
  return routes.filter(
    (route) => route.shortName.startsWith(prefix) && isOperatedBy(route, agencyIds),
  );
}
