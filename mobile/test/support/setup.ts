import AsyncStorage from '@react-native-async-storage/async-storage';

import { synchronizeClock } from '@/services/clock';
import { usePositionStore } from '@/stores/positionStore';
import { clearRiderData } from '@/stores/riderData';
import { dismissToast } from '@/stores/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Jest has no layout, so FlashList would measure a viewport of zero and render no rows.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
// The router's test library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  useLocales: () => [{ languageCode: 'en' }],
}));

beforeEach(async () => {
  clearRiderData();
  dismissToast();
  synchronizeClock(Date.now());
  usePositionStore.setState(usePositionStore.getInitialState());
  await AsyncStorage.clear();
});
