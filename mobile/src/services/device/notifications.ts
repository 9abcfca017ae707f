import * as Notifications from 'expo-notifications';

import { i18n } from '@/translations/i18n';

import type { NotificationService } from '../notifications';

const ALERT_ID = 'get-off-alert';
const CHANNEL_ID = 'get-off-reminder';
const VIBRATION_PATTERN_MS = [0, 600, 250, 600, 250, 600];

export function createDeviceNotifications(): NotificationService {
  // Without a handler, a notification is dropped while the app is on screen.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const cancelAlert = (): Promise<void> => Notifications.cancelScheduledNotificationAsync(ALERT_ID);

  return {
    async requestPermission() {
      // Android shows its prompt only once a channel exists. On iOS this does nothing.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('reminder.notification.channel'),
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
        vibrationPattern: VIBRATION_PATTERN_MS,
      });
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },

    async scheduleAlert(text, delayMs) {
      // A delayed notification replaces the one of the same identifier; an immediate one does not.
      if (delayMs === 0) {
        await cancelAlert();
      }
      const delayedTrigger = {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.ceil(delayMs / 1000),
        channelId: CHANNEL_ID,
      } as const;
      await Notifications.scheduleNotificationAsync({
        identifier: ALERT_ID,
        content: {
          ...text,
          sound: true,
          vibrate: VIBRATION_PATTERN_MS,
          priority: Notifications.AndroidNotificationPriority.HIGH,
        },
        trigger: delayMs === 0 ? { channelId: CHANNEL_ID } : delayedTrigger,
      });
    },

    cancelAlert,
  };
}
