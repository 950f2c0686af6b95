import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createInvalidationListener } from '@/lib/cache/invalidation';

import { useIsForeground, useIsOnline } from './connectivity';
import { useAccount } from './session';

/** Keeps the event stream open and the query cache current. */
export function useLiveUpdates(): void {
  const { liveEvents } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(
    () => liveEvents.addListener(createInvalidationListener(queryClient)),
    [liveEvents, queryClient],
  );

  // `isForeground` restarts the connection, which the system closes while the app is suspended.
  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    void liveEvents.maintainConnection(controller.signal);
    return () => controller.abort();
  }, [liveEvents, isOnline, isForeground]);
}
