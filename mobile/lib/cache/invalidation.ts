import type { Query, QueryClient } from '@tanstack/react-query';

import type { LiveEvent } from '@/lib/liveEvents';
import { waitForDelay } from '@/lib/timing';

const MIN_BATCH_DELAY_MILLISECONDS = 200;
const MAX_BATCH_DELAY_MILLISECONDS = 1600;

function isOutdatedBy(query: Query, event: LiveEvent): boolean {
  return (query.meta?.invalidatedBy ?? []).some(
    ({ type, id }) =>
      event.type === 'connected' || (type === event.type && (id === undefined || id === event.id)),
  );
}

/**
 * Returns a listener that reloads the queries whose `meta.invalidatedBy` matches an event.
 * Events that arrive during a reload form the next batch, so a burst causes few requests.
 */
export function createInvalidationListener(queryClient: QueryClient): (event: LiveEvent) => void {
  const pendingEvents: LiveEvent[] = [];
  let isRunning = false;

  async function invalidateBatches(): Promise<void> {
    isRunning = true;
    let delay = MIN_BATCH_DELAY_MILLISECONDS;
    while (pendingEvents.length > 0) {
      const events = pendingEvents.splice(0);
      const predicate = (query: Query): boolean =>
        events.some((event) => isOutdatedBy(query, event));
      // A request that is already in flight can return the state from before the event.
      await queryClient.refetchQueries(
        { predicate, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      await queryClient.invalidateQueries({ predicate });
      await waitForDelay(delay);
      delay = Math.min(2 * delay, MAX_BATCH_DELAY_MILLISECONDS);
    }
    isRunning = false;
  }

  return (event) => {
    pendingEvents.push(event);
    if (!isRunning) void invalidateBatches();
  };
}
