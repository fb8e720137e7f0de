import { useEffect, useState } from 'react';

import { ensurePermission } from '../../../src/session/ensurePermission';
import { useAdapters, useSession } from '../../state/services';

type CameraStatus = 'pending' | 'granted' | 'denied' | 'locked' | 'failed';

/** Asks for the camera permission when the calling component mounts. */
export function useCameraStatus() {
  const { permissions } = useAdapters();
  const { autoLock } = useSession().device;
  const [status, setStatus] = useState<CameraStatus>(permissions ? 'pending' : 'granted');

  useEffect(() => {
    if (permissions)
      ensurePermission(autoLock, permissions, 'camera').then(setStatus, () => setStatus('failed'));
  }, [permissions, autoLock]);

  return { status, reportFailure: () => setStatus('failed') };
}
