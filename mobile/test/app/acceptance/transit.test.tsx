import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { getButtonLabels, pressButton, typeAndWaitForDebounce } from '../../support/transitSample';

const RESULT_ROW = /^\w+, /;
const getResultNumbers = () => getButtonLabels(RESULT_ROW).map((label) => label.split(',')[0]);

test('acceptance check 2: typing "1" lists the routes that start with 1, exact matches first', async () => {
  const { user } = await renderApp();

  await typeAndWaitForDebounce(user, 'Route number', '1');

  expect(getResultNumbers().slice(0, 8)).toEqual(['1', '1', '1', '1', '1A', '10', '10', '11']);
  expect(getResultNumbers().filter((number) => !number.startsWith('1'))).toEqual([]);
});

test("acceptance check 3: a company filter leaves only that company's routes", async () => {
  const { user } = await renderApp();
  await typeAndWaitForDebounce(user, 'Route number', '1');

  await pressButton(user, 'Citybus');

  expect(getResultNumbers()).toEqual(['1', '10', '15', '101', '104']);
  expect(getButtonLabels(RESULT_ROW).filter((label) => !label.includes('Citybus'))).toEqual([]);
});

test('acceptance check 4: a starred route appears pinned in Frequent, and disappears when unpinned', async () => {
  const { user } = await renderApp({ url: '/route/1053' });

  await pressButton(user, 'Pin to Frequent');
  await pressButton(user, 'Back');
  await pressButton(user, /^1A to Star Ferry, pinned/);
  await pressButton(user, 'Unpin from Frequent');
  await pressButton(user, 'Back');

  expect(getButtonLabels(/^1A/)).toEqual([]);
  expect(screen.getByText('Star a route to keep it here')).toBeOnTheScreen();
});

test('acceptance check 5: Nearby lists stops by ascending distance, all within 500 m', async () => {
  await renderApp({ url: '/nearby' });

  const distances = getButtonLabels(/, \d+ m$/).map((label) => Number(/(\d+)\sm$/.exec(label)![1]));

  expect(distances.length).toBeGreaterThan(5);
  expect(distances).toEqual([...distances].sort((left, right) => left - right));
  expect(Math.max(...distances)).toBeLessThanOrEqual(500);
});

test('acceptance check 6: with no realtime prediction, Stop Detail shows times labelled "scheduled"', async () => {
  const { services } = await renderApp({ url: '/stop/4001' });

  expect(services.arrivals.queries).toEqual([{ stopIds: ['4001'] }]);
  expect(screen.getByRole('button', { name: /^1 to Star Ferry/ })).toHaveTextContent(
    /09:45.*scheduled · 09:50, 09:55/,
  );
});

test('acceptance check 11: in airplane mode, a route can be searched and opened', async () => {
  const { user, services } = await renderApp({ isOnline: false });

  await typeAndWaitForDebounce(user, 'Route number', '1A');
  await pressButton(user, /^1A, /);

  expect(screen.getByRole('button', { name: /^Middle Road.*scheduled/ })).toBeOnTheScreen();
  expect(services.arrivals.queries).toEqual([]);
});
