import { suggestLocations } from '@/core/locations/suggestLocations';

import { buildTimetable, createCoordinate } from '../../support/buildTimetable';

function createLandmark(en: string, aliases: string[], eastM: number) {
  return {
    name: { en, zh: `地標${eastM}` },
    kind: 'landmark',
    aliases,
    ...createCoordinate(eastM),
  };
}

const timetable = buildTimetable({
  stops: [
    { id: 'Tai Po Tsai Village', ...createCoordinate(0) },
    { id: 'MTR-CEN', name: { en: 'Central', zh: '中環' }, mode: 'rail', ...createCoordinate(9000) },
  ],
  landmarks: [
    createLandmark('Razor Hill', ['Tai Po Tsai Shan'], 1000),
    createLandmark('LKF Tower', [], 9100),
    createLandmark('Lan Kwai Fong', ['LKF'], 9200),
    createLandmark('Peak Tower', [], 11_000),
    { ...createLandmark('Soho', [], 9300), kind: 'district' },
    { ...createLandmark('Mid-Levels', [], 11_500), kind: 'district' },
  ],
});

const listLabels = (searchText: string) =>
  suggestLocations(timetable, searchText).map(({ centre }) => centre.label.en);

it('ranks a shown name above a part of an alias', () => {
  expect(listLabels('tai po tsai')).toEqual(['Tai Po Tsai Village', 'Razor Hill']);
});

it('ranks a whole alias above a part of a name', () => {
  expect(listLabels('lkf')).toEqual(['Lan Kwai Fong', 'LKF Tower']);
});

it.each([
  ['lan kwai fong', 'Central'],
  ['peak tower', 'Mid-Levels'],
  ['razor hill', undefined],
  ['central', undefined],
])('gives "%s" the area %s', (searchText, expected) => {
  expect(suggestLocations(timetable, searchText)[0].context?.en).toBe(expected);
});

it('ranks a whole name first among hundreds that start with it', () => {
  const streets = Array.from({ length: 300 }, (_, index) =>
    createLandmark(`Tai O ${index} Street`, [], index),
  );
  const landmarks = [...streets, createLandmark('Tai O', [], 5000)];

  const [first] = suggestLocations(buildTimetable({ stops: [], landmarks }), 'tai o');

  expect(first.centre.label.en).toBe('Tai O');
});
