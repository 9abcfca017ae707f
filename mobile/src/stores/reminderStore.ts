import { z } from 'zod';

import { reminderSchema } from '@/core/reminder/types';

import { createPersistedStore } from './persistedStore';

const activeReminderSchema = z.object({
  reminder: reminderSchema,
  routeId: z.string(),
  direction: z.literal([1, 2]),
  stopId: z.string(),
  stopName: z.object({ en: z.string(), zh: z.string() }),
  /** The language of the notifications, which can be written while no screen is mounted. */
  language: z.enum(['en', 'zh']),
});

export type ActiveReminder = z.infer<typeof activeReminderSchema>;

/** Stored, because the system can end the app during a ride and start it again for a position. */
export const useReminderStore = createPersistedStore(
  'dimgo.reminder',
  z.object({ active: activeReminderSchema.nullable().catch(null) }),
);
