import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPlacesSource } from '@/services/places';
import { useInstallationStore } from '@/stores/installationStore';
import { cachePlace, usePlaceCacheStore } from '@/stores/placeCacheStore';
import { clearRiderData, loadRiderData } from '@/stores/riderData';

import { createFakePlace } from '../../../dev/FakePlacesSource';
import { FakeServer } from '../../fakes/FakeServer';

const PLACE = createFakePlace({ id: 'cafe', nameEn: 'Corner Café' });
const ROUTE_QUERY = { mode: 'walk', from: { lat: 1, lon: 2 }, to: { lat: 3, lon: 4 } } as const;

function createSource(placeReply: unknown = PLACE) {
  const server = new FakeServer();
  server.handle('GET /places/cafe', () => ({ body: placeReply }));
  server.handle('DELETE /places/cafe/review', () => ({ status: 204 }));
  const getSentKeys = () => server.requests.map(({ headers }) => headers['X-Installation-Key']);
  return { server, source: createPlacesSource(server.api), getSentKeys };
}

beforeEach(() => useInstallationStore.reset());

test('a route request names each endpoint as "lat,lon"', async () => {
  const { server, source } = createSource();
  server.handle('GET /route', () => ({ status: 404, body: {} }));

  await source.getStreetRoute(ROUTE_QUERY);

  expect(server.requests[0].params).toEqual({ mode: 'walk', from: '1,2', to: '3,4' });
});

describe('replies', () => {
  test.each(['javascript:alert(1)', 'file:///notes.txt', 'intent://open', 'cafe.test'])(
    'the website %s is dropped',
    async (website) => {
      const { source } = createSource({ ...PLACE, website });

      expect(await source.getPlace('cafe')).toEqual(PLACE);
    },
  );

  test('a street view that is not http or https is dropped', async () => {
    const streetView = {
      url: 'file:///a',
      kind: 'page',
      credit: null,
      capturedAt: null,
      initialYaw: 0,
    };

    expect(await createSource({ ...PLACE, streetView }).source.getPlace('cafe')).toEqual(PLACE);
  });

  test.each([{ id: 'cafe' }, '<html>Log in to the Wi-Fi</html>'])(
    'the malformed reply %j is rejected',
    async (reply) => {
      await expect(createSource(reply).source.getPlace('cafe')).rejects.toThrow();
    },
  );

  test('a 404 from /route means that there is no path', async () => {
    const { server, source } = createSource();
    server.handle('GET /route', () => ({ status: 404, body: {} }));

    expect(await source.getStreetRoute(ROUTE_QUERY)).toBeNull();
  });

  test('any other refusal from /route is an error', async () => {
    const { server, source } = createSource();
    server.handle('GET /route', () => ({ status: 422, body: {} }));

    await expect(source.getStreetRoute(ROUTE_QUERY)).rejects.toThrow();
  });
});

describe('the installation key', () => {
  test('is not sent by a rider who has never written', async () => {
    const { source, getSentKeys } = createSource();

    await source.getPlace('cafe');

    expect(getSentKeys()).toEqual([undefined]);
  });

  test('is created by the first write, and sent from then on', async () => {
    const { source, getSentKeys } = createSource();

    await source.deleteReview('cafe');
    await source.getPlace('cafe');

    const [key] = getSentKeys();
    expect(key).toMatch(/^[\da-f-]{36}$/);
    expect(getSentKeys()).toEqual([key, key]);
  });

  test('survives a restart', async () => {
    const { source, getSentKeys } = createSource();
    await source.deleteReview('cafe');
    const storedText = await AsyncStorage.getItem('dimgo.installation');
    useInstallationStore.reset();
    await AsyncStorage.setItem('dimgo.installation', storedText!);

    await loadRiderData();
    await source.deleteReview('cafe');

    expect([...new Set(getSentKeys())]).toEqual([expect.any(String)]);
  });

  test('survives "clear data"', async () => {
    const { source, getSentKeys } = createSource();
    await source.deleteReview('cafe');

    clearRiderData();
    await source.deleteReview('cafe');

    expect([...new Set(getSentKeys())]).toEqual([expect.any(String)]);
  });
});

test('"clear data" empties the place cache', () => {
  cachePlace(PLACE);

  clearRiderData();

  expect(usePlaceCacheStore.getState().entries).toEqual([]);
});
