/** Stores whose state is validated on load and saved to AsyncStorage on every change. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { i18n } from '@/translations/i18n';

import { showToast } from './toastStore';

const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number(), state: z.record(z.string(), z.unknown()) });

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Replaces the state with the stored one. */
  load: () => Promise<void>;
  /** Restores and saves the defaults. */
  reset: () => void;
};

/** A list that drops its invalid items and keeps the others. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.optional().catch(undefined))
    .transform((items) => items.filter((item) => item !== undefined))
    .catch([]);
}

/**
 * Each field of `stateSchema` needs a `.catch(default)`, so that a missing or damaged field costs
 * only itself. Unparseable text is kept under `<storageKey>.damaged`.
 */
export function createPersistedStore<State extends object>(
  storageKey: string,
  stateSchema: z.ZodType<State>,
): PersistedStore<State> {
  const store = create<State>(() => stateSchema.parse({}));

  const damagedTextKey = `${storageKey}.damaged`;
  // While the stored text cannot be read, saving the defaults over it would destroy it.
  let isStoredTextUnread = false;

  async function load(): Promise<void> {
    isStoredTextUnread = true;
    const storedText = await AsyncStorage.getItem(storageKey);
    isStoredTextUnread = false;
    if (storedText === null) {
      return;
    }
    try {
      store.setState(stateSchema.parse(envelopeSchema.parse(JSON.parse(storedText)).state));
    } catch {
      await AsyncStorage.setItem(damagedTextKey, storedText);
    }
  }

  function reset(): void {
    isStoredTextUnread = false;
    store.setState(stateSchema.parse({}));
    AsyncStorage.removeItem(damagedTextKey).catch(reportSaveFailure);
  }

  store.subscribe((state) => {
    if (isStoredTextUnread) {
      return reportSaveFailure();
    }
    const text = JSON.stringify({ version: STORAGE_FORMAT_VERSION, state });
    AsyncStorage.setItem(storageKey, text).catch(reportSaveFailure);
  });

  return Object.assign(store, { load, reset });
}

function reportSaveFailure(): void {
  showToast({ message: i18n.t('common.saveFailed') });
}
