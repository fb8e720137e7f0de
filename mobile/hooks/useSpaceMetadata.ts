import { useEffect, useState } from 'react';

import type { SpaceMetadata } from '../../src/storage/spaceMetadata';
import { useSession } from '../state/services';

export function useSpaceMetadata(): SpaceMetadata {
  const session = useSession();
  const [metadata, setMetadata] = useState(() => session.getMetadata());
  useEffect(
    () =>
      session.device.registry.content.subscribe(() => {
        if (!session.lockSignal.aborted) setMetadata(session.getMetadata());
      }),
    [session],
  );
  return metadata;
}
