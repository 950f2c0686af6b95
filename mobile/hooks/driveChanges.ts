import { useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import type { DriveItem } from '@/lib/drive/items';
import type { ChangeType, PendingChange } from '@/lib/drive/pendingChanges';
import { type BatchResult, sendBatch, type SendItems } from '@/lib/drive/requests';

/** The prefix of every query of files, folders and the trash. */
export const DRIVE_KEY = ['drive'];

// Pending changes are applied on top of the cache instead of being written into it. A reload during
// a long batch therefore cannot undo them, and the offline cache holds only confirmed data.
export const usePendingChanges = create<PendingChange[]>(() => []);

function createChange(type: ChangeType, items: DriveItem[]): PendingChange {
  return { type, itemIds: new Set(items.map((item) => item.id)) };
}

/** Keeps the order of the changes, because a later one overrides an earlier one. */
function replaceChange(oldChange: PendingChange, newChanges: PendingChange[]): void {
  usePendingChanges.setState(
    (changes) => changes.flatMap((change) => (change === oldChange ? newChanges : change)),
    true,
  );
}

const lastBatchByItemId = new Map<string, Promise<BatchResult>>();

/** Waits for earlier changes of the same items, which a parallel request could overtake. */
async function sendInOrder(items: DriveItem[], sendItems: SendItems): Promise<BatchResult> {
  const earlierBatches = items.map(({ id }) => lastBatchByItemId.get(id));
  const batch = Promise.all(earlierBatches).then(() => sendBatch(items, sendItems));
  items.forEach(({ id }) => lastBatchByItemId.set(id, batch));
  const result = await batch;
  for (const { id } of items) if (lastBatchByItemId.get(id) === batch) lastBatchByItemId.delete(id);
  return result;
}

type SendChange = (
  type: ChangeType,
  items: DriveItem[],
  sendItems: SendItems,
) => Promise<BatchResult>;

/** The returned function shows a change at once, sends it, and rolls back the items that fail. */
export function useOptimisticChange(): SendChange {
  const queryClient = useQueryClient();
  return async (type, items, sendItems) => {
    const sentChange = createChange(type, items);
    usePendingChanges.setState((changes) => [...changes, sentChange], true);
    const result = await sendInOrder(items, sendItems);
    const confirmedChange = createChange(type, result.changedItems);
    replaceChange(sentChange, [confirmedChange]);
    void queryClient
      .invalidateQueries({ queryKey: DRIVE_KEY })
      .then(() => replaceChange(confirmedChange, []));
    return result;
  };
}
