import { createContext, useContext } from 'react';

import type { FeedFailure } from '@/services/feedInstaller';

export type FeedUpdateState =
  | { status: 'idle' | 'checking' | 'current' | 'updated' }
  | { status: 'downloading'; fraction: number }
  | { status: 'failed'; failure: FeedFailure };

export interface FeedUpdate {
  state: FeedUpdateState;
  /** When the installed feed was last known to be the newest; 0 without one. */
  checkedAtMs: number;
  /** Does nothing while an update is running. */
  startUpdate: () => void;
}

export const FeedUpdateContext = createContext<FeedUpdate | null>(null);

export function useFeedUpdate(): FeedUpdate {
  const feedUpdate = useContext(FeedUpdateContext);
  if (!feedUpdate) {
    throw new Error('useFeedUpdate requires a FeedUpdateContext provider; see TimetableProvider');
  }
  return feedUpdate;
}
