import { useEffect } from 'react';

import { updateWatchCurrency } from '../../../src/watch/watchPairing';
import { useSession } from '../../state/services';
import { useDefaultCurrency } from '../spending/useDefaultCurrency';

/** Has the watch follow the paired space's default currency. The next unlock retries a failure. */
export function useWatchCurrency(): void {
  const session = useSession();
  const currency = useDefaultCurrency();
  useEffect(
    () => void Promise.allSettled([updateWatchCurrency(session, currency)]),
    [session, currency],
  );
}
