import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from '@/lib/api/types';
import { buildOfflineOptions, cursorPageOptions } from '@/lib/cache/queryClient';
import type { DriveFile, DriveItem, FolderDetails } from '@/lib/drive/items';
import { applyPendingChanges, applyPendingStar, type ListType } from '@/lib/drive/pendingChanges';
import type { Sorting } from '@/lib/drive/sorting';

import { DRIVE_KEY, usePendingChanges } from './driveChanges';
import { useApi } from './session';

export type { DriveFile, DriveFolder, DriveItem } from '@/lib/drive/items';

type ItemPagesQuery = UseInfiniteQueryResult<InfiniteData<Schemas['ItemPage']>>;

export interface ItemListing {
  /** The loaded pages with pending changes applied. Undefined until the first page arrives. */
  items: DriveItem[] | undefined;
  query: ItemPagesQuery;
}

export function useFile(fileId: string): UseQueryResult<DriveFile> {
  const api = useApi();
  const changes = usePendingChanges();
  return useQuery({
    queryKey: [...DRIVE_KEY, 'file', fileId],
    queryFn: ({ signal }) => api.get('/files/{file_id}', { path: { file_id: fileId }, signal }),
    select: (file) => applyPendingStar(file, changes),
    ...buildOfflineOptions({ type: 'file_changed', id: fileId }, { type: 'trash_changed' }),
  });
}

export function useFolderDetails(folderId: string): UseQueryResult<FolderDetails> {
  const api = useApi();
  return useQuery({
    queryKey: [...DRIVE_KEY, 'folder', folderId],
    queryFn: ({ signal }) =>
      api.get('/folders/{folder_id}', { path: { folder_id: folderId }, signal }),
    // The details include the ancestors, so a change of another folder can outdate them.
    ...buildOfflineOptions({ type: 'folder_changed' }),
  });
}

function useItemListing(listType: ListType, query: ItemPagesQuery): ItemListing {
  const changes = usePendingChanges();
  const pages = query.data?.pages;
  const items = useMemo(() => {
    const loadedItems = pages?.flatMap((page) => page.items);
    return loadedItems && applyPendingChanges(loadedItems, listType, changes);
  }, [pages, listType, changes]);
  return { items, query };
}

export function useFolderListing(folderId: string, sorting: Sorting): ItemListing {
  const api = useApi();
  const query = useInfiniteQuery({
    queryKey: [...DRIVE_KEY, 'items', folderId, sorting],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/folders/{folder_id}/items', {
        path: { folder_id: folderId },
        query: { ...sorting, cursor },
        signal,
      }),
    ...cursorPageOptions,
    ...buildOfflineOptions({ type: 'folder_changed', id: folderId }),
  });
  return useItemListing('folder', query);
}
