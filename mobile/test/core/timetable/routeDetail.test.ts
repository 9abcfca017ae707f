import {
  findBoardingService,
  findNearestVisit,
  findOppositePattern,
  getBoardingFaresHkd,
  getPatternChoices,
} from '@/core/timetable/routeDetail';

import { buildTimetable, createCoordinate, type PatternSpec } from '../../support/buildTimetable';

function buildRoute(...patterns: PatternSpec[]) {
  const stops = ['A', 'B', 'C'].map((id, index) => ({ id, ...createCoordinate(index * 1000) }));
  const timetable = buildTimetable({ stops, routes: [{ id: '1', patterns }] });
  return { timetable, route: timetable.routes[0], pattern: timetable.patterns[0] };
}

it('has no opposite direction on a circular route', () => {
  const { route, pattern } = buildRoute({ stops: ['A', 'B', 'A'] });
  expect(findOppositePattern(route, pattern)).toBeUndefined();
});

it('offers special departures as choices, but not short workings', () => {
  const { route } = buildRoute(
    { stops: ['A', 'B', 'C'] },
    { stops: ['A', 'C'], kind: 'variant' },
    { stops: ['B', 'C'], kind: 'shortWorking' },
  );
  expect(getPatternChoices(route, 1).map(({ kind }) => kind)).toEqual(['main', 'variant']);
});

it('skips the terminus when finding the nearest stop to board at', () => {
  const { timetable, pattern } = buildRoute({ stops: ['A', 'B', 'C'] });
  expect(findNearestVisit(timetable, pattern, createCoordinate(2000))?.stop.id).toBe('B');
});

it.each([
  ['the pinned stop', 'B', createCoordinate(0), 'B'],
  ['the nearest stop without a pinned one', null, createCoordinate(0), 'A'],
  ['the nearest stop when the pinned one has left the feed', 'gone', createCoordinate(0), 'A'],
  ['nothing without a pinned stop or a position', null, null, undefined],
])('boards at %s', (_, stopId, position, expected) => {
  const { timetable, pattern } = buildRoute({ stops: ['A', 'B', 'C'] });
  expect(findBoardingService(timetable, pattern, stopId, position)?.stop.id).toBe(expected);
});

it('gives the section fare from each stop', () => {
  const { timetable, pattern } = buildRoute({
    stops: ['A', 'B', 'C'],
    fareHkd: (fromSeq) => (fromSeq === 1 ? 6.7 : 4.2),
  });
  expect(getBoardingFaresHkd(timetable, pattern)).toEqual([6.7, 4.2, null]);
});

it('gives an unknown fare as null, not as free', () => {
  const { timetable, pattern } = buildRoute({ stops: ['A', 'B'] });
  expect(getBoardingFaresHkd(timetable, pattern)).toEqual([null, null]);
});
