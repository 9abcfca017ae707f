import { act, screen } from '@testing-library/react-native';

import type { MessageFromPanoramaPage } from '@/components/places/streetView/messages';
import { PICTURE_TIMEOUT_MS } from '@/components/places/streetView/StreetViewer';
import type { StreetView } from '@/core/places/types';

import { getButton, renderPlace } from '../../support/placeActions';
import { advanceTime, setConnected } from '../../support/renderApp';

const PICTURE_URL = 'https://pictures.test/street.jpg';

async function renderStreetView(kind: StreetView['kind'] | null) {
  const streetView = kind && {
    kind,
    url: PICTURE_URL,
    credit: 'A. Mapper',
    capturedAt: '2026-11-02T10:00:00Z',
    initialYaw: 40,
  };
  const { user, services } = await renderPlace({ streetView }, { url: '/street-view/cafe' });
  const { webPages } = services;
  const sendFromPage = (message: MessageFromPanoramaPage) =>
    act(async () => webPages.latestProps?.onMessage?.(JSON.stringify(message)));
  return { user, webPages, sendFromPage };
}

test('a picture is shown flat, with its credit and date', async () => {
  const { webPages } = await renderStreetView('picture');

  expect(webPages.messages).toMatchObject([{ type: 'show', url: PICTURE_URL, isPanorama: false }]);
  expect(screen.getByText('A. Mapper · 2 Nov 2026')).toBeOnTheScreen();
});

test('a panorama opens in the viewer, facing the place', async () => {
  const { webPages } = await renderStreetView('panorama');

  expect(webPages.messages).toEqual([
    { type: 'show', url: PICTURE_URL, isPanorama: true, initialYaw: 40 },
  ]);
});

test("the template's page is loaded from the provider", async () => {
  const { webPages } = await renderStreetView('page');

  expect(webPages.latestProps?.source).toEqual({ uri: PICTURE_URL });
});

test('a place without street view shows "Not available here"', async () => {
  await renderStreetView(null);

  expect(screen.getByText('Not available here')).toBeOnTheScreen();
});

test('offline, street view shows "Needs connection"', async () => {
  await renderStreetView('panorama');

  await setConnected(false);

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a picture that fails to load can be retried', async () => {
  const { user, sendFromPage } = await renderStreetView('picture');
  await sendFromPage({ type: 'failed' });

  await user.press(getButton('Try again'));

  expect(screen.getByLabelText('Street view of Corner Café')).toBeOnTheScreen();
});

test('a picture that loads too slowly shows "Needs connection"', async () => {
  await renderStreetView('panorama');

  await advanceTime(PICTURE_TIMEOUT_MS);

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a loaded picture stays after the timeout', async () => {
  const { sendFromPage } = await renderStreetView('panorama');
  await sendFromPage({ type: 'loaded' });

  await advanceTime(PICTURE_TIMEOUT_MS);

  expect(screen.getByText('Drag to look around')).toBeOnTheScreen();
});
