import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import type { FakeServices } from '../fakes/createFakeServices';
import { advanceTime, renderApp, setConnected } from '../support/renderApp';

jest.mock('expo-splash-screen');

function launchFreshInstall(prepare: (services: FakeServices) => void, url = '/') {
  return renderApp({
    url,
    prepare(services) {
      services.feedStore.files.clear();
      prepare(services);
    },
  });
}

function failFirstDownload({ feedStore }: FakeServices) {
  jest.spyOn(feedStore, 'download').mockRejectedValueOnce(new Error('connection reset'));
}

test('the progress bar shows the share of the bytes received', async () => {
  await launchFreshInstall(({ feedStore }) => {
    feedStore.download = (_url, _fileName, onProgress) => {
      onProgress(feedStore.servedFeed.length / 4);
      return new Promise(() => {});
    };
  });

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

test('a failed download says why', async () => {
  await launchFreshInstall(failFirstDownload);

  expect(await screen.findByText(/Check your connection/)).toBeVisible();
});

test('Try again finishes a failed download', async () => {
  const { user } = await launchFreshInstall(failFirstDownload);

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Routes' })).toBeVisible();
});

test('the download starts again by itself when the connection returns', async () => {
  const { services } = await launchFreshInstall(({ feedStore }) => {
    jest.spyOn(feedStore, 'download').mockRejectedValue(new Error('offline'));
  });
  await setConnected(false);

  jest.mocked(services.feedStore.download).mockRestore();
  await setConnected(true);

  expect(await screen.findByRole('tab', { name: 'Routes' })).toBeVisible();
});

test('a link opens its screen once the timetable is installed', async () => {
  await launchFreshInstall(() => {}, '/credits');

  expect(await screen.findByRole('heading', { name: 'Credits' })).toBeVisible();
});

test('the splash screen stays until the installed timetable has been read', async () => {
  jest.mocked(SplashScreen.hide).mockClear();
  await renderApp({
    prepare({ feedStore }) {
      const fileNames = [...feedStore.files.keys()];
      feedStore.listFileNames = () => new Promise((resolve) => setTimeout(resolve, 500, fileNames));
    },
  });
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await advanceTime(1000);

  expect(SplashScreen.hide).toHaveBeenCalled();
});
