import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/transitSample';

test('opens from Route Detail with the first and last departures', async () => {
  const { user } = await renderApp({ url: '/route/1001' });

  await pressButton(user, 'Timetable');

  expect(screen.getByLabelText('First, 05:35')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last, 23:40')).toBeOnTheScreen();
});

test('marks the current period', async () => {
  await renderApp({ url: '/timetable/1001' });

  expect(screen.getByLabelText('05:35 – 23:40, every 5 min, Now')).toBeOnTheScreen();
});

test('marks no period on another type of day', async () => {
  const { user } = await renderApp({ url: '/timetable/1001' });

  await user.press(screen.getByRole('radio', { name: 'Saturday' }));

  expect(screen.queryByText('Now')).toBeNull();
});

test('selects "Sun & holidays" on a public holiday', async () => {
  await renderApp({ url: '/timetable/1000035', now: '2027-02-08T07:00:00+08:00' });

  expect(screen.getByRole('radio', { name: 'Sun & holidays' })).toBeChecked();
});

test('shows an empty state for a type of day without departures', async () => {
  const { user } = await renderApp({ url: '/timetable/1000035' });

  await user.press(screen.getByRole('radio', { name: 'Sun & holidays' }));

  expect(screen.getByText('No departures on these days')).toBeOnTheScreen();
});

test("lists a railway's short workings with their first and last departure", async () => {
  await renderApp({ url: '/timetable/MTR-EAL' });

  expect(screen.getByLabelText('Hung Hom to Sha Tin, 05:30 – 05:54')).toBeOnTheScreen();
});

test('titles the card of a line with short workings by both terminals', async () => {
  await renderApp({ url: '/timetable/MTR-EAL' });

  expect(screen.getByRole('heading', { name: 'Admiralty to Sha Tin' })).toBeOnTheScreen();
});
