import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, userEvent } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import path from 'node:path';

import { listenToRideTracker } from '@/services/getOffReminder';
import { ServicesContext } from '@/services/ServicesContext';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

const APP_DIRECTORY = path.join(__dirname, '../../app');
const appContext = getMockContext(APP_DIRECTORY);

// With a cold cache, loading the screens takes most of a minute, which must not count against a test.
appContext.keys().forEach((fileName) => appContext(fileName));

/** A Wednesday morning. */
export const TEST_TIME = '2027-01-13T09:41:00+08:00';

interface RenderOptions {
  url?: string;
  now?: string;
  isOnline?: boolean;
  /** Adjusts the fakes before the app starts. */
  prepare?: (services: FakeServices) => void;
}

/** Starts the whole app, with its router, on fake timers. */
export async function renderApp({
  url = '/',
  now = TEST_TIME,
  isOnline = true,
  prepare,
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  focusManager.setFocused(true);
  onlineManager.setOnline(isOnline);
  const services = createFakeServices();
  prepare?.(services);
  listenToRideTracker(services);

  const router = renderRouter(APP_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  await advanceTime(0);

  return { services, router, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setConnected(isConnected: boolean): Promise<void> {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  await act(async () => listener({ isConnected } as NetInfoState));
}

export async function setAppInForeground(isInForeground: boolean): Promise<void> {
  await act(async () => focusManager.setFocused(isInForeground));
}
