import { screen } from '@testing-library/react-native';

import { lightColors } from '@/theme/colors';

import { CAPTURED_VIEW_URI } from '../../fakes/createFakeServices';
import {
  chooseEndpoint,
  findItineraryCards,
  openFirstItinerary,
  pressShare,
} from '../../support/planActions';
import { renderApp } from '../../support/renderApp';

test('acceptance check 7: two points 3 km apart give 1 to 5 itineraries of at most 3 transfers', async () => {
  const { user } = await renderApp({ url: '/plan' });

  await chooseEndpoint(user, 'From', 'Tsim Sha Tsui');
  await chooseEndpoint(user, 'To', 'Prince Edward');
  await user.press(screen.getByRole('button', { name: 'Plan' }));

  const cards = await findItineraryCards();
  expect(cards.length).toBeLessThanOrEqual(5);
  for (const card of cards) {
    expect(card).toHaveTextContent(/(no|[1-3]) transfers? ·/);
  }
});

test('acceptance check 7: the map of an itinerary is coloured by mode', async () => {
  const { services } = await openFirstItinerary();

  const lineColors = new Set(services.webPages.scene?.lines.map((line) => line.color));

  expect(lineColors).toEqual(new Set([lightColors.mode.walk, lightColors.mode.rail]));
});

test('acceptance check 8: with the microphone denied, From has no microphone and typing works', async () => {
  const { user } = await renderApp({
    url: '/plan',
    prepare: ({ speech }) => speech.getPermission.mockResolvedValue('denied'),
  });

  await chooseEndpoint(user, 'From', 'Central');

  expect(screen.queryByRole('button', { name: /^Speak/ })).toBeNull();
  expect(screen.getByLabelText('From')).toHaveDisplayValue('Central');
});

test('acceptance check 12: Share opens the sheet with the text summary and the map image', async () => {
  const { user, services } = await openFirstItinerary();

  await pressShare(user);

  expect(services.share.share).toHaveBeenCalledWith({
    title: 'Hotel → Office',
    message: expect.stringMatching(
      /^Hotel → Office\nDepart 13 Jan, 09:\d\d.*Walk.*Tsuen Wan Line.*origin=22\.29700,114\.17400&destination=22\.32450,114\.16600/s,
    ),
    imageUri: CAPTURED_VIEW_URI,
  });
});
