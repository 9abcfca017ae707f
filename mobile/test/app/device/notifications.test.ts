import * as Notifications from 'expo-notifications';

import { createDeviceNotifications } from '@/services/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high' },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const TEXT = { title: 'Next stop: Central', body: 'Get ready to get off.' };

beforeEach(() => jest.clearAllMocks());

test('creates a vibrating channel before it asks for the permission', async () => {
  await createDeviceNotifications().requestPermission();

  expect(library.setNotificationChannelAsync.mock.lastCall![1].enableVibrate).toBe(true);
  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('reports a refusal', async () => {
  expect(await createDeviceNotifications().requestPermission()).toBe('denied');
});

test('schedules a delayed alert in whole seconds, on its channel', async () => {
  const notifications = createDeviceNotifications();
  await notifications.requestPermission();

  await notifications.scheduleAlert(TEXT, 400);

  const [channelId] = library.setNotificationChannelAsync.mock.lastCall!;
  expect(library.scheduleNotificationAsync.mock.lastCall![0]).toMatchObject({
    content: { ...TEXT, sound: true },
    trigger: { type: 'timeInterval', seconds: 1, channelId },
  });
});

test('an immediate alert cancels the pending one', async () => {
  const notifications = createDeviceNotifications();
  await notifications.scheduleAlert(TEXT, 60_000);

  await notifications.scheduleAlert(TEXT, 0);

  const [[pending], [immediate]] = library.scheduleNotificationAsync.mock.calls;
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(pending.identifier);
  expect(immediate.trigger).not.toHaveProperty('seconds');
});

test('an alert also shows and sounds while the app is on screen', async () => {
  createDeviceNotifications();

  const [handler] = library.setNotificationHandler.mock.lastCall!;

  expect(await handler!.handleNotification({} as Notifications.Notification)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});
