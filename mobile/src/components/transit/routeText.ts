/** How routes are named in rows and headers. */
import type { TFunction } from 'i18next';

import type { Language } from '@/core/language';
import type { HeadwayRange } from '@/core/timetable/servicePeriods';
import type { Pattern, Route, Timetable } from '@/core/timetable/types';

import { joinNames } from './joinNames';

const MAX_LISTED_NAME_COUNT = 4;

/** The number, else the name of the line. */
export function getRouteName(route: Route, language: Language): string {
  return route.shortName || (route.lineName ?? route.longName)[language];
}

/** For example `1A to Star Ferry`. */
export function formatRouteTitle(
  t: TFunction,
  language: Language,
  route: Route,
  destination: string,
): string {
  return `${getRouteName(route, language)} ${t('transit.toDestination', { destination })}`;
}

/** For example `Admiralty to Lo Wu`. */
export function formatTerminals(t: TFunction, language: Language, pattern: Pattern): string {
  return t('transit.terminals', {
    origin: pattern.origin[language],
    destination: pattern.destination[language],
  });
}

/** The first few distinct names of `routes`: `1, 1A, 2, 6…`. */
export function listRouteNames(routes: Route[], language: Language): string {
  const names = [...new Set(routes.map((route) => getRouteName(route, language)))];
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
  return joinNames(names.slice(0, MAX_LISTED_NAME_COUNT), language) + ellipsis;
}

/** The line's name, else its operators: `KMB + Citybus`. */
export function formatOperator(language: Language, { agencies }: Timetable, route: Route): string {
  if (route.shortName === '' && route.lineName) {
    return route.lineName[language];
  }
  const names = agencies
    .filter(({ id }) => route.agencyIds.includes(id))
    .map(({ name }) => name[language]);
  return names.join(' + ');
}

/** For example `every 8–10 min`. */
export function formatHeadway(t: TFunction, { minMinutes, maxMinutes }: HeadwayRange): string {
  // The word joiner keeps a range on one line.
  const minutes = minMinutes === maxMinutes ? `${minMinutes}` : `${minMinutes}–\u2060${maxMinutes}`;
  return t('transit.timetable.every', { minutes });
}
