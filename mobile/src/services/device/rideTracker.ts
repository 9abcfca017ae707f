/**
 * Location updates that start in the foreground may continue behind a locked screen with only the
 * when-in-use permission: through a foreground service on Android, and a background mode on iOS.
 */
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import type { PositionFix } from '@/core/reminder/types';
import { lightColors } from '@/theme/colors';

import { getNowMs } from '../clock';
import type { RideTracker } from '../rideTracker';

const TASK_NAME = 'get-off-reminder';
const UPDATE_INTERVAL_MS = 3000;

function convertLocation({ coords, timestamp }: Location.LocationObject): PositionFix {
  const { latitude: lat, longitude: lon, accuracy } = coords;
  // iOS marks an invalid position with a negative accuracy.
  const accuracyM = accuracy === null || accuracy < 0 ? Infinity : accuracy;
  const ageMs = Date.now() - timestamp;
  return { lat, lon, accuracyM, timeMs: getNowMs() - ageMs };
}

/** Android refuses to start the service until a permission dialog has fully closed. */
function waitUntilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') {
      return resolve();
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const deviceRideTracker: RideTracker = {
  setListener(onFixes) {
    // An error, such as a lost signal, carries no positions, but time has still passed.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK_NAME,
      ({ data }) => onFixes((data?.locations ?? []).map(convertLocation)),
    );
  },

  async start({ title, body }) {
    await waitUntilForeground();
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.OtherNavigation,
      // Silence means that the signal is lost, so a halted vehicle must keep reporting.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      timeInterval: UPDATE_INTERVAL_MS,
      deferredUpdatesInterval: UPDATE_INTERVAL_MS,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: lightColors.brand,
      },
    });
  },

  async stop() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
