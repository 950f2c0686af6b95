import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** A request for the next page waits for a running reload, and is repeated if one cancels it. */
export function useNextPageRequest({
  data = [],
  hasNextPage,
  fetchStatus,
  isError,
  fetchNextPage,
}: UseInfiniteQueryResult<unknown[] | InfiniteData<unknown>>): () => void {
  const loadedCount = Array.isArray(data) ? data.length : data.pages.length;
  const [requestedCount, setRequestedCount] = useState(0);
  const shouldFetch =
    loadedCount < requestedCount && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);
  return () => {
    setRequestedCount(loadedCount + 1);
    // The effect never repeats a failed request, because it would loop.
    if (isError && hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
}
