import {
  findRoutesByName,
  findRoutesByNumber,
  getNextRouteCharacters,
} from '@/core/search/routeSearch';
import type { Route } from '@/core/timetable/types';

import { buildTimetable, createCoordinate, type RouteSpec } from '../../support/buildTimetable';

const stops = [
  { id: 'Star Ferry Terminus', ...createCoordinate(0) },
  { id: 'B', ...createCoordinate(2000) },
];
const patterns = [{ stops: ['Star Ferry Terminus', 'B'] }];
const createRoute = (id: string, spec: Partial<RouteSpec> = {}): RouteSpec => ({
  id,
  patterns,
  ...spec,
});
const getIds = (routes: Route[]) => routes.map(({ id }) => id);

const timetable = buildTimetable({
  stops,
  routes: [
    ...['10', '1M', '1A', '1', '21', 'N21'].map((number) => createRoute(number)),
    createRoute('Citybus 1', { shortName: '1', agencyIds: ['CTB'] }),
    createRoute('101', { agencyIds: ['KMB', 'CTB'] }),
    createRoute('tram', {
      shortName: '',
      mode: 'tram',
      agencyIds: ['TRAM'],
      lineName: { en: 'Tram', zh: '電車' },
    }),
    createRoute('ferry', {
      shortName: '',
      mode: 'ferry',
      agencyIds: ['FERRY'],
      lineName: { en: 'Star Ferry', zh: '天星小輪' },
    }),
  ],
});

describe('findRoutesByNumber', () => {
  it('lists exact matches, then letters, then longer numbers', () => {
    expect(getIds(findRoutesByNumber(timetable, '1'))).toEqual([
      '1',
      'Citybus 1',
      '1A',
      '1M',
      '10',
      '101',
    ]);
  });

  it.each(['１ａ', ' 1a ', '1 a'])('reads "%s" as 1A', (searchText) => {
    expect(getIds(findRoutesByNumber(timetable, searchText))).toEqual(['1A']);
  });

  it('matches only the start of a number', () => {
    expect(getIds(findRoutesByNumber(timetable, '21'))).toEqual(['21']);
  });

  it.each(['%', '1%', '1_', '.'])('treats "%s" as text', (searchText) => {
    expect(findRoutesByNumber(timetable, searchText)).toEqual([]);
  });

  it.each([[['KMB']], [['CTB']], [['KMB', 'CTB']]])(
    'lists a joint route once under %j',
    (agencyIds) => {
      expect(getIds(findRoutesByNumber(timetable, '101', agencyIds))).toEqual(['101']);
    },
  );

  it('leaves out the routes of other companies', () => {
    expect(getIds(findRoutesByNumber(timetable, '1', ['CTB']))).toEqual(['Citybus 1', '101']);
  });

  it('lists a route with special departures once', () => {
    const variant = { ...patterns[0], kind: 'variant' as const };
    const routes = [createRoute('87D', { patterns: [...patterns, variant], variantIds: ['8240'] })];
    expect(findRoutesByNumber(buildTimetable({ stops, routes }), '87D')).toHaveLength(1);
  });

  it('keeps 1A within the limit of 100', () => {
    const numbers = ['1A', ...Array.from({ length: 150 }, (_, index) => `${1000 + index}`)];
    const routes = findRoutesByNumber(
      buildTimetable({ stops, routes: numbers.map((id) => createRoute(id)) }),
      '1',
    );
    expect([routes.length, routes[0].id]).toEqual([100, '1A']);
  });
});

describe('findRoutesByName', () => {
  it.each([
    ['tram', 'tram'],
    ['電車', 'tram'],
    ['天星', 'ferry'],
  ])('finds a route without a number by "%s"', (searchText, id) => {
    expect(getIds(findRoutesByName(timetable, searchText))).toEqual([id]);
  });

  it('ranks a line above the buses whose terminus shares its name', () => {
    expect(findRoutesByName(timetable, 'star ferry')[0].id).toBe('ferry');
  });
});

describe('getNextRouteCharacters', () => {
  it('offers only the characters that continue a route number', () => {
    expect(getNextRouteCharacters(timetable, '1')).toEqual(['0', 'A', 'M']);
  });

  it('offers the first characters for empty text', () => {
    expect(getNextRouteCharacters(timetable, '')).toEqual(['1', '2', 'N']);
  });

  it('follows the company filter', () => {
    expect(getNextRouteCharacters(timetable, '1', ['CTB'])).toEqual(['0']);
  });
});
