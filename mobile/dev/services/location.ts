/** The browser's geolocation. Its developer tools can set a position in Hong Kong. */
import { getNowMs } from '@/services/clock';
import type { LocationService, PermissionState } from '@/services/location';
import type { RideTracker } from '@/services/rideTracker';

const FIX_INTERVAL_MS = 2000;

async function getPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

export const browserLocation: LocationService = {
  getPermission,

  requestPermission: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      ),
    ),

  watchPosition(onPosition, onError) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude }),
      onError,
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

/** Polls, because a browser does not repeat an unchanged position as a phone does. */
export function createBrowserRideTracker(): RideTracker {
  let listener: Parameters<RideTracker['setListener']>[0];
  let interval: number | undefined;

  function reportPosition(): void {
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) => {
        void listener([{ lat: latitude, lon: longitude, accuracyM: accuracy, timeMs: getNowMs() }]);
      },
      null,
      { maximumAge: Infinity },
    );
  }

  return {
    setListener: (onFixes) => (listener = onFixes),
    async start() {
      reportPosition();
      interval ??= window.setInterval(reportPosition, FIX_INTERVAL_MS);
    },
    async stop() {
      window.clearInterval(interval);
      interval = undefined;
    },
  };
}
