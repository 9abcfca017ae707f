import { parseDayNumber } from '../../../src/core/time';
import { getPatternFareHkd } from '../../../src/core/timetable/fares';
import { getStopVisits } from '../../../src/core/timetable/patterns';
import { DAY_MASKS, getPatternDepartures } from '../../../src/core/timetable/schedule';
import { getPatternPolyline } from '../../../src/core/timetable/shapes';
import { findStopsWithin } from '../../../src/core/timetable/stopsWithin';
import { buildTimetable, createCoordinate, type PatternSpec } from '../../support/buildTimetable';

const stops = [
  { id: 'A', lat: 22.3, lon: 114.1 },
  { id: 'B', lat: 22.31, lon: 114.11 },
  { id: 'C', lat: 22.32, lon: 114.12 },
  { id: 'D', lat: 22.33, lon: 114.13 },
];

function buildPattern(spec: Partial<PatternSpec>) {
  const routes = [{ id: '1', patterns: [{ stops: ['A', 'B', 'C', 'D'], ...spec }] }];
  const timetable = buildTimetable({ stops, routes, holidays: ['2027-02-08'] });
  return [timetable, timetable.patterns[0]] as const;
}

describe('getPatternDepartures', () => {
  const listMinutes = (windows: PatternSpec['windows'], date = '2027-01-13') =>
    getPatternDepartures(...buildPattern({ windows }), parseDayNumber(date)).map(
      (seconds) => seconds / 60,
    );

  test('includes the last departure of a window', () => {
    expect(listMinutes([{ first: '00:00', last: '00:20', headwayMin: 10 }])).toEqual([0, 10, 20]);
  });

  test('merges overlapping windows in order, without duplicates', () => {
    const windows = [
      { first: '00:00', last: '00:20', headwayMin: 10 },
      { first: '00:05', last: '00:20', headwayMin: 15 },
    ];
    expect(listMinutes(windows)).toEqual([0, 5, 10, 20]);
  });

  test.each([
    ['2027-02-15', [10]],
    ['2027-02-13', []],
    ['2027-02-08', [30]],
  ])('uses the windows of the day type on %s', (date, expected) => {
    const windows = [
      { first: '00:10', last: '00:10', headwayMin: 1, dayMask: DAY_MASKS.mondayToFriday },
      { first: '00:30', last: '00:30', headwayMin: 1, dayMask: DAY_MASKS.holiday },
    ];
    expect(listMinutes(windows, date)).toEqual(expected);
  });
});

describe('getPatternFareHkd', () => {
  test.each([
    [1, 2, 1.2],
    [1, 4, 1.4],
    [2, 3, 2.3],
    [3, 4, 3.4],
    [3, 3, null],
    [4, 5, null],
  ])('from seq %d to %d is %s', (fromSeq, toSeq, expected) => {
    const pattern = buildPattern({ fareHkd: (from, to) => from + to / 10 });
    expect(getPatternFareHkd(...pattern, fromSeq, toSeq)).toBe(expected);
  });

  test('is null for a pair that the table lacks', () => {
    expect(getPatternFareHkd(...buildPattern({ fareHkd: () => null }), 1, 2)).toBeNull();
  });

  test('is null for a pattern without fares', () => {
    expect(getPatternFareHkd(...buildPattern({}), 1, 2)).toBeNull();
  });
});

test('getPatternPolyline follows the shape between the given stops', () => {
  const bend = [
    { lat: 22.315, lon: 114.11 },
    { lat: 22.315, lon: 114.12 },
  ];
  expect(getPatternPolyline(...buildPattern({ hopShapes: { 2: bend, 3: bend } }), 2, 3)).toEqual([
    [22.31, 114.11],
    [22.315, 114.11],
    [22.315, 114.12],
    [22.32, 114.12],
  ]);
});

test('getStopVisits lists both calls of a loop at its terminus', () => {
  const [timetable] = buildPattern({ stops: ['A', 'B', 'A'] });
  expect(getStopVisits(timetable, timetable.stops[0])).toMatchObject([
    { seq: 1, canBoard: true, canAlight: false },
    { seq: 3, canBoard: false, canAlight: true },
  ]);
});

test('findStopsWithin returns the stops inside the circle, nearest first', () => {
  const timetable = buildTimetable({
    stops: [
      { id: 'east', ...createCoordinate(490, 0) },
      { id: 'south', ...createCoordinate(0, -300) },
      { id: 'corner', ...createCoordinate(400, 400) },
      { id: 'north', ...createCoordinate(0, 510) },
    ],
  });
  const ids = findStopsWithin(timetable, createCoordinate(0), 500).map(({ stop }) => stop.id);
  expect(ids).toEqual(['south', 'east']);
});
