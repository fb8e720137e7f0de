import { useCallback, useSyncExternalStore } from 'react';

import { useAdapters } from '../state/services';

const SECOND_MS = 1_000;

/** Returns the whole seconds until the wall-clock time `deadlineMs`, rounded up, or 0. */
export function useRemainingSeconds(deadlineMs: number): number {
  const { clock } = useAdapters();
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      let cancelTimer: (() => void) | undefined;
      function emitTick() {
        onTick();
        const remainingMs = deadlineMs - clock.getTimeMs();
        if (remainingMs > 0)
          cancelTimer = clock.startTimer(emitTick, remainingMs % SECOND_MS || SECOND_MS);
      }
      emitTick();
      return () => cancelTimer?.();
    },
    [clock, deadlineMs],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadlineMs - clock.getTimeMs()) / SECOND_MS)),
  );
}
