/** Carries out the decisions of `core/reminder`. It needs no mounted screen. */
import { advanceReminder, createReminder, type ReminderStep } from '@/core/reminder/reminder';
import type { PositionFix, Ride } from '@/core/reminder/types';
import { useReminderStore, type ActiveReminder } from '@/stores/reminderStore';
import { i18n } from '@/translations/i18n';

import type { AppServices } from './appServices';
import { getNowMs } from './clock';
import type { NotificationText } from './notifications';

type ReminderServices = Pick<AppServices, 'notifications' | 'rideTracker'>;
type Destination = Omit<ActiveReminder, 'reminder'>;

function formatNotification(
  kind: 'position' | 'time' | 'tracking',
  { stopName, language }: Destination,
): NotificationText {
  const t = i18n.getFixedT(language);
  return {
    title: t(`reminder.notification.${kind}.title`, { stop: stopName[language] }),
    body: t(`reminder.notification.${kind}.body`),
  };
}

async function applyStep(
  services: ReminderServices,
  destination: Destination,
  { reminder, alert }: ReminderStep,
): Promise<void> {
  if (!reminder) {
    return stopReminder(services);
  }
  useReminderStore.setState({ active: { ...destination, reminder } });
  if (alert) {
    const text = formatNotification(alert.basis, destination);
    await services.notifications.scheduleAlert(text, alert.delayMs);
  }
}

/** Replaces the active reminder. Without `canTrack`, or if tracking fails, it goes by time. */
export async function startReminder(
  services: ReminderServices,
  { ride, canTrack, ...destination }: Destination & { ride: Ride; canTrack: boolean },
): Promise<void> {
  try {
    await applyStep(services, destination, createReminder(ride, getNowMs()));
  } catch (error) {
    await stopReminder(services);
    throw error;
  }
  if (canTrack) {
    // With location services off no fix arrives, and the banner says that it goes by time.
    await services.rideTracker.start(formatNotification('tracking', destination)).catch(() => {});
  }
}

export async function stopReminder({
  notifications,
  rideTracker,
}: ReminderServices): Promise<void> {
  useReminderStore.reset();
  await Promise.all([notifications.cancelAlert(), rideTracker.stop()]);
}

export async function updateReminder(
  services: ReminderServices,
  fixes: PositionFix[],
): Promise<void> {
  const { active } = useReminderStore.getState();
  if (!active) {
    return stopReminder(services);
  }
  await applyStep(services, active, advanceReminder(active.reminder, fixes, getNowMs()));
}

/** Call it as the app's code loads: the system can start the app for a position, with no screen. */
export function listenToRideTracker(services: ReminderServices): void {
  services.rideTracker.setListener(async (fixes) => {
    if (!useReminderStore.getState().active) {
      await useReminderStore.load();
    }
    await updateReminder(services, fixes);
  });
}
