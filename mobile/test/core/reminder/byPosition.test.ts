import fc from 'fast-check';

import { getReminderStatus } from '@/core/reminder/reminder';

import {
  buildTestRide,
  parsePath,
  replayTrack,
  START_MS,
  simulateHalt,
  simulateTravel,
  type Point,
} from '../../support/replayRide';

const STRAIGHT = parsePath('0,0 500,0 1000,0 1500,0 2000,0');
// Out along a street and back along its other side.
const OUT_AND_BACK = parsePath('0,0 500,0 1500,0 1500,15 500,15 100,15');
// Runs along the street from (300, 0) to (800, 0) twice, in the same direction.
const DOUBLE_PASS = parsePath('0,0 300,0 800,0 800,500 300,500 300,0 700,0 1200,0');

function expectOneAlertNear({ alerts }: ReturnType<typeof replayTrack>, [eastM, northM]: Point) {
  expect(alerts.map((alert) => alert.basis)).toEqual(['position']);
  const [{ point }] = alerts;
  expect(Math.hypot(point[0] - eastM, point[1] - northM)).toBeLessThan(90);
}

test('alerts once, at the stop before the last', () => {
  expectOneAlertNear(replayTrack(buildTestRide(STRAIGHT), simulateTravel(STRAIGHT)), [1500, 0]);
});

test('ends at the last stop', () => {
  expect(replayTrack(buildTestRide(STRAIGHT), simulateTravel(STRAIGHT)).reminder).toBeNull();
});

test('counts the stops that remain', () => {
  const { reminder, nowMs } = replayTrack(
    buildTestRide(STRAIGHT),
    simulateTravel(parsePath('0,0 700,0')),
  );

  expect(getReminderStatus(reminder!, nowMs)).toEqual({
    basis: 'position',
    remainingStopCount: 3,
    hasAlerted: false,
  });
});

test('does not alert while the rider waits for longer than the ride takes', () => {
  expect(replayTrack(buildTestRide(STRAIGHT), simulateHalt([0, 0], 1200)).alerts).toEqual([]);
});

test('does not alert by time in a traffic jam', () => {
  const result = replayTrack(
    buildTestRide(STRAIGHT),
    simulateTravel(parsePath('0,0 700,0')),
    simulateHalt([700, 0], 1500),
    simulateTravel(parsePath('700,0 2000,0')),
  );

  expectOneAlertNear(result, [1500, 0]);
});

test('ignores the alert stop across the street on the way out', () => {
  const result = replayTrack(buildTestRide(OUT_AND_BACK), simulateTravel(OUT_AND_BACK));

  expectOneAlertNear(result, [500, 15]);
  expect(result.alerts[0].elapsedSeconds).toBeGreaterThan(2000 / 8);
});

test('ignores the first of two passes along the same street', () => {
  const result = replayTrack(buildTestRide(DOUBLE_PASS), simulateTravel(DOUBLE_PASS));

  expectOneAlertNear(result, [700, 0]);
  expect(result.alerts[0].elapsedSeconds).toBeGreaterThan(2300 / 8);
});

test('does not end at the start of a circular ride', () => {
  const circle = parsePath('0,0 600,0 600,600 0,600 0,0');

  expectOneAlertNear(
    replayTrack(buildTestRide(circle), simulateHalt([0, 0], 120), simulateTravel(circle)),
    [0, 600],
  );
});

test('ignores a street that crosses the route at the alert stop', () => {
  const crossing = simulateTravel(parsePath('1500,600 1500,-600'));

  expect(replayTrack(buildTestRide(STRAIGHT), crossing).alerts).toEqual([]);
});

test('ignores a parallel street', () => {
  const parallel = simulateTravel(parsePath('0,120 2000,120'));

  expect(replayTrack(buildTestRide(STRAIGHT), parallel).alerts).toEqual([]);
});

test('ignores travel along the route in the opposite direction', () => {
  const opposite = simulateTravel(parsePath('2000,0 0,0'));

  expect(replayTrack(buildTestRide(STRAIGHT), opposite).alerts).toEqual([]);
});

test('ignores an earlier leg that runs along the end of the ride before boarding', () => {
  const ride = buildTestRide(STRAIGHT, { boardingTimeMs: START_MS + 15 * 60_000 });

  expect(replayTrack(ride, simulateTravel(parsePath('1100,0 2000,0'))).alerts).toEqual([]);
});

test('follows a rider who catches an earlier vehicle than planned', () => {
  const ride = buildTestRide(STRAIGHT, { boardingTimeMs: START_MS + 15 * 60_000 });

  expectOneAlertNear(replayTrack(ride, simulateTravel(STRAIGHT)), [1500, 0]);
});

