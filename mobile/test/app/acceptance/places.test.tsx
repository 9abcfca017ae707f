import { screen } from '@testing-library/react-native';

import {
  getButton,
  getResultNames,
  getResults,
  renderPlace,
  renderPlaces,
  SAMPLE_PLACES,
  slideRadius,
} from '../../support/placeActions';

async function showCafesWithin500M() {
  const { user } = await renderPlaces();
  await slideRadius(500);
  await user.press(getButton('Cafés'));
  await screen.findByText('2 places');
}

test('acceptance check 9: every café at a radius of 500 m is within 500 m', async () => {
  await showCafesWithin500M();

  expect(getResults()).toEqual([
    { name: 'Corner Café', distanceM: 100 },
    { name: 'Park Café', distanceM: 480 },
  ]);
});

test('acceptance check 9: moving the slider to 7 km widens the results', async () => {
  await showCafesWithin500M();

  await slideRadius(7000);

  expect(screen.getByText('4 places')).toBeOnTheScreen();
  expect(getResultNames()).toEqual(['Corner Café', 'Park Café', 'Market Café', 'Hill Café']);
});

test('acceptance check 10: Walk shows a route line and a walking time', async () => {
  const { user, services } = await renderPlace();

  await user.press(getButton('Walk'));

  expect(await screen.findByLabelText('5 min, 400 m · arrive 09:46')).toBeOnTheScreen();
  expect(services.webPages.scene?.lines[0].polyline).toHaveLength(2);
});

test('acceptance check 11: in airplane mode, Places shows "Needs connection"', async () => {
  await renderPlaces(SAMPLE_PLACES, { isOnline: false });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
