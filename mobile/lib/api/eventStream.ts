import { createParser, type EventSourceMessage } from 'eventsource-parser';

import { ApiError, createNetworkError, parseErrorResponse } from './errors';

// The server sends a comment every 15 seconds, so a longer pause means a dead connection.
const IDLE_TIMEOUT_MILLISECONDS = 40_000;

export interface StreamOptions {
  signal: AbortSignal;
  onEvent: (event: EventSourceMessage) => void;
}

/** Reads server-sent events. Resolves when the server ends the stream or `signal` aborts. */
export async function readEventStream(
  fetch: typeof globalThis.fetch,
  url: string,
  headers: Record<string, string>,
  { signal, onEvent }: StreamOptions,
): Promise<void> {
  if (signal.aborted) return;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal.addEventListener('abort', abortRequest);
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MILLISECONDS);
  try {
    const response = await fetch(url, {
      headers: { ...headers, Accept: 'text/event-stream' },
      credentials: 'omit',
      signal: controller.signal,
    });
    if (!response.ok || !response.body)
      throw parseErrorResponse(response.status, await response.text());
    const parser = createParser({ onEvent });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MILLISECONDS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch (error) {
    if (!signal.aborted) throw error instanceof ApiError ? error : createNetworkError(error);
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortRequest);
  }
}
