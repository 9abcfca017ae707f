import { act, screen, within } from '@testing-library/react-native';
import sum from 'lodash/sum';

import { usePositionStore } from '@/stores/positionStore';

import { findItineraryCards, MINIBUS_PLAN_URL, PLAN_URL } from '../../support/planActions';
import { advanceTime, renderApp } from '../../support/renderApp';

const NO_ROUTE_MESSAGE = 'No transit route found; try a later time.';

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
