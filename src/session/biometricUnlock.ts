import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { SpaceCipher } from '../crypto/spaceCipher';
import type { Biometrics } from '../ports/biometrics';
import { KEY_LENGTH } from '../ports/crypto';
import type { DeviceContext } from './deviceContext';

/** `keyLost`: the OS no longer has the key, so biometrics were disabled and the password is needed. */
export type BiometricFailure = { status: 'cancelled' } | { status: 'keyLost' };

function requireBiometrics({ adapters }: DeviceContext): Biometrics {
  if (!adapters.biometrics) throw new Error('adapters.biometrics is undefined');
  return adapters.biometrics;
}

/** Wraps the data key under a random key in the OS key store. The caller has verified the password. */
export async function enableBiometrics(
  device: DeviceContext,
  cipher: SpaceCipher,
  promptMessage: string,
): Promise<{ status: 'enabled' | 'cancelled' }> {
  const key = device.adapters.crypto.getRandomBytes(KEY_LENGTH);
  try {
    const call = await device.autoLock.runWithAutoLockSuspended(() =>
      requireBiometrics(device).storeKey(key, promptMessage),
    );
    if (call.status === 'locked' || call.value === 'cancelled') return { status: 'cancelled' };
    const wrappedKeyByBiometrics = bytesToHex(cipher.wrapKey('biometrics', key));
    await device.registry.applyChange(() => ({ settings: { wrappedKeyByBiometrics } }));
    return { status: 'enabled' };
  } finally {
    key.fill(0);
  }
}

export async function disableBiometrics({ adapters, registry }: DeviceContext): Promise<void> {
  await registry.applyChange(() => ({ settings: { wrappedKeyByBiometrics: null } }));
  await adapters.biometrics?.deleteKey();
}

export async function attemptBiometrics(
  device: DeviceContext,
  promptMessage: string,
): Promise<{ status: 'accepted'; cipher: SpaceCipher } | BiometricFailure> {
  const { value: result } = await device.autoLock.runWithAutoLockSuspended(() =>
    requireBiometrics(device).readKey(promptMessage),
  );
  if (result.status === 'cancelled') return result;
  const cipher = result.status === 'found' ? unwrapByBiometricKey(device, result.key) : null;
  if (cipher) return { status: 'accepted', cipher };
  await disableBiometrics(device);
  return { status: 'keyLost' };
}

/** Asks for strong biometrics inside an open session, as a per-note lock does. */
export async function verifyBiometrics(
  device: DeviceContext,
  promptMessage: string,
): Promise<boolean> {
  const call = await device.autoLock.runWithAutoLockSuspended(() =>
    requireBiometrics(device).authenticateUser(promptMessage),
  );
  return call.status === 'completed' && call.value;
}

/** The setting does not name its space, so every space id is tried as associated data. */
function unwrapByBiometricKey(
  { adapters, registry }: DeviceContext,
  key: Uint8Array,
): SpaceCipher | null {
  const { spaces, settings } = registry.content.getValue();
  const wrappedKey = hexToBytes(settings.wrappedKeyByBiometrics ?? '');
  const [cipher] = spaces.flatMap(
    (row) => SpaceCipher.unwrapKey(adapters.crypto, row.id, 'biometrics', key, wrappedKey) ?? [],
  );
  key.fill(0);
  return cipher ?? null;
}
