import { z } from 'zod';

import type { Coordinate } from './geo';
import type { BilingualText } from './language';
import type { JourneyEndpoint } from './planner/types';
import type { Stop } from './timetable/types';

/** A named point: an end of a journey, or the centre of a places search. */
export interface SearchCentre extends JourneyEndpoint {
  label: BilingualText;
}

/** What a rider picks: a named point, or wherever they are. */
export type LocationChoice = SearchCentre | 'current';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const searchCentreSchema: z.ZodType<SearchCentre> = z.object({
  label: z.object({ en: z.string(), zh: z.string() }),
  lat: latitudeSchema,
  lon: longitudeSchema,
  stopId: z.string().optional(),
});

/** The label of a point that has no name. */
export function formatPointLabel({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

export function createStopCentre(stop: Stop): SearchCentre {
  return { label: stop.name, lat: stop.lat, lon: stop.lon, stopId: stop.id };
}
