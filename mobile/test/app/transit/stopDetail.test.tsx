import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { getButtonLabels, pressButton, typeAndWaitForDebounce } from '../../support/transitSample';

const getRouteNumbers = () => getButtonLabels(/^\w+ to .*, /).map((label) => label.split(' ')[0]);

test('lists running routes first', async () => {
  await renderApp({ url: '/stop/4025' });

  expect(getRouteNumbers()).toEqual(['1', '1A', '5C', '6', '8', 'N21']);
});

test('shows the start time of a route that runs later', async () => {
  await renderApp({ url: '/stop/4025' });

  expect(screen.getByRole('button', { name: /^N21 to/ })).toHaveTextContent(/From 00:30/);
});

test.each([
  ['1', ['1', '1A']],
  ['mei foo', ['6']],
])('filters its routes by "%s"', async (keyword, numbers) => {
  const { user } = await renderApp({ url: '/stop/4025' });

  await typeAndWaitForDebounce(user, 'Filter routes', keyword);

  expect(getRouteNumbers()).toEqual(numbers);
});

test('marks the stop on the map', async () => {
  const { services } = await renderApp({ url: '/stop/4006' });

  expect(services.webPages.scene?.markers).toMatchObject([{ id: '4006', kind: 'pin' }]);
});

test.each([
  ['Places nearby', '/places-near', 'nearStop'],
  ['Plan from here', '/plan', 'fromStop'],
  ['Plan to here', '/plan', 'toStop'],
])('"%s" opens %s with the stop as %s', async (label, pathname, parameter) => {
  const { user, router } = await renderApp({ url: '/stop/4006' });

  await pressButton(user, label);

  expect([router.getPathname(), router.getSearchParams()[parameter]]).toEqual([pathname, '4006']);
});
