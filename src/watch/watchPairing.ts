import type { DeviceContext } from '../session/deviceContext';

/** Captures that are already sealed still reach the space that they were sealed to. */
export function unpairWatch({ registry }: DeviceContext): Promise<void> {
  return registry.applyChange(() => ({ settings: { watchPairing: null } }));
}