test('finds a rider who sets the reminder in the middle of the ride', () => {
  const result = replayTrack(buildTestRide(STRAIGHT), simulateTravel(parsePath('1100,0 2000,0')));

  expectOneAlertNear(result, [1500, 0]);
});

test('ignores one fix that jumps to the alert stop', () => {
  const result = replayTrack(
    buildTestRide(STRAIGHT),
    simulateTravel(parsePath('0,0 400,0')),
    simulateHalt([1550, 0], 3),
    simulateTravel(parsePath('400,0 2000,0')),
  );

  expectOneAlertNear(result, [1500, 0]);
  expect(result.alerts[0].elapsedSeconds).toBeGreaterThan(150);
});

test('resumes after a gap in the signal', () => {
  const result = replayTrack(
    buildTestRide(STRAIGHT),
    simulateTravel(parsePath('0,0 300,0')),
    simulateTravel(parsePath('300,0 1300,0'), { accuracyM: null }),
    simulateTravel(parsePath('1300,0 2000,0')),
  );

  expectOneAlertNear(result, [1500, 0]);
});

test('alerts at the first fix when the alert stop was passed during a gap', () => {
  const result = replayTrack(
    buildTestRide(STRAIGHT),
    simulateTravel(parsePath('0,0 300,0')),
    simulateTravel(parsePath('300,0 1700,0'), { accuracyM: null }),
    simulateTravel(parsePath('1700,0 2000,0')),
  );

  expectOneAlertNear(result, [1700, 0]);
});

test('finds the return direction after a gap that hides the turn', () => {
  const result = replayTrack(
    buildTestRide(OUT_AND_BACK),
    simulateTravel(parsePath('0,0 700,0')),
    simulateTravel(parsePath('700,0 1500,0 1500,15 1000,15'), { accuracyM: null }),
    simulateTravel(parsePath('1000,15 100,15')),
  );

  expectOneAlertNear(result, [500, 15]);
});

test('rejoins the route after a diversion', () => {
  const diversion = simulateTravel(parsePath('0,0 400,0 400,300 1100,300 1100,0 2000,0'));

  expectOneAlertNear(replayTrack(buildTestRide(STRAIGHT), diversion), [1500, 0]);
});

test('follows a winding road where the route has no shape', () => {
  const winding = simulateTravel(
    parsePath('0,0 250,140 500,0 750,-140 1000,0 1250,140 1500,0 2000,0'),
  );

  expectOneAlertNear(
    replayTrack(buildTestRide(STRAIGHT, { hasShapes: false }), winding),
    [1500, 0],
  );
});

test('follows a ferry that is off its usual course, and alerts halfway on a ride of one hop', () => {
  const ride = buildTestRide(parsePath('0,0 1400,0'), { mode: 'ferry' });

  expectOneAlertNear(
    replayTrack(ride, simulateTravel(parsePath('0,0 700,250 1400,0'))),
    [700, 250],
  );
});

test('alerts 2 km ahead when the last hop is a highway', () => {
  const highway = parsePath('0,0 500,0 12000,0');

  expectOneAlertNear(
    replayTrack(buildTestRide(highway), simulateTravel(highway, { speedMps: 20 })),
    [10_000, 0],
  );
});

test('alerts on the way back with any position error of up to 25 m on each axis', () => {
  const track = simulateTravel(OUT_AND_BACK);
  const errorM = fc.integer({ min: -25, max: 25 });
  const errors = fc.array(fc.tuple(errorM, errorM), {
    minLength: track.length,
    maxLength: track.length,
  });

  fc.assert(
    fc.property(errors, (offsets) => {
      const noisyTrack = track.map(({ point }, index) => ({
        point: [point[0] + offsets[index][0], point[1] + offsets[index][1]] as Point,
        accuracyM: 30,
      }));
      const result = replayTrack(buildTestRide(OUT_AND_BACK), noisyTrack);

      expectOneAlertNear(result, [500, 15]);
      expect(result.alerts[0].elapsedSeconds).toBeGreaterThan(2000 / 8);
    }),
    { seed: 1 },
  );
});

test('alerts by position on a ride that is scheduled to take less than a minute', () => {
  const ride = buildTestRide(parsePath('0,0 200,0'));
  ride.stops[1].offsetSeconds = 20;

  expectOneAlertNear(replayTrack(ride, simulateTravel(parsePath('0,0 200,0'))), [100, 0]);
});
