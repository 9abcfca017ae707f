import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_POSITION, type FakeServices } from '../../fakes/createFakeServices';
import {
  denyLocation,
  getButton,
  renderPlace,
  renderPlaces,
  SAMPLE_PLACES,
  waitForSearch,
} from '../../support/placeActions';

const CENTRAL_URL = '/directions?mode=walk&to=22.282,114.1582&toName=Central';
const NEAR_HOTEL = 'near=22.3,114.17&nearName=Hotel';

const removePath = ({ places }: FakeServices) => void (places.hasPath = false);

test('Cycle gives the cycling time', async () => {
  const { user } = await renderPlace();

  await user.press(getButton('Cycle'));

  expect(await screen.findByLabelText(/^2 min, 400 m/)).toBeOnTheScreen();
});

test('the route starts from the current location, also after a search around a stop', async () => {
  const { user, services } = await renderPlace({}, { url: `/place/cafe?${NEAR_HOTEL}` });

  await user.press(getButton('Walk'));
  await screen.findByLabelText(/^5 min/);

  expect(services.places.routeQueries).toMatchObject([{ from: TEST_POSITION }]);
});

test('with location denied, the route starts from the search centre', async () => {
  const { user, services } = await renderPlaces(SAMPLE_PLACES, {
    url: `/places-near?${NEAR_HOTEL}`,
    prepare: denyLocation,
  });

  await user.press(getButton(/^Park Café/));
  await user.press(await screen.findByRole('button', { name: 'Walk' }));

  expect(await screen.findByRole('button', { name: 'From Hotel. Change' })).toBeOnTheScreen();
  expect(services.places.routeQueries).toMatchObject([{ from: { lat: 22.3, lon: 114.17 } }]);
});

test('without a location or a search centre, the rider is asked for a starting point', async () => {
  await renderPlaces([], { url: CENTRAL_URL, prepare: denyLocation });

  expect(getButton('Choose a starting point')).toBeOnTheScreen();
});

test('a walk from Tsim Sha Tsui to Central has no path, and offers the journey planner', async () => {
  const { user } = await renderPlaces([], { url: CENTRAL_URL, prepare: removePath });
  expect(screen.getByText('No walking route')).toBeOnTheScreen();

  await user.press(getButton('Go by transit'));

  expect(await screen.findByLabelText('To')).toHaveDisplayValue('Central');
});

test('with no path from the current location, the route can start from the search centre', async () => {
  const { user, services } = await renderPlaces([], {
    url: `${CENTRAL_URL}&${NEAR_HOTEL}`,
    prepare: removePath,
  });

  services.places.hasPath = true;
  await user.press(getButton('Start from Hotel'));

  expect(await screen.findByLabelText(/^\d+ min, /)).toBeOnTheScreen();
});

test('offline, the route needs a connection and the journey planner is offered', async () => {
  await renderPlaces([], { url: CENTRAL_URL, isOnline: false });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(getButton('Go by transit')).toBeOnTheScreen();
});

test('the line stays on the map when the request from a new position fails', async () => {
  const { services } = await renderPlaces([], { url: CENTRAL_URL });
  services.places.failure = 'unreachable';

  await act(async () => services.location.moveTo({ ...TEST_POSITION, lat: 22.2955 }));
  await waitForSearch();

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(services.webPages.scene?.lines).toHaveLength(1);
});

test('the walking line is removed when the request for the cycling route fails', async () => {
  const { user, services } = await renderPlaces([], { url: CENTRAL_URL });
  services.places.failure = 'unreachable';

  await user.press(screen.getByRole('radio', { name: 'Cycle' }));
  await waitForSearch();

  expect(services.webPages.scene?.lines).toEqual([]);
});

test('a walk of more than 30 minutes also offers the journey planner', async () => {
  await renderPlaces([], { url: '/directions?mode=walk&to=22.3375,114.1722' });

  expect(screen.getByLabelText(/^56 min/)).toBeOnTheScreen();
  expect(getButton('Go by transit')).toBeOnTheScreen();
});

test('with location denied, a search centre at the place itself is not the origin', async () => {
  const point = { lat: 22.3, lon: 114.17 };
  const { user } = await renderPlace(point, {
    url: `/place/cafe?${NEAR_HOTEL}`,
    prepare: denyLocation,
  });

  await user.press(getButton('Walk'));

  expect(await screen.findByText('Where do you start?')).toBeOnTheScreen();
});

test('the sheet opens to the height of its content and its 24-point handle', async () => {
  await renderPlaces([], { url: CENTRAL_URL });

  fireEvent(screen.getByText('Current location'), 'contentSizeChange', 390, 320);

  expect(screen.UNSAFE_getByType(BottomSheet).props.snapPoints[1]).toBe(344);
});

test('a link with an unknown mode is not found', async () => {
  await renderPlaces([], { url: CENTRAL_URL.replace('walk', 'swim') });

  expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
});
