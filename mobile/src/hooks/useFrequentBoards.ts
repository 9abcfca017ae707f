import { useMemo } from 'react';

import { getArrivalBoard } from '@/core/arrivals/arrivalBoard';
import type { ServiceBoard } from '@/core/arrivals/boardOrder';
import { listFrequentRoutes, type FrequentItem } from '@/core/frequentRoutes';
import { getDistanceM } from '@/core/geo';
import { findBoardingService } from '@/core/timetable/routeDetail';
import { useFrequentStore } from '@/stores/frequentStore';

import { createStopsQuery, useArrivals, type Arrivals } from './useArrivals';
import { useLocalPosition } from './useLocalPosition';
import { useTimetable } from './useTimetable';

export interface FrequentBoard extends FrequentItem {
  /** At the pinned stop, else the nearest. Undefined when there is neither. */
  serviceBoard?: ServiceBoard;
  distanceM?: number;
}

export interface FrequentBoards {
  rows: FrequentBoard[];
  arrivals: Arrivals;
}

/** The Frequent list with its arrivals. */
export function useFrequentBoards(): FrequentBoards {
  const timetable = useTimetable();
  const position = useLocalPosition();
  const entries = useFrequentStore((state) => state.entries);
  const items = useMemo(
    () =>
      listFrequentRoutes(timetable, entries).map(({ entry, pattern }) => ({
        entry,
        pattern,
        service: pattern && findBoardingService(timetable, pattern, entry.stopId, position),
      })),
    [entries, position, timetable],
  );
  const arrivals = useArrivals(
    createStopsQuery(items.flatMap(({ service }) => service?.stop ?? [])),
  );

  const rows = items.map(({ service, ...item }) => ({
    ...item,
    serviceBoard: service && { service, board: getArrivalBoard(arrivals.context, service) },
    distanceM: service && position ? getDistanceM(position, service.stop) : undefined,
  }));
  return { rows, arrivals };
}
