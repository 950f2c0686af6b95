import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Platform, Share, Switch } from 'react-native';

import { NativeMenu } from './NativeMenu';
import { NativeSheetFrame, nativeSheetOptions } from './NativeSheet';
import { secureStorage } from './secureStorage';
import type { SystemServices } from './types';

function watchConnectivity(listener: (isOnline: boolean) => void): () => void {
  // `isInternetReachable` is ignored: the server can be on a network without internet access.
  const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
  const readState = (): void => void getNetworkStateAsync().then(reportState);
  // A suspended app misses network events, so the state is read again when it resumes.
  const subscriptions = [
    addNetworkStateListener(reportState),
    AppState.addEventListener('change', readState),
  ];
  readState();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createDeviceSystemServices(): SystemServices {
  return {
    secureStorage,
    watchConnectivity,
    copyText: async (text) => {
      await setStringAsync(text);
    },
    shareUrl: async (url) => {
      // Android ignores `url`.
      await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    },
    openUrl: async (url) => {
      await openURL(url);
    },
    openSystemSettings: openSettings,
    Menu: NativeMenu,
    SystemSwitch: Switch,
    sheetOptions: nativeSheetOptions,
    SheetFrame: NativeSheetFrame,
  };
}
