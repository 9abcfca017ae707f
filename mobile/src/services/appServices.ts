import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { ArrivalsSource } from './arrivals';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FeedStore } from './feedStore';
import type { LocationService } from './location';
import type { MapArchive } from './mapArchive';
import type { NotificationService } from './notifications';
import type { PlacesSource } from './places';
import type { RideTracker } from './rideTracker';
import type { ShareService } from './share';
import type { SpeechInput } from './speech';
import type { WebPageHostProps } from './webPage';

/** What the app needs from the device and the server. Each entry point supplies its own set. */
export interface AppServices {
  api: AxiosInstance;
  arrivals: ArrivalsSource;
  places: PlacesSource;
  location: LocationService;
  speech: SpeechInput;
  share: ShareService;
  feedStore: FeedStore;
  /** Null in a development build that has no archive. */
  mapArchive: MapArchive | null;
  notifications: NotificationService;
  rideTracker: RideTracker;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebPageHost: ComponentType<WebPageHostProps>;
}
