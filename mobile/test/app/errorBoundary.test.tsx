import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

/** Starts on Nearby with a location service that throws until the test repairs it. */
async function renderCrashedApp() {
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({
    url: '/nearby',
    prepare: ({ location }) =>
      jest.spyOn(location, 'watchPosition').mockImplementation(() => {
        throw new Error('Native module is missing');
      }),
  });
  await screen.findByText('Something went wrong');
  return app;
}

afterEach(() => jest.mocked(console.error).mockRestore());

test('an exception shows a plain message, never its own text', async () => {
  await renderCrashedApp();

  expect(screen.queryByText(/Native module/)).toBeNull();
});

test('Try again returns to the app', async () => {
  const { user, services } = await renderCrashedApp();
  jest.mocked(services.location.watchPosition).mockRestore();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Routes' })).toBeOnTheScreen();
});
