/** Merges the operators' live data with the timetable. */
import { MS_PER_MINUTE } from '../time';
import {
  findDepartures,
  NEXT_DEPARTURE_COUNT,
  type ScheduledDeparture,
} from '../timetable/departures';
import {
  findNextDepartureMs,
  getOperatingDayEndMs,
  getServiceStatus,
} from '../timetable/serviceStatus';
import { canBoard, type StopService } from '../timetable/stopServices';
import type { Timetable } from '../timetable/types';
import { selectAlerts, selectPredictions, type LiveData } from './liveData';
import type { Arrival, ArrivalBoard, BoardStatus, Prediction } from './types';

const STALE_AFTER_MS = 2 * MS_PER_MINUTE;
/** How long a vehicle that has left stays on the board. */
const DEPARTED_DISPLAY_MS = 2 * MS_PER_MINUTE;
/** A later departure belongs to another period of service, such as the next morning. */
const SCHEDULE_HORIZON_MS = 180 * MS_PER_MINUTE;

export interface BoardContext {
  timetable: Timetable;
  liveData: LiveData;
  nowMs: number;
}

/** An alert that stops the service comes first, then predictions, then the timetable. */
export function getArrivalBoard(context: BoardContext, service: StopService): ArrivalBoard {
  const { timetable, liveData, nowMs } = context;
  const alerts = selectAlerts(liveData, service, nowMs);
  const suspension = alerts.find(({ kind }) => kind === 'suspension');
  const alert = suspension ?? alerts.find(({ kind }) => kind === 'delay' || kind === 'notice');
  const createBoard = (status: BoardStatus, arrivals: Arrival[] = []): ArrivalBoard => ({
    status,
    arrivals: arrivals.slice(0, NEXT_DEPARTURE_COUNT),
    alert: alert ?? null,
  });

  if (!canBoard(service)) return createBoard({ kind: 'dropOffOnly' });
  if (suspension) return createBoard({ kind: 'suspended' });

  const predictions = selectPredictions(timetable, liveData, service, nowMs);
  const upcoming = predictions.filter(({ etaMs }) => etaMs >= nowMs);
  const departed = predictions
    .filter(({ etaMs }) => etaMs < nowMs && nowMs - etaMs <= DEPARTED_DISPLAY_MS)
    .slice(-1);
  const live = [...departed, ...upcoming].map((item) => convertPrediction(item, nowMs));
  if (upcoming.length > 0) return createBoard({ kind: 'running' }, live);

  if (alerts.some(({ kind }) => kind === 'notRunningToday')) {
    return createBoard(getClosedStatus(context, service, 'notRunningToday'));
  }
  if (
    alerts.some(({ kind }) => kind === 'serviceEnded') ||
    predictions.some(({ isLastDeparture }) => isLastDeparture)
  ) {
    return createBoard(getClosedStatus(context, service, 'ended'));
  }

  const departures = findDepartures(timetable, service.visits, nowMs, nowMs + SCHEDULE_HORIZON_MS);
  const status = getServiceStatus(timetable, service.visits, nowMs, departures[0]?.departureMs);
  if (status.kind !== 'running') return createBoard(status);
  return createBoard(status, [...live, ...departures.map((item) => convertDeparture(item, nowMs))]);
}

/** The operator has closed the service, so the timetable counts only from its next start. */
function getClosedStatus(
  { timetable, nowMs }: BoardContext,
  { visits }: StopService,
  kind: 'ended' | 'notRunningToday',
): BoardStatus {
  const fromMs = Math.max(getOperatingDayEndMs(nowMs), nowMs + 60 * MS_PER_MINUTE);
  const scheduled = getServiceStatus(timetable, visits, nowMs);
  // Operators report a night route as ended all day; it still starts tonight.
  if (kind === 'ended' && scheduled.kind !== 'running') return scheduled;
  return { kind, nextDepartureMs: findNextDepartureMs(timetable, visits, fromMs) };
}

function convertPrediction(prediction: Prediction, nowMs: number): Arrival {
  const { etaMs, source, destination, platform, remark, isLastDeparture } = prediction;
  const ageMs = nowMs - prediction.fetchedMs;
  const isStale = source === 'realtime' && ageMs > STALE_AFTER_MS;
  return {
    etaMs,
    source,
    destination,
    platform,
    remark,
    isLastDeparture,
    minutes: getWholeMinutes(etaMs - nowMs),
    hasDeparted: etaMs < nowMs,
    staleMinutes: isStale ? getWholeMinutes(ageMs) : null,
  };
}

function convertDeparture({ visit, departureMs }: ScheduledDeparture, nowMs: number): Arrival {
  return {
    etaMs: departureMs,
    source: 'scheduled',
    destination: visit.pattern.destination,
    platform: null,
    remark: null,
    isLastDeparture: false,
    minutes: getWholeMinutes(departureMs - nowMs),
    hasDeparted: false,
    staleMinutes: null,
  };
}

function getWholeMinutes(durationMs: number): number {
  return Math.max(0, Math.floor(durationMs / MS_PER_MINUTE));
}
