import { useEffect, useState } from 'react';

import { ClipboardGuard } from '../../src/clipboard/clipboardGuard';
import { SessionManager } from '../../src/session/sessionManager';
import { PendingShortcut } from '../../src/shortcuts/pendingShortcut';
import { WatchReceiver } from '../../src/watch/watchReceiver';
import { type Services, useAdapters } from '../state/services';

type Startup = { status: 'loading' | 'failed' } | { status: 'ready'; services: Services };

/** Opens the registry, and runs the services that outlive a lock while the app is mounted. */
export function useStartup(): { startup: Startup; retryStartup: () => void } {
  const adapters = useAdapters();
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    async function startServices() {
      const { watchLink, widgets } = adapters;
      const sessionManager = await SessionManager.open(adapters);
      const services: Services = {
        sessionManager,
        clipboardGuard: new ClipboardGuard(adapters),
        pendingShortcut: new PendingShortcut(),
        watchReceiver: watchLink && new WatchReceiver(sessionManager, watchLink),
      };
      const stopCallbacks = [
        sessionManager.device.autoLock.startMonitoring(),
        services.clipboardGuard.startMonitoring(),
        widgets && services.pendingShortcut.startMonitoring(sessionManager, widgets),
        services.watchReceiver?.startMonitoring(),
      ];
      setStartup({ status: 'ready', services });
      return () => {
        stopCallbacks.forEach((stopMonitoring) => stopMonitoring?.());
        return sessionManager.close();
      };
    }
    const starting = startServices().catch(() => setStartup({ status: 'failed' }));
    return () => void starting.then((stopServices) => stopServices?.());
  }, [adapters, retryCount]);

  return { startup, retryStartup: () => setRetryCount(retryCount + 1) };
}
