import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

// Native modules have no implementation under Jest. Where a package ships a mock, that mock is used.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({ createURL: () => 'kaurimi://', openSettings: jest.fn() }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-secure-store', () => {
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  return {
    getItemAsync: (key) => storage.getItem(`keychain:${key}`),
    setItemAsync: (key, value) => storage.setItem(`keychain:${key}`, value),
    deleteItemAsync: (key) => storage.removeItem(`keychain:${key}`),
  };
});

configure({ asyncUtilTimeout: 30_000 });

// Lists, tabs and React Query update state from timers. Fake timers advance only inside Testing Library's
// waits, so none fires between a test's steps.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
// userEvent also advances the timers, and does so outside act().
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  // The previous test's throttled cache write would otherwise reach this test's storage.
  jest.clearAllTimers();
  await AsyncStorage.clear();
});
