import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/lib/api/types';
import { waitForDelay } from '@/lib/timing';

import { useApi } from './session';

export type SearchHit = Schemas['SearchHit'];

const DEBOUNCE_MILLISECONDS = 150;
export const SEARCH_RESULT_LIMIT = 50;

export function useSearch(
  query: string,
  folderId: string | undefined,
): UseQueryResult<SearchHit[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['search', folderId, query],
    queryFn: async ({ signal }) => {
      // The next keystroke aborts `signal`, so only the last query of a burst is sent.
      await waitForDelay(DEBOUNCE_MILLISECONDS, signal);
      return (
        await api.get('/search', { query: { query, folderId, limit: SEARCH_RESULT_LIMIT }, signal })
      ).items;
    },
    enabled: query !== '',
    placeholderData: keepPreviousData,
    meta: { invalidatedBy: [{ type: 'folder_changed' }] },
  });
}
