import { useRef, useState } from 'react';

/** Runs `action` from an event handler. Calls made while it is pending are ignored. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: () => void,
) {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function startAction(...args: Args): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    void action(...args)
      .catch(onError)
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return [startAction, isPending] as const;
}
