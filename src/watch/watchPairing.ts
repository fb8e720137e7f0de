import type { DeviceContext } from '../session/deviceContext';
import type { Session } from '../session/session';
import { derivePublicKey } from './captureEnvelope';

/** Makes the open space the one that receives new captures, in place of any other. */
export function pairWatch(session: Session, currency: string): Promise<void> {
  return session.device.registry.applyChange(() => ({
    settings: { watchPairing: { publicKey: derivePublicKey(session.cipher), currency } },
  }));
}

/** Captures that are already sealed still reach the space that they were sealed to. */
export function unpairWatch({ registry }: DeviceContext): Promise<void> {
  return registry.applyChange(() => ({ settings: { watchPairing: null } }));
}

/** Has no effect unless the open space is the paired one. */
export async function updateWatchCurrency(session: Session, currency: string): Promise<void> {
  const { registry } = session.device;
  const { watchPairing } = registry.content.getValue().settings;
  if (!watchPairing || watchPairing.currency === currency) return;
  const publicKey = derivePublicKey(session.cipher);
  await registry.applyChange(({ settings }) =>
    settings.watchPairing?.publicKey === publicKey
      ? { settings: { watchPairing: { publicKey, currency } } }
      : {},
  );
}
