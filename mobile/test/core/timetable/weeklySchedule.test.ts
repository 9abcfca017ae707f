import fc from 'fast-check';

import { DAY_MASKS } from '@/core/timetable/schedule';
import { groupIntoPeriods } from '@/core/timetable/servicePeriods';
import {
  findCurrentHeadway,
  getDaySchedules,
  getServiceTime,
  getShortWorkings,
} from '@/core/timetable/weeklySchedule';

import {
  buildTimetable,
  getTimeMs,
  createCoordinate,
  type PatternSpec,
  type WindowSpec,
} from '../../support/buildTimetable';

const HOUR = 3600;
const FRIDAY = 0b1_0000;

function buildPattern(...windows: WindowSpec[]) {
  return buildMainPattern({ windows });
}

/** The timetable of one route from A to B, and the route's first pattern. */
function buildMainPattern(...patterns: Omit<PatternSpec, 'stops'>[]) {
  const timetable = buildTimetable({
    stops: [
      { id: 'A', ...createCoordinate(0) },
      { id: 'B', ...createCoordinate(1000) },
    ],
    routes: [{ id: '1', patterns: patterns.map((pattern) => ({ stops: ['A', 'B'], ...pattern })) }],
    holidays: ['2027-02-08'],
  });
  return [timetable, timetable.patterns[0]] as const;
}

const groupMinutes = (...minutes: number[]) =>
  groupIntoPeriods(
    minutes.map((minute) => minute * 60),
    'bus',
  );

describe('groupIntoPeriods', () => {
  it('joins similar headways into a range', () => {
    expect(groupMinutes(0, 8, 16, 26, 36)).toMatchObject([
      { headway: { minMinutes: 8, maxMinutes: 10 } },
    ]);
  });

  it('starts a new period where the headway changes', () => {
    const periods = groupMinutes(0, 20, 40, 60, 68, 76, 84);
    expect(periods.map(({ headway }) => headway?.maxMinutes)).toEqual([20, 8]);
  });

  it('lists hourly departures one by one', () => {
    expect(groupMinutes(0, 60, 120, 180)).toEqual([
      { departures: [0, HOUR, 2 * HOUR, 3 * HOUR], headway: null },
    ]);
  });

  it('lists half-hourly ferries one by one', () => {
    expect(groupIntoPeriods([0, 1800, 3600, 5400], 'ferry')).toMatchObject([{ headway: null }]);
  });

  it('loses no departure', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 45 })), (gaps) => {
        let seconds = 0;
        const departures = gaps.map((gap) => (seconds += gap * 60));
        const grouped = groupIntoPeriods(departures, 'bus').flatMap((period) => period.departures);
        expect([...new Set(grouped)]).toEqual(departures);
      }),
    );
  });
});

describe('getDaySchedules', () => {
  const weekdays = {
    first: '06:00',
    last: '23:00',
    headwayMin: 10,
    dayMask: DAY_MASKS.mondayToFriday,
  };

  it('gives the first and last departure', () => {
    expect(getDaySchedules(...buildPattern(weekdays), 'weekday')).toMatchObject([
      { firstSeconds: 6 * HOUR, lastSeconds: 23 * HOUR },
    ]);
  });

  it('is empty for days without service', () => {
    expect(getDaySchedules(...buildPattern(weekdays), 'saturday')).toEqual([]);
  });

  it('separates a weekday that differs', () => {
    const lateFriday = { first: '24:00', last: '24:00', headwayMin: 1, dayMask: FRIDAY };
    const schedules = getDaySchedules(...buildPattern(weekdays, lateFriday), 'weekday');
    expect(schedules.map(({ dayMask }) => dayMask)).toEqual([0b1111, FRIDAY]);
  });
});

describe('departures in the early hours', () => {
  const getSchedule = (...departures: string[]) =>
    getDaySchedules(...buildMainPattern({ departures }), 'saturday')[0];

  it("are not the day's first", () => {
    expect(getSchedule('02:30', '06:30', '24:30').firstSeconds).toBe(6.5 * HOUR);
  });

  it('form a period of their own', () => {
    const { periods } = getSchedule('03:00', '05:00', '23:30');
    expect(periods.map(({ departures }) => departures)).toEqual([
      [3 * HOUR, 5 * HOUR],
      [23.5 * HOUR],
    ]);
  });

  it('are the first of a night service', () => {
    expect(getSchedule('01:30', '05:30').firstSeconds).toBe(1.5 * HOUR);
  });

  it('are the first of a service that runs around the clock', () => {
    const pattern = buildPattern({ first: '00:00', last: '23:00', headwayMin: 60 });
    expect(getDaySchedules(...pattern, 'saturday')[0].firstSeconds).toBe(0);
  });
});

describe('getShortWorkings', () => {
  const kind = 'shortWorking';

  it('gives the first and last departure of each, earliest first', () => {
    const pattern = buildMainPattern(
      {},
      { kind, departures: ['23:30', '24:00'] },
      { kind, departures: ['05:30'] },
    );
    expect(getShortWorkings(...pattern, 'weekday')).toMatchObject([
      { firstSeconds: 5.5 * HOUR, lastSeconds: 5.5 * HOUR },
      { firstSeconds: 23.5 * HOUR, lastSeconds: 24 * HOUR },
    ]);
  });

  it('omits those of other days', () => {
    const windows = [{ first: '07:00', last: '09:00', headwayMin: 10, dayMask: FRIDAY }];
    expect(getShortWorkings(...buildMainPattern({}, { kind, windows }), 'sunday')).toEqual([]);
  });

  it('omits those of the other direction', () => {
    const pattern = buildMainPattern({}, { direction: 2 }, { kind, direction: 2 });
    expect(getShortWorkings(...pattern, 'weekday')).toEqual([]);
  });
});

describe('the current time', () => {
  const daily = { first: '06:00', last: '24:30', headwayMin: 15 };

  it('counts a holiday with Sundays', () => {
    expect(getServiceTime(...buildPattern(daily), getTimeMs('10:00', '2027-02-08')).dayType).toBe(
      'sunday',
    );
  });

  it("belongs to Friday until Friday's last departure, after midnight", () => {
    expect(getServiceTime(...buildPattern(daily), getTimeMs('00:15', '2027-01-16')).dayType).toBe(
      'weekday',
    );
  });

  it('has the headway of its period', () => {
    expect(findCurrentHeadway(...buildPattern(daily), getTimeMs('10:00'))).toEqual({
      minMinutes: 15,
      maxMinutes: 15,
    });
  });

  it('has no headway before the first departure', () => {
    expect(findCurrentHeadway(...buildPattern(daily), getTimeMs('05:00'))).toBeNull();
  });
});
