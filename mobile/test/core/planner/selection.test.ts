import { createCoordinate, type PatternSpec, type RouteSpec } from '../../support/buildTimetable';
import { getRideLegs } from '../../support/itineraryChecks';
import { createRoute, createStops, describeRides, listRoutes, planOnNetwork } from './planFixture';

const stops = createStops({ A: 0, B: 3000, C: 6000 });

/** A route with one departure, at 10:00 unless `pattern` says otherwise. */
function createTrip(
  id: string,
  stopIds: string[],
  minutes: number,
  pattern: Partial<PatternSpec> = {},
  route: Partial<RouteSpec> = {},
) {
  return createRoute(
    id,
    stopIds,
    { offsetsMin: [0, minutes], departures: ['10:00'], ...pattern },
    route,
  );
}

function planWithConnection(directMin: number) {
  const routes = [
    createTrip('direct', ['A', 'C'], directMin),
    createTrip('1', ['A', 'B'], 10),
    createTrip('2', ['B', 'C'], 8, { departures: ['10:12'] }),
  ];
  return planOnNetwork({ stops, routes });
}

describe('alternatives', () => {
  test('does not spend a transfer to save two minutes', async () => {
    expect(listRoutes(await planWithConnection(22))).toEqual(['direct']);
  });

  test('offers both the fastest and the one with the fewest transfers', async () => {
    expect(listRoutes(await planWithConnection(35))).toEqual(['1+2', 'direct']);
  });

  test('offers the direct ride beside journeys with two transfers and with one', async () => {
    const rail = { mode: 'rail' } as const;
    const itineraries = await planOnNetwork({
      stops: createStops({ A: 0, B: 2000, D: 4000, C: 6000 }),
      routes: [
        createTrip('1', ['A', 'B'], 3, {}, rail),
        createTrip('2', ['B', 'D'], 3, { departures: ['10:05'] }, rail),
        createTrip('3', ['D', 'C'], 3, { departures: ['10:10', '10:18'] }, rail),
        createTrip('feeder', ['A', 'D'], 16),
        createTrip('direct', ['A', 'C'], 30),
        createTrip('express', ['A', 'B'], 8),
        createTrip('local', ['B', 'C'], 8, { departures: ['10:10'] }),
      ],
    });
    expect(itineraries.map(({ transfers }) => transfers)).toEqual(
      expect.arrayContaining([0, 1, 2]),
    );
  });

  test('offers a slower journey that walks much less', async () => {
    const itineraries = await planOnNetwork({
      stops: [...stops, { id: 'far', ...createCoordinate(6000, 700) }],
      transfers: [['C', 'far', 750]],
      routes: [createTrip('express', ['A', 'far'], 10), createTrip('local', ['A', 'C'], 32)],
    });
    expect(listRoutes(itineraries)).toEqual(['express', 'local']);
  });

  test('offers another mode', async () => {
    const routes = [
      createTrip('bus', ['A', 'C'], 15),
      createTrip('train', ['A', 'C'], 25, {}, { mode: 'rail' }),
    ];
    expect(listRoutes(await planOnNetwork({ stops, routes }))).toEqual(['bus', 'train']);
  });

  test('offers a clearly slower mode as a fallback', async () => {
    const routes = [
      createTrip('train', ['A', 'C'], 5, {}, { mode: 'rail' }),
      createTrip('bus', ['A', 'C'], 18),
    ];
    expect(listRoutes(await planOnNetwork({ stops, routes }))).toEqual(['train', 'bus']);
  });

  test('offers the way by rail alone beside a faster bus and train', async () => {
    const rail = { mode: 'rail' } as const;
    const routes = [
      createTrip('bus', ['A', 'B'], 5),
      createTrip('feeder', ['A', 'B'], 15, {}, rail),
      createTrip('trunk', ['B', 'C'], 10, { departures: ['10:08', '10:18'] }, rail),
    ];
    expect(listRoutes(await planOnNetwork({ stops, routes }))).toContain('feeder+trunk');
  });

  test('lists routes that serve the same leg on that leg', async () => {
    const routes = [
      createTrip('1A', ['A', 'C'], 20),
      createTrip('6', ['A', 'C'], 21, { departures: ['10:04'] }),
      createTrip('late', ['A', 'C'], 20, { departures: ['12:00'] }),
    ];
    const itineraries = await planOnNetwork({ stops, routes });
    expect(listRoutes(itineraries)).toEqual(['1A']);
    expect(getRideLegs(itineraries[0])[0].alternativeRoutes.map(({ id }) => id)).toEqual(['6']);
  });

  test('offers the next departure of a journey, and no more of them', async () => {
    const itineraries = await planOnNetwork({ stops, routes: [createRoute('1', ['A', 'C'])] });
    expect(itineraries.map(describeRides)).toEqual([['1 A 10:00 C 10:05'], ['1 A 10:10 C 10:15']]);
  });

  test('walks instead of riding one short hop', async () => {
    const itineraries = await planOnNetwork({
      stops: createStops({ A: 0, near: 400, C: 6000 }),
      transfers: [['A', 'near', 400]],
      routes: [
        createTrip('hop', ['A', 'near'], 2),
        createTrip('main', ['near', 'C'], 20, { departures: ['10:10'] }),
      ],
    });
    expect(listRoutes(itineraries)).toEqual(['main']);
  });
});

