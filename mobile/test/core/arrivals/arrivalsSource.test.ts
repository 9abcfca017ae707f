import { createArrivalsSource } from '@/services/arrivals';
import { getNowMs, synchronizeClock } from '@/services/clock';

import { FakeServer } from '../../fakes/FakeServer';

const SERVER_TIME = 'Wed, 13 Jan 2027 01:41:00 GMT';
const RECORD = {
  routeId: '1001',
  stopId: '4001',
  direction: 1,
  seq: 1,
  fetchedAt: '2027-01-13T01:40:50.250000Z',
};
const PREDICTION = {
  ...RECORD,
  etaAt: '2027-01-13T09:45:00+08:00',
  source: 'realtime',
  destinationEn: 'Star Ferry',
  destinationZh: '尖沙咀碼頭',
  platform: null,
  remarkEn: null,
  remarkZh: null,
  isLastDeparture: false,
};
const QUERY = { stopIds: ['4001'] };

function createSource(body: unknown, headers: Record<string, string> = {}) {
  const server = new FakeServer();
  server.handle('GET /arrivals', () => ({ body, headers }));
  server.handle('GET /alerts', () => ({ body, headers }));
  return { source: createArrivalsSource(server.api), server };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(SERVER_TIME) + 5 * 60_000 });
  synchronizeClock(Date.now());
});

it('converts times and bilingual text', async () => {
  expect(await createSource([PREDICTION]).source.getPredictions(QUERY)).toMatchObject([
    { etaMs: Date.parse(PREDICTION.etaAt), destination: { en: 'Star Ferry', zh: '尖沙咀碼頭' } },
  ]);
});

it("follows the server's clock when the device is 5 minutes wrong", async () => {
  await createSource([], { date: SERVER_TIME }).source.getPredictions(QUERY);
  expect(getNowMs()).toBe(Date.parse(SERVER_TIME));
});

it("adds the age of a cached reply to the server's time", async () => {
  await createSource([], { date: SERVER_TIME, age: '20' }).source.getPredictions(QUERY);
  expect(getNowMs()).toBe(Date.parse(SERVER_TIME) + 20_000);
});

it.each([
  ['an HTML page', '<html>Sign in to Wi-Fi</html>'],
  ['an object', { detail: 'none' }],
  ['a malformed time', [{ ...PREDICTION, etaAt: 'soon' }]],
])('rejects %s', async (_, body) => {
  await expect(createSource(body).source.getPredictions(QUERY)).rejects.toThrow();
});

it('keeps its clock when the reply is not from the API', async () => {
  const { source } = createSource({ portal: true }, { date: SERVER_TIME });
  await source.getPredictions(QUERY).catch(() => undefined);
  expect(getNowMs()).toBe(Date.now());
});

it('asks for at most 10 stops in one request', async () => {
  const { source, server } = createSource([]);
  await source.getPredictions({ stopIds: Array.from({ length: 12 }, (_, index) => `${index}`) });
  expect(server.requests.map(({ params }) => params.stopId.length)).toEqual([10, 2]);
});

it('drops the link of an alert unless it is http or https', async () => {
  const alert = { ...RECORD, kind: 'notice', textEn: 'Diverted', textZh: '改道', url: 'tel:999' };
  expect(await createSource([alert]).source.getAlerts(QUERY)).toMatchObject([{ url: null }]);
});
