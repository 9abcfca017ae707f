/** How routes are named in rows and headers. */
import type { TFunction } from 'i18next';

import type { Language } from '@/core/language';
import type { HeadwayRange } from '@/core/timetable/servicePeriods';
import type { Route, Timetable } from '@/core/timetable/types';

type OptionalText = string | false | null | undefined;

/** Joins the parts of a secondary line, skipping the missing ones. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of a screen-reader label, skipping the missing ones. */
export function joinPhrases(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** The number, else the name of the line. */
export function getRouteName(route: Route, language: Language): string {
  return route.shortName || (route.lineName ?? route.longName)[language];
}

/** The line's name, else its operators with a minibus's region: `KMB + Citybus`. */
export function formatOperator(
  t: TFunction,
  language: Language,
  { agencies }: Timetable,
  route: Route,
): string {
  if (route.shortName === '' && route.lineName) {
    return route.lineName[language];
  }
  const names = agencies
    .filter(({ id }) => route.agencyIds.includes(id))
    .map(({ name }) => name[language]);
  return joinDetails(names.join(' + '), route.region && t(`transit.regions.${route.region}`));
}

/** For example `every 8–10 min`. */
export function formatHeadway(t: TFunction, { minMinutes, maxMinutes }: HeadwayRange): string {
  const minutes = minMinutes === maxMinutes ? `${minMinutes}` : `${minMinutes}–${maxMinutes}`;
  return t('transit.timetable.every', { minutes });
}
