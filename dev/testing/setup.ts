import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { deleteAllDrafts } from '@/hooks/chatDrafts';
import { dismissDialogs } from '@/hooks/dialogs';
import { dismissToast } from '@/hooks/toasts';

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
// FlashList renders no row without native layout.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: jest.requireActual('react-native').FlatList,
}));

configure({ asyncUtilTimeout: 15_000 });

notifyManager.setNotifyFunction((notify) => void act(notify));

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
