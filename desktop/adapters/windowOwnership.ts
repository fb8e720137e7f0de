import { createObservable } from '../../src/common/observable';
import type { OwnershipStatus, WindowOwnership } from '../../src/ports/windowOwnership';

/** Ownership is a Web Lock, which the browser releases when the window closes or crashes. */
export function createWindowOwnership(rootName: string): WindowOwnership {
  const status = createObservable<OwnershipStatus>('checking');
  const queuedRequest = new AbortController();

  function requestLock(options: LockOptions): void {
    let isHeld = false;
    navigator.locks
      .request(`${rootName}/window`, options, async (lock) => {
        isHeld = lock !== null;
        status.setValue(isHeld ? 'owner' : 'waiting');
        // The lock is held until this callback settles.
        if (isHeld) await new Promise(() => {});
        else requestLock({ signal: queuedRequest.signal });
      })
      // A held lock rejects when it is stolen. Reloading ends the session and the storage worker.
      .catch(() => isHeld && location.reload());
  }

  requestLock({ ifAvailable: true });
  return {
    status,
    takeOwnership() {
      if (queuedRequest.signal.aborted) return;
      queuedRequest.abort();
      requestLock({ steal: true });
    },
  };
}
