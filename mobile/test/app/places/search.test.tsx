import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Dimensions, FlatList, RefreshControl } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/client';
import type { Coordinate } from '@/core/geo';
import { PAGE_SIZE } from '@/query/places';
import { addRecentLocation } from '@/stores/locationsStore';

import { createFakePlace } from '../../../dev/FakePlacesSource';
import { TEST_POSITION, type FakeServices } from '../../fakes/createFakeServices';
import {
  createPlaceAt,
  denyLocation,
  getButton,
  getResultNames,
  renderPlaces,
  SAMPLE_PLACES,
  slideRadius,
  waitForSearch,
} from '../../support/placeActions';
import { advanceTime, setConnected } from '../../support/renderApp';

type PlacesApp = Awaited<ReturnType<typeof renderPlaces>>;
type GeocodeMatch = Coordinate & { nameEn: string };

const PARIS = { lat: 48.8566, lon: 2.3522 };
const PARIS_URL = `/places-near?near=${PARIS.lat},${PARIS.lon}&nearName=Paris`;
const LOUVRE = createFakePlace({
  id: 'louvre',
  nameEn: 'Louvre',
  category: 'attraction',
  ...PARIS,
});
const MANY_PLACES = range(1, PAGE_SIZE + 6).map((index) => createPlaceAt(index, `Café ${index}`));

const getSearchField = () => screen.getByLabelText('Shop or landmark');

function stubGeocode({ server }: FakeServices, match: GeocodeMatch) {
  const context = { contextEn: 'France', contextZh: '法國' };
  server.handle('GET /geocode', () => ({
    body: [{ ...match, ...context, nameZh: match.nameEn, kind: 'city' }],
  }));
}

async function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await waitForSearch();
}

describe('filters', () => {
  test('the grid offers all 13 categories', async () => {
    await renderPlaces();

    const names =
      /^(Food|Cafés|Restaurants|Rail stations|Bike points|Attractions|Hospitals|Supermarkets|Hotels|Shops|Banks|Schools|Post offices)$/;
    expect(screen.getAllByRole('button', { name: names })).toHaveLength(13);
  });

  test('a keyword searches beyond the chosen category', async () => {
    const { user } = await renderPlaces();
    await user.press(getButton('Cafés'));

    await user.type(getSearchField(), ' harbour ');
    await waitForSearch();

    expect(getResultNames()).toEqual(['Harbour Bank']);
  });

  test.each(['mcdonalds', "McDonald's", '麥當勞', '麦当劳', '7-11', '7 eleven'])(
    'the chain name %s reaches the server as typed, in one request',
    async (keyword) => {
      const { user, services } = await renderPlaces();

      await user.type(getSearchField(), keyword);
      await waitForSearch();

      expect(services.places.searches.map((search) => search.keyword)).toEqual([
        undefined,
        keyword,
      ]);
    },
  );

  test('a spoken name is searched', async () => {
    const { user } = await renderPlaces(SAMPLE_PLACES, {
      prepare: ({ speech }) => speech.listen.mockResolvedValue('Park'),
    });

    await user.press(getButton(/^Speak/));
    await waitForSearch();

    expect(getResultNames()).toEqual(['Park Café']);
  });

  test('the radius is saved in the settings', async () => {
    await renderPlaces();

    await slideRadius(3500);

    expect(await AsyncStorage.getItem('dimgo.settings')).toContain('"radiusM":3500');
  });

  test('no result beyond a narrowed radius shows while the new results load', async () => {
    const { services } = await renderPlaces();
    services.places.failure = 'slow';

    await slideRadius(500);

    expect(getResultNames()).toEqual(['Corner Café', 'Harbour Bank', 'Park Café']);
  });

  test('an empty search offers the widest radius', async () => {
    const { user } = await renderPlaces([createPlaceAt(6000, 'Hill Café')]);

    await user.press(getButton('Search within 7 km'));
    await waitForSearch();

    expect(getResultNames()).toEqual(['Hill Café']);
  });
});

describe('the list', () => {
  test('the end of the list loads the next page', async () => {
    await renderPlaces(MANY_PLACES);
    expect(screen.getByText('Showing 30 of 35')).toBeOnTheScreen();

    await scrollToEnd();

    expect(screen.getByText('That’s everything within 1 km')).toBeOnTheScreen();
  });

  test('a page that fails keeps the loaded rows and can be retried', async () => {
    const { user, services } = await renderPlaces(MANY_PLACES);
    services.places.failure = 'unreachable';
    await scrollToEnd();
    expect(getResultNames()).toContain('Café 1');

    services.places.failure = null;
    await user.press(getButton('Try again'));

    expect(await screen.findByText('That’s everything within 1 km')).toBeOnTheScreen();
  });

  test('branches of one chain show their addresses', async () => {
    await renderPlaces([
      createPlaceAt(100, 'Chain Café', { addressEn: '1 Lock Road' }),
      createPlaceAt(200, 'Chain Café', { addressEn: '2 Hankow Road' }),
    ]);

    expect(getButton(/200 m/)).toHaveTextContent(/2 Hankow Road/);
  });

  test('pulling down reloads the results', async () => {
    const { services } = await renderPlaces();
    services.places.places = [createPlaceAt(50, 'New Café')];

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await waitForSearch();

    expect(getResultNames()).toEqual(['New Café']);
  });
});

