import { useEffect } from 'react';

import { useAdapters, useSession } from '../state/services';

/** The work that runs after each unlock, once the first screen has rendered. */
export function SessionEffects() {
  const { haptics } = useAdapters();
  const { records } = useSession();

  useEffect(() => haptics?.playFeedback('success'), [haptics]);
  // A failed load is reported through the snapshot's `loadStatus`.
  useEffect(() => void Promise.allSettled([records.waitUntilLoaded()]), [records]);

  return null;
}
