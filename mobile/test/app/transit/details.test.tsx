import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import {
  getButtonLabels,
  getRecordBuilders,
  pressButton,
  typeAndWaitForDebounce,
} from '../../support/transitSample';

const TIMELINE_ROW = /scheduled|live, in|Terminus$/;
const getStopNames = () => getButtonLabels(TIMELINE_ROW).map((label) => label.split(',')[0]);

describe('Route Detail', () => {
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

  test('has no direction switch on a circular route, whose terminus is first and last', async () => {
    await renderApp({ url: '/route/1002' });

    expect(screen.queryByRole('button', { name: 'Switch direction' })).toBeNull();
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

  test("highlights the rider's nearest stop", async () => {
    await renderApp({
      url: '/route/1001',
      prepare: ({ location }) => (location.position = { lat: 22.2961, lon: 114.1722 }),
    });

    expect(screen.getByRole('button', { name: /^Middle Road, Nearest, \d+ m/ })).toBeSelected();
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

  test('shows the fare from a stop', async () => {
    await renderApp({ url: '/route/1001' });

    expect(screen.getByRole('button', { name: /^Chuk Yuen/ })).toHaveTextContent(/\$6\.7/);
  });

  test('opens a tapped stop', async () => {
    const { user } = await renderApp({ url: '/route/1001' });

    await pressButton(user, /^La Salle Road/);

    expect(screen.getByText(/Stop KC738/)).toBeOnTheScreen();
  });
});

describe('Stop Detail', () => {
  const getNumbers = () => getButtonLabels(/^\w+ to .*, /).map((label) => label.split(' ')[0]);

  test('lists running routes first, and says when the others start', async () => {
    await renderApp({ url: '/stop/4025' });

    expect(getNumbers()).toEqual(['1', '1A', '5C', '6', '8', 'N21']);
    expect(screen.getByRole('button', { name: /^N21 to/ })).toHaveTextContent(/From 00:30/);
  });

  test.each([
    ['1', ['1', '1A']],
    ['mei foo', ['6']],
  ])('filters its routes by "%s"', async (keyword, numbers) => {
    const { user } = await renderApp({ url: '/stop/4025' });

    await typeAndWaitForDebounce(user, 'Filter routes', keyword);

    expect(getNumbers()).toEqual(numbers);
  });

  test('pins the stop on the map', async () => {
    const { services } = await renderApp({ url: '/stop/4006' });

    expect(services.webPages.scene?.markers).toMatchObject([{ id: '4006', kind: 'pin' }]);
  });

  test.each([
    ['Places nearby', '/places-near', 'nearStop'],
    ['Plan from here', '/plan', 'fromStop'],
    ['Plan to here', '/plan', 'toStop'],
  ])('passes the stop on through "%s"', async (label, pathname, parameter) => {
    const { user, router } = await renderApp({ url: '/stop/4006' });

    await pressButton(user, label);

    expect([router.getPathname(), router.getSearchParams()[parameter]]).toEqual([pathname, '4006']);
  });
});

describe('Timetable', () => {
  test('opens from Route Detail with the first and last departures', async () => {
    const { user } = await renderApp({ url: '/route/1001' });

    await pressButton(user, 'Timetable');

    expect(screen.getByLabelText('First, 05:35')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last, 23:40')).toBeOnTheScreen();
  });

  test('marks the current period', async () => {
    await renderApp({ url: '/timetable/1001' });

    expect(screen.getByLabelText('05:35 – 23:40, every 5 min, Now')).toBeOnTheScreen();
  });

  test('marks no period on another type of day', async () => {
    const { user } = await renderApp({ url: '/timetable/1001' });

    await user.press(screen.getByRole('radio', { name: 'Saturday' }));

    expect(screen.queryByText('Now')).toBeNull();
  });

  test('opens on Sundays and holidays on a public holiday, when a weekday route has no departures', async () => {
    await renderApp({ url: '/timetable/1000035', now: '2027-02-08T07:00:00+08:00' });

    expect(screen.getByRole('radio', { name: 'Sun & holidays' })).toBeChecked();
    expect(screen.getByText('No departures on these days')).toBeOnTheScreen();
  });
});

describe('deep links', () => {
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
});
