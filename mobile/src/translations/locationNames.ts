/** Bilingual names for points that have none. */
import type { Coordinate } from '@/core/geo';
import type { BilingualText, Language } from '@/core/language';
import { formatPointLabel, type SearchCentre } from '@/core/searchCentre';
import { findStopsWithin } from '@/core/timetable/stopsWithin';
import type { Timetable } from '@/core/timetable/types';

import { i18n } from './i18n';

const MAX_NAMING_DISTANCE_M = 800;

function createBilingualText(createText: (language: Language) => string): BilingualText {
  return { en: createText('en'), zh: createText('zh') };
}

export function createCurrentLocationCentre({ lat, lon }: Coordinate): SearchCentre {
  return {
    label: createBilingualText((lng) => i18n.t('common.currentLocation', { lng })),
    lat,
    lon,
  };
}

/** Names `point` after the nearest stop, or by its coordinates where there is none. */
export function createNamedPoint(timetable: Timetable, point: Coordinate): SearchCentre {
  const nearest = findStopsWithin(timetable, point, MAX_NAMING_DISTANCE_M).at(0);
  const label = createBilingualText((lng) =>
    nearest
      ? i18n.t('locations.pointNear', { lng, name: nearest.stop.name[lng] })
      : formatPointLabel(point),
  );
  return { label, lat: point.lat, lon: point.lon };
}
