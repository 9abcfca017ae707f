/** Small random networks with loops, boarding restrictions and service on both sides of midnight. */
import fc from 'fast-check';

import {
  createCoordinate,
  type PatternSpec,
  type TimetableSpec,
} from '../../support/buildTimetable';

export const STOP_COUNT = 12;

const stopIdArbitrary = fc.nat(STOP_COUNT - 1).map((index) => `S${index}`);

function formatMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${minutes % 60}`;
}

const stopArbitrary = fc.record({
  eastM: fc.nat(5000),
  northM: fc.nat(5000),
  mode: fc.constantFrom('bus', 'bus', 'rail', 'ferry'),
  platformSeconds: fc.constantFrom(0, 90),
  interchangeSeconds: fc.constantFrom(0, 150),
});

const windowArbitrary = fc
  .record({
    firstMin: fc.oneof(fc.nat(180), fc.integer({ min: 21 * 60, max: 26 * 60 })),
    lengthMin: fc.integer({ min: 0, max: 300 }),
    headwayMin: fc.integer({ min: 4, max: 45 }),
    dayMask: fc.oneof(fc.constant(255), fc.integer({ min: 1, max: 255 })),
  })
  .map(({ firstMin, lengthMin, ...window }) => ({
    ...window,
    first: formatMinutes(firstMin),
    last: formatMinutes(firstMin + lengthMin),
  }));

const patternArbitrary = fc
  .record({
    calls: fc.array(fc.tuple(stopIdArbitrary, fc.integer({ min: 1, max: 12 })), {
      minLength: 2,
      maxLength: 6,
    }),
    windows: fc.array(windowArbitrary, { minLength: 2, maxLength: 4 }),
    noBoardingSeqs: fc.array(fc.nat(8), { maxLength: 1 }),
    noAlightingSeqs: fc.array(fc.nat(8), { maxLength: 1 }),
  })
  .map(({ calls, ...pattern }): PatternSpec => {
    let offsetMin = -calls[0][1];
    const offsetsMin = calls.map(([, hopMin]) => (offsetMin += hopMin));
    return { ...pattern, stops: calls.map(([stopId]) => stopId), offsetsMin };
  });

const transfersArbitrary = fc
  .uniqueArray(fc.tuple(stopIdArbitrary, stopIdArbitrary, fc.integer({ min: 10, max: 400 })), {
    maxLength: 10,
    selector: ([fromId, toId]) => [fromId, toId].sort().join(),
  })
  .map((transfers) => transfers.filter(([fromId, toId]) => fromId !== toId));

export const networkArbitrary: fc.Arbitrary<TimetableSpec> = fc
  .record({
    stops: fc.array(stopArbitrary, { minLength: STOP_COUNT, maxLength: STOP_COUNT }),
    patterns: fc.array(patternArbitrary, { minLength: 6, maxLength: 14 }),
    transfers: transfersArbitrary,
    holidays: fc.subarray(['2027-01-12', '2027-01-13', '2027-01-14']),
  })
  .map(({ stops, patterns, ...spec }) => ({
    ...spec,
    stops: stops.map(({ eastM, northM, ...stop }, index) => ({
      ...stop,
      id: `S${index}`,
      ...createCoordinate(eastM, northM),
    })),
    routes: patterns.map((pattern, index) => ({ id: `${index}`, patterns: [pattern] })),
  }));
