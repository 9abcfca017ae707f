import { searchTimetable, type SearchRequest } from '@/core/search/searchTimetable';

import {
  buildTimetable,
  createCoordinate,
  type RouteSpec,
  type StopSpec,
} from '../../support/buildTimetable';

const characterFolding = {
  銅: '铜',
  鑼: '锣',
  灣: '湾',
  茘: '荔',
  峯: '峰',
  臺: '台',
  滙: '匯',
  恆: '恒',
  邨: '村',
};

function createStop(en: string, zh = en, spec: Partial<StopSpec> = {}): StopSpec {
  return { id: en, name: { en, zh }, ...createCoordinate(0), ...spec };
}

function runSearch(
  stops: StopSpec[],
  searchText: string,
  request: Partial<SearchRequest> = {},
  routes: RouteSpec[] = [],
) {
  const timetable = buildTimetable({ stops, routes, characterFolding });
  return searchTimetable(timetable, { mode: 'stopName', searchText, ...request });
}

const findIds = (...parameters: Parameters<typeof runSearch>) =>
  runSearch(...parameters).stops.map(({ id }) => id);
const createMany = (count: number, zh: string) =>
  Array.from({ length: count }, (_, index) => createStop(`A ${index}`, zh));

describe('stop name search', () => {
  it.each(['铜锣湾', '銅鑼灣', 'causeway  bay', 'WAY B'])(
    'finds Causeway Bay by "%s"',
    (searchText) => {
      expect(
        findIds([createStop('Causeway Bay', '銅鑼灣'), createStop('Central')], searchText),
      ).toEqual(['Causeway Bay']);
    },
  );

  it('finds a station that the source spells with a variant character', () => {
    expect(findIds([createStop('Lai Chi Kok', '茘枝角')], '荔枝角')).toEqual(['Lai Chi Kok']);
  });

  it('finds a full-width digit by its ASCII form', () => {
    expect(findIds([createStop('Tower 6', '近中港城第６座')], '中港城第6座')).toEqual(['Tower 6']);
  });

  it.each([
    ['峰', '峯'],
    ['台', '臺'],
    ['匯', '滙'],
    ['恒', '恆'],
    ['村', '邨'],
  ])('ranks %s as typed above %s', (typed, variant) => {
    const stops = [createStop('A variant', `${variant}口`), createStop('B as typed', `${typed}口`)];
    expect(findIds(stops, typed)).toEqual(['B as typed', 'A variant']);
  });

  it('keeps room for variant spellings when the typed one fills the list', () => {
    const stops = [createStop('A', '彩虹邨'), ...createMany(150, '新村口')];
    const routes = [{ id: '1', patterns: [{ stops: ['A 0', 'A 1'] }] }];
    expect(findIds(stops, '村', {}, routes).at(-1)).toBe('A');
  });

  it.each([
    ['%', '100% Road'],
    ['_', 'Pier_1'],
    ["'", "Queen's Road"],
    ['’', "Queen's Road"],
  ])('matches "%s" as text', (searchText, id) => {
    const stops = ['100% Road', 'Pier_1', "Queen's Road", 'Other'].map((name) => createStop(name));
    expect(findIds(stops, searchText)).toEqual([id]);
  });

  it('lists an exact name first, then the others in numeric-aware order', () => {
    const stops = ['Central Pier 10', 'Central Pier 2', 'Pier'].map((name) => createStop(name));
    expect(findIds(stops, 'pier')).toEqual(['Pier', 'Central Pier 2', 'Central Pier 10']);
  });

  it.each(['mong kok', 'mong'])('ranks the station above bus stops for "%s"', (searchText) => {
    const stops = [
      createStop('Argyle Street, Mong Kok'),
      createStop('Mong Kok'),
      createStop('Mong Kok', '旺角', { id: 'station', mode: 'rail' }),
    ];
    expect(findIds(stops, searchText)[0]).toBe('station');
  });

  it('finds an exact name that sorts after more than 100 partial matches', () => {
    expect(findIds([...createMany(150, '西灣河'), createStop('Z', '西灣')], '西灣')[0]).toBe('Z');
  });

  it('returns at most 100 stops and routes together', () => {
    const routes = [{ id: '1', patterns: [{ stops: ['A 0', 'A 1'] }] }];
    const results = runSearch(createMany(150, '大埔'), '大埔', {}, routes);
    expect([results.stops.length, results.routes.length]).toEqual([99, 1]);
  });

  it('keeps only the stops of the chosen company', () => {
    const stops = ['Park East', 'Park West', 'End'].map((name) => createStop(name));
    const routes = [
      { id: '1', agencyIds: ['KMB'], patterns: [{ stops: ['Park East', 'End'] }] },
      { id: '2', agencyIds: ['CTB'], patterns: [{ stops: ['Park West', 'End'] }] },
    ];
    expect(findIds(stops, 'park', { agencyIds: ['CTB'] }, routes)).toEqual(['Park West']);
  });

  it('finds nothing for blank text', () => {
    expect(runSearch([createStop('Mong Kok')], '  ')).toEqual({ routes: [], stops: [] });
  });
});

describe('stop number search', () => {
  const stops = [createStop('La Salle Road', '喇沙利道', { codes: ['KC738', '001234'] })];

  it.each(['kc738', ' KC738 ', 'ｋｃ７３８', '001234'])('finds the stop by "%s"', (searchText) => {
    expect(findIds(stops, searchText, { mode: 'stopNumber' })).toEqual(['La Salle Road']);
  });

  it('does not match part of a code', () => {
    expect(findIds(stops, 'KC73', { mode: 'stopNumber' })).toEqual([]);
  });
});
