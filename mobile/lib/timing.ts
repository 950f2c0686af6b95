const MAX_BACKOFF_MILLISECONDS = 60_000;

/** Returns 2, 4, 8 … 60 seconds, in milliseconds, for a `failureCount` of 1, 2, 3 … */
export function computeBackoffDelay(failureCount: number): number {
  return Math.min(1000 * 2 ** failureCount, MAX_BACKOFF_MILLISECONDS);
}

/** Resolves after `milliseconds`, or as soon as `signal` aborts. */
export function waitForDelay(milliseconds: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const endDelay = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endDelay);
      resolve();
    };
    const timer = setTimeout(endDelay, signal?.aborted ? 0 : milliseconds);
    signal?.addEventListener('abort', endDelay);
  });
}
