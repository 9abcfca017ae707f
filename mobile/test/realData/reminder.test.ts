import { METRES_PER_LATITUDE_DEGREE } from '@/core/geo';
import { advanceReminder, createReminder, type ReminderStep } from '@/core/reminder/reminder';
import { buildRide, getAlertAlongM, getLengthM, getScheduledMs } from '@/core/reminder/ride';
import type { PositionFix, Ride } from '@/core/reminder/types';
import { getPatternStopCount } from '@/core/timetable/patterns';

import { createRandom, getFeedPath, pickRandom } from '../../bench/harness';
import { openFeedFile } from '../../tools/openFeedFile';

const RIDE_COUNT = 300;
const STEP_M = 30;
const MAX_ERROR_M = 20;

function simulateFix(ride: Ride, alongM: number, random: () => number): PositionFix {
  const index = ride.points.findIndex((point) => point.alongM > alongM);
  const [from, to] = [ride.points[index - 1], ride.points[index]];
  const fraction = (alongM - from.alongM) / (to.alongM - from.alongM);
  const drawError = () => ((2 * random() - 1) * MAX_ERROR_M) / METRES_PER_LATITUDE_DEGREE;
  return {
    lat: from.lat + fraction * (to.lat - from.lat) + drawError(),
    lon: from.lon + fraction * (to.lon - from.lon) + drawError(),
    accuracyM: MAX_ERROR_M,
    timeMs: getScheduledMs(ride, alongM),
  };
}

/** How far past the alert's point the vehicle is when the alert comes; Infinity if it never does. */
function measureAlertErrorM(ride: Ride, random: () => number): number {
  let step: ReminderStep = createReminder(ride, 0);
  for (let alongM = 0; step.reminder && alongM < getLengthM(ride); alongM += STEP_M) {
    const fix = simulateFix(ride, alongM, random);
    step = advanceReminder(step.reminder, [fix], fix.timeMs);
    if (step.alert?.basis === 'position') {
      return alongM - getAlertAlongM(ride);
    }
  }
  return Infinity;
}

test('the reminder alerts within 200 m of its point on 99% of simulated rides', async () => {
  const timetable = await openFeedFile(getFeedPath());
  const random = createRandom(1);

  const errorsM = Array.from({ length: RIDE_COUNT }, () => {
    const pattern = pickRandom(timetable.patterns, random);
    const stopCount = getPatternStopCount(timetable, pattern);
    const fromSeq = 1 + Math.floor(random() * (stopCount - 1));
    const toSeq = fromSeq + 1 + Math.floor(random() * (stopCount - fromSeq));
    return measureAlertErrorM(buildRide(timetable, { pattern, fromSeq, toSeq }), random);
  });

  const missCount = errorsM.filter((errorM) => Math.abs(errorM) > 200).length;
  expect(missCount).toBeLessThanOrEqual(RIDE_COUNT / 100);
});
