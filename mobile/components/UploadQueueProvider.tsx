import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsForeground, useIsOnline } from '@/hooks/connectivity';
import { useServices } from '@/hooks/services';
import { useAccount, useSessionEnd } from '@/hooks/session';
import { showErrorToast, showToast } from '@/hooks/toasts';
import { UploadQueueContext } from '@/hooks/uploads';
import { createInvalidationListener } from '@/lib/cache/invalidation';
import { i18n } from '@/lib/i18n';
import type { QueueOptions } from '@/lib/uploads/context';
import { UploadQueue } from '@/lib/uploads/queue';

const RELOAD_DEBOUNCE_MILLISECONDS = 1000;

/** Reloads the lists after the last upload of a burst, in case the event stream is down. */
function createCompletionListener(
  queryClient: QueryClient,
  userId: string,
): QueueOptions['onUploaded'] {
  const invalidateQueries = createInvalidationListener(queryClient);
  const changedFolderIds = new Set<string>();
  let reloadTimer: ReturnType<typeof setTimeout>;
  const reloadLists = (): void => {
    changedFolderIds.forEach((id) => invalidateQueries({ type: 'folder_changed', id }));
    changedFolderIds.clear();
    invalidateQueries({ type: 'account_changed', id: userId });
  };
  return ({ name, folderId, isRelocated }) => {
    changedFolderIds.add(folderId);
    clearTimeout(reloadTimer);
    reloadTimer = setTimeout(reloadLists, RELOAD_DEBOUNCE_MILLISECONDS);
    if (isRelocated) showToast({ message: i18n.t('uploads.relocatedToast', { name }) });
  };
}

/** Runs the signed-in account's queue and reports the device's and the session's state to it. */
export function UploadQueueProvider({ children }: { children: ReactNode }): ReactElement {
  const { userId, rootFolderId, api } = useAccount();
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [queue] = useState(() => {
    const onUploaded = createCompletionListener(queryClient, userId);
    return new UploadQueue({ userId, rootFolderId, api, services, onUploaded });
  });
  const hasActiveUpload = useStore(
    queue.repository.store,
    (state) => state.summary.activeCount > 0,
  );
  const needsWakeLock = hasActiveUpload && isOnline && isForeground;

  useEffect(() => {
    queue.startQueue().catch(showErrorToast);
    return () => queue.stopQueue();
  }, [queue]);
  useEffect(() => queue.setOnline(isOnline), [queue, isOnline]);
  useEffect(() => {
    if (isForeground) queue.skipBackoff();
  }, [queue, isForeground]);
  useEffect(
    () => (needsWakeLock ? services.acquireWakeLock() : undefined),
    [services, needsWakeLock],
  );
  useSessionEnd((reason) => {
    if (reason === 'expired') queue.stopQueue();
    else queue.deleteQueue().catch(showErrorToast);
  });

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
