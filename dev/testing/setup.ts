import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { deleteAllDrafts } from '@/hooks/chatDrafts';
import { dismissDialogs } from '@/hooks/dialogs';
import { dismissToast } from '@/hooks/toasts';

import { failOnConsoleProblems } from './strictConsole';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-glass-effect', () => ({ isLiquidGlassAvailable: () => false }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));
// On a loaded machine, a toast would otherwise expire between two steps of a test.
jest.mock('@/constants/durations', () => {
  const names = Object.keys(jest.requireActual('@/constants/durations').DISPLAY_MILLISECONDS);
  return { DISPLAY_MILLISECONDS: Object.fromEntries(names.map((name) => [name, 600_000])) };
});
// FlashList renders no row without native layout.
jest.mock('@shopify/flash-list', () => {
  const { createElement } = jest.requireActual('react');
  const { FlatList } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('@shopify/flash-list'),
    FlashList: (props: object) => createElement(FlatList, { ...props, initialNumToRender: 50 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

// The library's own cleanup first yields to the event loop, where a timer would update the app
// outside `act`. A timer must not call `act` either, which ends an `act` that is still flushing.
afterEach(cleanupAsync);
failOnConsoleProblems();

// The cache's garbage collection timers must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  deleteAllDrafts();
  dismissDialogs();
  dismissToast();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
