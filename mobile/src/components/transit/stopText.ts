import type { Language } from '@/core/language';
import { getStopRoutes } from '@/core/timetable/stopServices';
import type { Stop, Timetable } from '@/core/timetable/types';
import { joinDetails } from '@/translations/joinText';

import { joinNames } from './joinNames';

/** The number that riders can read at the stop. A station's code is not on its signs. */
export function getPublicCode(stop: Stop): string | undefined {
  return stop.mode === 'rail' ? undefined : stop.codes.find((code) => code !== stop.id);
}

/** The companies that call at `stop`, such as `KMB, Citybus`. */
export function formatStopOperators(language: Language, timetable: Timetable, stop: Stop): string {
  const agencyIds = new Set(getStopRoutes(timetable, stop).flatMap((route) => route.agencyIds));
  const names = timetable.agencies
    .filter(({ id }) => agencyIds.has(id))
    .map(({ name }) => name[language]);
  return joinNames(names, language);
}

/** For example `YT119 · KMB, Citybus`. */
export function formatStopDetails(language: Language, timetable: Timetable, stop: Stop): string {
  return joinDetails(getPublicCode(stop), formatStopOperators(language, timetable, stop));
}
