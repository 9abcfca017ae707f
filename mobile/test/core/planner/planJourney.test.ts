import { PlanAbortedError, planJourney } from '../../../src/core/planner/planJourney';
import { formatClockTime } from '../../../src/core/time';
import { DAY_MASKS } from '../../../src/core/timetable/schedule';
import {
  buildTimetable,
  createCoordinate,
  getTimeMs,
  type PatternSpec,
} from '../../support/buildTimetable';
import { getRideLegs } from '../../support/itineraryChecks';
import {
  createRequest,
  createRoute,
  createStops,
  describeRides,
  listRoutes,
  planOnNetwork,
} from './planFixture';

const stops = createStops({ A: 0, B: 3000, C: 6000 });
const direct = { stops, routes: [createRoute('1', ['A', 'B', 'C'])] };

function createChain(rideCount: number) {
  const ids = Array.from({ length: rideCount + 1 }, (_, index) => `S${index}`);
  return {
    stops: ids.map((id, index) => ({ id, ...createCoordinate((6000 * index) / rideCount) })),
    routes: ids.slice(1).map((id, index) => createRoute(`${index + 1}`, [ids[index], id])),
  };
}

describe('rides', () => {
  test('takes the next departure', async () => {
    const [first] = await planOnNetwork(direct, { time: '10:01' });
    expect(describeRides(first)).toEqual(['1 A 10:10 C 10:20']);
  });

  test('lists the time at each stop of a ride', async () => {
    const [first] = await planOnNetwork(direct);
    const stopTimes = getRideLegs(first)[0].stopTimes;
    expect(stopTimes.map(({ stop, timeMs }) => `${stop.id} ${formatClockTime(timeMs)}`)).toEqual([
      'A 10:00',
      'B 10:05',
      'C 10:10',
    ]);
  });

  test('gives the duration between the clock times that are shown', async () => {
    const routes = [createRoute('1', ['A', 'C'], { offsetsMin: [0, 5.75] })];
    const [first] = await planOnNetwork({ stops, routes });
    expect([
      formatClockTime(first.startMs),
      formatClockTime(first.endMs),
      first.durationMin,
    ]).toEqual(['10:00', '10:05', 5]);
  });

  test('makes up to 3 transfers', async () => {
    const [first] = await planOnNetwork(createChain(4));
    expect(first.transfers).toBe(3);
  });

  test('finds nothing that needs 4 transfers', async () => {
    expect(await planOnNetwork(createChain(5))).toEqual([]);
  });

  test.each([
    ['boarding', { noBoardingSeqs: [1] }],
    ['alighting', { noAlightingSeqs: [3] }],
  ])('does not use a stop that forbids %s', async (_, restriction) => {
    const routes = [createRoute('1', ['A', 'B', 'C'], restriction)];
    expect(await planOnNetwork({ stops, routes })).toEqual([]);
  });

  test('rides a loop to its second call at the terminus', async () => {
    const routes = [createRoute('1', ['C', 'B', 'A', 'C'])];
    const [first] = await planOnNetwork({ stops, routes });
    expect(getRideLegs(first)).toMatchObject([{ fromSeq: 3, toSeq: 4 }]);
  });

  test('does not leave and reboard a bus route', async () => {
    const routes = [{ id: '1', patterns: [{ stops: ['A', 'B'] }, { stops: ['B', 'C'] }] }];
    expect(await planOnNetwork({ stops, routes })).toEqual([]);
  });

  test('changes between the branches of a railway line', async () => {
    const patterns = [{ stops: ['A', 'B'] }, { stops: ['B', 'C'] }];
    const [first] = await planOnNetwork({ stops, routes: [{ id: 'TKL', mode: 'rail', patterns }] });
    expect(first.transfers).toBe(1);
  });
});

describe('transfers', () => {
  const feeder = createRoute('1', ['A', 'B'], { departures: ['10:00'] });

  test('leaves a buffer between two buses', async () => {
    const onward = createRoute('2', ['B', 'C'], { departures: ['10:06', '10:07'] });
    const [first] = await planOnNetwork({ stops, routes: [feeder, onward] });
    expect(describeRides(first)[1]).toBe('2 B 10:07 C 10:12');
  });

  test('allows the interchange time between two trains', async () => {
    const stations = stops.map((stop) => ({
      ...stop,
      mode: 'rail' as const,
      interchangeSeconds: 240,
    }));
    const onward = createRoute('2', ['B', 'C'], { departures: ['10:08', '10:09'] });
    const [first] = await planOnNetwork({ stops: stations, routes: [feeder, onward] });
    expect(describeRides(first)[1]).toBe('2 B 10:09 C 10:14');
  });

  test('walks the street distance between two stops', async () => {
    const [first] = await planOnNetwork({
      stops: [...stops, { id: 'D', ...createCoordinate(3100) }],
      routes: [feeder, createRoute('2', ['D', 'C'])],
      transfers: [['B', 'D', 320]],
    });
    expect(first.legs[1]).toMatchObject({ mode: 'walk', distanceM: 320 });
    expect(describeRides(first)[1]).toBe('2 D 10:20 C 10:25');
  });

  test('keeps the walk between two stops at one point', async () => {
    const [first] = await planOnNetwork({
      stops: [...stops, { id: 'D', ...createCoordinate(3000) }],
      routes: [feeder, createRoute('2', ['D', 'C'])],
      transfers: [['B', 'D', 0]],
    });
    expect(first.legs.map((leg) => leg.mode)).toEqual(['bus', 'walk', 'bus']);
  });

  test('takes a later first ride instead of waiting at the transfer', async () => {
    const routes = [
      createRoute('1', ['A', 'B']),
      createRoute('2', ['B', 'C'], { departures: ['11:00'] }),
    ];
    const [first] = await planOnNetwork({ stops, routes });
    expect(describeRides(first)[0]).toBe('1 A 10:50 B 10:55');
  });
});

