import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  AsyncStorage as PersisterStorage,
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

// Increase when the shape of a persisted query changes. An older cache is then discarded.
const CACHE_VERSION = '1';
// Android reads at most 2 MB a row and stores 6 MB in total, which the upload queue shares.
export const MAX_CACHE_SIZE_BYTES = 1_500_000;
const MAX_PERSISTED_PAGE_COUNT = 3;

type DehydratedQuery = DehydratedState['queries'][number];

interface OfflineCache {
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Deletes the stored cache and ignores later writes. */
  deleteCache: () => Promise<void>;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, and drops the error of a failed refetch. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Serializes the most recently loaded queries that fit into `MAX_CACHE_SIZE_BYTES`. */
export function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const newestFirst = [...client.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries: DehydratedQuery[] = [];
  let freeBytes = MAX_CACHE_SIZE_BYTES;
  for (const query of newestFirst.map(trimQuery)) {
    const sizeBytes = encoder.encode(JSON.stringify(query)).length;
    if (sizeBytes <= freeBytes) {
      queries.push(query);
      freeBytes -= sizeBytes;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createOfflineCache(userId: string): OfflineCache {
  const key = `kastl.cache.${userId}`;
  let isDeleted = false;
  const storage = {
    getItem: () => AsyncStorage.getItem(key),
    // The persister throttles writes, so one can still be pending after `deleteCache`.
    setItem: async (_key: string, value: string) =>
      isDeleted ? undefined : AsyncStorage.setItem(key, value),
    removeItem: () => AsyncStorage.removeItem(key),
  } satisfies PersisterStorage<string>;
  return {
    persistOptions: {
      persister: createAsyncStoragePersister({ storage, key, serialize: serializeCache }),
      buster: CACHE_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) =>
          query.meta?.isPersisted === true && query.state.data !== undefined,
      },
    },
    deleteCache: () => {
      isDeleted = true;
      return storage.removeItem();
    },
  };
}
