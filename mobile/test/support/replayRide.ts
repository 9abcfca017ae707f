/** Builds rides and position tracks on a plane in metres, and replays them through the reminder. */
import { advanceReminder, createReminder, type ReminderStep } from '@/core/reminder/reminder';
import { buildRide } from '@/core/reminder/ride';
import type { PositionFix, Ride } from '@/core/reminder/types';

import { buildTimetable, getTimeMs, createCoordinate, type RouteSpec } from './buildTimetable';

export type Point = [eastM: number, northM: number];

export const START_MS = getTimeMs('10:00');
const FIX_INTERVAL_MS = 3000;

/** `'0,0 500,20'` is two points. */
export function parsePath(text: string): Point[] {
  return text.split(' ').map((point) => point.split(',').map(Number) as Point);
}

interface RideOptions {
  boardingTimeMs?: number;
  mode?: RouteSpec['mode'];
  /** False leaves the hops without a shape. */
  hasShapes?: boolean;
}

/** A ride along straight roads between `stops`, scheduled at 2 minutes a hop. */
export function buildTestRide(stops: Point[], options: RideOptions = {}): Ride {
  const { boardingTimeMs, mode, hasShapes = true } = options;
  const ids = stops.map((_, index) => `stop${index}`);
  const midpoints = stops.slice(1).map(([eastM, northM], index) => {
    const midpoint = createCoordinate(
      (eastM + stops[index][0]) / 2,
      (northM + stops[index][1]) / 2,
    );
    return [index + 1, [midpoint]];
  });
  const pattern = {
    stops: ids,
    offsetsMin: ids.map((_, index) => index * 2),
    hopShapes: hasShapes ? Object.fromEntries(midpoints) : {},
  };
  const timetable = buildTimetable({
    stops: stops.map((point, index) => ({ id: ids[index], ...createCoordinate(...point) })),
    routes: [{ id: '1', mode: mode ?? 'bus', patterns: [pattern] }],
  });
  const request = { pattern: timetable.patterns[0], fromSeq: 1, toSeq: stops.length };
  return buildRide(timetable, { ...request, boardingTimeMs });
}

/** Where the rider is at each fix interval. An `accuracyM` of null delivers no fix. */
export type Track = { point: Point; accuracyM: number | null }[];

export function simulateTravel(
  path: Point[],
  { speedMps = 8, accuracyM = 10 as number | null } = {},
): Track {
  const stepM = (speedMps * FIX_INTERVAL_MS) / 1000;
  return path.slice(1).flatMap(([toEastM, toNorthM], index) => {
    const [eastM, northM] = path[index];
    const stepCount = Math.ceil(Math.hypot(toEastM - eastM, toNorthM - northM) / stepM);
    return Array.from({ length: stepCount }, (_, step) => {
      const fraction = (step + 1) / stepCount;
      const point: Point = [
        eastM + fraction * (toEastM - eastM),
        northM + fraction * (toNorthM - northM),
      ];
      return { point, accuracyM };
    });
  });
}

export function simulateHalt(point: Point, seconds: number, accuracyM: number | null = 10): Track {
  return Array.from({ length: (seconds * 1000) / FIX_INTERVAL_MS }, () => ({ point, accuracyM }));
}

interface ShownAlert {
  basis: 'position' | 'time';
  point: Point;
  elapsedSeconds: number;
}

/** Plays the system's part too: it shows a pending alert when it falls due. */
export function replayTrack(ride: Ride, ...tracks: Track[]) {
  const alerts: ShownAlert[] = [];
  let step: ReminderStep = createReminder(ride, START_MS);
  let pending = step.alert && { ...step.alert, dueAtMs: START_MS + step.alert.delayMs };
  let nowMs = START_MS;

  function showDueAlert(point: Point): void {
    if (pending && pending.dueAtMs <= nowMs) {
      const elapsedSeconds = (pending.dueAtMs - START_MS) / 1000;
      alerts.push({ basis: pending.basis, point, elapsedSeconds });
      pending = undefined;
    }
  }

  for (const { point, accuracyM } of tracks.flat()) {
    if (!step.reminder) break;
    nowMs += FIX_INTERVAL_MS;
    showDueAlert(point);
    const fixes: PositionFix[] =
      accuracyM === null ? [] : [{ ...createCoordinate(...point), accuracyM, timeMs: nowMs }];
    step = advanceReminder(step.reminder, fixes, nowMs);
    pending = step.alert ? { ...step.alert, dueAtMs: nowMs + step.alert.delayMs } : pending;
    showDueAlert(point);
  }
  return { alerts, reminder: step.reminder, nowMs };
}
