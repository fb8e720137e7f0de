import { useEffect } from 'react';

import { useAdapters, useServices } from '../../state/services';

/** Unlike `useKeyboardShortcut`, this also works while a sheet is open. */
export function useLockShortcut(): void {
  const { keyboardShortcuts } = useAdapters();
  const { sessionManager } = useServices();
  useEffect(
    () =>
      keyboardShortcuts?.addHandler('lock', () => {
        sessionManager.lock();
        return true;
      }),
    [keyboardShortcuts, sessionManager],
  );
}
