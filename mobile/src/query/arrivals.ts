import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Prediction, ServiceAlert } from '@/core/arrivals/types';
import type { ArrivalsQuery } from '@/services/arrivals';
import { useServices } from '@/services/ServicesContext';

const POLL_INTERVAL_MS = 30_000;
/** Returning to a screen within this time repeats no request. */
const STALE_TIME_MS = 10_000;
/** Matches the time for which an alert stays in force without a refresh. */
const ALERT_CACHE_TIME_MS = 60 * 60_000;

interface OperatorRecords {
  /** Undefined after a failure, so that boards fall back to the timetable. */
  predictions: Prediction[] | undefined;
  /** The last known ones, also after a failure. */
  alerts: ServiceAlert[] | undefined;
  hasFailed: boolean;
  refetch: () => Promise<unknown>;
}

/** Polls the predictions and alerts of `query` while `isEnabled`. */
export function useOperatorRecords(query: ArrivalsQuery, isEnabled: boolean): OperatorRecords {
  const source = useServices().arrivals;
  const options = {
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: STALE_TIME_MS,
    // Records name their own stop, so those of the previous query stay correct while this one loads.
    placeholderData: keepPreviousData,
  };
  const predictions = useQuery({
    ...options,
    queryKey: ['arrivals', query],
    queryFn: ({ signal }) => source.getPredictions(query, signal),
  });
  const alerts = useQuery({
    ...options,
    gcTime: ALERT_CACHE_TIME_MS,
    queryKey: ['alerts', query],
    queryFn: ({ signal }) => source.getAlerts(query, signal),
  });

  // Without cached data, each poll resets `isError` until its own response arrives.
  const hasFailed = predictions.isError || predictions.errorUpdatedAt > predictions.dataUpdatedAt;
  return {
    predictions: hasFailed ? undefined : predictions.data,
    alerts: alerts.data,
    hasFailed,
    refetch: () => Promise.all([predictions.refetch(), alerts.refetch()]),
  };
}
