import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ShareContent {
  /** The subject of an e-mail. */
  title: string;
  message: string;
  /** A PNG from `captureView`. */
  imageUri?: string;
}

export interface ShareService {
  /** Renders a mounted view to a PNG and resolves to its URI. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
  /** Opens the system share sheet. Resolves also when the rider cancels. */
  share(content: ShareContent): Promise<void>;
  /** Opens the system share sheet with the image alone. */
  shareImage(imageUri: string): Promise<void>;
}
