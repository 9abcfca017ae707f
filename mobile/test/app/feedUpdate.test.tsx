import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/core/time';
import { useFrequentStore } from '@/stores/frequentStore';
import { updateSettings } from '@/stores/settingsStore';

import type { FakeServices } from '../fakes/createFakeServices';
import { createFeedDated } from '../support/feedVariants';
import { advanceTime, renderApp, setAppInForeground, TEST_TIME } from '../support/renderApp';
import { describeFeed } from '../support/sampleFeed';
import { FREQUENT_ENTRY, readStoredState } from '../support/storedState';

const OLD_FEED_TEXT = 'Published 1 Dec 2026';
const NEW_FEED_TEXT = 'Published 10 Jan 2027';

/** Opens Settings with a feed installed `ageDays` ago, and a newer one on the server. */
function openWithFeedAged(ageDays: number) {
  return renderApp({
    url: '/settings',
    prepare({ feedStore }) {
      feedStore.files.clear();
      feedStore.install(
        createFeedDated('2026-12-01'),
        Date.parse(TEST_TIME) - ageDays * MS_PER_DAY,
      );
      feedStore.servedFeed = createFeedDated('2027-01-10');
    },
  });
}

async function returnAfterDays(dayCount: number) {
  await setAppInForeground(false);
  jest.setSystemTime(Date.now() + dayCount * MS_PER_DAY);
  await setAppInForeground(true);
  await advanceTime(0);
}

test('a launch within a week of the last check asks nothing', async () => {
  const { services } = await openWithFeedAged(6);

  expect(screen.getByText(OLD_FEED_TEXT)).toBeVisible();
  expect(services.server.requests).toEqual([]);
});

test('a launch after a week installs the newer feed', async () => {
  await openWithFeedAged(7);

  expect(await screen.findByText(NEW_FEED_TEXT)).toBeVisible();
});

test('a return to the foreground after a week installs the newer feed', async () => {
  await openWithFeedAged(0);

  await returnAfterDays(7);

  expect(await screen.findByText(NEW_FEED_TEXT)).toBeVisible();
});

test('a check that succeeds is not repeated the next day', async () => {
  const { services } = await openWithFeedAged(7);
  await screen.findByText(NEW_FEED_TEXT);

  await returnAfterDays(1);

  expect(services.server.requests).toHaveLength(1);
});

test('a check that fails is repeated at the next return', async () => {
  const { services } = await openWithFeedAged(0);
  jest.spyOn(services.feedStore, 'download').mockRejectedValueOnce(new Error('connection reset'));
  await returnAfterDays(7);
  expect(screen.getByText(OLD_FEED_TEXT)).toBeVisible();

  await returnAfterDays(0);

  expect(await screen.findByText(NEW_FEED_TEXT)).toBeVisible();
});

test('Update now installs the newer feed', async () => {
  const { user } = await openWithFeedAged(0);

  await user.press(screen.getByRole('button', { name: 'Update now' }));

  expect(await screen.findByText(NEW_FEED_TEXT)).toBeVisible();
  expect(screen.getByText('The new timetable is ready.')).toBeVisible();
});

test('Update now says when the timetable is already the newest', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(screen.getByRole('button', { name: 'Update now' }));

  expect(await screen.findByText('Your timetable is up to date.')).toBeVisible();
});

describe.each<[fault: string, message: RegExp, injectFault: (services: FakeServices) => void]>([
  [
    'the download is cut',
    /can’t be reached/,
    ({ feedStore }) => (feedStore.download = () => Promise.reject(new Error('connection reset'))),
  ],
  [
    'the download is corrupt',
    /was damaged/,
    ({ feedStore }) => (feedStore.computeSha256 = async () => '0'.repeat(64)),
  ],
  [
    'the disk is full',
    /isn’t enough space/,
    ({ feedStore }) => {
      feedStore.freeByteCount = 0;
      feedStore.download = () => Promise.reject(new Error('no space left'));
    },
  ],
  [
    'the feed has a newer format',
    /needs a newer DimGo/,
    ({ server, feedStore }) =>
      server.handle('GET /timetable/version', () => ({
        body: { ...describeFeed(feedStore.servedFeed), formatVersion: 2 },
      })),
  ],
  [
    'a proxy returns HTML in place of JSON',
    /can’t be reached/,
    ({ server }) => server.handle('GET /timetable/version', () => ({ body: '<html>' })),
  ],
])('when %s', (_fault, message, injectFault) => {
  async function openSettingsWithFault() {
    const { user, services } = await openWithFeedAged(0);
    injectFault(services);
    return user;
  }

  test('Update now says why it failed', async () => {
    const user = await openSettingsWithFault();

    await user.press(screen.getByRole('button', { name: 'Update now' }));

    expect(await screen.findByText(message)).toBeVisible();
  });

  test('the old timetable, Frequent and the settings survive', async () => {
    useFrequentStore.setState({ entries: [FREQUENT_ENTRY] });
    updateSettings({ theme: 'dark' });
    const user = await openSettingsWithFault();

    await user.press(screen.getByRole('button', { name: 'Update now' }));
    await screen.findByText(/still works/);

    expect(screen.getByText(OLD_FEED_TEXT)).toBeVisible();
    expect(await readStoredState('dimgo.frequent')).toEqual({ entries: [FREQUENT_ENTRY] });
    expect(await readStoredState('dimgo.settings')).toMatchObject({ theme: 'dark' });
  });
});
