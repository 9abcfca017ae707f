import { listFrequentRoutes, updateEntry, type FrequentRoute } from '@/core/frequentRoutes';

import { buildTimetable, createCoordinate } from '../support/buildTimetable';

const NOW = '2027-01-13T09:41:00+08:00';
const numbers = Array.from({ length: 12 }, (_, index) => index + 1);
const timetable = buildTimetable({
  stops: [
    { id: 'A', ...createCoordinate(0) },
    { id: 'B', ...createCoordinate(1000) },
  ],
  routes: numbers.map((number) => ({
    id: `${number}`,
    variantIds: [`old ${number}`],
    patterns: [{ stops: ['A', 'B'] }],
  })),
});

function createEntry(routeId: string, changes: Partial<FrequentRoute> = {}): FrequentRoute {
  const name = { en: routeId, zh: routeId };
  return {
    routeId,
    direction: 1,
    pinned: false,
    useCount: 1,
    lastUsedAt: NOW,
    stopId: null,
    name,
    ...changes,
  };
}

const listIds = (entries: FrequentRoute[]) =>
  listFrequentRoutes(timetable, entries).map(({ entry }) => entry.routeId);
const countUse = (entries: FrequentRoute[]) =>
  updateEntry(timetable, entries, timetable.patterns[0], NOW, ({ useCount }) => ({
    useCount: useCount + 1,
  }));

it('lists pinned routes, then the ten most used', () => {
  const entries = numbers.map((number) =>
    createEntry(`${number}`, { useCount: number, pinned: number === 1 }),
  );
  expect(listIds(entries)).toEqual(['1', '12', '11', '10', '9', '8', '7', '6', '5', '4', '3']);
});

it('ranks equal counts by the latest use', () => {
  expect(
    listIds([createEntry('1', { lastUsedAt: '2027-01-01T00:00:00+08:00' }), createEntry('2')]),
  ).toEqual(['2', '1']);
});

it('keeps a route that has left the timetable, without a pattern', () => {
  expect(listFrequentRoutes(timetable, [createEntry('gone')])).toMatchObject([
    { pattern: undefined },
  ]);
});

it('continues the count of a route whose id has become a variant id', () => {
  expect(countUse([createEntry('old 1', { useCount: 4 })])).toMatchObject([{ useCount: 5 }]);
});

it('lists two saved routes once when the timetable has merged them', () => {
  expect(listIds([createEntry('1'), createEntry('old 1')])).toHaveLength(1);
});

it('makes room for a new route without dropping a pinned one', () => {
  const unpinned = Array.from({ length: 200 }, (_, index) =>
    createEntry(`other ${index}`, { useCount: 9 }),
  );
  const ids = countUse([createEntry('2', { pinned: true }), ...unpinned]).map(
    ({ routeId }) => routeId,
  );
  expect([ids[0], ids.at(-1), ids.length]).toEqual(['2', '1', 102]);
});

describe('an entry of direction 1 with a pinned stop', () => {
  const twoWayTimetable = buildTimetable({
    stops: ['A', 'B', 'C', 'D'].map((id, index) => ({ id, ...createCoordinate(index * 1000) })),
    routes: [
      {
        id: '1',
        patterns: [{ stops: ['A', 'B', 'C'] }, { direction: 2, stops: ['D', 'C', 'B', 'A'] }],
      },
    ],
  });

  it.each([
    ['only direction 2 serves', 2, 'D'],
    ['direction 1 ends at', 2, 'C'],
    ['both directions serve', 1, 'B'],
    ['has left the timetable', 1, 'gone'],
  ])('that %s is listed in direction %i', (_, direction, stopId) => {
    expect(listFrequentRoutes(twoWayTimetable, [createEntry('1', { stopId })])).toMatchObject([
      { pattern: { direction } },
    ]);
  });

  it('keeps the direction of that stop when the stop is unpinned', () => {
    const entries = [createEntry('1', { stopId: 'D' })];
    expect(
      updateEntry(twoWayTimetable, entries, twoWayTimetable.patterns[1], NOW, () => ({
        stopId: null,
      })),
    ).toMatchObject([{ direction: 2, stopId: null }]);
  });
});
