import { screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { renderApp, setConnected } from '../support/renderApp';

async function pressMicrophone(prepare?: (services: FakeServices) => void) {
  const app = await renderApp({ url: '/plan', prepare });
  await app.user.press(await screen.findByRole('button', { name: 'Speak: To' }));
  return app;
}

function keepListening({ speech }: FakeServices) {
  speech.listen.mockReturnValue(new Promise(() => {}));
}

test('puts the transcript in the field', async () => {
  await pressMicrophone(({ speech }) => speech.listen.mockResolvedValue('Admiralty'));

  expect(await screen.findByDisplayValue('Admiralty')).toHaveAccessibleName('To');
});

test('shows that it is listening', async () => {
  await pressMicrophone(keepListening);

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

test('says so when nothing was recognised', async () => {
  await pressMicrophone(({ speech }) => speech.listen.mockResolvedValue(null));

  expect(await screen.findByText("Didn't catch that")).toBeOnTheScreen();
});

test('offline, a failure suggests typing', async () => {
  await pressMicrophone(({ speech }) => speech.listen.mockResolvedValue(null));

  await setConnected(false);

  expect(await screen.findByText(/Typing works offline/)).toBeOnTheScreen();
});

test('listens again in the language that the rider picks', async () => {
  const { user, services } = await pressMicrophone(keepListening);

  await user.press(screen.getByRole('radio', { name: '廣東話' }));

  expect(services.speech.listen.mock.lastCall?.[0].locale).toBe('zh-HK');
});

test('stops listening when the sheet is closed', async () => {
  const { user, services } = await pressMicrophone(keepListening);

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(services.speech.listen.mock.lastCall?.[0].signal.aborted).toBe(true);
});

test('hides the microphones when the rider refuses the permission', async () => {
  await pressMicrophone(({ speech }) => {
    speech.getPermission.mockResolvedValue('undetermined');
    speech.requestPermission.mockResolvedValue('denied');
  });

  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Speak/ })).toHaveLength(0));
});
