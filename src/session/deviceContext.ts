import type { CoreAdapters } from '../ports/adapters';
import type { Registry } from '../storage/registry';
import type { AutoLock } from './autoLock';

/** What every session operation needs from the device, whether or not a space is open. */
export interface DeviceContext {
  adapters: Omit<CoreAdapters, 'clipboard'>;
  registry: Registry;
  autoLock: AutoLock;
}
