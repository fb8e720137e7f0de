import type { PropsWithChildren } from 'react';

import type { StoragePersistence } from '../../../src/ports/storagePersistence';
import { useObservable } from '../../hooks/useObservable';
import { useAdapters, useServices } from '../../state/services';
import { InstallScreen } from './InstallScreen';

function SetupGuard({
  persistence,
  children,
}: PropsWithChildren<{ persistence: StoragePersistence }>) {
  const hasBook = useObservable(useServices().sessionManager.state).status !== 'setup';
  const status = useObservable(persistence.status);
  if (hasBook || status === 'persistent') return children;
  return status === 'checking' ? null : <InstallScreen persistence={persistence} />;
}

/** Withholds setup while the storage is evictable. An existing book always opens. */
export function StoragePersistenceGate({ children }: PropsWithChildren) {
  const { storagePersistence } = useAdapters();
  if (!storagePersistence) return children;
  return <SetupGuard persistence={storagePersistence}>{children}</SetupGuard>;
}
