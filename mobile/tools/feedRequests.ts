/** The requests that `query:feed` accepts. Departures and plans without a time are for now. */
import { z } from 'zod';

import { SEARCH_MODES } from '../src/core/search/searchTimetable';
import { latitudeSchema, longitudeSchema } from '../src/core/searchCentre';

const MAX_SEARCH_TEXT_LENGTH = 40;

const timeSchema = z.iso
  .datetime({ offset: true, error: 'expected a time such as 2027-01-13T23:30:00+08:00' })
  .transform((time) => Date.parse(time));

export const feedRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('search'),
    mode: z.enum(SEARCH_MODES),
    searchText: z.string().max(MAX_SEARCH_TEXT_LENGTH),
    agencyIds: z.array(z.string()).optional(),
    departAt: timeSchema.optional(),
  }),
  z.object({ type: z.literal('nearby'), lat: latitudeSchema, lon: longitudeSchema }),
  z.object({ type: z.literal('departures'), stopId: z.string(), departAt: timeSchema.optional() }),
  z
    .object({
      type: z.literal('plan'),
      fromLat: latitudeSchema,
      fromLon: longitudeSchema,
      fromStopId: z.string().optional(),
      toLat: latitudeSchema,
      toLon: longitudeSchema,
      toStopId: z.string().optional(),
      departAt: timeSchema.optional(),
      arriveBy: timeSchema.optional(),
    })
    .refine(({ departAt, arriveBy }) => departAt === undefined || arriveBy === undefined, {
      path: ['arriveBy'],
      error: 'expected either departAt or arriveBy, not both',
    }),
]);

export type FeedRequest = z.infer<typeof feedRequestSchema>;
