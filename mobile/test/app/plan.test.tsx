import { act, screen, within } from '@testing-library/react-native';
import sum from 'lodash/sum';
import { Modal } from 'react-native';

import { LOCATION_TIMEOUT_MS } from '@/hooks/useCurrentLocation';
import { addRecentLocation, setSavedLocation, useLocationsStore } from '@/stores/locationsStore';
import { usePositionStore } from '@/stores/positionStore';

import type { FakeServices } from '../fakes/createFakeServices';
import {
  chooseEndpoint,
  findItineraryCards,
  MINIBUS_PLAN_URL,
  PLAN_URL,
} from '../support/planActions';
import { advanceTime, renderApp } from '../support/renderApp';

const HOME = { label: { en: 'Flat in Mong Kok', zh: '旺角住所' }, lat: 22.319, lon: 114.169 };
const NO_ROUTE_MESSAGE = 'No transit route found; try a later time.';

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

  test('a chosen name is limited to one line, which ends a long one with an ellipsis', async () => {
    await renderApp({ url: PLAN_URL });

    const name = screen.getByText('Office', { includeHiddenElements: true });

    expect(name).toHaveProp('numberOfLines', 1);
  });

  test('the chosen name does not cover a field that is being edited', async () => {
    const { user } = await renderApp({ url: PLAN_URL });

    await user.type(screen.getByLabelText('To'), 'pr');

    expect(screen.queryByText('Office', { includeHiddenElements: true })).toBeNull();
  });

  test('says that location is off when it is denied', async () => {
    await renderApp({ url: '/plan', prepare: ({ location }) => (location.permission = 'denied') });

    expect(screen.getByText('Location is off for DimGo.')).toBeOnTheScreen();
  });

  test('says that it is waiting for a position', async () => {
    await renderApp({
      url: '/plan?to=22.3245,114.166',
      prepare: ({ location }) => (location.watchPosition = () => () => {}),
    });

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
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

  test('offline, suggests an earlier choice that the timetable lacks', async () => {
    addRecentLocation(HOME);
    const { user } = await renderApp({ url: '/plan', isOnline: false });

    await user.type(screen.getByLabelText('To'), 'flat in');

    expect(screen.getByRole('button', { name: 'Flat in Mong Kok, Used before' })).toBeOnTheScreen();
  });

  test('offline, a name without a match is not blamed on its spelling', async () => {
    const { user } = await renderApp({ url: '/plan', isOnline: false });

    await user.type(screen.getByLabelText('To'), 'Po Hing Fong');

    expect(screen.getByText(/^You’re offline. Try a stop or estate nearby/)).toBeOnTheScreen();
  });

  test('does not offer the current location for both endpoints', async () => {
    const { user } = await renderApp({ url: '/plan' });

    await user.type(screen.getByLabelText('To'), '');

    expect(screen.queryByRole('button', { name: 'Current location' })).toBeNull();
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

  test('the map opens on Hong Kong for a rider who is abroad', async () => {
    const { user } = await renderApp({
      url: '/plan',
      prepare: ({ location }) => (location.position = { lat: 48.85, lon: 2.35 }),
    });
    await user.type(screen.getByLabelText('To'), '');

    await user.press(screen.getByRole('button', { name: 'Choose on the map' }));

    expect(screen.getByText(/^Near /)).toBeOnTheScreen();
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

  test('Home can be saved after a journey has been planned', async () => {
    const { user } = await renderApp({ url: PLAN_URL });
    await user.type(screen.getByLabelText('To'), '');

    await user.press(screen.getByRole('button', { name: /^Home/ }));

    expect(screen.getByLabelText('Search for a place')).toBeOnTheScreen();
  });

  test('the search for Work offers Home', async () => {
    setSavedLocation('home', HOME);
    const { user } = await renderApp({ url: '/plan' });

    await user.press(screen.getByRole('button', { name: /^Work/ }));

    const picker = within(screen.UNSAFE_getByType(Modal));
    expect(picker.getByRole('button', { name: 'Home, Flat in Mong Kok' })).toBeOnTheScreen();
  });

  test('Home is not repeated under Recent', async () => {
    setSavedLocation('home', HOME);
    addRecentLocation(HOME);

    await renderApp({ url: '/plan' });

    expect(screen.getAllByText('Flat in Mong Kok')).toHaveLength(1);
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

  test('arrive-by defaults to an hour from now', async () => {
    const { user } = await renderApp({ url: PLAN_URL });
    await user.press(screen.getByRole('button', { name: 'Depart now' }));

    await user.press(screen.getByRole('radio', { name: 'Arrive by' }));

    expect(screen.getByLabelText('Date and time')).toHaveDisplayValue(/T10:4[12]/);
  });

  test('a card names a minibus as one', async () => {
    await renderApp({ url: MINIBUS_PLAN_URL });

    const [card] = await findItineraryCards();

    expect(card).toHaveTextContent(/Minibus 8/);
  });

  test('a card has no chip for a 1-minute walk beside a ride', async () => {
    const nearMinibusStopUrl = '/plan?from=22.297,114.174&to=22.3167,114.182';
    await renderApp({ url: nearMinibusStopUrl });

    const [card] = await findItineraryCards();

    expect(card).toHaveAccessibleName(/Walk 1 min/);
    expect(within(card).queryByText('1')).toBeNull();
  });

  test('a card keeps the chip of a 1-minute walk that is the whole journey', async () => {
    await renderApp({ url: '/plan?from=22.2975,114.1722&to=22.2979,114.1722' });

    const [card] = await findItineraryCards();

    expect(within(card).getByText('1')).toBeOnTheScreen();
  });

  test('the walking total of a card is the sum of its walks', async () => {
    await renderApp({ url: '/plan?from=22.297,114.174&to=22.2651,114.0023' });

    for (const card of await findItineraryCards()) {
      const label: string = card.props.accessibilityLabel;
      const walks = label.matchAll(/(?:Walk|Change platforms,) (\d+) min/g);
      const totalMinutes = sum(Array.from(walks, (match) => Number(match[1])));
      expect(label).toContain(`, ${totalMinutes} min walk`);
    }
  });

  test('when nothing runs until morning, lists the first itineraries of the morning', async () => {
    await renderApp({ url: MINIBUS_PLAN_URL, now: '2027-01-13T01:30:00+08:00' });

    const [card] = await findItineraryCards();

    expect(screen.getByText(NO_ROUTE_MESSAGE)).toBeOnTheScreen();
    expect(card).toHaveAccessibleName(/^0[4-7]:\d\d to/);
  });

  test('a point at sea gives the no-route message', async () => {
    await renderApp({ url: '/plan?to=22.17,114.35' });

    expect(await screen.findByText(NO_ROUTE_MESSAGE)).toBeOnTheScreen();
  });

  test('says so when no later time has an itinerary either', async () => {
    await renderApp({ url: '/plan?to=22.17,114.35' });

    expect(await screen.findByText(/^We found none in the following 24 hours/)).toBeOnTheScreen();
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

  test('marks an itinerary whose first ride has left', async () => {
    await renderApp({ url: `${PLAN_URL}&departAt=2027-01-13T01:00:00Z` });

    const [card] = await findItineraryCards();

    expect(card).toHaveTextContent(/Departed/);
  });

  test.each(['to=north', 'to=95,114', 'from=22.3', 'to=22.3,114.1&departAt=soon'])(
    'the malformed link %s gets the not-found screen',
    async (query) => {
      await renderApp({ url: `/plan?${query}` });

      expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
    },
  );
});
