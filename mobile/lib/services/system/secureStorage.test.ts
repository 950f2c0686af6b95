import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { SESSION_STORAGE_KEY } from '@/constants/storageKeys';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createFakeServices } from '@dev/fakes/services';
import { renderApp } from '@dev/testing/renderApp';

import { secureStorage } from './secureStorage';

const mockKeychain = new Map<string, string>();
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'deviceOnly',
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

/** The keychain holds a session when the app starts. */
function startApp() {
  const server = new FakeApiServer();
  return renderApp({ server, services: { ...createFakeServices(server), secureStorage } });
}

beforeEach(() => mockKeychain.clear());

test('tokens are bound to the device', async () => {
  await secureStorage.setItem('key', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'deviceOnly',
  });
});

test('a reinstalled app deletes the earlier session', async () => {
  await startApp();

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(mockKeychain.size).toBe(0);
});

test('an updated app stays signed in', async () => {
  await AsyncStorage.setItem('offlineCache', '{}');

  await startApp();

  expect(await screen.findByRole('heading', { name: 'Drive' })).toBeOnTheScreen();
});

test('the first session of an installation is kept although nothing is cached yet', async () => {
  await secureStorage.getItem(SESSION_STORAGE_KEY);
  await secureStorage.setItem(SESSION_STORAGE_KEY, 'session');

  expect(await secureStorage.getItem(SESSION_STORAGE_KEY)).toBe('session');
});
