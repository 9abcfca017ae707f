import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/core/time';
import { listenToRideTracker } from '@/services/getOffReminder';
import { useReminderStore } from '@/stores/reminderStore';
import { updateSettings } from '@/stores/settingsStore';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { findItineraryCards, openFirstItinerary, PLAN_URL } from '../support/planActions';
import { advanceTime, renderApp } from '../support/renderApp';

/** KMB 1 towards the Star Ferry, seen from its first stop. */
function openRoute(prepare?: (services: FakeServices) => void) {
  return renderApp({
    url: '/route/1001?direction=1',
    prepare(services) {
      services.location.position = { lat: 22.3454, lon: 114.1926 };
      prepare?.(services);
    },
  });
}

async function setReminder(prepare?: (services: FakeServices) => void) {
  const app = await openRoute(prepare);
  await app.user.press(screen.getByRole('button', { name: 'Remind me to get off' }));
  await app.user.press(screen.getByRole('button', { name: /^La Salle Road, about/ }));
  await advanceTime(0);
  return app;
}

/** Delivers a position at each of the ride's first `stopCount` stops, 30 s apart. */
async function visitStops({ rideTracker }: FakeServices, stopCount: number, ride = getRide()) {
  const [onFixes] = rideTracker.setListener.mock.lastCall!;
  for (const stop of ride.stops.slice(0, stopCount)) {
    const { lat, lon } = ride.points.find((point) => point.alongM === stop.alongM)!;
    jest.setSystemTime(Date.now() + MS_PER_MINUTE / 2);
    await act(() => onFixes([{ lat, lon, accuracyM: 10, timeMs: Date.now() }]));
  }
}

function getRide() {
  return useReminderStore.getState().active!.reminder.ride;
}

const POSITION_ALERT = { title: 'Next stop: La Salle Road', body: 'Get ready to get off.' };

test('no permission is requested before the first use', async () => {
  const { services } = await openRoute();

  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
});

test('an active reminder shows on every tab', async () => {
  const { user } = await setReminder();

  await user.press(screen.getByRole('tab', { name: 'Plan' }));

  expect(screen.getByRole('status')).toHaveTextContent(/Get off at La Salle Road/);
});

test('an active reminder shows in Settings', async () => {
  const { user } = await setReminder();
  await user.press(screen.getByRole('tab', { name: 'Plan' }));

  await user.press(screen.getByRole('button', { name: 'Settings' }));

  expect(screen.getByRole('status')).toHaveTextContent(/Get off at La Salle Road/);
});

test('a Chinese reminder on a ferry uses no word for leaving a road vehicle', async () => {
  const { user, services } = await renderApp({ url: '/route/7030?direction=1' });
  await act(async () => updateSettings({ language: 'zh' }));
  await user.press(screen.getByRole('button', { name: '落車提示' }));

  await user.press(screen.getByRole('button', { name: /，約 / }));

  expect(await screen.findByRole('status')).toHaveTextContent(/^前往/);
  expect(services.rideTracker.start.mock.lastCall?.[0].title).toMatch(/^前往/);
});

test('the notification comes one stop before', async () => {
  const { services } = await setReminder();

  await visitStops(services, getRide().stops.length - 1);

  expect(services.notifications.scheduleAlert).toHaveBeenLastCalledWith(POSITION_ALERT, 0);
  expect(screen.getByRole('status')).toHaveTextContent(/Next stop: La Salle Road/);
});

test('the reminder ends by itself at the stop', async () => {
  const { services } = await setReminder();

  await visitStops(services, Infinity);

  expect(screen.queryByRole('status')).toBeNull();
  expect(services.rideTracker.stop).toHaveBeenCalled();
});

test('cancelling stops the positions and the pending alert', async () => {
  const { user, services } = await setReminder();

  await user.press(screen.getByRole('button', { name: 'Cancel get-off reminder' }));

  expect(screen.queryByRole('status')).toBeNull();
  expect(services.rideTracker.stop).toHaveBeenCalled();
  expect(services.notifications.cancelAlert).toHaveBeenCalled();
});

