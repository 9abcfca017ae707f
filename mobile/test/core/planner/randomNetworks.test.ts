import fc from 'fast-check';

import { computeLastRideBounds } from '../../../src/core/planner/lastRideBounds';
import { planJourney } from '../../../src/core/planner/planJourney';
import { runSearch } from '../../../src/core/planner/raptor';
import { getSearchNetworks } from '../../../src/core/planner/searchNetwork';
import { getDayNumber } from '../../../src/core/time';
import type { Timetable } from '../../../src/core/timetable/types';
import { buildTimetable, getTimeMs } from '../../support/buildTimetable';
import { findViolations } from '../../support/itineraryChecks';
import { findEarliestArrival, listTrips } from './bruteForce';
import { networkArbitrary, STOP_COUNT } from './networkArbitrary';

const PARAMETERS = { seed: 2027, numRuns: 500 };
const MIDNIGHT_MS = getTimeMs('00:00');
const DAY_NUMBER = getDayNumber(MIDNIGHT_MS);
const HORIZON_SECONDS = 4 * 3600;

const queryArbitrary = fc.record({
  spec: networkArbitrary,
  stopIndexes: fc.uniqueArray(fc.nat(STOP_COUNT - 1), { minLength: 2, maxLength: 2 }),
  // Within two hours of either midnight of the date.
  seconds: fc.integer({ min: -7200, max: 7200 }).map((seconds) => (seconds + 86_400) % 86_400),
});

/** The earliest arrival, or on the backward network the latest departure. */
function searchExactly(
  timetable: Timetable,
  direction: 'forward' | 'backward',
  [source, target]: number[],
  seconds: number,
) {
  const sign = direction === 'forward' ? 1 : -1;
  const network = getSearchNetworks(timetable, DAY_NUMBER)[direction];
  const targets = [{ stopIndex: target, seconds: 0, effortSeconds: 0 }];
  const { arrivals } = runSearch({
    network,
    startSeconds: sign * seconds,
    sources: [{ stopIndex: source, seconds: 0, effortSeconds: 0 }],
    targets,
    lastRideBounds: computeLastRideBounds(network, targets),
    costLimit: sign * seconds + HORIZON_SECONDS,
    walkPenalty: 0,
    ridePenalties: new Int32Array(timetable.patterns.length),
    getSlackSeconds: () => 0,
  });
  return sign * (arrivals[0]?.cost ?? Infinity);
}

test('the earliest arrival equals that of a brute-force search', () => {
  let reachedCount = 0;
  fc.assert(
    fc.property(queryArbitrary, ({ spec, stopIndexes: [from, to], seconds }) => {
      const timetable = buildTimetable(spec);
      const trips = listTrips(timetable, DAY_NUMBER);
      const arrival = findEarliestArrival(timetable, trips, from, to, seconds);
      const expected = arrival < seconds + HORIZON_SECONDS ? arrival : Infinity;
      if (expected < Infinity) reachedCount++;
      expect(searchExactly(timetable, 'forward', [from, to], seconds)).toBe(expected);
    }),
    PARAMETERS,
  );
  expect(reachedCount).toBeGreaterThan(PARAMETERS.numRuns / 3);
});

test('the latest departure arrives in time, and one second later does not', () => {
  fc.assert(
    fc.property(queryArbitrary, ({ spec, stopIndexes: [from, to], seconds }) => {
      const timetable = buildTimetable(spec);
      const trips = listTrips(timetable, DAY_NUMBER);
      const isInTime = (departure: number) =>
        findEarliestArrival(timetable, trips, from, to, departure) <= seconds;
      const departure = searchExactly(timetable, 'backward', [to, from], seconds);
      if (departure > -Infinity) expect(isInTime(departure)).toBe(true);
      expect(isInTime(Math.max(departure, seconds - HORIZON_SECONDS) + 1)).toBe(false);
    }),
    PARAMETERS,
  );
});

test.each(['departAt', 'arriveBy'] as const)(
  'every leg of a %s plan is feasible',
  async (timeKind) => {
    let transferCount = 0;
    await fc.assert(
      fc.asyncProperty(queryArbitrary, async ({ spec, stopIndexes, seconds }) => {
        const timetable = buildTimetable(spec);
        const [from, to] = stopIndexes.map((index) => timetable.stops[index]);
        const request = { from, to, timeKind, timeMs: MIDNIGHT_MS + seconds * 1000 };
        const itineraries = await planJourney(timetable, request);
        transferCount += itineraries.filter(({ transfers }) => transfers > 0).length;
        expect(findViolations(timetable, request, itineraries)).toEqual([]);
      }),
      PARAMETERS,
    );
    expect(transferCount).toBeGreaterThan(PARAMETERS.numRuns / 10);
  },
);
