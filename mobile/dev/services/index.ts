import { createBackendClient } from '@/api/client';
import type { AppServices } from '@/services/appServices';
import { createArrivalsSource } from '@/services/arrivals';
import { createPlacesSource } from '@/services/places';

import { DateTimeInput } from './DateTimeInput';
import { browserFeedStore } from './feedStore';
import { IframeHost } from './IframeHost';
import { browserLocation, createBrowserRideTracker } from './location';
import { openBrowserMapArchive } from './mapArchive';
import { createDialogNotifications } from './notifications';
import { dialogShare } from './share';
import { cannedSpeech } from './speech';

export function createPreviewServices(): AppServices {
  const api = createBackendClient(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000');
  return {
    api,
    arrivals: createArrivalsSource(api),
    places: createPlacesSource(api),
    location: browserLocation,
    speech: cannedSpeech,
    share: dialogShare,
    feedStore: browserFeedStore,
    mapArchive: openBrowserMapArchive(),
    notifications: createDialogNotifications(),
    rideTracker: createBrowserRideTracker(),
    DateTimePicker: DateTimeInput,
    WebPageHost: IframeHost,
  };
}
