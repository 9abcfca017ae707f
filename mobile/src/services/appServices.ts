import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { DateTimePickerProps } from './dateTimePicker';
import type { LocationService } from './location';
import type { ShareService } from './share';
import type { SpeechInput } from './speech';

/** What the app needs from the device and the server. Each entry point supplies its own set. */
export interface AppServices {
  api: AxiosInstance;
  location: LocationService;
  speech: SpeechInput;
  share: ShareService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
