import { z } from 'zod';

import { createListSchema, createPersistedStore } from './persistedStore';

export const MIN_RADIUS_M = 500;
export const MAX_RADIUS_M = 7000;
export const RADIUS_STEP_M = 500;

const settingsSchema = z.object({
  radiusM: z.number().min(MIN_RADIUS_M).max(MAX_RADIUS_M).multipleOf(RADIUS_STEP_M).catch(1000),
  /** Null follows the device. */
  language: z.enum(['en', 'zh']).nullable().catch(null),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Null follows the language. */
  speechLocale: z.enum(['zh-HK', 'zh-CN', 'en-US']).nullable().catch(null),
  /** Agency ids; empty shows every company. */
  companyFilter: createListSchema(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore('dimgo.settings', settingsSchema);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
