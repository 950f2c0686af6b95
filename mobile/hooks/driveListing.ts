import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { buildOfflineOptions, cursorPageOptions, flattenPages } from '@/lib/cache/queryClient';
import type { DriveItem } from '@/lib/drive/items';
import {
  fetchItemPage,
  type ItemPage,
  listInvalidatingEvents,
  type ListSource,
} from '@/lib/drive/listings';
import { applyPendingChanges } from '@/lib/drive/pendingChanges';
import { type Sorting, sortItems } from '@/lib/drive/sorting';

import { DRIVE_KEY, usePendingChanges } from './driveChanges';
import { useApi } from './session';

const LISTINGS_KEY = [...DRIVE_KEY, 'listing'];
const MAX_INACTIVE_PAGE_COUNT = 2;

type ItemPages = InfiniteData<ItemPage>;

export interface ItemListing {
  /** The loaded pages with pending changes applied. Undefined until the first page arrives. */
  items: DriveItem[] | undefined;
  query: UseInfiniteQueryResult<ItemPages>;
  /** Loads the remaining pages. */
  fetchAllItems: () => Promise<DriveItem[]>;
}

/** Returns the newest cached pages of `source` in any order. */
function findCachedPages(queryClient: QueryClient, source: ListSource): ItemPages | undefined {
  const [newestQuery] = queryClient
    .getQueryCache()
    .findAll({ queryKey: [...LISTINGS_KEY, source] })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  return newestQuery && queryClient.getQueryData(newestQuery.queryKey);
}

/** Without this, reopening a long list would reload every page that was ever scrolled to. */
function truncateInactiveListings(queryClient: QueryClient): void {
  const listings = queryClient.getQueriesData<ItemPages>({
    queryKey: LISTINGS_KEY,
    type: 'inactive',
  });
  for (const [queryKey, data] of listings) {
    if (!data || data.pages.length <= MAX_INACTIVE_PAGE_COUNT) continue;
    queryClient.setQueryData(queryKey, {
      pages: data.pages.slice(0, MAX_INACTIVE_PAGE_COUNT),
      pageParams: data.pageParams.slice(0, MAX_INACTIVE_PAGE_COUNT),
    });
  }
}

export function useItemListing(source: ListSource, sorting?: Sorting): ItemListing {
  const api = useApi();
  const queryClient = useQueryClient();
  const changes = usePendingChanges();
  const query = useInfiniteQuery({
    queryKey: [...LISTINGS_KEY, source, { ...sorting }],
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchItemPage(api, source, { sorting, cursor, signal }),
    // Opening a cached list always reloads it, which also reveals an unreachable server.
    staleTime: 0,
    ...cursorPageOptions,
    ...buildOfflineOptions(...listInvalidatingEvents(source)),
  });
  useEffect(() => () => truncateInactiveListings(queryClient), [queryClient, sorting]);

  // A list that is cached in another order stays available, also offline.
  const ownPages = query.data;
  const pages = ownPages ?? findCachedPages(queryClient, source);
  const items = useMemo(() => {
    if (!pages) return undefined;
    const loadedItems = applyPendingChanges(flattenPages(pages), source.type, changes);
    return sorting && !ownPages ? sortItems(loadedItems, sorting) : loadedItems;
  }, [pages, ownPages, source.type, sorting, changes]);

  async function fetchAllItems(): Promise<DriveItem[]> {
    let result = query;
    while (result.hasNextPage)
      result = await query.fetchNextPage({ cancelRefetch: false, throwOnError: true });
    return result.data ? flattenPages(result.data) : (items ?? []);
  }

  return { items, query, fetchAllItems };
}
