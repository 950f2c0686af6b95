import { useEffect, useEffectEvent } from 'react';

import type { ApiClient } from '@/lib/api/client';
import type { SessionEndReason, SessionManager } from '@/lib/auth/sessionManager';
import type { LiveEventSource } from '@/lib/liveEvents';

import { createRequiredContext } from './requiredContext';

/** The signed-in account. The object is stable until the session ends. */
export interface Account {
  userId: string;
  rootFolderId: string;
  api: ApiClient;
  liveEvents: LiveEventSource;
}

export const [SessionContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionContext');

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');

export function useApi(): ApiClient {
  return useAccount().api;
}

/** Calls `listener` when the session ends, before the signed-in screens unmount. */
export function useSessionEnd(listener: (reason: SessionEndReason) => void): void {
  const { store } = useSessionManager();
  const onSessionEnd = useEffectEvent(listener);
  useEffect(
    () =>
      store.subscribe(({ endReason }) => {
        if (endReason) onSessionEnd(endReason);
      }),
    [store],
  );
}
