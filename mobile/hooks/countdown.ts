import { useCallback, useSyncExternalStore } from 'react';

const TICK_MILLISECONDS = 250;

/** Returns the whole seconds until the timestamp `deadline`, and 0 after it or without one. */
export function useCountdown(deadline = 0): number {
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= deadline) clearInterval(timer);
        onTick();
      }, TICK_MILLISECONDS);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}
