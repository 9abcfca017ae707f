import { getReminderStatus } from '@/core/reminder/reminder';
import { buildRide } from '@/core/reminder/ride';

import { buildTimetable, createCoordinate } from '../../support/buildTimetable';
import {
  buildTestRide,
  replayTrack,
  START_MS,
  simulateHalt,
  simulateTravel,
  type Point,
} from '../../support/replayRide';

// The fourth station, where the alert is due, is 6 minutes from the first; the last is 8.
const STATIONS: Point[] = [0, 1000, 2000, 3000, 4000].map((eastM) => [eastM, 0]);
const ride = buildTestRide(STATIONS, { mode: 'rail' });

function loseSignal(seconds: number) {
  return simulateHalt([0, 0], seconds, null);
}

test('alerts at the scheduled time of the stop before the last when there is no position', () => {
  expect(replayTrack(ride, loseSignal(450)).alerts).toMatchObject([
    { basis: 'time', elapsedSeconds: 360 },
  ]);
});

test('reports that it goes by time, and counts the stops by the timetable', () => {
  const { reminder, nowMs } = replayTrack(ride, loseSignal(150));

  expect(getReminderStatus(reminder!, nowMs)).toEqual({
    basis: 'time',
    remainingStopCount: 3,
    hasAlerted: false,
  });
});

test('counts from the planned boarding time', () => {
  const plannedRide = buildTestRide(STATIONS, { boardingTimeMs: START_MS + 300_000 });

  expect(replayTrack(plannedRide, loseSignal(720)).alerts).toMatchObject([{ elapsedSeconds: 660 }]);
});

test('counts from the moment that a late rider enters the station', () => {
  const { alerts } = replayTrack(ride, simulateHalt([0, 150], 600), loseSignal(450));

  expect(alerts).toMatchObject([{ basis: 'time', elapsedSeconds: 960 }]);
});

test('counts from the last confirmed position when a slow train enters a tunnel', () => {
  const slowTrack = simulateTravel([STATIONS[0], STATIONS[2]], { speedMps: 4 });

  const [alert] = replayTrack(ride, slowTrack, loseSignal(300)).alerts;

  expect(alert.elapsedSeconds).toBeCloseTo(slowTrack.length * 3 + 120, 0);
});

test('treats the positions from mobile masts as no position', () => {
  const { alerts } = replayTrack(ride, simulateHalt([0, 0], 450, 800));

  expect(alerts).toMatchObject([{ basis: 'time', elapsedSeconds: 360 }]);
});

test('alerts again by position when the alert by time proves premature', () => {
  const { alerts } = replayTrack(ride, loseSignal(390), simulateTravel(STATIONS.slice(1)));

  expect(alerts.map((alert) => alert.basis)).toEqual(['time', 'position']);
});

test('does not repeat an alert by time that the next position bears out', () => {
  const { alerts } = replayTrack(ride, loseSignal(390), simulateTravel(STATIONS.slice(3)));

  expect(alerts.map((alert) => alert.basis)).toEqual(['time']);
});

test('ends when the rider comes up at an exit of the last station', () => {
  expect(replayTrack(ride, loseSignal(540), simulateHalt([4000, 180], 3)).reminder).toBeNull();
});

test('ends 10 minutes after the scheduled arrival when no position returns', () => {
  const { reminder, nowMs } = replayTrack(ride, loseSignal(1800));

  expect(reminder).toBeNull();
  expect(nowMs - START_MS).toBe(1_083_000);
});

test('ends without an alert when the rider never boards', () => {
  expect(replayTrack(ride, simulateHalt([0, 900], 6000))).toMatchObject({
    reminder: null,
    alerts: [],
  });
});

test('refuses a ride that does not go forward', () => {
  const timetable = buildTimetable({
    stops: [
      { id: 'A', ...createCoordinate(0) },
      { id: 'B', ...createCoordinate(500) },
    ],
    routes: [{ id: '1', patterns: [{ stops: ['A', 'B'] }] }],
  });

  expect(() =>
    buildRide(timetable, { pattern: timetable.patterns[0], fromSeq: 2, toSeq: 2 }),
  ).toThrow('toSeq must be greater than fromSeq (2), got 2');
});
