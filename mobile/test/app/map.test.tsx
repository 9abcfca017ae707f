import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MessageFromPage } from '@/components/map/messages';
import type { MapArchive } from '@/services/mapArchive';
import { updateSettings } from '@/stores/settingsStore';
import { darkColors } from '@/theme/colors';

import { advanceTime, renderApp } from '../support/renderApp';

async function openMap(mapArchive: MapArchive | null = null) {
  const { services } = await renderApp({
    url: '/stop/4006',
    prepare: (fakes) => Object.assign(fakes, { mapArchive }),
  });
  const { webPages } = services;
  const sendFromPage = (message: MessageFromPage) => act(async () => webPages.sendToApp(message));
  return { webPages, sendFromPage };
}

test('the map credits OpenStreetMap', async () => {
  await openMap();

  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
});

test.each([0, 1, 2])('the credit is above the sheet at snap index %i', async (snapIndex) => {
  await openMap();
  const sheet = screen.UNSAFE_getByType(BottomSheet);

  fireEvent(sheet, 'change', snapIndex);

  expect(screen.getByText('© OpenStreetMap contributors')).toHaveStyle({
    bottom: sheet.props.snapPoints[snapIndex],
  });
});

test('the map follows the theme and the language', async () => {
  const { webPages } = await openMap();

  await act(async () => updateSettings({ theme: 'dark', language: 'zh' }));

  expect(webPages.scene).toMatchObject({ colors: darkColors.map, language: 'zh' });
});

test('an unchanged scene is not sent again', async () => {
  const { webPages } = await openMap();
  const messageCount = webPages.messages.length;

  await advanceTime(20_000);

  expect(webPages.messages).toHaveLength(messageCount);
});

test('a restarted page gets its scene again', async () => {
  const { webPages, sendFromPage } = await openMap();
  const { scene } = webPages;
  webPages.messages.length = 0;

  await sendFromPage({ type: 'ready' });

  expect(webPages.messages[0]).toEqual({ type: 'scene', scene });
});

test('the page reads the archive in byte ranges', async () => {
  const archive = Buffer.from('PMTiles archive');
  const { webPages, sendFromPage } = await openMap({
    readRange: async (offset, length) => archive.subarray(offset, offset + length),
  });

  await sendFromPage({ type: 'readRange', requestId: 7, offset: 2, length: 5 });

  expect(webPages.messages).toContainEqual({ type: 'range', requestId: 7, base64: btoa('Tiles') });
});

test('a failed read is answered, so that the page does not wait for it', async () => {
  const { webPages, sendFromPage } = await openMap({
    readRange: () => Promise.reject(new Error('no space left')),
  });

  await sendFromPage({ type: 'readRange', requestId: 7, offset: 0, length: 16_384 });

  expect(webPages.messages).toContainEqual({ type: 'range', requestId: 7, base64: null });
});

test('without the archive, the page gets the transit network', async () => {
  const { webPages } = await openMap();

  const network = webPages.messages.find((message) => message.type === 'network');

  expect(network?.polylines.length).toBeGreaterThanOrEqual(25);
});

test('a web view without WebGL gets an explanation in place of the map', async () => {
  const { sendFromPage } = await openMap();

  await sendFromPage({ type: 'unsupported' });

  expect(screen.getByText(/can’t draw the map/)).toBeVisible();
});
