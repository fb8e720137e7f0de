import { useEffect } from 'react';

import { useAdapters } from '../state/services';

/** Prevents the screen timeout while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useAdapters();
  useEffect(() => keepAwake?.acquireWakeLock(), [keepAwake]);
}
