import {
  createCoordinate,
  type PatternSpec,
  type TimetableSpec,
} from '../../support/buildTimetable';
import { getRideLegs } from '../../support/itineraryChecks';
import { createRoute, createStops, planOnNetwork } from './planFixture';

const stops = createStops({ A: 0, B: 3000, C: 6000 });

describe('fares', () => {
  const planTwoBuses = (secondFareHkd?: number) =>
    planOnNetwork({
      stops,
      routes: [
        createRoute('1', ['A', 'B'], { fareHkd: 6.7 }),
        createRoute('2', ['B', 'C'], { fareHkd: secondFareHkd }),
      ],
    });

  /** Alights at B and boards at `boardId`. `walkFareHkd` is the through fare between the two. */
  function planTwoTrains(boardId: string, walkFareHkd?: number) {
    const mtr = { mode: 'rail', fareNetwork: 'mtr' } as const;
    const spec: TimetableSpec = {
      stops: createStops({ A: 0, B: 3000, [boardId]: 3200, C: 6000 }, { mode: 'rail' }),
      routes: [createRoute('1', ['A', 'B'], {}, mtr), createRoute('2', [boardId, 'C'], {}, mtr)],
      transfers: boardId === 'B' ? [] : [['B', boardId, 240]],
      throughFares: [
        ['A', 'B', 5],
        [boardId, 'C', 7],
        ['A', 'C', 10.6],
      ],
    };
    if (walkFareHkd !== undefined) spec.throughFares?.push(['B', boardId, walkFareHkd]);
    return planOnNetwork(spec);
  }

  test('adds the fares of separate rides', async () => {
    const [first] = await planTwoBuses(4.6);
    expect(first.fareHkd).toBe(11.3);
  });

  test('has no total when one fare is unknown', async () => {
    const [first] = await planTwoBuses(undefined);
    expect(getRideLegs(first).map((leg) => leg.fareHkd)).toEqual([6.7, null]);
    expect(first.fareHkd).toBeNull();
  });

  test('charges one through fare for two MTR lines', async () => {
    const [first] = await planTwoTrains('B');
    expect(getRideLegs(first)).toMatchObject([
      { fareHkd: 10.6, isFareIncluded: false },
      { fareHkd: 0, isFareIncluded: true },
    ]);
  });

  test('keeps the through fare between linked stations', async () => {
    const [first] = await planTwoTrains('D', 0);
    expect(first.fareHkd).toBe(10.6);
  });

  test('keeps the through fare between linked stations in a feed that omits their 0', async () => {
    const [first] = await planTwoTrains('D');
    expect(first.fareHkd).toBe(10.6);
  });

  test('charges two fares after a walk between other stations', async () => {
    const [first] = await planTwoTrains('D', 4.9);
    expect(first.fareHkd).toBe(12);
  });

  test('a walk is free', async () => {
    const [walk] = await planOnNetwork({ stops }, { to: createCoordinate(100) });
    expect(walk.fareHkd).toBe(0);
  });
});

describe('last departure', () => {
  async function isLastDeparture(patterns: Partial<PatternSpec>[], time: string) {
    const route = { id: '1', patterns: patterns.map((spec) => ({ stops: ['A', 'C'], ...spec })) };
    const [first] = await planOnNetwork({ stops, routes: [route] }, { time });
    return getRideLegs(first)[0].isLastDeparture;
  }

  test("marks the day's last departure", async () => {
    expect(await isLastDeparture([{}], '22:55')).toBe(true);
  });

  test('marks a last departure after midnight', async () => {
    expect(await isLastDeparture([{ departures: ['06:00', '24:30'] }], '00:20')).toBe(true);
  });

  test('does not mark the end of the morning service', async () => {
    expect(await isLastDeparture([{ departures: ['09:00', '17:00'] }], '08:55')).toBe(false);
  });

  test('does not mark a departure that a variant follows', async () => {
    const patterns = [{ departures: ['18:00'] }, { departures: ['22:00'] }];
    expect(await isLastDeparture(patterns, '17:55')).toBe(false);
  });

  test('does not mark a night service that continues on the next date', async () => {
    expect(await isLastDeparture([{ departures: ['00:10', '23:50'] }], '23:45')).toBe(false);
  });
});
