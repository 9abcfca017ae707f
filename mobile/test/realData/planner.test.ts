import { createRandom, getFeedPath, pickRandom } from '../../bench/harness';
import { getDistanceM } from '../../src/core/geo';
import { planJourney } from '../../src/core/planner/planJourney';
import type { Itinerary, JourneyEndpoint, PlanRequest } from '../../src/core/planner/types';
import { MS_PER_MINUTE } from '../../src/core/time';
import type { Timetable } from '../../src/core/timetable/types';
import { openFeedFile } from '../../tools/openFeedFile';
import { getTimeMs } from '../support/buildTimetable';
import { findViolations, getRideLegs } from '../support/itineraryChecks';
import { JOURNEYS, LOCATIONS } from './journeys';

let timetable: Timetable;
beforeAll(async () => {
  timetable = await openFeedFile(getFeedPath());
});

/** A key of `LOCATIONS`, a stop id or a coordinate. */
function resolveLocation(location: string | JourneyEndpoint): JourneyEndpoint {
  if (typeof location !== 'string') return location;
  const stop = timetable.stopsById.get(location);
  if (stop) return { lat: stop.lat, lon: stop.lon, stopId: stop.id };
  return LOCATIONS[location as keyof typeof LOCATIONS];
}

function createRequest(
  from: string | JourneyEndpoint,
  to: string | JourneyEndpoint,
  time: string,
): PlanRequest {
  return {
    from: resolveLocation(from),
    to: resolveLocation(to),
    timeKind: 'departAt',
    timeMs: getTimeMs(time),
  };
}

const planRequest = (...parameters: Parameters<typeof createRequest>) =>
  planJourney(timetable, createRequest(...parameters));
const listRouteIds = (itinerary: Itinerary) => getRideLegs(itinerary).map((leg) => leg.route.id);
const listModes = (itinerary: Itinerary) => getRideLegs(itinerary).map((leg) => leg.mode);

test('does not walk straight across the water from Ap Lei Chau to Aberdeen', async () => {
  const itineraries = await planRequest('apLeiChau', 'aberdeen', '10:00');
  const straightMin = getDistanceM(LOCATIONS.apLeiChau, LOCATIONS.aberdeen) / 80;
  const walks = itineraries.filter((itinerary) => getRideLegs(itinerary).length === 0);
  expect(itineraries).not.toEqual([]);
  expect(walks.filter(({ walkMin }) => walkMin < 2 * straightMin)).toEqual([]);
});

test('every itinerary from Central to Cheung Chau has a ferry', async () => {
  const itineraries = await planRequest('central', 'cheungChau', '10:00');
  expect(new Set(itineraries.map((itinerary) => listModes(itinerary).includes('ferry')))).toEqual(
    new Set([true]),
  );
});

test('offers the Tsuen Wan Line from Central to Tsuen Wan', async () => {
  expect((await planRequest('central', 'MTR-TSW', '10:00')).map(listRouteIds)).toContainEqual([
    'MTR-TWL',
  ]);
});

test('offers night buses and no train from Central to Tsuen Wan at 02:30', async () => {
  const modes = (await planRequest('central', 'MTR-TSW', '02:30')).flatMap(listModes);
  expect(new Set(modes)).toEqual(new Set(['bus']));
});

test.each([
  ['21:30', true],
  ['22:30', false],
])('a train from University reaches Lok Ma Chau at %s: %s', async (time, hasTrain) => {
  const legs = (await planRequest('MTR-UNI', 'MTR-LMC', time)).flatMap(getRideLegs);
  expect(legs.some((leg) => leg.toStop.id === 'MTR-LMC')).toBe(hasTrain);
});

test('offers only a walk for 100 m', async () => {
  const to = { lat: LOCATIONS.ladiesMarket.lat + 0.0009, lon: LOCATIONS.ladiesMarket.lon };
  expect((await planRequest('ladiesMarket', to, '10:00')).map(listModes)).toEqual([[]]);
});

test('offers a walk for 600 m, and no ride that is slower and walks as far', async () => {
  const to = { lat: LOCATIONS.ladiesMarket.lat + 0.0054, lon: LOCATIONS.ladiesMarket.lon };
  const itineraries = await planRequest('ladiesMarket', to, '10:00');
  const walk = itineraries.find((itinerary) => getRideLegs(itinerary).length === 0)!;
  const noBetter = itineraries.filter(
    ({ endMs, walkMin }) => endMs >= walk.endMs && walkMin >= walk.walkMin,
  );
  expect(noBetter).toEqual([walk]);
});

test.each([
  ['the open sea', { lat: 22.2, lon: 114.08 }],
  ['the middle of the harbour', { lat: 22.2895, lon: 114.1685 }],
  ['Paris', { lat: 48.8584, lon: 2.2945 }],
])('finds nothing from %s', async (_, from) => {
  expect(await planRequest(from, 'ladiesMarket', '10:00')).toEqual([]);
});

test('Central to Tsim Sha Tsui costs $10.6', async () => {
  const [first] = await planRequest('MTR-CEN', 'MTR-TST', '10:00');
  expect(first.fareHkd).toBe(10.6);
});

test('does not take the Airport Express from Hong Kong to Tsing Yi', async () => {
  expect((await planRequest('MTR-HOK', 'MTR-TSY', '18:00')).flatMap(listRouteIds)).not.toContain(
    'MTR-AEL',
  );
});

test('offers the way by MTR alone from Olympic to Lok Ma Chau', async () => {
  const itineraries = await planRequest('MTR-OLY', 'MTR-LMC', '11:00');
  expect(itineraries.map((itinerary) => [...new Set(listModes(itinerary))])).toContainEqual([
    'rail',
  ]);
});

test('rides up the Peak instead of walking up from Mid-Levels', async () => {
  const itineraries = await planRequest('central', 'peakTower', '16:00');
  const lastStops = itineraries.map((itinerary) => getRideLegs(itinerary).at(-1)!.toStop);
  const distances = lastStops.map((stop) => getDistanceM(stop, LOCATIONS.peakTower));
  expect(Math.max(...distances)).toBeLessThan(300);
});

test('offers the Star Ferry from Tsim Sha Tsui to Hong Kong Park', async () => {
  const itineraries = await planRequest('tsimShaTsui', 'hongKongPark', '11:00');
  expect(itineraries.flatMap(listModes)).toContain('ferry');
});

test.each(JOURNEYS)('%s to %s at %s obeys every rule', async (from, to, time) => {
  const request = createRequest(from, to, time);
  const itineraries = await planJourney(timetable, request);
  expect(itineraries).not.toEqual([]);
  expect(findViolations(timetable, request, itineraries)).toEqual([]);
});

test.each(['departAt', 'arriveBy'] as const)(
  'random %s plans obey every rule',
  async (timeKind) => {
    const random = createRandom(11);
    for (let count = 0; count < 100; count++) {
      const [from, to] = [pickRandom(timetable.stops, random), pickRandom(timetable.stops, random)];
      const timeMs = getTimeMs('00:00') + Math.floor(random() * 24 * 60) * MS_PER_MINUTE;
      const request = { from, to, timeKind, timeMs };
      const violations = findViolations(timetable, request, await planJourney(timetable, request));
      expect({ from: from.id, to: to.id, timeMs, violations }).toMatchObject({ violations: [] });
    }
  },
);
