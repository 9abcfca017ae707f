import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { addRecentLocation, setSavedLocation, useLocationsStore } from '@/stores/locationsStore';

import { findItineraryCards, HOME, PLAN_URL } from '../../support/planActions';
import { renderApp } from '../../support/renderApp';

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
