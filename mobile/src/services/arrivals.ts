import type { AxiosInstance, AxiosResponse } from 'axios';
import chunk from 'lodash/chunk';
import { z } from 'zod';

import type { components } from '@/api/schema';
import type { Prediction, ServiceAlert } from '@/core/arrivals/types';
import type { Direction } from '@/core/timetable/types';

import { synchronizeClock } from './clock';

export type ArrivalsQuery = { stopIds: string[] } | { routeId: string; direction: Direction };

/** The operators' live data. Both methods reject on failure and on timeout. */
export interface ArrivalsSource {
  getPredictions(query: ArrivalsQuery, signal?: AbortSignal): Promise<Prediction[]>;
  getAlerts(query: ArrivalsQuery, signal?: AbortSignal): Promise<ServiceAlert[]>;
}

type ApiSchemas = components['schemas'];

/** The server's limit for one request. */
const MAX_STOPS_PER_REQUEST = 10;

const instantSchema = z.iso.datetime({ offset: true });
const recordSchema = z.object({
  routeId: z.string(),
  stopId: z.string(),
  direction: z.literal([1, 2]),
  seq: z.number(),
  fetchedAt: instantSchema,
});
const predictionSchema = recordSchema.extend({
  etaAt: instantSchema,
  source: z.enum(['realtime', 'scheduled']),
  destinationEn: z.string(),
  destinationZh: z.string(),
  platform: z.string().nullable(),
  remarkEn: z.string().nullable(),
  remarkZh: z.string().nullable(),
  isLastDeparture: z.boolean(),
}) satisfies z.ZodType<ApiSchemas['ArrivalPrediction']>;
const alertSchema = recordSchema.extend({
  kind: z.enum(['suspension', 'serviceEnded', 'notRunningToday', 'delay', 'notice']),
  textEn: z.string(),
  textZh: z.string(),
  url: z
    .url({ protocol: /^https?$/ })
    .nullable()
    .catch(null),
}) satisfies z.ZodType<ApiSchemas['ServiceAlert']>;

export function createArrivalsSource(api: AxiosInstance): ArrivalsSource {
  async function fetchRecords<Item>(
    path: '/arrivals' | '/alerts',
    itemSchema: z.ZodType<Item>,
    query: ArrivalsQuery,
    signal?: AbortSignal,
  ): Promise<Item[]> {
    const requests =
      'stopIds' in query
        ? chunk(query.stopIds, MAX_STOPS_PER_REQUEST).map((stopId) => ({ stopId }))
        : [query];
    const responses = await Promise.all(
      requests.map((params) => api.get<unknown>(path, { params, signal })),
    );
    const records = responses.flatMap(({ data }) => z.array(itemSchema).parse(data));
    responses.forEach(synchronizeClockWithResponse);
    return records;
  }

  return {
    getPredictions: async (query, signal) =>
      (await fetchRecords('/arrivals', predictionSchema, query, signal)).map(convertPrediction),
    getAlerts: async (query, signal) =>
      (await fetchRecords('/alerts', alertSchema, query, signal)).map(convertAlert),
  };
}

/** A cache in between keeps the origin's `Date` and reports the seconds since then in `Age`. */
function synchronizeClockWithResponse({ headers }: AxiosResponse): void {
  const serverNowMs = Date.parse(String(headers.date)) + Number(headers.age ?? 0) * 1000;
  if (Number.isFinite(serverNowMs)) {
    synchronizeClock(serverNowMs);
  }
}

function convertPrediction(record: z.infer<typeof predictionSchema>): Prediction {
  const { etaAt, fetchedAt, destinationEn, destinationZh, remarkEn, remarkZh, ...fields } = record;
  return {
    ...fields,
    etaMs: Date.parse(etaAt),
    fetchedMs: Date.parse(fetchedAt),
    destination: { en: destinationEn, zh: destinationZh },
    remark: remarkEn && remarkZh ? { en: remarkEn, zh: remarkZh } : null,
  };
}

function convertAlert(record: z.infer<typeof alertSchema>): ServiceAlert {
  const { fetchedAt, textEn, textZh, ...fields } = record;
  return { ...fields, fetchedMs: Date.parse(fetchedAt), text: { en: textEn, zh: textZh } };
}
