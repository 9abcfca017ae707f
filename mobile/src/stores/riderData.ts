/** Everything that the rider has stored on the device. */
import { useFeedCheckStore } from './feedCheckStore';
import { useFrequentStore } from './frequentStore';
import { useLocationsStore } from './locationsStore';
import { useReminderStore } from './reminderStore';
import { useSettingsStore } from './settingsStore';

const persistedStores = [
  useSettingsStore,
  useFrequentStore,
  useFeedCheckStore,
  useReminderStore,
  useLocationsStore,
];

export async function loadRiderData(): Promise<void> {
  await Promise.all(persistedStores.map((store) => store.load()));
}

export function clearRiderData(): void {
  for (const store of persistedStores) {
    store.reset();
  }
}
