import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebPageHandle {
  /** Delivers `text` to the page's `listenToHost` (map/bridge.ts). Dropped until the page has loaded. */
  postMessage(text: string): void;
}

/**
 * Shows a web page. The host loads the page again if the system kills it, so a bundled page
 * announces each start, and the app answers with its whole state.
 */
export interface WebPageHostProps {
  /** A page from `npm run build:map`, or a remote page, which has no bridge. */
  source: { html: string } | { uri: string };
  accessibilityLabel: string;
  /** Receives what the page passes to `sendToHost` (map/bridge.ts). */
  onMessage?: (text: string) => void;
  /** Called when a remote page cannot be loaded. */
  onLoadError?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<WebPageHandle>;
}
