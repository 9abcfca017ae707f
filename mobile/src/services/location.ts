import type { Coordinate } from '@/core/geo';

export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /**
   * Reports the position now and whenever the rider moves. `onError` means that the device cannot
   * provide one, for example because location services are off. Returns a function that stops.
   */
  watchPosition(onPosition: (position: Coordinate) => void, onError: () => void): () => void;
}
