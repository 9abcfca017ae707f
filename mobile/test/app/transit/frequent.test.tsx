import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { FrequentRoute } from '@/core/frequentRoutes';
import { useFrequentStore } from '@/stores/frequentStore';

import { renderApp } from '../../support/renderApp';
import {
  getButtonLabels,
  getRecordBuilders,
  pressButton,
  typeAndWaitForDebounce,
} from '../../support/transitSample';

const FREQUENT_ROW = /^\w+ to /;

async function storeEntries(...entries: Partial<FrequentRoute>[]) {
  const defaults = {
    direction: 1,
    pinned: false,
    useCount: 1,
    lastUsedAt: '',
    stopId: null,
    name: { en: '70 Sheung Shui – Jordan', zh: '70 上水 – 佐敦' },
  };
  const state = { entries: entries.map((entry) => ({ ...defaults, ...entry })) };
  await AsyncStorage.setItem('dimgo.frequent', JSON.stringify({ version: 1, state }));
}

const getRouteNumbers = () => getButtonLabels(FREQUENT_ROW).map((label) => label.split(' ')[0]);

test('opening a route adds 1 to its count', async () => {
  await storeEntries({ routeId: '1053', useCount: 3 });
  const { user } = await renderApp();

  await pressButton(user, /^1A to/);

  expect(useFrequentStore.getState().entries).toMatchObject([{ routeId: '1053', useCount: 4 }]);
});

test('switching direction moves the use to the direction shown', async () => {
  const { user } = await renderApp({ url: '/route/1001' });

  await pressButton(user, 'Switch direction');

  expect(useFrequentStore.getState().entries).toMatchObject([{ direction: 2, useCount: 1 }]);
});

test('switching direction keeps the earlier uses of the previous direction', async () => {
  await storeEntries({ routeId: '1001', useCount: 3 });
  const { user } = await renderApp({ url: '/route/1001' });

  await pressButton(user, 'Switch direction');

  expect(useFrequentStore.getState().entries[0]).toMatchObject({ direction: 1, useCount: 3 });
});

test('switching direction keeps a direction that was just pinned', async () => {
  const { user } = await renderApp({ url: '/route/1001' });
  await pressButton(user, 'Pin to Frequent');

  await pressButton(user, 'Switch direction');

  expect(useFrequentStore.getState().entries[0]).toMatchObject({ direction: 1, pinned: true });
});

test('lists pinned routes above more used ones', async () => {
  await storeEntries({ routeId: '1001', useCount: 9 }, { routeId: '1053', pinned: true });
  await renderApp();

  expect(getRouteNumbers()).toEqual(['1A', '1']);
});

test('shows the live arrivals at the nearest stop', async () => {
  const { predict } = await getRecordBuilders('1053', '4016');
  await storeEntries({ routeId: '1053' });
  await renderApp({
    prepare: ({ arrivals, location }) => {
      location.position = { lat: 22.2961, lon: 114.1722 };
      arrivals.predictions = [predict(150)];
    },
  });

  expect(
    await screen.findByRole('button', { name: /^1A to .*Middle Road.*live, in 2 min/ }),
  ).toBeOnTheScreen();
});

test('shows the stop that the rider pinned instead of the nearest', async () => {
  const { user } = await renderApp({ url: '/route/1001' });

  await pressButton(user, 'Pin a stop');
  await user.press(screen.getByRole('radio', { name: /^La Salle Road/ }));
  await pressButton(user, 'Back');

  expect(getButtonLabels(FREQUENT_ROW)).toEqual([
    expect.stringMatching(/pinned, La Salle Road.*scheduled/),
  ]);
});

test('shows the following departure after a scheduled one', async () => {
  await storeEntries({ routeId: '1001', stopId: '4001' });
  await renderApp();

  expect(screen.getByRole('button', { name: /^1 to / })).toHaveTextContent(
    /09:45.*scheduled · 09:50(?!,)/,
  );
});

test('shows no arrivals without a location or a pinned stop', async () => {
  await storeEntries({ routeId: '1053' });
  await renderApp({ prepare: ({ location }) => (location.permission = 'denied') });

  expect(getButtonLabels(FREQUENT_ROW)).toEqual(['1A to Star Ferry, KMB']);
});

test('keeps only the matching routes above a search', async () => {
  await storeEntries({ routeId: '1053' }, { routeId: '1253' });
  const { user } = await renderApp();

  await typeAndWaitForDebounce(user, 'Route number', '6');

  expect(getRouteNumbers()).toEqual(['6']);
});

test('removes a route with its button', async () => {
  await storeEntries({ routeId: '1053' }, { routeId: '1253' });
  const { user } = await renderApp();

  await pressButton(user, 'Edit');
  await pressButton(user, 'Remove 1A to Star Ferry');

  expect(getRouteNumbers()).toEqual(['6']);
});

test('labels the remove buttons of two directions by destination', async () => {
  await storeEntries({ routeId: '1001', direction: 1 }, { routeId: '1001', direction: 2 });
  const { user } = await renderApp();

  await pressButton(user, 'Edit');

  expect(getButtonLabels(/^Remove/)).toEqual([
    'Remove 1 to Star Ferry',
    'Remove 1 to Chuk Yuen Estate',
  ]);
});

test('restores a removed route at its index on undo', async () => {
  await storeEntries({ routeId: '1053', pinned: true }, { routeId: '1253', pinned: true });
  const { user } = await renderApp();
  await pressButton(user, 'Edit');
  await pressButton(user, 'Remove 1A to Star Ferry');

  await pressButton(user, 'Undo');

  expect(getRouteNumbers()).toEqual(['1A', '6']);
});

test('names a saved route that has left the timetable', async () => {
  await storeEntries({ routeId: 'withdrawn', pinned: true });
  await renderApp();

  expect(
    screen.getByLabelText('70 Sheung Shui – Jordan, No longer in the timetable'),
  ).toBeOnTheScreen();
});

test('keeps the other routes when one stored entry is damaged', async () => {
  await storeEntries({ routeId: '1053', useCount: -1 }, { routeId: '1253' });
  await renderApp();

  expect(getRouteNumbers()).toEqual(['6']);
});
