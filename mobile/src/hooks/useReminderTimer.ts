import { useEffect } from 'react';

import { updateReminder } from '@/services/getOffReminder';
import { useServices } from '@/services/ServicesContext';
import { useReminderStore } from '@/stores/reminderStore';

const UPDATE_INTERVAL_MS = 5000;

/** Underground no position arrives, so time alone advances the active reminder and ends it. */
export function useReminderTimer(): void {
  const services = useServices();
  const isActive = useReminderStore((state) => state.active !== null);

  useEffect(() => {
    if (isActive) {
      const interval = setInterval(() => void updateReminder(services, []), UPDATE_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [isActive, services]);
}
