import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { formatIsoTime } from '@/core/time';
import { getPatternStops } from '@/core/timetable/patterns';
import { findOppositePattern, getBoardingFaresHkd } from '@/core/timetable/routeDetail';
import { getRouteStatus } from '@/core/timetable/serviceStatus';
import { getNextDepartures } from '@/core/timetable/stopServices';
import type { Timetable } from '@/core/timetable/types';
import { getDaySchedules } from '@/core/timetable/weeklySchedule';

import { getFeedPath } from '../../bench/harness';
import { openFeedFile } from '../../tools/openFeedFile';
import { getTimeMs } from '../support/buildTimetable';

const FEED_PATH = path.resolve(getFeedPath());

let timetable: Timetable;

beforeAll(async () => {
  timetable = await openFeedFile(FEED_PATH);
});

const getRoute = (routeId: string) => timetable.routesById.get(routeId)!;

function listDepartures(routeId: string, stopId: string, nowMs: number) {
  return getNextDepartures(timetable, timetable.stopsById.get(stopId)!, nowMs).filter(
    ({ visit }) => visit.pattern.routeIndex === getRoute(routeId).index,
  );
}

const listTimes = (...parameters: Parameters<typeof listDepartures>) =>
  listDepartures(...parameters).map(({ departureMs }) => formatIsoTime(departureMs).slice(5, 16));

it('includes the last KMB 1 at 23:40', () => {
  expect(listTimes('1001', '4001', getTimeMs('23:30'))).toContain('01-13T23:40');
});

it("includes the 00:35 KMB 6 of Wednesday's service day on Thursday", () => {
  expect(listTimes('1253', '4025', getTimeMs('00:20', '2027-01-14'))).toContain('01-14T00:35');
});

it('lists N21 at 01:30, 02:00 and 02:30', () => {
  expect(listTimes('1695', '4025', getTimeMs('01:20'))).toEqual([
    '01-13T01:30',
    '01-13T02:00',
    '01-13T02:30',
  ]);
});

it('has no 287P on a public holiday that the source does not list', () => {
  expect(listTimes('1000035', '13214', getTimeMs('07:00', '2027-02-08'))).toEqual([]);
});

it('has the 07:20 287P on the Monday after', () => {
  expect(listTimes('1000035', '13214', getTimeMs('07:00', '2027-02-15'))[0]).toBe('02-15T07:20');
});

describe('the circular KMB 10', () => {
  const getStops = () =>
    getPatternStops(timetable, getRoute('1002').patterns[0]).map(({ stop }) => stop.id);

  it('starts and ends at its terminus', () => {
    expect(getStops().at(-1)).toBe(getStops()[0]);
  });

  it('has no other direction', () => {
    expect(findOppositePattern(getRoute('1002'), getRoute('1002').patterns[0])).toBeUndefined();
  });

  it('does not offer its final arrival as a departure', () => {
    expect(
      listDepartures('1002', getStops()[0], getTimeMs('12:00')).map(({ visit }) => visit.seq),
    ).toEqual([1, 1, 1]);
  });
});

it('does not run minibus 2004091 all night', () => {
  expect(getRouteStatus(timetable, getRoute('2004091'), getTimeMs('02:30')).kind).toBe('ended');
});

it('charges $6.7 on KMB 1 from its first stop', () => {
  expect(getBoardingFaresHkd(timetable, getRoute('1001').patterns[0])[0]).toBe(6.7);
});

it('runs KMB 1 from 05:35 to 23:40 on weekdays', () => {
  expect(getDaySchedules(timetable, getRoute('1001').patterns[0], 'weekday')).toMatchObject([
    { firstSeconds: (5 * 60 + 35) * 60, lastSeconds: (23 * 60 + 40) * 60 },
  ]);
});

it.each(['Europe/London', 'America/Los_Angeles'])(
  'gives Hong Kong times on a device in %s',
  (timeZone) => {
    const request = { type: 'departures', stopId: '4001', departAt: '2027-01-13T23:30:00+08:00' };
    const reply = execFileSync(
      process.execPath,
      ['--import', 'tsx', path.join(__dirname, '../../tools/queryFeed.ts'), FEED_PATH],
      {
        input: JSON.stringify(request),
        env: { ...process.env, TZ: timeZone },
      },
    );
    expect(JSON.parse(String(reply)).arrivals).toContainEqual(
      expect.objectContaining({ routeId: '1001', etaAt: '2027-01-13T23:40:00+08:00' }),
    );
  },
);
