import { searchTimetable, type SearchMode } from '@/core/search/searchTimetable';
import { findNearbyStops } from '@/core/timetable/nearby';
import { getPatternChoices } from '@/core/timetable/routeDetail';
import { getRouteStatus } from '@/core/timetable/serviceStatus';
import type { Timetable } from '@/core/timetable/types';

import { getFeedPath } from '../../bench/harness';
import { openFeedFile } from '../../tools/openFeedFile';
import { getTimeMs } from '../support/buildTimetable';

let timetable: Timetable;

beforeAll(async () => {
  timetable = await openFeedFile(getFeedPath());
});

const runSearch = (mode: SearchMode, searchText: string, agencyIds?: string[]) =>
  searchTimetable(timetable, { mode, searchText, agencyIds });
const findRoutes = (searchText: string, agencyIds?: string[]) =>
  runSearch('routeNumber', searchText, agencyIds).routes;
const findStops = (searchText: string) => runSearch('stopName', searchText).stops;

describe('route number', () => {
  it('lists the five routes numbered 1 first, told apart by operator and region', () => {
    const routes = findRoutes('1').slice(0, 5);
    expect(
      routes
        .map((route) => [route.shortName, ...route.agencyIds, route.region ?? ''].join(' ').trim())
        .sort(),
    ).toEqual(['1 CTB', '1 GMB HKI', '1 GMB NT', '1 KMB', '1 NLB']);
  });

  it('lists 1A and 1M before 10', () => {
    const numbers = [...new Set(findRoutes('1').map(({ shortName }) => shortName))];
    expect(numbers.filter((number) => ['1A', '1M', '10'].includes(number))).toEqual([
      '1A',
      '1M',
      '10',
    ]);
  });

  it('lists an exact match first for every route number', () => {
    const numbers = timetable.routes.map(({ shortName }) => shortName).filter(Boolean);
    expect(numbers.filter((number) => findRoutes(number)[0].shortName !== number)).toEqual([]);
  });

  it.each(['１ａ', ' 1a '])('reads "%s" as 1A', (searchText) => {
    expect(findRoutes(searchText).map(({ id }) => id)).toEqual(
      findRoutes('1A').map(({ id }) => id),
    );
  });

  it.each(['KMB', 'CTB'])('lists the joint route 101 once under %s', (agencyId) => {
    const routes = findRoutes('101', [agencyId]).filter(({ shortName }) => shortName === '101');
    expect(routes.map(({ agencyIds }) => agencyIds)).toEqual([['KMB', 'CTB']]);
  });

  it('lists 87D once, with labelled special departures', () => {
    const [route, ...others] = findRoutes('87D');
    const labels = getPatternChoices(route, 1).map(({ label }) => label !== null);
    expect([others.length, ...labels.slice(0, 2)]).toEqual([0, false, true]);
  });

  it('finds N21 at noon, not running', () => {
    expect(getRouteStatus(timetable, findRoutes('N21')[0], getTimeMs('12:00')).kind).toBe(
      'startsLater',
    );
  });
});

describe('name', () => {
  it.each([
    ['铜锣湾', 'MTR-CAB'],
    ['銅鑼灣', 'MTR-CAB'],
    ['causeway  bay', 'MTR-CAB'],
    ['荔枝角', 'MTR-LCK'],
    ['中港城第6座', '20000446'],
  ])('ranks for "%s" the stop %s first', (searchText, stopId) => {
    expect(findStops(searchText)[0].id).toBe(stopId);
  });

  it.each([
    ['峰', '峯'],
    ['台', '臺'],
    ['匯', '滙'],
    ['恒', '恆'],
    ['村', '邨'],
  ])('lists %s first, and also %s', (typed, variant) => {
    const names = findStops(typed).map(({ name }) => name.zh);
    expect(names[0]).toContain(typed);
    expect(names.some((name) => name.includes(variant) && !name.includes(typed))).toBe(true);
  });

  it.each(['%', '_'])('finds no name with "%s"', (searchText) => {
    expect(findStops(searchText)).toEqual([]);
  });

  it('matches an apostrophe as text', () => {
    const matches = findStops("'").map(
      ({ name }) => name.en.includes("'") || name.zh.includes("'"),
    );
    expect(new Set(matches)).toEqual(new Set([true]));
  });

  it.each(['tram', '電車'])('lists the tram routes first for "%s"', (searchText) => {
    const tramRoutes = timetable.routes.filter(({ agencyIds }) => agencyIds[0] === 'TRAM');
    expect(
      runSearch('stopName', searchText)
        .routes.slice(0, 6)
        .map(({ id }) => id),
    ).toEqual(tramRoutes.map(({ id }) => id));
  });

  it.each(['star ferry', '天星'])('lists the Star Ferry routes first for "%s"', (searchText) => {
    expect(
      runSearch('stopName', searchText)
        .routes.slice(0, 2)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(['7030', '7031']);
  });

  it('finds every 20th stop by its own name in both languages', () => {
    const stops = timetable.stops.filter(({ index }) => index % 20 === 0);
    const missed = stops.filter((stop) =>
      Object.values(stop.name).some((name) => !findStops(name).includes(stop)),
    );
    expect(missed.map(({ name }) => name)).toEqual([]);
  });
});

it('finds La Salle Road by the stop number kc738', () => {
  expect(runSearch('stopNumber', 'kc738').stops.map(({ name }) => name.en)).toEqual([
    expect.stringContaining('La Salle Road'),
  ]);
});

it('lists the many stops of Mong Kok in order of distance', () => {
  const distances = findNearbyStops(timetable, { lat: 22.3193, lon: 114.1694 }).stops.map(
    ({ distanceM }) => distanceM,
  );
  expect(distances.length).toBeGreaterThan(90);
  expect(distances).toEqual([...distances].sort((left, right) => left - right));
});
