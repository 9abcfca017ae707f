import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** Whether the calling screen is the focused one and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppActive;
}
