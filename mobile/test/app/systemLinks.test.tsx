import { screen } from '@testing-library/react-native';

import { resolveDeepLink } from '@/navigation/resolveDeepLink';

import { renderApp } from '../support/renderApp';

test.each([
  ['dimgo://route/1001?direction=2', 'Routes'],
  ['dimgo:///timetable/1001', 'Routes'],
  ['dimgo://places-near?near=22.3,114.17', 'Places'],
  ['/stop/4006', 'Nearby'],
])('%s opens in the %s tab', async (path, tabName) => {
  await renderApp({ url: resolveDeepLink({ path }) });

  expect(screen.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
  expect(screen.queryByText('We can’t find that')).toBeNull();
});

test('any other link is left to the router', () => {
  const path = 'exp+dimgo://expo-development-client/?url=x';

  expect(resolveDeepLink({ path })).toBe(path);
});
