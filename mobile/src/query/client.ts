import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // A request has an 8 s timeout, and each screen offers its own retry.
    defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
  });
}

/** Pauses queries while the app is in the background or offline. Returns a function that stops. */
export function connectQueriesToDevice(): () => void {
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}
