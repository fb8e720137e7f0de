import { useEffect, useRef, useState } from 'react';

import {
  requestWritingHelp,
  type WritingResult,
  type WritingTask,
} from '../../../../src/notes/writingHelp';
import type { TextModel } from '../../../../src/ports/textModel';

export type WritingRequest = { task: WritingTask } & (WritingResult | { status: 'working' });

/** One request at a time, held in component state. Unmounting, as at a lock, aborts it. */
export function useWritingRequest(model: TextModel, body: string) {
  const [request, setRequest] = useState<WritingRequest | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startRequest(task: WritingTask) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setRequest({ task, status: 'working' });
    void requestWritingHelp(model, task, body, signal).then((result) => {
      if (!signal.aborted) setRequest({ task, ...result });
    });
  }

  function cancelRequest() {
    controllerRef.current?.abort();
    setRequest(request && { task: request.task, status: 'cancelled' });
  }

  return { request, startRequest, cancelRequest };
}
