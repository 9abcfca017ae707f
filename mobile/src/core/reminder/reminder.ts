/**
 * Decides when to alert and when to end. An alert is always pending at the time that the timetable
 * predicts, because the app may not run again once positions stop; each position postpones it.
 */
import { getDistanceM } from '../geo';
import { MS_PER_MINUTE } from '../time';
import { applyFix, createProgress, MAX_ACCURACY_M, STOP_AREA_RADIUS_M } from './progress';
import { getAlertAlongM, getLengthM, getScheduledMs } from './ride';
import type { PositionFix, Reminder, Ride } from './types';

/** Without an accurate fix for this long, the reminder goes by time. */
const SIGNAL_TIMEOUT_MS = 45_000;
/** Scheduling again also narrows the delivery window of Android's inexact alarms. */
const RESCHEDULE_INTERVAL_MS = 15_000;
/** A vehicle halts a little before or after a stop's coordinate. */
const STOP_TOLERANCE_M = 40;
/** An alert by time was premature if the rider is then found this far before its point. */
const PREMATURE_ALERT_M = 300;
const END_DELAY_WITHOUT_SIGNAL_MS = 10 * MS_PER_MINUTE;
const EXPIRY_MARGIN_MS = 60 * MS_PER_MINUTE;

export interface ReminderStep {
  /** Null once the reminder has ended. */
  reminder: Reminder | null;
  /** The alert that replaces the pending one, if any. */
  alert?: { basis: 'position' | 'time'; delayMs: number };
}

export interface ReminderStatus {
  basis: 'position' | 'time';
  /** Counts the last stop. */
  remainingStopCount: number;
  hasAlerted: boolean;
}

/** When the timetable has the vehicle at `alongM`, counting from the confirmed position. */
function estimateTimeMs({ ride, progress }: Reminder, alongM: number): number {
  return (
    progress.confirmedAtMs + getScheduledMs(ride, alongM) - getScheduledMs(ride, progress.alongM)
  );
}

function getSignalTimeoutMs({ progress }: Reminder): number {
  return (progress.lastFixMs ?? -Infinity) + SIGNAL_TIMEOUT_MS;
}

function scheduleAlert(reminder: Reminder, nowMs: number): ReminderStep {
  const estimatedMs = estimateTimeMs(reminder, getAlertAlongM(reminder.ride));
  // The first fix gets as long to arrive as any other.
  const firstFixTimeoutMs = reminder.startedAtMs + SIGNAL_TIMEOUT_MS;
  const dueAtMs = Math.max(estimatedMs, firstFixTimeoutMs, getSignalTimeoutMs(reminder), nowMs);
  return {
    reminder: { ...reminder, pendingAlert: { dueAtMs, scheduledAtMs: nowMs } },
    alert: { basis: 'time', delayMs: dueAtMs - nowMs },
  };
}

export function createReminder(ride: Ride, nowMs: number): ReminderStep {
  const progress = createProgress(ride, nowMs);
  return scheduleAlert({ ride, progress, startedAtMs: nowMs, pendingAlert: null }, nowMs);
}

function hasExpired({ ride, startedAtMs }: Reminder, nowMs: number): boolean {
  const departureMs = Math.max(startedAtMs, ride.boardingTimeMs ?? startedAtMs);
  return nowMs > departureMs + 2 * getScheduledMs(ride, Infinity) + EXPIRY_MARGIN_MS;
}

/** For a reminder that has alerted. */
function hasArrived(reminder: Reminder, fixes: PositionFix[], nowMs: number): boolean {
  const { ride, progress } = reminder;
  const lengthM = getLengthM(ride);
  const lastStop = ride.points[ride.points.length - 1];
  const isOffRide = nowMs > progress.confirmedAtMs + SIGNAL_TIMEOUT_MS;
  const isAtLastStop = fixes.some(
    (fix) => fix.accuracyM <= MAX_ACCURACY_M && getDistanceM(fix, lastStop) <= STOP_AREA_RADIUS_M,
  );
  return (
    progress.alongM >= lengthM - STOP_TOLERANCE_M ||
    (isOffRide && isAtLastStop) ||
    nowMs > estimateTimeMs(reminder, lengthM) + END_DELAY_WITHOUT_SIGNAL_MS
  );
}

/** Applies new `fixes`, or only the passing of time when there are none. */
export function advanceReminder(
  previous: Reminder,
  fixes: PositionFix[],
  nowMs: number,
): ReminderStep {
  if (hasExpired(previous, nowMs)) {
    return { reminder: null };
  }
  const { ride } = previous;
  const progress = fixes.reduce((current, fix) => applyFix(ride, current, fix), previous.progress);
  const isAlertPending = previous.pendingAlert !== null && nowMs < previous.pendingAlert.dueAtMs;
  const pendingAlert = isAlertPending ? previous.pendingAlert : null;
  const reminder = { ...previous, progress, pendingAlert };
  const distanceToAlertM = getAlertAlongM(ride) - progress.alongM;

  if (!pendingAlert) {
    const isNewlyConfirmed = progress.confirmedAtMs > previous.progress.confirmedAtMs;
    if (isNewlyConfirmed && distanceToAlertM > PREMATURE_ALERT_M) {
      return scheduleAlert(reminder, nowMs);
    }
    return { reminder: hasArrived(reminder, fixes, nowMs) ? null : reminder };
  }
  if (distanceToAlertM <= STOP_TOLERANCE_M) {
    return {
      reminder: { ...reminder, pendingAlert: null },
      alert: { basis: 'position', delayMs: 0 },
    };
  }
  const isRescheduleDue = nowMs - pendingAlert.scheduledAtMs >= RESCHEDULE_INTERVAL_MS;
  return isRescheduleDue ? scheduleAlert(reminder, nowMs) : { reminder };
}

export function getReminderStatus(reminder: Reminder, nowMs: number): ReminderStatus {
  const { ride, progress, pendingAlert } = reminder;
  const basis = nowMs < getSignalTimeoutMs(reminder) ? 'position' : 'time';
  const remainingStops = ride.stops
    .slice(1)
    .filter(({ alongM }) =>
      basis === 'position'
        ? alongM > progress.alongM + STOP_TOLERANCE_M
        : estimateTimeMs(reminder, alongM) > nowMs,
    );
  return {
    basis,
    remainingStopCount: Math.max(remainingStops.length, 1),
    hasAlerted: pendingAlert === null,
  };
}
