import { formatIsoTime } from '@/core/time';
import { DAY_MASKS } from '@/core/timetable/schedule';
import {
  getNextDepartures,
  getPatternServices,
  getStopServices,
} from '@/core/timetable/stopServices';

import {
  buildTimetable,
  getTimeMs,
  createCoordinate,
  type PatternSpec,
} from '../../support/buildTimetable';

const stops = ['A', 'B', 'C'].map((id, index) => ({ id, ...createCoordinate(index * 1000) }));
const buildRoute = (...patterns: PatternSpec[]) =>
  buildTimetable({
    stops,
    routes: [{ id: '1', patterns }],
    holidays: ['2027-02-08', '2027-02-09'],
  });

function listTimes(timetable: ReturnType<typeof buildRoute>, stopId: string, nowMs: number) {
  return getNextDepartures(timetable, timetable.stopsById.get(stopId)!, nowMs).map(
    ({ departureMs }) => formatIsoTime(departureMs).slice(5, 16),
  );
}

describe('getNextDepartures', () => {
  it('includes the last departure of a frequency window', () => {
    const timetable = buildRoute({
      stops: ['A', 'B'],
      windows: [{ first: '21:35', last: '23:40', headwayMin: 25 }],
    });
    expect(listTimes(timetable, 'A', getTimeMs('23:30'))[0]).toBe('01-13T23:40');
  });

  it('includes a departure of the previous service day', () => {
    const wednesday = 0b100;
    const timetable = buildRoute({
      stops: ['A', 'B'],
      windows: [{ first: '24:35', last: '24:35', headwayMin: 1, dayMask: wednesday }],
    });
    expect(listTimes(timetable, 'A', getTimeMs('00:20', '2027-01-14'))).toEqual(['01-14T00:35']);
  });

  it('lists the next three of a night route', () => {
    const timetable = buildRoute({
      stops: ['A', 'B'],
      windows: [{ first: '00:30', last: '04:30', headwayMin: 30 }],
    });
    expect(listTimes(timetable, 'A', getTimeMs('01:20'))).toEqual([
      '01-13T01:30',
      '01-13T02:00',
      '01-13T02:30',
    ]);
  });

  it('merges both encodings of night departures in order', () => {
    const timetable = buildRoute({
      stops: ['A', 'B'],
      departures: ['00:10', '24:20', '24:40', '25:00'],
    });
    expect(listTimes(timetable, 'A', getTimeMs('23:50'))).toEqual([
      '01-14T00:10',
      '01-14T00:20',
      '01-14T00:40',
    ]);
  });

  it.each([
    ['2027-02-08', undefined],
    ['2027-02-15', '02-15T07:20'],
  ])('runs a weekday route on Monday %s only if that is no holiday', (date, expected) => {
    const timetable = buildRoute({
      stops: ['A', 'B'],
      windows: [
        { first: '07:20', last: '07:20', headwayMin: 1, dayMask: DAY_MASKS.mondayToFriday },
      ],
    });
    expect(listTimes(timetable, 'A', getTimeMs('07:00', date)).at(0)).toBe(expected);
  });

  it('adds the run time to an intermediate stop', () => {
    const timetable = buildRoute({ stops: ['A', 'B', 'C'], departures: ['10:00'] });
    expect(listTimes(timetable, 'B', getTimeMs('10:03'))).toEqual(['01-13T10:05']);
  });

  it('does not offer the final arrival of a circular route', () => {
    const timetable = buildRoute({ stops: ['A', 'B', 'A'], departures: ['10:00'] });
    expect(listTimes(timetable, 'A', getTimeMs('09:00'))).toEqual(['01-13T10:00']);
  });

  it('merges special departures into their direction', () => {
    const timetable = buildRoute(
      { stops: ['A', 'B', 'C'], departures: ['10:00', '10:20', '10:40'] },
      { stops: ['A', 'C'], kind: 'variant', departures: ['10:10'] },
    );
    expect(listTimes(timetable, 'A', getTimeMs('09:55'))).toEqual([
      '01-13T10:00',
      '01-13T10:10',
      '01-13T10:20',
    ]);
  });
});

describe('getStopServices', () => {
  it('lists a route that only sets down, without departures', () => {
    const timetable = buildRoute({ stops: ['A', 'B', 'C'], noBoardingSeqs: [2] });
    expect(getStopServices(timetable, timetable.stopsById.get('B')!)).toMatchObject([
      { visits: [] },
    ]);
  });

  it('lists only the departing direction at a terminus', () => {
    const timetable = buildRoute({ stops: ['A', 'B'] }, { stops: ['B', 'A'], direction: 2 });
    expect(getStopServices(timetable, timetable.stopsById.get('B')!)).toMatchObject([
      { pattern: { direction: 2 } },
    ]);
  });
});

describe('getPatternServices', () => {
  it('keeps the two calls of a loop at one stop apart', () => {
    const timetable = buildRoute({ stops: ['A', 'B', 'C', 'B', 'A'] });
    const loopSeqs = getPatternServices(timetable, timetable.patterns[0]).map(
      ({ loopSeq }) => loopSeq,
    );
    expect(loopSeqs).toEqual([undefined, 2, undefined, 4, undefined]);
  });

  it('gives a special departure only its own times', () => {
    const timetable = buildRoute(
      { stops: ['A', 'B', 'C'] },
      { stops: ['A', 'C'], kind: 'variant' },
    );
    expect(getPatternServices(timetable, timetable.patterns[1])[0].visits).toMatchObject([
      { pattern: { kind: 'variant' } },
    ]);
  });
});
