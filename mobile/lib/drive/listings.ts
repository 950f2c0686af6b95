import type { ApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { EventFilter } from '@/lib/cache/queryClient';

import type { Sorting } from './sorting';

// A reload requests every loaded page in sequence, so only the first page is small.
const FIRST_PAGE_SIZE = 100;
const NEXT_PAGE_SIZE = 300;

export type ItemPage = Schemas['ItemPage'];

export type ListSource =
  { type: 'folder'; folderId: string } | { type: 'starred' } | { type: 'trash' };

/** The trash has a fixed order and ignores `sorting`. */
export function fetchItemPage(
  api: ApiClient,
  source: ListSource,
  { sorting, cursor, signal }: { sorting?: Sorting; cursor?: string; signal: AbortSignal },
): Promise<ItemPage> {
  const query = { ...sorting, cursor, limit: cursor ? NEXT_PAGE_SIZE : FIRST_PAGE_SIZE };
  switch (source.type) {
    case 'folder':
      return api.get('/folders/{folder_id}/items', {
        path: { folder_id: source.folderId },
        query,
        signal,
      });
    case 'starred':
      return api.get('/starred', { query, signal });
    case 'trash':
      return api.get('/trash', { query, signal });
  }
}

export function listInvalidatingEvents(source: ListSource): EventFilter[] {
  switch (source.type) {
    case 'folder':
      return [{ type: 'folder_changed', id: source.folderId }];
    case 'starred':
      return [{ type: 'folder_changed' }];
    case 'trash':
      return [{ type: 'trash_changed' }];
  }
}