describe('text size', () => {
  const initialWindow = Dimensions.get('window');

  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test.each([
    [1, 'at the end of the row', /Café · Not rated yet100 m$/],
    [2, 'under the name', /Café · 100 m · Not rated yet$/],
  ])('at font scale %i, the distance is %s', async (fontScale, _position, expectedText) => {
    Dimensions.set({ window: { ...initialWindow, fontScale } });

    await renderPlaces();

    expect(getButton(/^Corner Café/)).toHaveTextContent(expectedText);
  });
});

describe('the centre', () => {
  test('a few metres of movement cause no new search', async () => {
    const { services } = await renderPlaces();

    await act(async () => services.location.moveTo({ ...TEST_POSITION, lat: 22.2976 }));

    expect(services.places.searches).toHaveLength(1);
  });

  test('the search follows a rider who moves 6 km', async () => {
    const { services } = await renderPlaces();

    await act(async () => services.location.moveTo({ ...TEST_POSITION, lat: 22.3514 }));
    await waitForSearch();

    expect(getResultNames()).toEqual(['Hill Café']);
  });

  test('with location denied, a world city found by search becomes the centre', async () => {
    const { user, services } = await renderPlaces([LOUVRE], { prepare: denyLocation });
    stubGeocode(services, { nameEn: 'Paris', ...PARIS });

    await user.press(getButton('Choose a location'));
    await user.type(screen.getByLabelText('Search for a place'), 'Paris');
    await user.press(await screen.findByRole('button', { name: /^Paris,.*France/ }));
    await waitForSearch();

    expect(getResultNames()).toEqual(['Louvre']);
  });

  test('with location denied, the last searched location is the centre', async () => {
    addRecentLocation({ label: { en: 'Paris', zh: '巴黎' }, ...PARIS });

    await renderPlaces([LOUVRE], { prepare: denyLocation });

    expect(getButton('Paris')).toBeOnTheScreen();
    expect(getResultNames()).toEqual(['Louvre']);
  });

  test('a journey can be planned to a centre in Hong Kong', async () => {
    const { user } = await renderPlaces([], {
      url: '/places-near?near=22.27,114.15&nearName=The Peak',
    });

    await user.press(getButton('Plan a journey to The Peak'));

    expect(await screen.findByLabelText('To')).toHaveDisplayValue('The Peak');
  });

  test('a foreign centre without landmarks says so', async () => {
    await renderPlaces(SAMPLE_PLACES, { url: PARIS_URL });

    expect(screen.getByText('No places there yet')).toBeOnTheScreen();
  });

  test('a link with a malformed centre is not found', async () => {
    await renderPlaces(SAMPLE_PLACES, { url: '/places-near?near=95,abc' });

    expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
  });
});

describe('other matches of a keyword', () => {
  async function searchKeyword(
    { services, user }: PlacesApp,
    keyword: string,
    match: GeocodeMatch,
  ) {
    stubGeocode(services, match);
    await user.paste(getSearchField(), keyword);
    await waitForSearch();
    await waitForSearch();
  }

  test.each([
    ['granted', undefined],
    ['denied', denyLocation],
  ])('with location %s, a distant match becomes the centre', async (_permission, prepare) => {
    const app = await renderPlaces([LOUVRE], { prepare });
    await searchKeyword(app, 'louvre', { nameEn: 'Louvre', ...PARIS });

    await app.user.press(getButton(/^Louvre,.*France/));
    await waitForSearch();

    expect(getResultNames()).toEqual(['Louvre']);
  });

  test('a nearby location that is not a place follows the results', async () => {
    await searchKeyword(await renderPlaces(), 'park', { nameEn: 'Park Pier', ...TEST_POSITION });

    expect(getButton(/^Park Pier/)).toBeOnTheScreen();
  });

  test.each([
    ['has the name of a result', { nameEn: 'Park Café', ...TEST_POSITION }],
    ['is abroad while there are results', { nameEn: 'Park City', ...PARIS }],
  ])('a match that %s is omitted', async (_reason, match) => {
    await searchKeyword(await renderPlaces(), 'park', match);

    expect(screen.queryByText('Other matches')).toBeNull();
  });
});

describe('failures', () => {
  test.each(['slow', 'unreachable', 503] as const)(
    'the failure %s shows "Needs connection"',
    async (failure) => {
      await renderPlaces(SAMPLE_PLACES, { prepare: ({ places }) => (places.failure = failure) });

      await advanceTime(REQUEST_TIMEOUT_MS);

      expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    },
  );

  test('a refusal shows an inline error whose retry loads the results', async () => {
    const { user, services } = await renderPlaces(SAMPLE_PLACES, {
      prepare: ({ places }) => (places.failure = 422),
    });
    expect(screen.getByText('That request didn’t go through.')).toBeOnTheScreen();

    services.places.failure = null;
    await user.press(getButton('Try again'));

    expect(await screen.findByText('4 places')).toBeOnTheScreen();
  });

  test('a retry without a centre leaves no failure after the connection returns', async () => {
    const { user } = await renderPlaces(SAMPLE_PLACES, { isOnline: false, prepare: denyLocation });
    await user.press(getButton('Try again'));

    await setConnected(true);
    await waitForSearch();

    expect(screen.getByText('Where shall we look?')).toBeOnTheScreen();
  });

  test('the results load when the connection returns', async () => {
    await renderPlaces(SAMPLE_PLACES, { isOnline: false });

    await setConnected(true);

    expect(await screen.findByText('4 places')).toBeOnTheScreen();
  });
});
