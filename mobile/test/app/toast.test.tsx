import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { updateSettings } from '@/stores/settingsStore';

import { renderApp } from '../support/renderApp';

const SAVE_FAILED = /^Couldn’t save that/;

async function failSaveWithOpenSheet() {
  const app = await renderApp({ url: '/settings' });
  await app.user.press(screen.getByRole('button', { name: /^Clear my data/ }));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await act(async () => updateSettings({ theme: 'dark' }));
  return app;
}

test('a failed save is shown inside the open sheet', async () => {
  await failSaveWithOpenSheet();

  expect(within(screen.UNSAFE_getByType(Modal)).getByText(SAVE_FAILED)).toBeOnTheScreen();
});

test('a toast stays when its sheet closes', async () => {
  const { user } = await failSaveWithOpenSheet();

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
});
