/** The operators' predictions and alerts, indexed by route, direction and stop. */
import groupBy from 'lodash/groupBy';

import { MS_PER_MINUTE } from '../time';
import { getPatternStops } from '../timetable/patterns';
import type { StopService } from '../timetable/stopServices';
import type { Timetable } from '../timetable/types';
import type { OperatorRecord, Prediction, ServiceAlert } from './types';

/** Older predictions are worse than the timetable. */
const MAX_PREDICTION_AGE_MS = 10 * MS_PER_MINUTE;
/** An alert outlives a failed refresh, so that a lost connection does not lift a suspension. */
const MAX_ALERT_AGE_MS = 60 * MS_PER_MINUTE;

export interface LiveData {
  predictions: Partial<Record<string, Prediction[]>>;
  alerts: Partial<Record<string, ServiceAlert[]>>;
}

export const NO_LIVE_DATA: LiveData = { predictions: {}, alerts: {} };

export function indexLiveData(
  timetable: Timetable,
  predictions: readonly Prediction[],
  alerts: readonly ServiceAlert[],
): LiveData {
  // The server's timetable may be newer, and know the route by the id of one of its variants.
  const getKey = ({ routeId, direction, stopId }: OperatorRecord): string =>
    makeKey(timetable.routesById.get(routeId)?.id ?? routeId, direction, stopId);
  return { predictions: groupBy(predictions, getKey), alerts: groupBy(alerts, getKey) };
}

/** The current predictions for `service`, soonest first. */
export function selectPredictions(
  timetable: Timetable,
  liveData: LiveData,
  service: StopService,
  nowMs: number,
): Prediction[] {
  const predictions = selectRecords(liveData.predictions, service, nowMs - MAX_PREDICTION_AGE_MS);
  return predictions
    .filter((prediction) => !service.isSinglePattern || isOnPattern(timetable, prediction, service))
    .sort((left, right) => left.etaMs - right.etaMs);
}

export function selectAlerts(
  liveData: LiveData,
  service: StopService,
  nowMs: number,
): ServiceAlert[] {
  return selectRecords(liveData.alerts, service, nowMs - MAX_ALERT_AGE_MS);
}

/** The current alerts that have something to tell riders, of every route and stop. */
export function listNotices({ alerts }: LiveData, nowMs: number): ServiceAlert[] {
  return Object.values(alerts)
    .flatMap((group) => group ?? [])
    .filter(({ kind }) => kind !== 'serviceEnded' && kind !== 'notRunningToday')
    .filter(({ fetchedMs }) => nowMs - fetchedMs <= MAX_ALERT_AGE_MS);
}

function makeKey(routeId: string, direction: number, stopId: string): string {
  return `${routeId}|${direction}|${stopId}`;
}

function selectRecords<Item extends OperatorRecord>(
  recordsByKey: Partial<Record<string, Item[]>>,
  { route, pattern, stop, loopSeq }: StopService,
  minFetchedMs: number,
): Item[] {
  const records = recordsByKey[makeKey(route.id, pattern.direction, stop.id)] ?? [];
  return records.filter(
    ({ seq, fetchedMs }) => fetchedMs >= minFetchedMs && (loopSeq ?? seq) === seq,
  );
}

/**
 * Predictions do not name their variant. One belongs to a variant only if it cannot be a vehicle of
 * the main pattern: it has the variant's own destination, or the main pattern does not call here.
 */
function isOnPattern(
  timetable: Timetable,
  prediction: Prediction,
  { route, pattern, stop }: StopService,
): boolean {
  const main = route.patterns.find(({ direction }) => direction === pattern.direction) ?? pattern;
  if (main.destination.en !== pattern.destination.en) {
    return prediction.destination.en === pattern.destination.en;
  }
  return getPatternStops(timetable, main).every((visit) => visit.stop !== stop);
}
