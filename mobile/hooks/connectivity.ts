import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Reports the network state and the app state to TanStack Query, which the hooks above read. */
export function useDeviceStateSync(): void {
  const { watchConnectivity } = useServices();
  useEffect(
    () => watchConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [watchConnectivity],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}
