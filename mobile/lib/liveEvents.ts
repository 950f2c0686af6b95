import type { ApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { computeBackoffDelay, waitForDelay } from '@/lib/timing';

export type LiveEvent = Schemas['LiveEvent'];
type LiveEventListener = (event: LiveEvent) => void;

/** One `GET /events` connection, shared by any number of listeners. */
export class LiveEventSource {
  private readonly listeners = new Set<LiveEventListener>();

  constructor(private readonly api: ApiClient) {}

  /** Returns the function that removes the listener. */
  addListener(listener: LiveEventListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Reconnects with backoff until `signal` aborts. */
  async maintainConnection(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    const onEvent = ({ data }: { data: string }): void => {
      failureCount = 0;
      const event = JSON.parse(data) as LiveEvent;
      this.listeners.forEach((listener) => listener(event));
    };
    while (!signal.aborted) {
      try {
        await this.api.readStream('/events', { signal, onEvent });
      } catch {
        failureCount += 1;
      }
      await waitForDelay(computeBackoffDelay(failureCount), signal);
    }
  }
}
