import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import uniqueId from 'lodash/uniqueId';

import { planJourney } from '@/core/planner/planJourney';
import { MAX_INITIAL_WAIT_SECONDS } from '@/core/planner/rules';
import type { Itinerary, PlanRequest } from '@/core/planner/types';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/core/time';
import { cachePerTimetable } from '@/core/timetable/cachePerTimetable';
import type { Timetable } from '@/core/timetable/types';

/** Itineraries hold indexes into one timetable, so a plan must not outlive an update. */
const getTimetableKey = cachePerTimetable(() => ({ id: uniqueId() }));

/** Plans on the device. A changed `request` aborts the search for the previous one. */
export function useItineraries(
  timetable: Timetable,
  request: PlanRequest | null,
): UseQueryResult<Itinerary[]> {
  return useQuery({
    queryKey: ['itineraries', getTimetableKey(timetable), request],
    queryFn: request ? ({ signal }) => planJourney(timetable, request, signal) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** A plan covers `MAX_INITIAL_WAIT_SECONDS`, so this plans each following window in turn. */
async function findNextStartMs(
  timetable: Timetable,
  request: PlanRequest,
  signal: AbortSignal,
): Promise<number | null> {
  const windowMs = MAX_INITIAL_WAIT_SECONDS * 1000;
  for (let delayMs = windowMs; delayMs < MS_PER_DAY; delayMs += windowMs) {
    const laterRequest = { ...request, timeMs: request.timeMs + delayMs };
    const itineraries = await planJourney(timetable, laterRequest, signal);
    if (itineraries.length > 0) {
      const startMs = Math.min(...itineraries.map((itinerary) => itinerary.startMs));
      return Math.floor(startMs / MS_PER_MINUTE) * MS_PER_MINUTE;
    }
  }
  return null;
}

/** For a `departAt` request with an empty plan: the next start within 24 hours, or null. */
export function useNextStartMs(
  timetable: Timetable,
  request: PlanRequest | null,
): UseQueryResult<number | null> {
  return useQuery({
    queryKey: ['nextStart', getTimetableKey(timetable), request],
    queryFn: request ? ({ signal }) => findNextStartMs(timetable, request, signal) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
}
