/** The filter fields of Nearby and Stop Detail. A blank keyword matches everything. */
import type { StopService } from '../timetable/stopServices';
import type { Route, Stop, Timetable } from '../timetable/types';
import { makeSearchKey, normalizeCode } from './searchKey';

export interface KeywordMatcher {
  /** By name or code. */
  matchesStop(stop: Stop): boolean;
  /** By number, or by name where the route has no number. */
  matchesRoute(route: Route): boolean;
  /** By route or destination. */
  matchesService(service: StopService): boolean;
}

/** Such as `1`, `a21` or `87d`: meant as a route number, though names contain it too. */
const ROUTE_NUMBER = /^[A-Z]{0,2}\d+[A-Z]?$|^[A-Z]$/;

export function createKeywordMatcher(timetable: Timetable, keyword: string): KeywordMatcher {
  const code = normalizeCode(keyword);
  const key = makeSearchKey(timetable, keyword);
  const isName = key !== '' && !ROUTE_NUMBER.test(code);
  const matchesName = (name: string): boolean => makeSearchKey(timetable, name).includes(key);
  const matchesRoute = ({ shortName, searchKeys }: Route): boolean =>
    shortName.startsWith(code) || (isName && shortName === '' && searchKeys.includes(key));

  return {
    matchesRoute,
    matchesStop: (stop) =>
      code === '' || stop.codes.includes(code) || (isName && stop.searchKeys.includes(key)),
    matchesService: ({ route, pattern }) =>
      matchesRoute(route) || (isName && Object.values(pattern.destination).some(matchesName)),
  };
}
