import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { Platform, Share, View } from 'react-native';

import { createDeviceSystemServices } from './device';
import type { MenuAction } from './types';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const services = createDeviceSystemServices();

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

describe('a native menu', () => {
  function Menu({ actions }: { actions: MenuAction[] }) {
    return (
      <services.Menu trigger="press" label="More" actions={actions}>
        <View />
      </services.Menu>
    );
  }

  function renderMenu(actions: MenuAction[]) {
    render(<Menu actions={actions} />);
    return screen.getByRole('button', { name: 'More' });
  }

  function buildActions(...titles: string[]) {
    return titles.map((title) => ({ title, onSelect: jest.fn() }));
  }

  test('runs the selected action although its index has changed', () => {
    const actions = buildActions('Offline', 'Rename', 'Delete');
    const menu = renderMenu(actions);
    const shownEntries = menu.props.actions;
    fireEvent(menu, 'openMenu');
    screen.rerender(<Menu actions={actions.slice(1)} />);

    // Android reads the index of the shown entry from the current prop.
    const { id } = (Platform.OS === 'android' ? menu.props.actions : shownEntries)[1];
    fireEvent(menu, 'pressAction', { nativeEvent: { event: id } });

    expect(actions.map(({ onSelect }) => onSelect.mock.calls.length)).toEqual([0, 1, 0]);
  });

  test('has the current entries after it closes', () => {
    const menu = renderMenu(buildActions('Star'));
    fireEvent(menu, 'openMenu');
    screen.rerender(<Menu actions={buildActions('Remove star')} />);

    fireEvent(menu, 'closeMenu');

    expect(menu.props.actions).toMatchObject([{ title: 'Remove star' }]);
  });

  test('gets an SF Symbol only on iOS', () => {
    const icon = { name: 'trash', symbol: 'trash' } as const;

    const menu = renderMenu([{ title: 'Delete', icon, onSelect: jest.fn() }]);

    expect(menu.props.actions[0].image).toBe(Platform.select({ ios: 'trash' }));
  });

  test('is disabled without actions', () => {
    expect(renderMenu([])).toBeDisabled();
  });
});
