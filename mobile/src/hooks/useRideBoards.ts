import { useMemo } from 'react';

import { getArrivalBoard } from '@/core/arrivals/arrivalBoard';
import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import { getPatternServices } from '@/core/timetable/stopServices';
import type { Pattern } from '@/core/timetable/types';

import { createStopsQuery, useArrivals } from './useArrivals';
import { useTimetable } from './useTimetable';

/** The board at the stop where each of `rides` starts. */
export function useRideBoards(
  rides: readonly { pattern: Pattern; fromSeq: number }[],
): ServiceBoard[] {
  const timetable = useTimetable();
  const services = useMemo(
    () => rides.map(({ pattern, fromSeq }) => getPatternServices(timetable, pattern)[fromSeq - 1]),
    [rides, timetable],
  );
  const { context } = useArrivals(createStopsQuery(services.map(({ stop }) => stop)));
  return services.map((service) => ({ service, board: getArrivalBoard(context, service) }));
}
