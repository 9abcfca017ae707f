import AsyncStorage from '@react-native-async-storage/async-storage';

import { useFrequentStore } from '@/stores/frequentStore';
import { useInstallationStore } from '@/stores/installationStore';
import { useLocationsStore } from '@/stores/locationsStore';
import { loadRiderData } from '@/stores/riderData';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { useToastStore } from '@/stores/toastStore';

const STANLEY = { label: { en: 'Stanley', zh: '赤柱' }, lat: 22.219, lon: 114.213 };

// What release 1.0.0 stored. Never edit these values: add the next format beside them.
const VERSION_1 = [
  {
    key: 'dimgo.settings',
    store: useSettingsStore,
    state: {
      radiusM: 2500,
      language: 'zh',
      theme: 'dark',
      speechLocale: 'zh-CN',
      companyFilter: ['KMB'],
    },
  },
  {
    key: 'dimgo.frequent',
    store: useFrequentStore,
    state: {
      entries: [
        {
          routeId: '1001',
          direction: 2,
          pinned: true,
          useCount: 7,
          lastUsedAt: '2027-01-10T08:00:00+08:00',
          stopId: '4025',
          name: { en: '1 Chuk Yuen Estate - Star Ferry', zh: '1 竹園邨 - 尖沙咀碼頭' },
        },
      ],
    },
  },
  {
    key: 'dimgo.locations',
    store: useLocationsStore,
    state: { home: STANLEY, work: null, recents: [{ ...STANLEY, stopId: '4025' }] },
  },
  {
    key: 'dimgo.installation',
    store: useInstallationStore,
    state: { installationKey: '3f0c6c1e-8a4b-4c55-9d3e-2b7f1a6e9c10' },
  },
];

test.each(VERSION_1)('opens version 1 of $key whole', async ({ key, store, state }) => {
  await AsyncStorage.setItem(key, JSON.stringify({ version: 1, state }));

  await loadRiderData();

  expect(store.getState()).toMatchObject(state);
});

test('does not overwrite data that could not be read', async () => {
  const storedText = JSON.stringify({ version: 1, state: { radiusM: 2500 } });
  await AsyncStorage.setItem('dimgo.settings', storedText);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));
  await expect(useSettingsStore.load()).rejects.toThrow();

  updateSettings({ theme: 'dark' });

  expect(await AsyncStorage.getItem('dimgo.settings')).toBe(storedText);
});

test('tells the rider when a save fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));

  updateSettings({ theme: 'dark' });
  await Promise.resolve();

  expect(useToastStore.getState().toast?.message).toMatch(/^Couldn’t save/);
});
