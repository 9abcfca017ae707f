import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { resolveDeepLink } from '@/navigation/resolveDeepLink';

import { chooseEndpoint, openFirstItinerary } from '../support/planActions';
import { renderApp } from '../support/renderApp';

const STOP_URL = '/stop/4006';

function countPlanForms(): number {
  return screen.getAllByLabelText('From', { includeHiddenElements: true }).length;
}

test.each([
  ['the Plan tab', `/(tabs)/(plan)${STOP_URL}`],
  ['another tab', `/(tabs)/(nearby)${STOP_URL}`],
])('"Plan to here" on %s returns to the one Plan form', async (_, stopUrl) => {
  const { user } = await openFirstItinerary();
  await act(async () => router.push(stopUrl));

  await user.press(screen.getByRole('button', { name: 'Plan to here' }));

  expect(screen.getByLabelText('From')).toHaveDisplayValue('Current location');
  expect(countPlanForms()).toBe(1);
});

test('"Plan to here" fills the form again after the rider has changed it', async () => {
  const { user } = await renderApp({ url: `/(tabs)/(nearby)${STOP_URL}` });
  await user.press(screen.getByRole('button', { name: 'Plan to here' }));
  const stopName = screen.getByLabelText('To').props.value;
  await chooseEndpoint(user, 'To', 'Admiralty');
  await user.press(screen.getByRole('tab', { name: 'Nearby' }));

  await user.press(screen.getByRole('button', { name: 'Plan to here' }));

  expect(screen.getByLabelText('To')).toHaveDisplayValue(stopName);
});

test.each(['/no-such-screen', '/(tabs)/(routes)/route/0', '/(tabs)/(places)/route/0'])(
  '"Go to Routes" leaves the not-found screen of %s',
  async (url) => {
    const { user } = await renderApp({ url });

    await user.press(screen.getByRole('button', { name: 'Go to Routes' }));

    expect(screen.getByText('Star a route to keep it here')).toBeVisible();
  },
);

test('VoiceOver reads the position of a tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Nearby' })).toHaveAccessibilityValue({
    text: 'Tab, 2 of 4',
  });
});

test('a name in a link keeps its reserved characters', async () => {
  const name = 'M&S #1 + 5%20 100%';
  const path = `dimgo://plan?to=22.3,114.17&toName=${encodeURIComponent(name)}`;

  await renderApp({ url: resolveDeepLink({ path }) });

  expect(screen.getByLabelText('To')).toHaveDisplayValue(name);
});
