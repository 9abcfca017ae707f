import type { NotificationService } from '@/services/notifications';

import { showSystemDialog } from './systemDialog';

export function createDialogNotifications(): NotificationService {
  let timeout: number | undefined;
  return {
    requestPermission: async () => 'granted',
    async scheduleAlert({ title, body }, delayMs) {
      window.clearTimeout(timeout);
      timeout = window.setTimeout(
        () => void showSystemDialog({ name: 'Notification', title, text: body }),
        delayMs,
      );
    },
    cancelAlert: async () => window.clearTimeout(timeout),
  };
}
