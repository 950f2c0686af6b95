import { type InfiniteData, QueryClient, type QueryOptions } from '@tanstack/react-query';

import { isTransientError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MILLISECONDS = 30_000;

/** Without `id`, every event of the type matches. */
export interface EventFilter {
  type: Schemas['EventType'];
  id?: string;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the result on the device for offline use. Set it through `buildOfflineOptions`. */
      isPersisted?: boolean;
      /** The live events that outdate the result. */
      invalidatedBy?: EventFilter[];
    };
  }
}

/** Options of a query that is available offline and reloads on the given live events. */
export function buildOfflineOptions(
  ...invalidatedBy: EventFilter[]
): Pick<QueryOptions, 'gcTime' | 'meta'> {
  // Garbage collection would also remove the result from the persisted cache.
  return { gcTime: Infinity, meta: { isPersisted: true, invalidatedBy } };
}

/** Options of an infinite query over an `{items, nextCursor}` list. */
export const cursorPageOptions = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function flattenPages<Item>(
  data: InfiniteData<{ items: Item[]; nextCursor: string | null }>,
): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MILLISECONDS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails and rolls back at once instead of waiting invisibly.
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}
