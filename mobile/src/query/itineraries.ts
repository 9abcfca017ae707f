import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import uniqueId from 'lodash/uniqueId';

import { planJourney } from '@/core/planner/planJourney';
import type { Itinerary, PlanRequest } from '@/core/planner/types';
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
