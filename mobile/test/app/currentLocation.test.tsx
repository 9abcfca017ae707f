import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/core/time';
import { LOCATION_TIMEOUT_MS } from '@/hooks/useCurrentLocation';

import { advanceTime, renderApp, setAppInForeground } from '../support/renderApp';

const NEARBY_STOP = { name: /, \d+ m$/ };

/** Opens Nearby, leaves the app, and returns where the device reports no position. */
async function returnUnderground(absenceMinutes: number) {
  const { services } = await renderApp({ url: '/nearby' });
  await setAppInForeground(false);
  services.location.watchPosition = () => () => {};
  await advanceTime(absenceMinutes * MS_PER_MINUTE);
  await setAppInForeground(true);
  await advanceTime(LOCATION_TIMEOUT_MS);
}

test('keeps the position over a short absence', async () => {
  await returnUnderground(2);

  expect(screen.getAllByRole('button', NEARBY_STOP)).not.toHaveLength(0);
});

test('forgets the position over a long absence', async () => {
  await returnUnderground(20);

  expect(screen.queryAllByRole('button', NEARBY_STOP)).toHaveLength(0);
});
