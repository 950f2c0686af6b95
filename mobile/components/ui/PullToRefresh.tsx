import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/hooks/connectivity';
import { usePalette } from '@/hooks/theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  reloadData: () => Promise<unknown>;
}

/** A `refreshControl` that spins after a pull only, not during background reloads. */
export function PullToRefresh({ reloadData, ...props }: PullToRefreshProps): ReactElement {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void reloadData().finally(() => setIsRefreshing(false));
  };
  return (
    // On Android the scroll view passes itself in `props.children`.
    <RefreshControl
      {...props}
      // Offline, a reload stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={palette.mutedForeground}
      colors={[palette.accent]}
      progressBackgroundColor={palette.raisedSurface}
    />
  );
}
