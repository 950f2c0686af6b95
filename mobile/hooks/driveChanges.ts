import { useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import type { DriveItem } from '@/lib/drive/items';
import type { ChangeType, PendingChange } from '@/lib/drive/pendingChanges';
import { type BatchResult, sendBatch } from '@/lib/drive/requests';

/** The prefix of every query of files, folders and the trash. */
export const DRIVE_KEY = ['drive'];

// Pending changes are applied on top of the cache instead of being written into it. A reload during
// a long batch therefore cannot undo them, and the offline cache holds only confirmed data.
export const usePendingChanges = create<PendingChange[]>(() => []);

/** Returns the function that removes the change. */
function addPendingChange(type: ChangeType, items: DriveItem[]): () => void {
  const change = { type, itemIds: new Set(items.map((item) => item.id)) };
  usePendingChanges.setState((changes) => [...changes, change], true);
  return () =>
    usePendingChanges.setState((changes) => changes.filter((other) => other !== change), true);
}

type SendChange = <Response>(
  type: ChangeType,
  items: DriveItem[],
  sendRequest: (item: DriveItem) => Promise<Response>,
) => Promise<BatchResult<Response>>;

/** The returned function shows a change at once, sends it, and rolls back the items that fail. */
export function useOptimisticChange(): SendChange {
  const queryClient = useQueryClient();
  return async (type, items, sendRequest) => {
    const removeSentChange = addPendingChange(type, items);
    const result = await sendBatch(items, sendRequest);
    const removeConfirmedChange = addPendingChange(type, result.changedItems);
    removeSentChange();
    void queryClient.invalidateQueries({ queryKey: DRIVE_KEY }).then(removeConfirmedChange);
    return result;
  };
}
