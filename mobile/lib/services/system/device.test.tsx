import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Platform, Share, View } from 'react-native';

import { createDeviceSystemServices } from './device';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'deviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const services = createDeviceSystemServices();

test('tokens are bound to the device', async () => {
  await services.secureStorage.setItem('key', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'deviceOnly',
  });
});

test('a start without a network is reported as offline', async () => {
  const listener = jest.fn();

  services.watchConnectivity(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(false));
});

test('a network without internet access counts as online', () => {
  const listener = jest.fn();
  services.watchConnectivity(listener);

  jest
    .mocked(addNetworkStateListener)
    .mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});

test('a link is shared in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = 'https://kastl.test/s/token';

  await services.shareUrl(url);

  expect(share).toHaveBeenCalledWith(Platform.select({ ios: { url }, android: { message: url } }));
});

test('a native menu runs the selected action although its index has changed', () => {
  const actions = ['Rename', 'Delete'].map((title) => ({ title, onSelect: jest.fn() }));
  render(
    <services.Menu trigger="press" label="More" actions={actions}>
      <View />
    </services.Menu>,
  );

  fireEvent.press(screen.getByLabelText('More'), { nativeEvent: { index: 0, name: 'Delete' } });

  expect(actions.map(({ onSelect }) => onSelect.mock.calls.length)).toEqual([0, 1]);
});
