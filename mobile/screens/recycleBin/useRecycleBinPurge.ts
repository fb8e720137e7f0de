import { useEffect } from 'react';

import { purgeRecycleBin } from '../../../src/recycleBin/retention';
import { useAdapters, useSession } from '../../state/services';

/** Purges once per unlock. After a lock or a failed write, the next unlock tries again. */
export function useRecycleBinPurge(): void {
  const { clock } = useAdapters();
  const { records } = useSession();
  useEffect(
    () => void Promise.allSettled([purgeRecycleBin(records, clock.getTimeMs())]),
    [records, clock],
  );
}
