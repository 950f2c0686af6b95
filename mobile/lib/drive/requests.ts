import type { ApiClient } from '@/lib/api/client';
import { isTransientError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { runConcurrently } from '@/lib/concurrency';
import { i18n } from '@/lib/i18n';

import { type DriveItem, type FolderDetails, getParentId } from './items';

const MAX_CONCURRENT_REQUEST_COUNT = 4;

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

export function updateItem(
  api: ApiClient,
  { kind, id }: DriveItem,
  { parentId, ...fields }: Schemas['UpdateFolderRequest'],
): Promise<DriveItem> {
  return kind === 'folder'
    ? api.patch('/folders/{folder_id}', { path: { folder_id: id }, body: { ...fields, parentId } })
    : api.patch('/files/{file_id}', {
        path: { file_id: id },
        body: { ...fields, folderId: parentId },
      });
}

export function trashItem(api: ApiClient, { kind, id }: DriveItem): Promise<void> {
  return kind === 'folder'
    ? api.delete('/folders/{folder_id}', { path: { folder_id: id } })
    : api.delete('/files/{file_id}', { path: { file_id: id } });
}

export function restoreItem(api: ApiClient, { id }: DriveItem): Promise<DriveItem> {
  return api.post('/trash/{item_id}/restore', { path: { item_id: id } });
}

export interface BatchResult<Response> {
  /** In their state before the request. */
  changedItems: DriveItem[];
  responses: Response[];
  failures: { item: DriveItem; error: unknown }[];
}

/**
 * Sends one request for each item. Items of different folders are sent in sequence, because one
 * can contain another. After a transient error the remaining items fail without a request.
 */
export async function sendBatch<Response>(
  items: DriveItem[],
  sendRequest: (item: DriveItem) => Promise<Response>,
): Promise<BatchResult<Response>> {
  const result: BatchResult<Response> = { changedItems: [], responses: [], failures: [] };
  const areSiblings = new Set(items.map(getParentId)).size === 1;
  let transientError: unknown;
  await runConcurrently(items, areSiblings ? MAX_CONCURRENT_REQUEST_COUNT : 1, async (item) => {
    try {
      if (transientError) throw transientError;
      result.responses.push(await sendRequest(item));
      result.changedItems.push(item);
    } catch (error) {
      if (isTransientError(error)) transientError = error;
      result.failures.push({ item, error });
    }
  });
  return result;
}
