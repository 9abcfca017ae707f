import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import type { Coordinate } from '@/core/geo';

import type { FakeServices } from '../../fakes/createFakeServices';
import { advanceTime, renderApp } from '../../support/renderApp';
import {
  getButtonLabels,
  getRecordBuilders,
  pressButton,
  typeAndWaitForDebounce,
} from '../../support/transitSample';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => {}),
}));

const MONG_KOK = { lat: 22.3193, lon: 114.1694 };

const getStopNames = () => getButtonLabels(/, \d+ m$/).map((label) => label.split(',')[0]);

function openNearby(changes: Partial<FakeServices['location']> = {}) {
  return renderApp({ url: '/nearby', prepare: ({ location }) => Object.assign(location, changes) });
}

async function setPosition({ location }: FakeServices, position: Coordinate) {
  await act(async () => location.moveTo(position));
}

function scrollList(y: number) {
  const size = { width: 390, height: 600 };
  fireEvent.scroll(screen.getByLabelText('Nearby stops'), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
  });
}

describe('the list', () => {
  test('opens a tapped stop', async () => {
    const { user } = await openNearby();

    await pressButton(user, /^Tsim Sha Tsui, MTR/);

    expect(screen.getByRole('heading', { name: 'Tsim Sha Tsui' })).toBeOnTheScreen();
  });

  test("shows a stop's live departures", async () => {
    const { predict } = await getRecordBuilders('MTR-TWL', 'MTR-TST');
    await renderApp({
      url: '/nearby',
      prepare: ({ arrivals }) => (arrivals.predictions = [predict(70)]),
    });

    expect(
      await screen.findByRole('button', { name: /^Tsuen Wan Line to Tsuen Wan.*live, in 1 min/ }),
    ).toBeOnTheScreen();
  });

  test("shows an operator's notice above the cards", async () => {
    const { alert } = await getRecordBuilders('MTR-TWL', 'MTR-TST');
    await renderApp({
      url: '/nearby',
      prepare: ({ arrivals }) => (arrivals.alerts = [alert('suspension')]),
    });

    expect(await screen.findByText(/^Tsuen Wan Line: Typhoon signal/)).toBeOnTheScreen();
  });

  test("names a stop's other trams by destination", async () => {
    const { user } = await openNearby({ position: { lat: 22.2763, lon: 114.1733 } });

    await pressButton(user, 'Tram');

    expect(screen.getByRole('button', { name: /^2 more routes/ })).toHaveTextContent(
      /to [A-Z][\w ]+, to [A-Z]/,
    );
  });

  test('polls only the first cards, in one request', async () => {
    const { services } = await openNearby();

    expect(getStopNames().length).toBeGreaterThan(4);
    expect(services.arrivals.queries).toMatchObject([{ stopIds: { length: 4 } }]);
  });

  test('widens to 1 km with a notice', async () => {
    await openNearby({ position: { lat: 22.2025, lon: 114.0285 } });

    expect(screen.getByText('No stops within 500 m. Widened to 1 km.')).toBeOnTheScreen();
    expect(getStopNames()).toEqual(['Cheung Chau Ferry Pier']);
  });

  test('shows an empty state when there is no stop within 1 km', async () => {
    await openNearby({ position: { lat: 22.41, lon: 114.3 } });

    expect(screen.getByText('No stops within 1 km')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('by stop name', async () => {
    const { user } = await openNearby();

    await typeAndWaitForDebounce(user, 'Stop name or route no.', 'middle');

    expect(getStopNames()).toEqual(['Middle Road', 'Middle Road']);
  });

  test('by route number, listing only that route', async () => {
    const { user } = await openNearby();

    await typeAndWaitForDebounce(user, 'Stop name or route no.', '1a');

    expect(new Set(getButtonLabels(/^\w+ to /).map((label) => label.split(' ')[0]))).toEqual(
      new Set(['1A']),
    );
  });

  test('by mode', async () => {
    const { user } = await openNearby();

    await pressButton(user, 'MTR');

    expect(getStopNames()).toEqual(['Tsim Sha Tsui', 'East Tsim Sha Tsui']);
  });

  describe('"Running now" at 01:30', () => {
    async function selectRunningNow() {
      const { user } = await renderApp({ url: '/nearby', now: '2027-01-14T01:30:00+08:00' });
      await pressButton(user, 'Running now');
    }

    test('leaves out the stops whose services have ended', async () => {
      await selectRunningNow();

      expect(new Set(getStopNames())).toEqual(
        new Set(['Kowloon Mosque', 'Star Ferry Bus Terminus']),
      );
    });

    test('leaves out the routes that have ended', async () => {
      await selectRunningNow();

      const routeNumbers = getButtonLabels(/^\w+ to /).map((label) => label.split(' ')[0]);

      expect(new Set(routeNumbers)).toEqual(new Set(['N21']));
    });
  });

  test('can be cleared when nothing matches', async () => {
    const { user } = await openNearby();
    await pressButton(user, 'Tram');

    await pressButton(user, 'Clear filters');

    expect(getStopNames()[0]).toBe('Tsim Sha Tsui');
  });
});

describe('when the position changes', () => {
  test('the list updates', async () => {
    const { services } = await openNearby();

    await setPosition(services, MONG_KOK);

    expect(getStopNames()[0]).toMatch(/^Mong Kok/);
  });

  test('the list keeps its order during a touch', async () => {
    const { services } = await openNearby();
    fireEvent(screen.getByLabelText('Nearby stops'), 'touchStart');

    await setPosition(services, MONG_KOK);

    expect(getStopNames()[0]).toBe('Tsim Sha Tsui');
  });

  test('the list updates when the touch ends', async () => {
    const { services } = await openNearby();
    fireEvent(screen.getByLabelText('Nearby stops'), 'touchStart');
    await setPosition(services, MONG_KOK);

    fireEvent(screen.getByLabelText('Nearby stops'), 'touchEnd');
    await advanceTime(0);

    expect(getStopNames()[0]).toMatch(/^Mong Kok/);
  });

  test('a scrolled list keeps its order and offers an update', async () => {
    const { services } = await openNearby();
    scrollList(300);

    await setPosition(services, MONG_KOK);

    expect(getStopNames()[0]).toBe('Tsim Sha Tsui');
    expect(screen.getByRole('button', { name: 'You’ve moved. Update list' })).toBeOnTheScreen();
  });
});

describe('without a position in Hong Kong', () => {
  test('requests the permission on first use', async () => {
    await openNearby({ permission: 'undetermined' });

    expect(await screen.findByRole('button', { name: /^Tsim Sha Tsui, MTR/ })).toBeOnTheScreen();
  });

  test('offers the system settings when the permission is denied', async () => {
    const { user } = await openNearby({ permission: 'denied' });

    await pressButton(user, 'Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('hides the filters', async () => {
    await openNearby({ permission: 'denied' });

    expect(screen.queryByLabelText('Stop name or route no.')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Bus' })).toBeNull();
  });

  test('shows an empty state when the device has no position', async () => {
    await openNearby({ position: null });

    expect(screen.getByText('Can’t find your location')).toBeOnTheScreen();
  });

  test('shows an empty state outside Hong Kong', async () => {
    await openNearby({ position: { lat: 51.5072, lon: -0.1276 } });

    expect(screen.getByText('You’re outside Hong Kong')).toBeOnTheScreen();
  });
});
