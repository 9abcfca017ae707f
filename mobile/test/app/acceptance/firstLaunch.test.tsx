import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';

test('acceptance check 1: on a fresh install the import finishes, and Routes shows the Frequent hint', async () => {
  await renderApp({ prepare: ({ feedStore }) => feedStore.files.clear() });

  expect(await screen.findByText('Star a route to keep it here')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Routes', selected: true })).toBeVisible();
});
