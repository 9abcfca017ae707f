import { z } from 'zod';

import {
  isEntryOf,
  updateEntry,
  type FrequentItem,
  type FrequentRoute,
} from '@/core/frequentRoutes';
import { formatIsoTime } from '@/core/time';
import type { Pattern, Timetable } from '@/core/timetable/types';
import { getNowMs } from '@/services/clock';

import { createListSchema, createPersistedStore } from './persistedStore';

const entrySchema: z.ZodType<FrequentRoute> = z.object({
  routeId: z.string(),
  direction: z.literal([1, 2]),
  pinned: z.boolean(),
  useCount: z.int().nonnegative(),
  lastUsedAt: z.string(),
  stopId: z.string().nullable(),
  name: z.object({ en: z.string(), zh: z.string() }),
});

export const useFrequentStore = createPersistedStore(
  'dimgo.frequent',
  z.object({ entries: createListSchema(entrySchema) }),
);

function addUse({ useCount }: FrequentRoute): Partial<FrequentRoute> {
  return { useCount: useCount + 1 };
}

function removeUse({ useCount }: FrequentRoute): Partial<FrequentRoute> {
  return { useCount: Math.max(0, useCount - 1) };
}

export function recordRouteUse(timetable: Timetable, pattern: Pattern): void {
  changeEntry(timetable, pattern, addUse);
}

/** Moves one use from `fromPattern` to `toPattern`. An unpinned entry without uses is removed. */
export function moveRouteUse(timetable: Timetable, fromPattern: Pattern, toPattern: Pattern): void {
  const nowIso = formatIsoTime(getNowMs());
  useFrequentStore.setState(({ entries }) => {
    const remaining = updateEntry(timetable, entries, fromPattern, nowIso, removeUse).filter(
      ({ pinned, useCount }) => pinned || useCount > 0,
    );
    return { entries: updateEntry(timetable, remaining, toPattern, nowIso, addUse) };
  });
}

/** A null `stopId` shows the stop nearest to the rider. */
export function pinRoute(timetable: Timetable, pattern: Pattern, stopId: string | null): void {
  changeEntry(timetable, pattern, () => ({ pinned: true, stopId }));
}

/** Forgets the route with its count, so that it leaves the list. Returns a function that undoes it. */
export function removeFrequentRoute(
  timetable: Timetable,
  { entry, pattern }: FrequentItem,
): () => void {
  const isKept = (other: FrequentRoute): boolean =>
    pattern ? !isEntryOf(timetable, other, pattern) : other !== entry;
  const index = useFrequentStore.getState().entries.indexOf(entry);
  useFrequentStore.setState(({ entries }) => ({ entries: entries.filter(isKept) }));

  return () =>
    useFrequentStore.setState(({ entries }) => {
      const others = entries.filter(isKept);
      return { entries: [...others.slice(0, index), entry, ...others.slice(index)] };
    });
}

function changeEntry(
  timetable: Timetable,
  pattern: Pattern,
  getChanges: (entry: FrequentRoute) => Partial<FrequentRoute>,
): void {
  useFrequentStore.setState(({ entries }) => ({
    entries: updateEntry(timetable, entries, pattern, formatIsoTime(getNowMs()), getChanges),
  }));
}
