import type { PositionFix } from '@/core/reminder/types';

import type { NotificationText } from './notifications';

/** Position updates that continue while the app is in the background or the screen is locked. */
export interface RideTracker {
  /** Sets the one receiver of positions. The system can start the app just to deliver them. */
  setListener(onFixes: (fixes: PositionFix[]) => Promise<void>): void;
  /** Needs the location permission. Android shows `notice` for as long as the updates run. */
  start(notice: NotificationText): Promise<void>;
  /** Does nothing when the updates are not running. */
  stop(): Promise<void>;
}
