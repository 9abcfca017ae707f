import fc from 'fast-check';

import { DAY_MASKS } from '@/core/timetable/schedule';
import { groupIntoPeriods } from '@/core/timetable/servicePeriods';
import {
  findCurrentHeadway,
  getDaySchedules,
  getServiceTime,
} from '@/core/timetable/weeklySchedule';

import {
  buildTimetable,
  getTimeMs,
  createCoordinate,
  type WindowSpec,
} from '../../support/buildTimetable';

const HOUR = 3600;
const FRIDAY = 0b1_0000;

function buildPattern(...windows: WindowSpec[]) {
  const timetable = buildTimetable({
    stops: [
      { id: 'A', ...createCoordinate(0) },
      { id: 'B', ...createCoordinate(1000) },
    ],
    routes: [{ id: '1', patterns: [{ stops: ['A', 'B'], windows }] }],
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
