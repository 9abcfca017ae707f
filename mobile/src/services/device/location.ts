import * as Location from 'expo-location';

import type { LocationService } from '../location';
import { createPermissionMethods } from './permissions';

const MAX_CACHED_POSITION_AGE_MS = 60_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 15,
  timeInterval: 3000,
  // Android's dialog pauses the app, which restarts the watch, which would show the dialog again.
  mayShowUserSettingsDialog: false,
};

export const deviceLocation: LocationService = {
  ...createPermissionMethods(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  watchPosition(onPosition, onError) {
    let isStopped = false;

    function reportPosition(location: Location.LocationObject | null): void {
      if (location && !isStopped) {
        onPosition({ lat: location.coords.latitude, lon: location.coords.longitude });
      }
    }

    function reportError(): void {
      if (!isStopped) {
        onError();
      }
    }

    async function startWatch(): Promise<Location.LocationSubscription> {
      // With location services off, Android's watch stays silent until they are turned on.
      if (await Location.hasServicesEnabledAsync()) {
        const maxAge = MAX_CACHED_POSITION_AGE_MS;
        reportPosition(await Location.getLastKnownPositionAsync({ maxAge }));
      } else {
        reportError();
      }
      return Location.watchPositionAsync(WATCH_OPTIONS, reportPosition, reportError);
    }

    const pendingSubscription = startWatch().catch(reportError);
    return () => {
      isStopped = true;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
