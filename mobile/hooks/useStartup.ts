import { useEffect, useState } from 'react';

import { ClipboardGuard } from '../../src/clipboard/clipboardGuard';
import { SessionManager } from '../../src/session/sessionManager';
import { type Services, useAdapters } from '../state/services';

type Startup = { status: 'loading' | 'failed' } | { status: 'ready'; services: Services };

/** Opens the registry, and runs the auto-lock and the clipboard guard while the app is mounted. */
export function useStartup(): { startup: Startup; retryStartup: () => void } {
  const adapters = useAdapters();
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    async function startServices() {
      const sessionManager = await SessionManager.open(adapters);
      const clipboardGuard = new ClipboardGuard(adapters);
      const stopAutoLock = sessionManager.device.autoLock.startMonitoring();
      const stopClipboardGuard = clipboardGuard.startMonitoring();
      setStartup({ status: 'ready', services: { sessionManager, clipboardGuard } });
      return () => {
        stopAutoLock();
        stopClipboardGuard();
        return sessionManager.close();
      };
    }
    const starting = startServices().catch(() => setStartup({ status: 'failed' }));
    return () => void starting.then((stopServices) => stopServices?.());
  }, [adapters, retryCount]);

  return { startup, retryStartup: () => setRetryCount(retryCount + 1) };
}
