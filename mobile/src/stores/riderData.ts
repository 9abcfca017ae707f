/** Everything that the rider has stored on the device. */
import { useFeedCheckStore } from './feedCheckStore';
import { useFrequentStore } from './frequentStore';
import { useInstallationStore } from './installationStore';
import { useLocationsStore } from './locationsStore';
import { usePlaceCacheStore } from './placeCacheStore';
import { useReminderStore } from './reminderStore';
import { useSettingsStore } from './settingsStore';

const persistedStores = [
  useSettingsStore,
  useFrequentStore,
  useFeedCheckStore,
  useReminderStore,
  useLocationsStore,
  usePlaceCacheStore,
];

export async function loadRiderData(): Promise<void> {
  await Promise.all([...persistedStores, useInstallationStore].map((store) => store.load()));
}

/** Keeps the installation key, without which the rider could not edit or delete their reviews. */
export function clearRiderData(): void {
  for (const store of persistedStores) {
    store.reset();
  }
}
