import type { ApiClient } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';

import type { DriveItem, FolderDetails } from './items';

const MAX_ITEM_COUNT_PER_REQUEST = 200;

type BatchResponse = Schemas['BatchResponse'];

/** Gives the root folder, which has no name on the server, the name of its tab. */
export async function fetchFolderDetails(
  api: ApiClient,
  folderId: string,
  signal?: AbortSignal,
): Promise<FolderDetails> {
  const folder = await api.get('/folders/{folder_id}', { path: { folder_id: folderId }, signal });
  const name = i18n.t('common.drive');
  const [root, ...otherAncestors] = folder.ancestors;
  return root
    ? { ...folder, ancestors: [{ ...root, name }, ...otherAncestors] }
    : { ...folder, name };
}

export function updateItemName(
  api: ApiClient,
  { kind, id }: DriveItem,
  body: Pick<Schemas['ItemChange'], 'name' | 'conflictStrategy'>,
): Promise<DriveItem> {
  return kind === 'folder'
    ? api.patch('/folders/{folder_id}', { path: { folder_id: id }, body })
    : api.patch('/files/{file_id}', { path: { file_id: id }, body });
}

export type SendItems = (items: DriveItem[]) => Promise<BatchResponse>;

export function createUpdateSender(
  api: ApiClient,
  buildFields: (item: DriveItem) => Omit<Schemas['ItemChange'], 'id'>,
): SendItems {
  return (items) => {
    const changes = items.map((item) => ({ id: item.id, ...buildFields(item) }));
    return api.patch('/items', { body: { changes } });
  };
}

export function createTrashSender(api: ApiClient, action: 'trash' | 'restore'): SendItems {
  return (items) => api.post(`/items/${action}`, { body: { ids: items.map(({ id }) => id) } });
}

export interface BatchResult {
  /** In their state before the request. */
  changedItems: DriveItem[];
  /** The same items in their new state. */
  updatedItems: DriveItem[];
  failures: { item: DriveItem; error: unknown }[];
}

/**
 * Sends the items in order, because one can contain another. The server can refuse single items.
 * After a failed request the remaining items fail without one.
 */
export async function sendBatch(items: DriveItem[], sendItems: SendItems): Promise<BatchResult> {
  const result: BatchResult = { changedItems: [], updatedItems: [], failures: [] };
  for (let offset = 0; offset < items.length; offset += MAX_ITEM_COUNT_PER_REQUEST) {
    const sentItems = items.slice(offset, offset + MAX_ITEM_COUNT_PER_REQUEST);
    try {
      const response = await sendItems(sentItems);
      result.updatedItems.push(...response.items);
      for (const item of sentItems) {
        const failure = response.failures.find(({ id }) => id === item.id);
        if (!failure) result.changedItems.push(item);
        else
          result.failures.push({ item, error: new ApiError(failure.code, 200, failure.message) });
      }
    } catch (error) {
      items.slice(offset).forEach((item) => result.failures.push({ item, error }));
      break;
    }
  }
  return result;
}
