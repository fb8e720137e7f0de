import { useEffect, useState } from 'react';

import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useAdapters } from '../../state/services';

/** False while no watch is paired, and when the connection cannot be read. */
export function useIsWatchConnected(): boolean {
  const { watchLink } = useAdapters();
  const isPaired = useDeviceSettings().watchPairing !== null;
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!watchLink || !isPaired) return undefined;
    const readConnection = () =>
      void watchLink.isConnected().then(setIsConnected, () => setIsConnected(false));
    readConnection();
    return watchLink.subscribe((event) => event === 'connectionChanged' && readConnection());
  }, [watchLink, isPaired]);

  return isPaired && isConnected;
}
