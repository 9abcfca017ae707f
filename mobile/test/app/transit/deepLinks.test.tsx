import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

test.each([
  ['/route/1001?direction=2', /^1 to Chuk Yuen/],
  ['/route/8240', /^87D to Hung Hom/],
  ['/stop/MTR-TST', 'Tsim Sha Tsui'],
])('%s opens its screen', async (url, name) => {
  await renderApp({ url });

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test.each([
  '/route/999999',
  '/route/1001?direction=3',
  '/route/1002?direction=2',
  '/route/constructor',
  '/stop/unknown',
  '/timetable/999999',
])('%s is not found', async (url) => {
  await renderApp({ url });

  expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
});
