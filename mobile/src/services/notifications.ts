import type { PermissionState } from './location';

export interface NotificationText {
  title: string;
  body: string;
}

/** The get-off alert: a local notification with sound and vibration. At most one is pending. */
export interface NotificationService {
  requestPermission(): Promise<PermissionState>;
  /** Replaces the pending alert. A `delayMs` of 0 shows it at once. */
  scheduleAlert(text: NotificationText, delayMs: number): Promise<void>;
  cancelAlert(): Promise<void>;
}
