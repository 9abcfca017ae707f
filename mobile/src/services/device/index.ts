/** The services of a phone. Only the production entry imports this directory. */
import Constants from 'expo-constants';

import { createBackendClient } from '@/api/client';

import type { AppServices } from '../appServices';
import { createArrivalsSource } from '../arrivals';
import { createPlacesSource } from '../places';
import { findMapArchiveAsset } from '../mapArchive';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceFeedStore } from './feedStore';
import { deviceLocation } from './location';
import { openDeviceMapArchive } from './mapArchive';
import { createDeviceNotifications } from './notifications';
import { deviceRideTracker } from './rideTracker';
import { deviceShare } from './share';
import { deviceSpeech } from './speech';
import { WebViewHost } from './WebViewHost';

export function createDeviceServices(): AppServices {
  const api = createBackendClient(Constants.expoConfig?.extra?.apiUrl);
  const mapArchiveAsset = findMapArchiveAsset();
  return {
    api,
    arrivals: createArrivalsSource(api),
    places: createPlacesSource(api),
    location: deviceLocation,
    speech: deviceSpeech,
    share: deviceShare,
    feedStore: deviceFeedStore,
    mapArchive: mapArchiveAsset && openDeviceMapArchive(mapArchiveAsset),
    notifications: createDeviceNotifications(),
    rideTracker: deviceRideTracker,
    DateTimePicker: DeviceDateTimePicker,
    WebPageHost: WebViewHost,
  };
}
