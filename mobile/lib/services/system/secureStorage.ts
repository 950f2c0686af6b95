import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

// The tokens stay out of backups, and a refresh can save them while the screen is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const INSTALLATION_KEY = 'kastl.installed';

/** Deleting the app empties AsyncStorage, but not the iOS keychain. An update keeps both. */
async function deleteItemOfEarlierInstallation(key: string): Promise<void> {
  if ((await AsyncStorage.getAllKeys()).length > 0) return;
  await SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
  await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
}

export const secureStorage: SecureStorage = {
  getItem: async (key) => {
    await deleteItemOfEarlierInstallation(key);
    return SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS);
  },
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
