import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { synchronizeClock } from '@/services/clock';
import { deviceRideTracker } from '@/services/device/rideTracker';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const NOTICE = { title: 'Get off at Central', body: 'DimGo will alert you.' };

async function runTask(data: unknown) {
  const onFixes = jest.fn();
  deviceRideTracker.setListener(onFixes);
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  await executeTask({ data } as TaskManager.TaskManagerTaskBody);
  return onFixes.mock.lastCall[0];
}

function createLocation(accuracy: number | null) {
  return { coords: { latitude: 22.3, longitude: 114.17, accuracy }, timestamp: Date.now() - 2000 };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

test('starts the task that it defined, with a foreground service and no automatic pause', async () => {
  deviceRideTracker.setListener(jest.fn());

  await deviceRideTracker.start(NOTICE);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    jest.mocked(TaskManager.defineTask).mock.lastCall![0],
    expect.objectContaining({
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: NOTICE.title }),
    }),
  );
});

test('waits for a permission dialog to close before it starts', async () => {
  AppState.currentState = 'background';
  const pendingStart = deviceRideTracker.start(NOTICE);
  await jest.advanceTimersByTimeAsync(0);
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await pendingStart;

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
});

test('dates a fix by the corrected clock', async () => {
  synchronizeClock(Date.now() + 60_000);

  expect(await runTask({ locations: [createLocation(12)] })).toEqual([
    { lat: 22.3, lon: 114.17, accuracyM: 12, timeMs: Date.now() + 58_000 },
  ]);
});

test.each([null, -1])('treats an accuracy of %s as useless', async (accuracy) => {
  expect(await runTask({ locations: [createLocation(accuracy)] })).toMatchObject([
    { accuracyM: Infinity },
  ]);
});

test('passes on a task error as no fixes', async () => {
  expect(await runTask(null)).toEqual([]);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with the task registered: %s, stops the updates %i time(s)',
  async (isRegistered, callCount) => {
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(isRegistered);

    await deviceRideTracker.stop();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  },
);
