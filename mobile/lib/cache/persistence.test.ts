import { dehydrate, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createOfflineCache, MAX_CACHE_SIZE_BYTES, serializeCache } from './persistence';
import { buildOfflineOptions } from './queryClient';

async function saveQuery(cache, options = buildOfflineOptions()) {
  const queryClient = new QueryClient();
  await queryClient.fetchQuery({ queryKey: ['names'], queryFn: () => ['Lease.pdf'], ...options });
  await persistQueryClientSave({ queryClient, ...cache.persistOptions });
}

async function restoreQuery(userId) {
  const queryClient = new QueryClient();
  await persistQueryClientRestore({ queryClient, ...createOfflineCache(userId).persistOptions });
  return queryClient.getQueryData(['names']);
}

test('an offline query survives a restart', async () => {
  await saveQuery(createOfflineCache('user'));

  expect(await restoreQuery('user')).toEqual(['Lease.pdf']);
});

test('a query without the offline options is not stored', async () => {
  await saveQuery(createOfflineCache('user'), {});

  expect(await restoreQuery('user')).toBeUndefined();
});

test('another account does not see the cache', async () => {
  await saveQuery(createOfflineCache('user'));

  expect(await restoreQuery('other-user')).toBeUndefined();
});

test('a write after the deletion is ignored', async () => {
  const cache = createOfflineCache('user');

  await cache.deleteCache();
  await saveQuery(cache);

  expect(await restoreQuery('user')).toBeUndefined();
});

test('the oldest query is dropped at the size limit', () => {
  const queryClient = new QueryClient();
  for (const updatedAt of [1, 2, 3]) {
    queryClient.setQueryData([updatedAt], 'x'.repeat(MAX_CACHE_SIZE_BYTES * 0.4), { updatedAt });
  }

  const stored = JSON.parse(
    serializeCache({ buster: '', timestamp: 0, clientState: dehydrate(queryClient) }),
  );

  expect(stored.clientState.queries.map((query) => query.queryKey)).toEqual([[3], [2]]);
});
