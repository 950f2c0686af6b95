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
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));
// FlashList renders no row without native layout. FlatList's batching timer would fire outside `act`.
jest.mock('@shopify/flash-list', () => {
  const { createElement } = jest.requireActual('react');
  const { FlatList } = jest.requireActual('react-native');
  const batchProps = { initialNumToRender: 50, updateCellsBatchingPeriod: 2 ** 30 };
  return {
    ...jest.requireActual('@shopify/flash-list'),
    FlashList: (props: object) => createElement(FlatList, { ...props, ...batchProps }),
  };
});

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
