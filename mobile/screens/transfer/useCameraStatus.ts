import { useEffect, useState } from 'react';

import { useAdapters, useSession } from '../../state/services';

type CameraStatus = 'pending' | 'ready' | 'denied' | 'failed';

/** Asks for the camera permission when the calling component mounts. */
export function useCameraStatus() {
  const { permissions } = useAdapters();
  const { autoLock } = useSession().device;
  const [status, setStatus] = useState<CameraStatus>('pending');

  useEffect(() => {
    async function requestCamera(): Promise<CameraStatus> {
      if (!permissions || (await permissions.hasPermission('camera'))) return 'ready';
      const call = await autoLock.runWithAutoLockSuspended(() =>
        permissions.requestPermission('camera'),
      );
      return call.value ? 'ready' : 'denied';
    }
    requestCamera().then(setStatus, () => setStatus('failed'));
  }, [permissions, autoLock]);

  return { status, reportFailure: () => setStatus('failed') };
}
