import { useEffect, useState } from 'react';

import type { SliceOptions } from '../../src/common/slices';
import { useAdapters } from '../state/services';

/**
 * Runs `computeResult`, which must be memoised, and aborts it when it changes. Returns the latest
 * complete result, or null before the first.
 */
export function useSlicedResult<Result>(
  computeResult: (options: SliceOptions) => Promise<Result>,
): Result | null {
  const { clock } = useAdapters();
  const [result, setResult] = useState<Result | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void computeResult({ clock, signal }).then((value) => signal.aborted || setResult(value));
    return () => controller.abort();
  }, [clock, computeResult]);
  return result;
}
