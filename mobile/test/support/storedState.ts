import AsyncStorage from '@react-native-async-storage/async-storage';

export const FREQUENT_ENTRY = {
  routeId: '1001',
  direction: 1 as const,
  pinned: true,
  useCount: 3,
  lastUsedAt: '2027-01-12T08:00:00+08:00',
  stopId: null,
  name: { en: '1', zh: '1' },
};

export function storeState(storageKey: string, state: object) {
  return AsyncStorage.setItem(storageKey, JSON.stringify({ version: 1, state }));
}

export async function readStoredState(storageKey: string) {
  return JSON.parse((await AsyncStorage.getItem(storageKey))!).state;
}
