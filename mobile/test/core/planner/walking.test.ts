import { MS_PER_MINUTE } from '../../../src/core/time';
import { createCoordinate } from '../../support/buildTimetable';
import { getRideLegs } from '../../support/itineraryChecks';
import { createRoute, createStops, describeRides, listRoutes, planOnNetwork } from './planFixture';

const stops = createStops({ A: 0, C: 6000 });
const direct = { stops, routes: [createRoute('1', ['A', 'C'])] };

describe('walks to and from stops', () => {
  test('walks 80 m a minute', async () => {
    const [first] = await planOnNetwork(direct, { from: createCoordinate(-400) });
    expect(first.walkMin).toBe(5);
  });

  test.each([
    [790, true],
    [810, false],
  ])('a stop %d m away is reachable: %s', async (distanceM, isReachable) => {
    const itineraries = await planOnNetwork(direct, { from: createCoordinate(-distanceM) });
    expect(itineraries.length > 0).toBe(isReachable);
  });

  test.each([
    [200, 2],
    [600, 4],
  ])('leaves just in time: %d m gets a buffer of %d min', async (distanceM, bufferMin) => {
    const [{ legs }] = await planOnNetwork(direct, { from: createCoordinate(-distanceM) });
    expect((legs[1].startMs - legs[0].endMs) / MS_PER_MINUTE).toBeCloseTo(bufferMin, 1);
  });

  test('boards at the nearer of two stops on one route', async () => {
    const [first] = await planOnNetwork({
      stops: createStops({ far: -500, near: 100, C: 6000 }),
      routes: [createRoute('1', ['far', 'near', 'C'], { departures: ['10:20'] })],
    });
    expect(getRideLegs(first)[0].fromStop.id).toBe('near');
  });

  test('boards at the farther stop when the nearer one would mean a wait of over 2 hours', async () => {
    const itineraries = await planOnNetwork({
      stops: createStops({ far: -500, near: 100, C: 6000 }),
      routes: [createRoute('1', ['far', 'near', 'C'], { departures: ['12:05'] })],
    });
    expect(itineraries.map(describeRides)).toEqual([['1 far 12:05 C 12:15']]);
  });

  test('stays on board to the nearer stop, although walking would save a minute', async () => {
    const itineraries = await planOnNetwork({
      stops: createStops({ A: 0, far: 5680, near: 6000 }),
      routes: [createRoute('1', ['A', 'far', 'near'], { departures: ['10:00'] })],
    });
    expect(itineraries.map(describeRides)).toEqual([['1 A 10:00 near 10:10']]);
  });

  test('avoids a stop that is near in a straight line but that no street leads to', async () => {
    const [first] = await planOnNetwork({
      stops: createStops({ A: 0, belowCliff: 5500, summit: 6050 }),
      routes: [
        createRoute('valley', ['A', 'belowCliff']),
        createRoute('hill', ['A', 'summit'], { offsetsMin: [0, 22] }),
      ],
    });
    expect(listRoutes([first])).toEqual(['hill']);
  });

  test.each([
    ['at sea', createCoordinate(0, -5000)],
    ['in Paris', { lat: 48.8584, lon: 2.2945 }],
  ])('finds nothing from a point %s', async (_, from) => {
    expect(await planOnNetwork(direct, { from })).toEqual([]);
  });
});

describe('stations', () => {
  const entrances = [
    { label: 'A1', ...createCoordinate(5840) },
    { label: 'B', ...createCoordinate(6160) },
  ];
  const station = { ...stops[1], mode: 'rail' as const, entrances, platformSeconds: 120 };
  const spec = { ...direct, stops: [stops[0], station] };

  test('leaves by the nearest exit, and adds the time from the platform', async () => {
    const [first] = await planOnNetwork(spec, { to: createCoordinate(6400) });
    expect(first.legs[1]).toMatchObject({ exitLabel: 'B' });
    expect(first.walkMin).toBe(5);
  });

  test('ends at a chosen station without a walk through an exit', async () => {
    const [first] = await planOnNetwork(spec, { to: { ...createCoordinate(6020), stopId: 'C' } });
    expect(first.legs.map((leg) => leg.mode)).toEqual(['bus']);
  });
});

describe('short journeys', () => {
  test('offers only a walk under 150 m', async () => {
    const spec = { stops: createStops({ A: 0, B: 100 }), routes: [createRoute('1', ['A', 'B'])] };
    expect(listRoutes(await planOnNetwork(spec, { to: createCoordinate(100) }))).toEqual(['walk']);
  });

  test('offers no ride that is slower than the walk and walks as far', async () => {
    const stopsAside = [
      { id: 'A', ...createCoordinate(0, 300) },
      { id: 'B', ...createCoordinate(600, 300) },
    ];
    const spec = { stops: stopsAside, routes: [createRoute('1', ['A', 'B'])] };
    expect(listRoutes(await planOnNetwork(spec, { to: createCoordinate(600) }))).toEqual(['walk']);
  });

  test('offers a door-to-door ride beside the walk', async () => {
    const spec = {
      stops: createStops({ A: 0, B: 600 }),
      routes: [createRoute('1', ['A', 'B'], { offsetsMin: [0, 2], departures: ['10:00'] })],
    };
    expect(listRoutes(await planOnNetwork(spec, { to: createCoordinate(600) })).sort()).toEqual([
      '1',
      'walk',
    ]);
  });
});

describe('water', () => {
  const createShore = (eastM: number) => [
    createCoordinate(eastM, -2000),
    createCoordinate(eastM, 2000),
  ];
  const channel = { stops: [], barriers: [createShore(40), createShore(100)] };

  test('does not walk across water, even under 150 m', async () => {
    expect(await planOnNetwork(channel, { to: createCoordinate(140) })).toEqual([]);
  });

  test('walks over a bridge', async () => {
    const [walk] = await planOnNetwork(
      { ...channel, bridges: [[createCoordinate(30, 200), createCoordinate(110, 200)]] },
      { to: createCoordinate(140) },
    );
    expect(walk.legs[0].polyline).toHaveLength(4);
    expect(walk.walkMin).toBe(6);
  });

  test('does not walk to a stop across water', async () => {
    const spec = { ...channel, ...direct, stops: createStops({ A: 300, C: 6000 }) };
    expect(await planOnNetwork(spec)).toEqual([]);
  });

  test('walks ashore from a point just beyond the shore', async () => {
    const spec = {
      ...direct,
      stops: createStops({ A: 300, C: 6000 }),
      barriers: [createShore(20)],
    };
    expect(listRoutes(await planOnNetwork(spec))[0]).toBe('1');
  });

  test('does not walk from the open sea to a stop on the waterfront', async () => {
    const spec = {
      ...direct,
      stops: createStops({ A: 300, C: 6000 }),
      barriers: [createShore(280)],
    };
    expect(await planOnNetwork(spec)).toEqual([]);
  });

  test('reaches a pier beyond the shore through its land-side entrance', async () => {
    const pier = {
      id: 'A',
      ...createCoordinate(400),
      entrances: [{ label: '', ...createCoordinate(190) }],
    };
    const spec = { ...direct, stops: [pier, stops[1]], barriers: [createShore(200)] };
    expect(listRoutes(await planOnNetwork(spec))[0]).toBe('1');
  });
});