test('when positions stop, the banner and the pending alert say that it goes by time', async () => {
  const { services } = await setReminder();
  await visitStops(services, 2);

  await advanceTime(MS_PER_MINUTE);

  expect(screen.getByRole('status')).toHaveTextContent(/going by time/);
  expect(services.notifications.scheduleAlert.mock.lastCall![0].body).toContain('going by time');
});

test('with location denied, it goes by time', async () => {
  const { services } = await setReminder(({ location }) => (location.permission = 'denied'));

  expect(screen.getByRole('status')).toHaveTextContent(/going by time/);
  expect(services.rideTracker.start).not.toHaveBeenCalled();
});

test('with location services off, it goes by time', async () => {
  await setReminder(({ rideTracker }) =>
    rideTracker.start.mockRejectedValue(new Error('disabled')),
  );

  expect(screen.getByRole('status')).toHaveTextContent(/going by time/);
});

test('with notifications denied, it does not start, and offers the settings', async () => {
  await setReminder(({ notifications }) =>
    notifications.requestPermission.mockResolvedValue('denied'),
  );

  expect(screen.getByText('Allow notifications to get a reminder.')).toBeOnTheScreen();
  expect(screen.queryByRole('status')).toBeNull();
});

test('an alert that cannot be scheduled is reported, and leaves no reminder', async () => {
  await setReminder(({ notifications }) =>
    notifications.scheduleAlert.mockRejectedValue(new Error()),
  );

  expect(screen.getByText('Couldn’t set the reminder. Try again.')).toBeOnTheScreen();
  expect(screen.queryByRole('status')).toBeNull();
});

test('the rider can correct the stop that the ride starts from', async () => {
  const { user } = await openRoute();
  await user.press(screen.getByRole('button', { name: 'Remind me to get off' }));

  await user.press(screen.getByRole('button', { name: 'Change' }));
  await user.press(screen.getByLabelText('La Salle Road'));

  expect(screen.getByText('From La Salle Road')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^La Salle Road, about/ })).toBeNull();
});

test('the notification comes after the system has restarted the app without a screen', async () => {
  await setReminder();
  const ride = getRide();
  const storedText = await AsyncStorage.getItem('dimgo.reminder');
  screen.unmount();
  useReminderStore.reset();
  await AsyncStorage.setItem('dimgo.reminder', storedText!);
  const services = createFakeServices();
  listenToRideTracker(services);

  await visitStops(services, ride.stops.length - 1, ride);

  expect(services.notifications.scheduleAlert).toHaveBeenLastCalledWith(POSITION_ALERT, 0);
});

test('positions that arrive without a reminder stop the tracking', async () => {
  const services = createFakeServices();
  listenToRideTracker(services);

  await services.rideTracker.setListener.mock.lastCall![0]([]);

  expect(services.rideTracker.stop).toHaveBeenCalled();
});

describe('from an itinerary', () => {
  async function setItineraryReminder() {
    const app = await openFirstItinerary();
    await app.user.press(screen.getByRole('button', { name: 'Remind me to get off' }));
    await screen.findByRole('status');
    return app;
  }

  test('the reminder is for the stop where the ride ends', async () => {
    await setItineraryReminder();

    expect(screen.getByRole('status')).toHaveTextContent(/Get off at Prince Edward/);
  });

  test('the reminder counts from the boarding time', async () => {
    await setItineraryReminder();

    expect(getRide().boardingTimeMs).toBeGreaterThan(Date.now());
  });

  test('the button of the same ride turns it off', async () => {
    const { user } = await setItineraryReminder();

    await user.press(screen.getByRole('button', { name: 'Turn off reminder' }));

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('the reminder for a missed departure does not count for the next one', async () => {
    const { user } = await setItineraryReminder();
    jest.setSystemTime(getRide().boardingTimeMs! + MS_PER_MINUTE);
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await user.press(await screen.findByRole('button', { name: 'Refresh' }));

    const [card] = await findItineraryCards();
    await user.press(card);

    expect(await screen.findByRole('button', { name: 'Remind me to get off' })).toBeOnTheScreen();
  });

  test('a journey on another day offers none', async () => {
    await openFirstItinerary({ url: `${PLAN_URL}&departAt=2027-01-14T02:00:00Z` });

    expect(screen.queryByRole('button', { name: 'Remind me to get off' })).toBeNull();
  });
});
