import * as Location from 'expo-location';

import { deviceLocation } from '@/services/device/location';
import { createPermissionMethods } from '@/services/device/permissions';

jest.mock('expo-location');

const library = jest.mocked(Location);
const subscription = { remove: jest.fn() };
const LOCATION = { coords: { latitude: 22.3, longitude: 114.17 } } as Location.LocationObject;

function watchPosition() {
  const [onPosition, onError] = [jest.fn(), jest.fn()];
  const stop = deviceLocation.watchPosition(onPosition, onError);
  return { onPosition, onError, stop };
}

const flushPromises = () => new Promise(setImmediate);

beforeEach(() => {
  jest.clearAllMocks();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.watchPositionAsync.mockResolvedValue(subscription);
});

test('reports each position of the watch', async () => {
  const { onPosition } = watchPosition();
  await flushPromises();

  library.watchPositionAsync.mock.lastCall![1](LOCATION);

  expect(onPosition.mock.calls).toEqual([[{ lat: 22.3, lon: 114.17 }]]);
});

test('reports a recent cached position before the first fix', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(LOCATION);

  const { onPosition } = watchPosition();
  await flushPromises();

  expect(onPosition).toHaveBeenCalledWith({ lat: 22.3, lon: 114.17 });
});

test('reports an error while location services are off, and keeps watching', async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false);

  const { onError } = watchPosition();
  await flushPromises();

  expect(onError).toHaveBeenCalled();
  expect(library.watchPositionAsync).toHaveBeenCalled();
});

test('reports a watch that the system refuses', async () => {
  library.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

  const { onError } = watchPosition();
  await flushPromises();

  expect(onError).toHaveBeenCalled();
});

test('removes a watch that was stopped before it had started', async () => {
  watchPosition().stop();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalled();
});

describe('permission states', () => {
  function createMethods(status: string, canAskAgain: boolean) {
    const getResponse = async () =>
      ({ status, canAskAgain, granted: status === 'granted' }) as Location.PermissionResponse;
    return createPermissionMethods(getResponse, getResponse);
  }

  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', false, 'denied'],
    ['denied', true, 'undetermined'],
  ])('%s with canAskAgain %s is %s', async (status, canAskAgain, expectedState) => {
    expect(await createMethods(status, canAskAgain).getPermission()).toBe(expectedState);
  });

  test('a refusal stays denied although Android could ask again', async () => {
    const methods = createMethods('denied', true);

    await methods.requestPermission();

    expect(await methods.getPermission()).toBe('denied');
  });
});
