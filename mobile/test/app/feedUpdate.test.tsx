import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/core/time';
import { useFrequentStore } from '@/stores/frequentStore';

import { createFeedDated } from '../support/feedVariants';
import { advanceTime, renderApp, setAppInForeground, TEST_TIME } from '../support/renderApp';

const OLD_FEED_TEXT = 'Published 1 Dec 2026';
const NEW_FEED_TEXT = 'Published 10 Jan 2027';

/** Opens Settings with a feed installed `ageDays` ago, and a newer one on the server. */
function openWithFeedAged(ageDays: number, url = '/settings') {
  return renderApp({
    url,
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

test('a failed update says why, and keeps the timetable and Frequent', async () => {
  const { user, services } = await openWithFeedAged(0, '/route/1001');
  const { entries } = useFrequentStore.getState();
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  services.feedStore.freeByteCount = 0;
  jest.spyOn(services.feedStore, 'download').mockRejectedValue(new Error('no space left'));

  await user.press(screen.getByRole('button', { name: 'Update now' }));

  expect(await screen.findByText(/isn’t enough space.*still works/)).toBeVisible();
  expect(screen.getByText(OLD_FEED_TEXT)).toBeVisible();
  expect(entries).toHaveLength(1);
  expect(useFrequentStore.getState().entries).toEqual(entries);
});
