import { DAY_MASKS } from '@/core/timetable/schedule';
import { getRouteStatus } from '@/core/timetable/serviceStatus';

import {
  buildTimetable,
  getTimeMs,
  createCoordinate,
  type WindowSpec,
} from '../../support/buildTimetable';

const DAY_ROUTE = { first: '05:35', last: '23:35', headwayMin: 10 };
const NIGHT_ROUTE = { first: '00:20', last: '04:50', headwayMin: 30 };
const WEEKDAY_PEAK = {
  first: '07:20',
  last: '07:50',
  headwayMin: 30,
  dayMask: DAY_MASKS.mondayToFriday,
};

function getStatus(window: WindowSpec, nowMs: number) {
  const timetable = buildTimetable({
    stops: [
      { id: 'A', ...createCoordinate(0) },
      { id: 'B', ...createCoordinate(9000) },
    ],
    routes: [
      { id: '1', patterns: [{ stops: ['A', 'B'], offsetsMin: [0, 40], windows: [window] }] },
    ],
    holidays: ['2027-02-08', '2027-02-09'],
  });
  return getRouteStatus(timetable, timetable.routes[0], nowMs);
}

it('is running between the first and last departure', () => {
  expect(getStatus(DAY_ROUTE, getTimeMs('12:00'))).toEqual({ kind: 'running' });
});

it('is running while the last vehicle is on its way', () => {
  expect(getStatus(DAY_ROUTE, getTimeMs('23:59'))).toEqual({ kind: 'running' });
});

it('has ended after the last vehicle arrives, and gives the first departure', () => {
  expect(getStatus(DAY_ROUTE, getTimeMs('00:30'))).toEqual({
    kind: 'ended',
    nextDepartureMs: getTimeMs('05:35'),
  });
});

it('says at noon that a night route starts later', () => {
  expect(getStatus(NIGHT_ROUTE, getTimeMs('12:00'))).toEqual({
    kind: 'startsLater',
    nextDepartureMs: getTimeMs('00:20', '2027-01-14'),
  });
});

it('says in the first hours of Monday that a weekday route starts later', () => {
  expect(getStatus(WEEKDAY_PEAK, getTimeMs('02:00', '2027-01-18')).kind).toBe('startsLater');
});

it('is not running on a holiday, and gives the next working day', () => {
  expect(getStatus(WEEKDAY_PEAK, getTimeMs('07:00', '2027-02-08'))).toEqual({
    kind: 'notRunningToday',
    nextDepartureMs: getTimeMs('07:20', '2027-02-10'),
  });
});

it('has no next departure when a holiday route is weeks away', () => {
  expect(getStatus({ ...DAY_ROUTE, dayMask: DAY_MASKS.holiday }, getTimeMs('12:00'))).toEqual({
    kind: 'notRunningToday',
    nextDepartureMs: null,
  });
});
