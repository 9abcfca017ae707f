import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { synchronizeClock } from '@/services/clock';
import { updateSettings } from '@/stores/settingsStore';
import { lightColors } from '@/theme/colors';

import type { FakeArrivalsSource } from '../../fakes/FakeArrivalsSource';
import { advanceTime, renderApp, setAppInForeground, setConnected } from '../../support/renderApp';
import { getRecordBuilders, pressButton, TEST_TIME_MS } from '../../support/transitSample';

let records: Awaited<ReturnType<typeof getRecordBuilders>>;

beforeAll(async () => {
  records = await getRecordBuilders('1001', '4001');
});

async function openStop(sourceState: Partial<FakeArrivalsSource>, now?: string) {
  const app = await renderApp({
    url: '/stop/4001',
    now,
    prepare: ({ arrivals }) => Object.assign(arrivals, sourceState),
  });
  await advanceTime(0);
  return app;
}

const getRow = () => screen.getByRole('button', { name: /^1 to / });

describe('live times', () => {
  test('shows the next three as countdowns, rounded down', async () => {
    await openStop({ predictions: [119, 540, 1020].map((seconds) => records.predict(seconds)) });

    expect(getRow()).toHaveTextContent(/1 min.*9, 17 min/);
  });

  test('shows a later arrival within a minute as "<1"', async () => {
    await openStop({ predictions: [10, 40, 730].map((seconds) => records.predict(seconds)) });

    expect(getRow()).toHaveTextContent(/Due.*<1, 12 min/);
  });

  test('labels a time that the operator does not track as scheduled', async () => {
    await openStop({ predictions: [records.predict(360, { source: 'scheduled' })] });

    expect(getRow()).toHaveTextContent(/09:47.*scheduled/);
  });

  test.each([
    ['en', '09:51, 10:01 scheduled'],
    ['zh', '預定 09:51, 10:01'],
  ] as const)('labels both later scheduled times together in %s', async (language, expected) => {
    updateSettings({ language });
    const later = [600, 1200].map((seconds) => records.predict(seconds, { source: 'scheduled' }));

    await openStop({ predictions: [records.predict(120), ...later] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('labels the scheduled time after a departed one', async () => {
    await openStop({
      predictions: [-30, 600].map((seconds) => records.predict(seconds, { source: 'scheduled' })),
    });

    expect(getRow()).toHaveTextContent(/Departed.*09:51 scheduled/);
  });

  test('greys a value older than 2 minutes', async () => {
    await openStop({ predictions: [records.predict(600)] });
    expect(screen.getByText('10 min')).toHaveStyle({ color: lightColors.realtime });

    await advanceTime(125_000);

    expect(screen.getByText('7 min')).toHaveStyle({ color: lightColors.secondaryText });
    expect(getRow()).toHaveTextContent(/updated 2 min ago/);
  });

  test('shows a past time as "Departed"', async () => {
    await openStop({ predictions: [records.predict(8), records.predict(600)] });

    await advanceTime(10_000);

    expect(getRow()).toHaveTextContent(/Departed.*9 min/);
  });

  test("shows the vehicle's own terminus and platform", async () => {
    await openStop({
      predictions: [
        records.predict(300, { destination: { en: 'Lok Ma Chau', zh: '落馬洲' }, platform: '2' }),
      ],
    });

    expect(getRow()).toHaveTextContent(/to Lok Ma Chau.*Platform 2/);
  });

  test("counts down by the server's clock when the device is 5 minutes fast", async () => {
    await openStop({ predictions: [records.predict(190)] }, '2027-01-13T09:46:00+08:00');

    act(() => synchronizeClock(TEST_TIME_MS));

    expect(getRow()).toHaveTextContent(/3 min/);
  });
});

describe('falling back to the timetable', () => {
  test('shows scheduled times until the response arrives', async () => {
    await openStop({ predictions: [records.predict(310)], delayMs: 3000 });
    expect(getRow()).toHaveTextContent(/09:45.*scheduled/);

    await advanceTime(3100);

    expect(getRow()).toHaveTextContent(/5 min/);
  });

  test('drops live times when a refresh fails', async () => {
    const { services } = await openStop({ predictions: [records.predict(600)] });

    services.arrivals.error = new Error('timeout of 8000ms exceeded');
    await advanceTime(30_100);

    expect(getRow()).toHaveTextContent(/09:45.*scheduled/);
  });

  test('keeps the failure notice while the next poll is pending', async () => {
    const { services } = await openStop({ error: new Error('Network Error') });

    services.arrivals.delayMs = 8000;
    await advanceTime(31_000);

    expect(screen.getByText(/^Live times aren’t available/)).toBeOnTheScreen();
  });

  test('offers a retry after a failure', async () => {
    const { services, user } = await openStop({
      predictions: [records.predict(630)],
      error: new Error('Network Error'),
    });

    services.arrivals.error = null;
    await pressButton(user, 'Try again');

    expect(await screen.findByText('10 min')).toBeOnTheScreen();
  });

  test('shows a notice and scheduled times when the connection is lost', async () => {
    await openStop({ predictions: [records.predict(600)] });

    await setConnected(false);

    expect(screen.getByText('No connection. Showing scheduled times.')).toBeOnTheScreen();
    expect(getRow()).toHaveTextContent(/scheduled/);
  });
});

describe('a service that is not running', () => {
  test('shows a suspension and no time', async () => {
    await openStop({ predictions: [records.predict(300)], alerts: [records.alert('suspension')] });

    expect(screen.getByText('Route 1: Typhoon signal No. 8 is in force')).toBeOnTheScreen();
    expect(getRow()).toHaveAccessibleName('1 to Star Ferry, KMB, Suspended');
  });

  test('keeps a suspension when the next refresh fails', async () => {
    const { services } = await openStop({ alerts: [records.alert('suspension')] });

    services.arrivals.error = new Error('Network Error');
    await advanceTime(30_100);

    expect(getRow()).toHaveTextContent(/Suspended/);
  });

  test('shows the next departure after the last bus has left', async () => {
    await openStop({}, '2027-01-13T23:50:00+08:00');

    expect(getRow()).toHaveTextContent(/Last bus has left.*Next: tomorrow 05:35/);
  });

  test('shows the next departure of a route that is not running today', async () => {
    await renderApp({ url: '/stop/4051', now: '2027-01-16T10:00:00+08:00' });

    expect(screen.getByRole('button', { name: /^287P to/ })).toHaveTextContent(
      /Not running today.*Next: Mon 07:20/,
    );
  });
});

describe('text size', () => {
  const initialWindow = Dimensions.get('window');

  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  test.each([
    [1, 'beside the operator', /1 min.*KMB.*9 min/],
    [2, 'above the operator', /1 min.*9 min.*KMB/],
  ])('at font scale %i, the later arrivals are %s', async (fontScale, _, expectedOrder) => {
    Dimensions.set({ window: { ...initialWindow, fontScale } });

    await openStop({ predictions: [records.predict(70), records.predict(550)] });

    expect(getRow()).toHaveTextContent(expectedOrder);
  });
});

describe('polling', () => {
  test('repeats the request every 30 s', async () => {
    const { services } = await openStop({});

    await advanceTime(61_000);

    expect(services.arrivals.queries).toHaveLength(3);
  });

  test('stops while the app is in the background', async () => {
    const { services } = await openStop({});

    await setAppInForeground(false);
    await advanceTime(120_000);

    expect(services.arrivals.queries).toHaveLength(1);
  });

  test('resumes immediately when the app returns to the foreground', async () => {
    const { services } = await openStop({});
    await setAppInForeground(false);
    await advanceTime(120_000);

    await setAppInForeground(true);
    await advanceTime(0);

    expect(services.arrivals.queries).toHaveLength(2);
  });

  test('stops while another screen covers the stop', async () => {
    const { services, user } = await openStop({});

    await pressButton(user, /^1 to /);
    await advanceTime(61_000);

    expect(services.arrivals.queries.filter((query) => 'stopIds' in query)).toHaveLength(1);
  });
});

test.each([
  ['Hong Kong', -480, 0],
  ['London', 0, 1],
  ['Los Angeles', 480, 1],
])(
  'shows Hong Kong times on a device in %s, labelled only in another time zone',
  async (_, offset, labelCount) => {
    const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
    await openStop({});

    expect(getRow()).toHaveTextContent(/09:45/);
    expect(screen.queryAllByText('Times are Hong Kong time')).toHaveLength(labelCount);
    getOffset.mockRestore();
  },
);
