import { useEffect, useState } from 'react';

import { useAdapters } from '../state/services';

export const REVEAL_TIMEOUT_MS = 5_000;

/** `deadlineMs` is null while the value is masked. A timer masks it, so a clock change has no effect. */
export function useTimedReveal(): { deadlineMs: number | null; toggleReveal: () => void } {
  const { clock } = useAdapters();
  const [deadlineMs, setDeadlineMs] = useState<number | null>(null);

  useEffect(
    () =>
      deadlineMs === null
        ? undefined
        : clock.startTimer(() => setDeadlineMs(null), REVEAL_TIMEOUT_MS),
    [clock, deadlineMs],
  );

  return {
    deadlineMs,
    toggleReveal: () =>
      setDeadlineMs(deadlineMs === null ? clock.getTimeMs() + REVEAL_TIMEOUT_MS : null),
  };
}
