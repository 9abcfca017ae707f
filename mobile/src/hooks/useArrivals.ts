import { useMemo, useState } from 'react';

import type { BoardContext } from '@/core/arrivals/arrivalBoard';
import { indexLiveData } from '@/core/arrivals/liveData';
import type { Stop } from '@/core/timetable/types';
import { useOperatorRecords } from '@/query/arrivals';
import type { ArrivalsQuery } from '@/services/arrivals';

import { useIsOnline } from './useIsOnline';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useNowMs } from './useNowMs';
import { useTimetable } from './useTimetable';

export interface Arrivals {
  /** For `getArrivalBoard`. It gives scheduled times until live data arrives. */
  context: BoardContext;
  /** Why there is no live data, if a request failed or cannot be made. */
  outage: 'offline' | 'failed' | null;
  isRefreshing: boolean;
  /** For pull to refresh and retry buttons. */
  refresh: () => void;
}

/** The query for `stops`, which is the same in whatever order they come. */
export function createStopsQuery(stops: readonly Stop[]): ArrivalsQuery {
  return { stopIds: [...new Set(stops.map(({ id }) => id))].sort() };
}

/** Live data for `query`, refreshed every 30 s while the calling screen is visible. */
export function useArrivals(query: ArrivalsQuery): Arrivals {
  const timetable = useTimetable();
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const isQueryEmpty = 'stopIds' in query && query.stopIds.length === 0;
  const isEnabled = useIsScreenVisible() && isOnline && !isQueryEmpty;
  const { predictions, alerts, hasFailed, refetch } = useOperatorRecords(query, isEnabled);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const liveData = useMemo(
    () => indexLiveData(timetable, (isOnline && predictions) || [], alerts ?? []),
    [alerts, isOnline, predictions, timetable],
  );
  const context = useMemo(() => ({ timetable, liveData, nowMs }), [liveData, nowMs, timetable]);

  function refresh(): void {
    if (isEnabled) {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    }
  }

  const outage = !isOnline ? 'offline' : hasFailed ? 'failed' : null;
  return { context, outage, isRefreshing, refresh };
}
