import type { Transport } from '../../../src/ports/transport';
import { useAdapters } from '../../state/services';

/** For the transfer screens, which no row leads to on a device without a transport. */
export function useTransport(): Transport {
  const { transport } = useAdapters();
  if (!transport) throw new Error('adapters.transport is undefined');
  return transport;
}
