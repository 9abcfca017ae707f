import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { LOCATION_TIMEOUT_MS } from '@/hooks/useCurrentLocation';
import { setSavedLocation, useLocationsStore } from '@/stores/locationsStore';
import { usePositionStore } from '@/stores/positionStore';

import type { FakeServices } from '../fakes/createFakeServices';
import { chooseEndpoint, findItineraryCards, PLAN_URL } from '../support/planActions';
import { advanceTime, renderApp } from '../support/renderApp';

const HOME = { label: { en: 'Flat in Mong Kok', zh: '旺角住所' }, lat: 22.319, lon: 114.169 };

function serveGeocodeResult(nameEn: string, lat: number, lon: number) {
  const result = { nameEn, nameZh: nameEn, contextEn: null, contextZh: null, kind: 'city' };
  return ({ server }: FakeServices) =>
    server.handle('GET /geocode', () => ({ body: [{ ...result, lat, lon }] }));
}

describe('endpoints', () => {
  test('From defaults to the current location', async () => {
    await renderApp({ url: '/plan' });

    expect(screen.getByLabelText('From')).toHaveDisplayValue('Current location');
  });

  test('asks for a starting point when location is denied', async () => {
    await renderApp({ url: '/plan', prepare: ({ location }) => (location.permission = 'denied') });

    expect(screen.getByText('Where are you starting from?')).toBeOnTheScreen();
  });

  test('asks for a starting point when no position arrives', async () => {
    await renderApp({
      url: '/plan?to=22.3245,114.166',
      prepare: ({ location }) => (location.watchPosition = () => () => {}),
    });

    await advanceTime(LOCATION_TIMEOUT_MS);

    expect(screen.getByText('Where are you starting from?')).toBeOnTheScreen();
  });

  test('plans offline from a suggestion in the timetable', async () => {
    const { user } = await renderApp({ url: '/plan', isOnline: false });

    await chooseEndpoint(user, 'To', 'Central');

    expect(await findItineraryCards()).not.toHaveLength(0);
  });

  test('suggests what the server finds', async () => {
    const prepare = serveGeocodeResult('Sample Tower', 22.31, 114.17);
    const { user } = await renderApp({ url: '/plan', prepare });

    await chooseEndpoint(user, 'To', 'Sample Tower');

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Sample Tower');
  });

  test('the return key takes the first suggestion', async () => {
    const { user } = await renderApp({ url: '/plan' });

    await user.type(screen.getByLabelText('To'), 'admir', { submitEditing: true });

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Admiralty');
  });

  test('offers an earlier choice as recent', async () => {
    const { user } = await renderApp({ url: '/plan' });
    await chooseEndpoint(user, 'To', 'Admiralty');

    await user.type(screen.getByLabelText('From'), '');

    expect(screen.getByRole('button', { name: 'Admiralty' })).toBeOnTheScreen();
  });

  test('swap exchanges From and To', async () => {
    const { user } = await renderApp({ url: PLAN_URL });

    await user.press(screen.getByRole('button', { name: 'Swap From and To' }));

    expect(screen.getByLabelText('From')).toHaveDisplayValue('Office');
    expect(screen.getByLabelText('To')).toHaveDisplayValue('Hotel');
  });

  test('names a point chosen on the map after the nearest stop', async () => {
    const { user } = await renderApp({ url: '/plan' });
    await user.type(screen.getByLabelText('To'), '');
    await user.press(screen.getByRole('button', { name: 'Choose on the map' }));

    await user.press(screen.getByRole('button', { name: 'Use this spot' }));

    expect(screen.getByLabelText('To')).toHaveDisplayValue('Near Tsim Sha Tsui');
  });
});

describe('saved locations', () => {
  test('saves Home from a search', async () => {
    const { user } = await renderApp({ url: '/plan' });
    await user.press(screen.getByRole('button', { name: /^Home/ }));

    await user.type(screen.getByLabelText('Search for a place'), 'Admiralty');
    await user.press(screen.getByRole('button', { name: /^Admiralty, Station/ }));

    expect(screen.getByRole('button', { name: 'Home, Admiralty' })).toBeOnTheScreen();
  });

  test('shows the map for Home in the modal of the search, not in a second one', async () => {
    const { user } = await renderApp({ url: '/plan' });
    await user.press(screen.getByRole('button', { name: /^Home/ }));

    await user.press(screen.getByRole('button', { name: 'Choose on the map' }));

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('plans to Home with one tap', async () => {
    setSavedLocation('home', HOME);
    const { user } = await renderApp({ url: '/plan' });

    await user.press(screen.getByRole('button', { name: 'Home, Flat in Mong Kok' }));

    expect(await findItineraryCards()).not.toHaveLength(0);
  });

  test('undo restores a removed Home', async () => {
    setSavedLocation('home', HOME);
    const { user } = await renderApp({ url: '/plan' });

    await user.press(screen.getByRole('button', { name: 'Remove Home' }));
    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(useLocationsStore.getState().home).toEqual(HOME);
  });
});

describe('results', () => {
  test('arrive-by lists itineraries that end by the chosen time', async () => {
    const { user } = await renderApp({ url: PLAN_URL });
    await user.press(screen.getByRole('button', { name: 'Depart now' }));
    await user.press(screen.getByRole('radio', { name: 'Arrive by' }));
    await user.paste(screen.getByLabelText('Date and time'), '2027-01-13T18:00:00+08:00');

    await user.press(screen.getByRole('button', { name: 'Done' }));

    for (const card of await findItineraryCards()) {
      expect(card).toHaveAccessibleName(/^17:\d\d to (17:\d\d|18:00)/);
    }
  });

  test('a point at sea gives the no-route message', async () => {
    await renderApp({ url: '/plan?to=22.17,114.35' });

    expect(await screen.findByText('No transit route found; try a later time.')).toBeOnTheScreen();
  });

  test('a point in Paris says that planning covers Hong Kong', async () => {
    await renderApp({ url: '/plan?to=48.85,2.35' });

    expect(await screen.findByText('Journey planning covers Hong Kong only.')).toBeOnTheScreen();
  });

  test('stay on screen when the position is lost', async () => {
    await renderApp({ url: '/plan?to=22.3245,114.166' });
    await findItineraryCards();

    act(() => usePositionStore.setState({ position: null, isUnavailable: true }));

    expect(await findItineraryCards()).not.toHaveLength(0);
  });

  test('offers a refresh once an itinerary has left', async () => {
    await renderApp({ url: PLAN_URL });
    await findItineraryCards();

    jest.setSystemTime(Date.now() + 30 * 60_000);
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: 'Refresh' })).toBeOnTheScreen();
  });

  test.each(['to=north', 'to=95,114', 'from=22.3', 'to=22.3,114.1&departAt=soon'])(
    'the malformed link %s gets the not-found screen',
    async (query) => {
      await renderApp({ url: `/plan?${query}` });

      expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
    },
  );
});
