import { spawnSync } from 'node:child_process';
import path from 'node:path';

import type { Timetable } from '../../../src/core/timetable/types';
import { answerRequest } from '../../../tools/answerRequest';
import { openFeedFile } from '../../../tools/openFeedFile';
import { SAMPLE_FEED_PATH } from '../../support/sampleFeed';

const NOON = '2027-01-13T12:00:00+08:00';
const ENDPOINTS = { fromLat: 22.2975, fromLon: 114.1722, toLat: 22.282, toLon: 114.1582 };

let timetable: Timetable;
beforeAll(async () => {
  timetable = await openFeedFile(SAMPLE_FEED_PATH);
});

const sendRequest = (request: unknown) => answerRequest(timetable, JSON.stringify(request));
const createContainsMatcher = (fields: object) =>
  expect.arrayContaining([expect.objectContaining(fields)]);

describe('replies', () => {
  test('search gives routes with the fields of the spec', async () => {
    const { routes } = await sendRequest({ type: 'search', mode: 'routeNumber', searchText: '1a' });
    expect(routes).toMatchObject([
      { id: '1053', agencyId: 'KMB', shortName: '1A', mode: 'bus', directions: 2 },
    ]);
  });

  test('search with a time says whether a route is running', async () => {
    const request = { type: 'search', mode: 'routeNumber', searchText: 'N21', departAt: NOON };
    expect((await sendRequest(request)).routes).toMatchObject([{ isRunning: false }]);
  });

  test('nearby gives the radius and each distance', async () => {
    expect(await sendRequest({ type: 'nearby', lat: 22.2975, lon: 114.1722 })).toEqual({
      radiusM: 500,
      stops: createContainsMatcher({ id: 'MTR-TST', code: 'TST', distanceM: expect.any(Number) }),
    });
  });

  test('departures are in Hong Kong time whatever the offset of the request', async () => {
    const request = { type: 'departures', stopId: '4001', departAt: '2027-01-13T15:38:00Z' };
    expect((await sendRequest(request)).arrivals).toEqual(
      createContainsMatcher({
        routeId: '1001',
        etaAt: '2027-01-13T23:40:00+08:00',
        source: 'scheduled',
      }),
    );
  });

  test('plan gives legs with route, stops and fare', async () => {
    const { itineraries } = await sendRequest({ type: 'plan', ...ENDPOINTS, departAt: NOON });
    const ride = { mode: 'rail', routeId: 'MTR-TWL', fromStopId: 'MTR-TST', toStopId: 'MTR-CEN' };
    expect(itineraries).toEqual(
      createContainsMatcher({
        legs: createContainsMatcher({ ...ride, fareHkd: expect.any(Number) }),
      }),
    );
  });

  test('plan accepts arriveBy', async () => {
    const { itineraries } = await sendRequest({ type: 'plan', ...ENDPOINTS, arriveBy: NOON });
    expect(itineraries).toEqual(
      createContainsMatcher({ startAt: expect.stringContaining('T11:') }),
    );
  });
});

test.each([
  ['type', { type: 'teleport' }],
  ['request', null],
  ['lat', { type: 'nearby', lat: '22.3', lon: 114.2 }],
  ['searchText', { type: 'search', mode: 'stopName', searchText: 'x'.repeat(41) }],
  ['stopId', { type: 'departures', stopId: 'unknown', departAt: NOON }],
  ['departAt', { type: 'departures', stopId: '4001', departAt: '2027-02-30T10:00:00+08:00' }],
  ['arriveBy', { type: 'plan', ...ENDPOINTS, departAt: NOON, arriveBy: NOON }],
])('an invalid %s is named in the error', async (field, request) => {
  expect(await sendRequest(request)).toEqual({ error: expect.stringMatching(`^${field}: `) });
});

describe('the command', () => {
  const runCommand = (feedPath: string, input = '') =>
    spawnSync('npm', ['run', '--silent', 'query:feed', '--', feedPath], {
      cwd: path.join(__dirname, '../../../..'),
      input,
      encoding: 'utf8',
    });

  test('answers each line and continues after a bad one', () => {
    const nearby = '{"type":"nearby","lat":0,"lon":0}';
    const { stdout } = runCommand(SAMPLE_FEED_PATH, `\uFEFF${nearby}\r\n{oops\r\n\r\n${nearby}`);
    const replies = stdout.trim().split('\n');
    expect(replies.map((reply) => Object.keys(JSON.parse(reply))[0])).toEqual([
      'radiusM',
      'error',
      'radiusM',
    ]);
  });

  test.each([
    ['missing.sqlite', 'does not exist'],
    ['package.json', 'expected the uncompressed SQLite file'],
  ])('fails clearly for %s', (feedPath, message) => {
    expect(runCommand(feedPath)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
  });
});
