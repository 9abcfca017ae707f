/** Everything that the rider has stored on the device. */
import { useLocationsStore } from './locationsStore';
import { useSettingsStore } from './settingsStore';

const persistedStores = [useSettingsStore, useLocationsStore];

export async function loadRiderData(): Promise<void> {
  await Promise.all(persistedStores.map((store) => store.load()));
}

export function clearRiderData(): void {
  for (const store of persistedStores) {
    store.reset();
  }
}