describe('the earliest arrival', () => {
  test('is offered although it costs a transfer to save five minutes', async () => {
    expect(listRoutes(await planWithConnection(25))).toEqual(['direct', '1+2']);
  });

  test('is offered whatever its fare', async () => {
    const routes = [
      createTrip('premium', ['A', 'C'], 10, { fareHkd: 200 }),
      createTrip('local', ['A', 'C'], 20, { fareHkd: 5 }),
    ];
    expect(listRoutes(await planOnNetwork({ stops, routes }))).toEqual(['local', 'premium']);
  });

  test('is offered when it leaves a winding route early', async () => {
    const itineraries = await planOnNetwork({
      stops: createStops({ A: 0, far: 5600, C: 6000 }),
      transfers: [['far', 'C', 400]],
      routes: [createRoute('1', ['A', 'far', 'C'], { offsetsMin: [0, 10, 22] })],
    });
    expect(itineraries.map(describeRides)).toEqual([
      ['1 A 10:00 far 10:10'],
      ['1 A 10:00 C 10:22'],
    ]);
  });

  test('is not offered when no street leads from its last stop', async () => {
    const itineraries = await planOnNetwork({
      stops: createStops({ A: 0, belowCliff: 5500, C: 6000 }),
      routes: [createTrip('valley', ['A', 'belowCliff'], 5), createTrip('hill', ['A', 'C'], 20)],
    });
    expect(listRoutes(itineraries)).toEqual(['hill']);
  });
});

describe('fallbacks', () => {
  const rail = { mode: 'rail' } as const;

  test('include a similar route from another stop', async () => {
    const itineraries = await planOnNetwork({
      stops: [...stops, { id: 'corner', ...createCoordinate(100) }],
      routes: [
        createTrip('1', ['A', 'C'], 20),
        createTrip('2', ['corner', 'C'], 20, { departures: ['10:04'] }),
      ],
    });
    expect(listRoutes(itineraries)).toEqual(['1', '2']);
  });

  test('include two buses when one train is the only other journey', async () => {
    const routes = [
      createTrip('train', ['A', 'C'], 10, {}, rail),
      createTrip('1', ['A', 'B'], 10),
      createTrip('2', ['B', 'C'], 8, { departures: ['10:12'] }),
    ];
    expect(listRoutes(await planOnNetwork({ stops, routes }))).toEqual(['train', '1+2']);
  });

  /** A bus from the origin beats the ferry to the stop B, from which one bus goes on. */
  function planWithFerry(landingEastM: number) {
    return planOnNetwork({
      stops: [
        ...createStops({ A: 0, B: landingEastM, C: 6000 }),
        ...createStops({ pier: 80 }, { mode: 'ferry' }),
      ],
      routes: [
        createTrip('1', ['A', 'B'], 5),
        createTrip('ferry', ['pier', 'B'], 8, { departures: ['10:03'] }, { mode: 'ferry' }),
        createTrip('2', ['B', 'C'], 8, { departures: ['10:15'] }),
        createTrip('direct', ['A', 'C'], 18),
        createTrip('train', ['A', 'C'], 15, {}, rail),
      ],
    });
  }

  test('include the ferry from a pier near the origin', async () => {
    expect(listRoutes(await planWithFerry(3000))).toContain('ferry+2');
  });

  test('exclude a ferry that covers little of the distance', async () => {
    expect(listRoutes(await planWithFerry(1000))).not.toContain('ferry+2');
  });
});

describe('tags', () => {
  test('say what each itinerary is best at', async () => {
    const itineraries = await planWithConnection(35);
    expect(itineraries.map(({ tags }) => tags)).toEqual([['fastest'], ['fewestTransfers']]);
  });

  test('are absent when the itineraries do not differ', async () => {
    const itineraries = await planOnNetwork({ stops, routes: [createRoute('1', ['A', 'C'])] });
    expect(itineraries.map(({ tags }) => tags)).toEqual([[], []]);
  });

  test('mark the cheapest', async () => {
    const routes = [
      createTrip('express', ['A', 'C'], 15, { fareHkd: 20 }),
      createTrip('local', ['A', 'C'], 25, { fareHkd: 5 }),
    ];
    const itineraries = await planOnNetwork({ stops, routes });
    expect(listRoutes(itineraries.filter(({ tags }) => tags.includes('cheapest')))).toEqual([
      'local',
    ]);
  });
});