describe('service days', () => {
  const planNight = (departures: string[], time: string, date?: string) =>
    planOnNetwork(
      { stops, routes: [createRoute('1', ['A', 'C'], { departures })] },
      { time, date },
    );

  test("uses the previous service day's departure after midnight", async () => {
    const windows = [{ first: '24:35', last: '24:35', headwayMin: 1, dayMask: 0b100 }];
    const routes = [createRoute('1', ['A', 'C'], { windows })];
    const itineraries = await planOnNetwork(
      { stops, routes },
      { time: '00:20', date: '2027-01-14' },
    );
    expect(itineraries.map(describeRides)).toEqual([['1 A 00:35 C 00:40']]);
  });

  test("uses the next service day's departure before midnight", async () => {
    const [first] = await planNight(['00:10'], '23:50');
    expect(describeRides(first)).toEqual(['1 A 00:10 C 00:15']);
  });

  test('does not wait overnight for the first ride', async () => {
    expect(await planNight(['06:00'], '02:30')).toEqual([]);
  });

  test('does not wait overnight at a transfer', async () => {
    const routes = [
      createRoute('1', ['A', 'B'], { departures: ['00:50'] }),
      createRoute('2', ['B', 'C'], { departures: ['05:30'] }),
    ];
    expect(await planOnNetwork({ stops, routes }, { time: '00:45' })).toEqual([]);
  });

  test('does not run a weekday service on a public holiday', async () => {
    const dayMask = DAY_MASKS.mondayToFriday;
    const windows = [{ first: '10:00', last: '11:00', headwayMin: 10, dayMask }];
    const routes = [createRoute('1', ['A', 'C'], { windows })];
    expect(await planOnNetwork({ stops, routes, holidays: ['2027-01-13'] })).toEqual([]);
  });
});

describe('the next departure of a ride', () => {
  async function getNextDepartureMs(patterns: PatternSpec[]) {
    const [first] = await planOnNetwork({ stops, routes: [{ id: '1', patterns }] });
    return getRideLegs(first)[0].nextDepartureMs;
  }

  test('is the earliest of any pattern that joins the two stops', async () => {
    const patterns = [
      { stops: ['A', 'C'], departures: ['10:00', '10:40'] },
      { stops: ['A', 'B'], departures: ['10:10'] },
      { stops: ['B', 'A', 'C'], departures: ['10:20'] },
    ];
    expect(await getNextDepartureMs(patterns)).toBe(getTimeMs('10:25'));
  });

  test("is null after the day's last", async () => {
    expect(
      await getNextDepartureMs([{ stops: ['A', 'C'], departures: ['05:00', '10:00'] }]),
    ).toBeNull();
  });
});

describe('arrive by', () => {
  test('takes the latest ride that arrives in time', async () => {
    const [first] = await planOnNetwork(direct, { timeKind: 'arriveBy', time: '10:29' });
    expect(describeRides(first)).toEqual(['1 A 10:10 C 10:20']);
  });

  test('starts on the previous date when it must', async () => {
    const [first] = await planOnNetwork(direct, { timeKind: 'arriveBy', time: '00:15' });
    expect(describeRides(first)).toEqual(['1 A 23:00 C 23:10']);
  });

  test('ends a walk at the requested time', async () => {
    const itineraries = await planOnNetwork(direct, {
      timeKind: 'arriveBy',
      to: createCoordinate(100),
    });
    expect(itineraries.map(({ endMs }) => formatClockTime(endMs))).toEqual(['10:00']);
  });
});

describe('premium services', () => {
  const coach = createRoute('coach', ['A', 'C', 'border'], {}, { agencyIds: ['XB'] });
  const express = createRoute('MTR-AEL', ['A', 'C', 'MTR-AIR'], {}, { mode: 'rail' });
  const terminals = [
    { id: 'border', ...createCoordinate(6000, 20_000) },
    { id: 'MTR-AIR', ...createCoordinate(-20_000) },
  ];
  const spec = { stops: [...stops, ...terminals], routes: [coach, express] };

  test('are not offered for a local trip', async () => {
    expect(await planOnNetwork(spec)).toEqual([]);
  });

  test.each([
    ['coach', terminals[0]],
    ['MTR-AEL', terminals[1]],
  ])('%s is offered to its terminal', async (routeId, to) => {
    expect(listRoutes(await planOnNetwork(spec, { to }))[0]).toBe(routeId);
  });
});

describe('cancellation', () => {
  afterEach(() => jest.restoreAllMocks());

  test('rejects when the signal is already aborted', async () => {
    const plan = planJourney(buildTimetable(direct), createRequest(), AbortSignal.abort());
    await expect(plan).rejects.toBeInstanceOf(PlanAbortedError);
  });

  test('yields to the event loop during a long plan, where it can be aborted', async () => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    const plan = planJourney(buildTimetable(direct), createRequest(), controller.signal);
    await expect(plan).rejects.toBeInstanceOf(PlanAbortedError);
  });

  test('interleaved plans do not disturb each other', async () => {
    const timetable = buildTimetable(createChain(3));
    const requests = [createRequest(), createRequest({ time: '15:00', date: '2027-01-16' })];
    const expected = [];
    for (const request of requests) expected.push(await planJourney(timetable, request));
    const interleaved = await Promise.all(
      requests.map((request) => planJourney(timetable, request)),
    );
    expect(interleaved).toEqual(expected);
  });
});
