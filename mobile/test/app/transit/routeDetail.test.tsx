import { screen } from '@testing-library/react-native';

import { getContrastRatio } from '@/theme/liveries';

import { renderApp } from '../../support/renderApp';
import { getButtonLabels, getRecordBuilders, pressButton } from '../../support/transitSample';

const TIMELINE_ROW = /scheduled|live, in|Terminus$/;
const getStopNames = () => getButtonLabels(TIMELINE_ROW).map((label) => label.split(',')[0]);

test('lists the stops in order, from origin to terminus', async () => {
  await renderApp({ url: '/route/1001' });

  const names = getStopNames();

  expect([names[0], names[1], names.at(-1)]).toEqual([
    'Chuk Yuen Estate Bus Terminus',
    'Wong Tai Sin Temple',
    'Star Ferry Bus Terminus',
  ]);
});

test('switches direction', async () => {
  const { user } = await renderApp({ url: '/route/1001' });

  await pressButton(user, 'Switch direction');

  expect(
    screen.getByRole('heading', { name: /^1 to Chuk Yuen Estate, KMB · from Star Ferry/ }),
  ).toBeOnTheScreen();
  expect(getStopNames()[0]).toBe('Star Ferry Bus Terminus');
});

test('has no direction switch on a circular route', async () => {
  await renderApp({ url: '/route/1002' });

  expect(screen.queryByRole('button', { name: 'Switch direction' })).toBeNull();
});

test('lists the terminus of a circular route first and last', async () => {
  await renderApp({ url: '/route/1002' });

  expect([getStopNames()[0], getStopNames().at(-1)]).toEqual([
    'Choi Wan Bus Terminus',
    'Choi Wan Bus Terminus',
  ]);
});

test('offers special departures as labelled choices', async () => {
  const { user } = await renderApp({ url: '/route/1371' });

  await pressButton(user, '1 special departure');
  await user.press(screen.getByRole('radio', { name: /^Omits Ma On Shan Town Centre/ }));

  expect(getButtonLabels(/^Ma On Shan Town Centre/)).toEqual([]);
});

test('draws the route on the map', async () => {
  const { services } = await renderApp({ url: '/route/1001' });

  expect(services.webPages.scene?.lines).toHaveLength(1);
  expect(services.webPages.scene?.markers).toHaveLength(getStopNames().length);
});

test('darkens the yellow line of Citybus in the light theme', async () => {
  const { services } = await renderApp({ url: '/route/1695' });

  const [line] = services.webPages.scene!.lines;

  expect(getContrastRatio(line.color, '#FFFFFF')).toBeGreaterThan(2.2);
});

test("highlights the rider's nearest stop", async () => {
  await renderApp({
    url: '/route/1001',
    prepare: ({ location }) => (location.position = { lat: 22.2961, lon: 114.1722 }),
  });

  expect(screen.getByRole('button', { name: /^Middle Road, Nearest, \d+ m/ })).toBeSelected();
});

test('marks no stop as nearest when all are over 2 km away', async () => {
  await renderApp({
    url: '/route/1001',
    prepare: ({ location }) => (location.position = { lat: 22.2025, lon: 114.0285 }),
  });

  expect(getButtonLabels(/Nearest/)).toEqual([]);
});

test('highlights the stop that the rider came from', async () => {
  const { user } = await renderApp({ url: '/stop/4006' });

  await pressButton(user, /^1 to Star Ferry/);

  expect(screen.getByRole('button', { name: /^La Salle Road/ })).toBeSelected();
});

test('shows the live arrival at a stop', async () => {
  const { predict } = await getRecordBuilders('1001', '4006');
  await renderApp({
    url: '/route/1001',
    prepare: ({ arrivals }) => (arrivals.predictions = [predict(250)]),
  });

  expect(
    await screen.findByRole('button', { name: /^La Salle Road.*live, in 4 min/ }),
  ).toBeOnTheScreen();
});

test('shows the later scheduled departures at the origin', async () => {
  await renderApp({ url: '/route/1001' });

  expect(screen.getByRole('button', { name: /^Chuk Yuen/ })).toHaveTextContent(/09:50, 09:55/);
});

test('shows the fare from a stop', async () => {
  await renderApp({ url: '/route/1001' });

  expect(screen.getByRole('button', { name: /^Chuk Yuen/ })).toHaveTextContent(/\$6\.7/);
});

test('opens a tapped stop', async () => {
  const { user } = await renderApp({ url: '/route/1001' });

  await pressButton(user, /^La Salle Road/);

  expect(screen.getByText(/Stop KC738/)).toBeOnTheScreen();
});
