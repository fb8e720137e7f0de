import { useEffect } from 'react';

import type { TextDirection } from '../../../src/ports/layoutDirection';
import type { Adapters } from '../../state/adapters';
import { useDirection } from '../../state/direction';
import { useLanguage } from '../../state/language';
import { type Services, useAdapters, useServices } from '../../state/services';

/** If it does not restart, the direction takes effect at the next launch. */
async function restartInDirection(
  direction: TextDirection,
  { flagStorage, layoutDirection }: Adapters,
  { clipboardGuard, sessionManager }: Services,
): Promise<void> {
  // A restart that failed to change the direction would otherwise repeat forever.
  if ((await flagStorage.getItem('restartDirection')) === direction) return;

  const state = sessionManager.state.getValue();
  if (state.status === 'unlocked') {
    await state.session.drafts.flushDrafts();
    if (state.session.drafts.writeStatus.getValue() === 'failed') return;
  }
  await flagStorage.setItem('restartDirection', direction);
  // The guard's timer does not survive the restart.
  await clipboardGuard.clearNow();
  await sessionManager.close();
  await layoutDirection.restartApp?.();
}

/** Restarts the app when its layout runs in the other direction than its language. */
export function useDirectionRestart(): void {
  const adapters = useAdapters();
  const services = useServices();
  const { direction } = useLanguage().language;
  const isRestartNeeded = useDirection() !== direction;

  useEffect(() => {
    if (isRestartNeeded)
      void Promise.allSettled([restartInDirection(direction, adapters, services)]);
  }, [isRestartNeeded, direction, adapters, services]);
}
