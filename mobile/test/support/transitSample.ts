/** Steps and data shared by the tests of Routes, Nearby and their detail screens. */
import { screen, type userEvent } from '@testing-library/react-native';

import type { Prediction, ServiceAlert } from '@/core/arrivals/types';
import { getStopServices } from '@/core/timetable/stopServices';
import { SEARCH_DEBOUNCE_MS } from '@/hooks/useDebouncedValue';

import { openFeedFile } from '../../tools/openFeedFile';
import { createAlert, createPrediction } from './operatorRecords';
import { advanceTime, TEST_TIME } from './renderApp';
import { SAMPLE_FEED_PATH } from './sampleFeed';

type User = ReturnType<typeof userEvent.setup>;

export const TEST_TIME_MS = Date.parse(TEST_TIME);

/** The accessibility labels of the buttons whose label matches `name`, in screen order. */
export function getButtonLabels(name: RegExp): string[] {
  return screen
    .queryAllByRole('button', { name })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function typeAndWaitForDebounce(
  user: User,
  fieldLabel: string,
  text: string,
): Promise<void> {
  await user.type(screen.getByLabelText(fieldLabel), text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

/** Builders of live data for a route at a stop of the sample feed. */
export async function getRecordBuilders(routeId: string, stopId: string) {
  const timetable = await openFeedFile(SAMPLE_FEED_PATH);
  const services = getStopServices(timetable, timetable.stopsById.get(stopId)!);
  const service = services.find(({ route }) => route.id === routeId)!;
  return {
    predict: (secondsToGo: number, overrides?: Partial<Prediction>) =>
      createPrediction(service, TEST_TIME_MS, secondsToGo, overrides),
    alert: (kind: ServiceAlert['kind']) => createAlert(service, TEST_TIME_MS, kind),
  };
}
