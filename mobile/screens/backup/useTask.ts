import { useCallback, useEffect, useRef, useState } from 'react';

import type { TaskOptions, TaskProgress } from '../../../src/backup/task';

type Failed = { status: 'failed' };

/** Runs one long task at a time. Leaving the screen, or a lock, cancels it. */
export function useTask<Result extends { status: string }>() {
  const runningController = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [result, setResult] = useState<Result | Failed | null>(null);

  const startTask = useCallback((work: (options: TaskOptions) => Promise<Result>) => {
    if (runningController.current) return;
    const controller = new AbortController();
    runningController.current = controller;
    setIsRunning(true);
    setResult(null);
    void work({ signal: controller.signal, onProgress: setProgress })
      .catch((): Failed => ({ status: 'failed' }))
      .then((outcome) => {
        runningController.current = null;
        setIsRunning(false);
        setProgress(null);
        setResult(outcome);
      });
  }, []);

  const cancelTask = useCallback(() => runningController.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  return { isRunning, progress, result, startTask, cancelTask, clearResult: () => setResult(null) };
}
