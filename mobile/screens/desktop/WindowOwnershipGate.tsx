import type { PropsWithChildren } from 'react';

import type { WindowOwnership } from '../../../src/ports/windowOwnership';
import { useObservable } from '../../hooks/useObservable';
import { useAdapters } from '../../state/services';
import { OtherWindowScreen } from './OtherWindowScreen';

function OwnerOnly({ ownership, children }: PropsWithChildren<{ ownership: WindowOwnership }>) {
  const status = useObservable(ownership.status);
  if (status === 'checking') return null;
  if (status === 'owner') return children;
  return <OtherWindowScreen onUseHere={() => ownership.takeOwnership()} />;
}

/** Mounts `children`, which open the storage, only in the window that owns it. */
export function WindowOwnershipGate({ children }: PropsWithChildren) {
  const { windowOwnership } = useAdapters();
  return windowOwnership ? <OwnerOnly ownership={windowOwnership}>{children}</OwnerOnly> : children;
}
