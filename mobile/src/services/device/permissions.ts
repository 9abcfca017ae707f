import type { PermissionResponse } from 'expo';

import type { LocationService, PermissionState } from '../location';

type PermissionMethods = Pick<LocationService, 'getPermission' | 'requestPermission'>;

/**
 * Android reports an expired "Only this time" as denied, although it would ask again. Such a state
 * counts as undetermined until the rider has been asked once since the app started.
 */
export function createPermissionMethods(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionMethods {
  let hasAsked = false;

  function convertResponse({ granted, status, canAskAgain }: PermissionResponse): PermissionState {
    if (granted) {
      return 'granted';
    }
    return status === 'undetermined' || (canAskAgain && !hasAsked) ? 'undetermined' : 'denied';
  }

  return {
    getPermission: async () => convertResponse(await getResponse()),
    async requestPermission() {
      hasAsked = true;
      return convertResponse(await requestResponse());
    },
  };
}
