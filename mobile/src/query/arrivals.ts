import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Prediction, ServiceAlert } from '@/core/arrivals/types';
import type { ArrivalsQuery } from '@/services/arrivals';
import { useServices } from '@/services/ServicesContext';

const POLL_INTERVAL_MS = 30_000;
/** Returning to a screen within this time repeats no request. */
const FRESH_MS = 10_000;
/** Matches the time for which an alert stays in force without a refresh. */
const ALERT_CACHE_MS = 60 * 60_000;

interface OperatorRecords {
  /** None after a failure, so that the timetable takes over. */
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
    staleTime: FRESH_MS,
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
    gcTime: ALERT_CACHE_MS,
    queryKey: ['alerts', query],
    queryFn: ({ signal }) => source.getAlerts(query, signal),
  });

  const { data, error, refetch: refetchPredictions } = predictions;
  const { data: alertData, refetch: refetchAlerts } = alerts;
  return useMemo(
    () => ({
      predictions: error ? undefined : data,
      alerts: alertData,
      hasFailed: error !== null,
      refetch: () => Promise.all([refetchPredictions(), refetchAlerts()]),
    }),
    [alertData, data, error, refetchAlerts, refetchPredictions],
  );
}
