import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useFrequentStore } from '@/stores/frequentStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { darkColors } from '@/theme/colors';

import { renderApp } from '../support/renderApp';
import { FREQUENT_ENTRY, storeState } from '../support/storedState';

test('choosing a language translates the screen', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('radio', { name: '繁體中文' }));

  expect(screen.getByRole('heading', { name: '設定' })).toBeVisible();
});

test('choosing the dark theme recolours the screen', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Credits')).toHaveStyle({ color: darkColors.text });
});

test('stored settings apply at launch', async () => {
  await storeState('dimgo.settings', { language: 'zh', theme: 'dark' });

  await renderApp({ url: '/settings' });

  expect(screen.getByRole('radio', { name: '深色' })).toBeChecked();
});

describe('damaged stored settings', () => {
  test('fall back to the defaults, and Frequent and the timetable survive', async () => {
    await AsyncStorage.setItem('dimgo.settings', '{"version":1,"state":{"langu');
    await storeState('dimgo.frequent', { entries: [FREQUENT_ENTRY] });

    const { services } = await renderApp();

    expect(useSettingsStore.getState()).toEqual(useSettingsStore.getInitialState());
    expect(screen.getByRole('button', { name: /to Star Ferry/ })).toBeVisible();
    expect(services.server.requests).toEqual([]);
  });

  test('lose only the damaged field', async () => {
    await storeState('dimgo.settings', { radiusM: 'far', theme: 'dark' });

    await renderApp();

    expect(useSettingsStore.getState()).toMatchObject({ radiusM: 1000, theme: 'dark' });
  });

  test('do not stop the launch when storage cannot be read at all', async () => {
    jest
      .mocked(AsyncStorage.getItem)
      .mockRejectedValueOnce(new Error('database disk image is malformed'));

    await renderApp();

    expect(screen.getByRole('tab', { name: 'Routes' })).toBeVisible();
  });
});

describe('clearing data', () => {
  async function openConfirmation() {
    useFrequentStore.setState({ entries: [FREQUENT_ENTRY] });
    updateSettings({ theme: 'dark' });
    const app = await renderApp({ url: '/settings' });
    await app.user.press(screen.getByRole('button', { name: /^Clear my data/ }));
    return app;
  }

  test('removes Frequent and the settings, and keeps the timetable', async () => {
    const { user, services } = await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Clear data' }));

    expect(useFrequentStore.getState().entries).toEqual([]);
    expect(useSettingsStore.getState().theme).toBe('system');
    expect(services.feedStore.files.size).toBe(1);
  });

  test('removes nothing when it is cancelled', async () => {
    const { user } = await openConfirmation();

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(useFrequentStore.getState().entries).toEqual([FREQUENT_ENTRY]);
  });
});

test('the credits name every data source that requires it', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('button', { name: /^Credits/ }));

  const requiredNames = [
    'DATA.GOV.HK',
    'Transport Department',
    'Lands Department',
    'Food and Environmental Hygiene Department',
    'MTR Corporation',
    'KMB and Long Win Bus',
    'Citybus',
    'New Lantao Bus',
    '© OpenStreetMap contributors',
    'GeoNames',
    'Wikidata',
    'Wikimedia Commons',
    'Data by Audiala — audiala.com',
  ];
  expect(requiredNames.filter((name) => !screen.queryByText(name))).toEqual([]);
});

test('a credit opens its website', async () => {
  const { user } = await renderApp({ url: '/credits' });

  await user.press(screen.getByRole('link', { name: /OpenStreetMap/ }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});

test('Privacy opens from Settings', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('button', { name: /^Privacy/ }));

  expect(screen.getByRole('heading', { name: 'What our server receives' })).toBeVisible();
});
