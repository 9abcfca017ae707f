import { TextInput } from 'react-native';

import { formatIsoTime } from '@/core/time';
import type { AppServices } from '@/services/appServices';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import type { NotificationService } from '@/services/notifications';
import type { RideTracker } from '@/services/rideTracker';
import type { ShareService } from '@/services/share';
import type { SpeechInput } from '@/services/speech';

import { FakePlacesSource } from '../../dev/FakePlacesSource';
import { describeFeed, readSampleFeed } from '../support/sampleFeed';
import { FakeArrivalsSource } from './FakeArrivalsSource';
import { FakeFeedStore } from './FakeFeedStore';
import { FakeLocationService } from './FakeLocationService';
import { FakeServer } from './FakeServer';
import { FakeWebPages } from './FakeWebPages';

/** Nathan Road at Tsim Sha Tsui station. */
export const TEST_POSITION = { lat: 22.2975, lon: 114.1722 };
export const CAPTURED_VIEW_URI = 'file:///captured-view.png';

function FakeDateTimePicker({ valueMs, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label="Date and time"
      value={formatIsoTime(valueMs)}
      onChangeText={(text) => onChange(Date.parse(text))}
    />
  );
}

/** A phone with the sample feed installed and every permission granted. */
export function createFakeServices() {
  const feed = readSampleFeed();
  const feedStore = new FakeFeedStore(feed);
  feedStore.install(feed);
  const server = new FakeServer();
  server.handle('GET /timetable/version', () => ({ body: describeFeed(feedStore.servedFeed) }));
  const webPages = new FakeWebPages();

  const services = {
    api: server.api,
    arrivals: new FakeArrivalsSource(),
    places: new FakePlacesSource(),
    feedStore,
    location: new FakeLocationService(TEST_POSITION, 'granted'),
    speech: jest.mocked<SpeechInput>({
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      listen: jest.fn().mockResolvedValue('Central'),
    }),
    share: jest.mocked<ShareService>({
      captureView: jest.fn().mockResolvedValue(CAPTURED_VIEW_URI),
      share: jest.fn().mockResolvedValue(undefined),
      shareImage: jest.fn().mockResolvedValue(undefined),
    }),
    notifications: jest.mocked<NotificationService>({
      requestPermission: jest.fn().mockResolvedValue('granted'),
      scheduleAlert: jest.fn().mockResolvedValue(undefined),
      cancelAlert: jest.fn().mockResolvedValue(undefined),
    }),
    rideTracker: jest.mocked<RideTracker>({
      setListener: jest.fn(),
      start: jest.fn().mockResolvedValue(undefined),
      stop: jest.fn().mockResolvedValue(undefined),
    }),
    mapArchive: null,
    DateTimePicker: FakeDateTimePicker,
    WebPageHost: webPages.Host,
  } satisfies AppServices;

  return { ...services, server, webPages };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
