import { screen } from '@testing-library/react-native';

import { LOCATION_TIMEOUT_MS } from '@/hooks/useCurrentLocation';
import { addRecentLocation } from '@/stores/locationsStore';

import type { FakeServices } from '../../fakes/createFakeServices';
import { chooseEndpoint, findItineraryCards, HOME, PLAN_URL } from '../../support/planActions';
import { advanceTime, renderApp } from '../../support/renderApp';

function serveGeocodeResult(nameEn: string, lat: number, lon: number) {
  const result = { nameEn, nameZh: nameEn, contextEn: null, contextZh: null, kind: 'city' };
  return ({ server }: FakeServices) =>
    server.handle('GET /geocode', () => ({ body: [{ ...result, lat, lon }] }));
}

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
