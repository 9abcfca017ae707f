/** The requests that `query:feed` accepts. Departures and plans without a time are for now. */
import { z } from 'zod';

import { SEARCH_MODES } from '../src/core/search/searchTimetable';

const MAX_SEARCH_TEXT_LENGTH = 40;

const latitude = z.number().min(-90).max(90);
const longitude = z.number().min(-180).max(180);
const timeMs = z.iso
  .datetime({ offset: true, error: 'expected a time such as 2027-01-13T23:30:00+08:00' })
  .transform((time) => Date.parse(time));

export const feedRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('search'),
    mode: z.enum(SEARCH_MODES),
    searchText: z.string().max(MAX_SEARCH_TEXT_LENGTH),
    agencyIds: z.array(z.string()).optional(),
    departAt: timeMs.optional(),
  }),
  z.object({ type: z.literal('nearby'), lat: latitude, lon: longitude }),
  z.object({ type: z.literal('departures'), stopId: z.string(), departAt: timeMs.optional() }),
  z
    .object({
      type: z.literal('plan'),
      fromLat: latitude,
      fromLon: longitude,
      fromStopId: z.string().optional(),
      toLat: latitude,
      toLon: longitude,
      toStopId: z.string().optional(),
      departAt: timeMs.optional(),
      arriveBy: timeMs.optional(),
    })
    .refine(({ departAt, arriveBy }) => departAt === undefined || arriveBy === undefined, {
      path: ['arriveBy'],
      error: 'expected either departAt or arriveBy, not both',
    }),
]);

export type FeedRequest = z.infer<typeof feedRequestSchema>;
