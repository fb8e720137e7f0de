import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { deriveSubkey } from '../crypto/keyDerivation';
import type { RandomSource } from '../crypto/random';
import { encodeRecoveryCode, RECOVERY_ENTROPY_LENGTH } from '../crypto/recoveryCode';
import { SpaceCipher } from '../crypto/spaceCipher';
import type { PendingRecoveryCode } from '../storage/spaceMetadata';
import type { DeviceContext } from './deviceContext';
import type { Session } from './session';

function deriveRecoveryKey(entropy: Uint8Array): Uint8Array {
  return deriveSubkey(entropy, 'recovery');
}

export function createPendingRecoveryCode(
  random: RandomSource,
  { isRequired }: { isRequired: boolean },
): PendingRecoveryCode {
  return { entropyHex: bytesToHex(random.getRandomBytes(RECOVERY_ENTROPY_LENGTH)), isRequired };
}

/** Issues a code that becomes valid, and invalidates the current one, at `confirmRecoveryCode`. */
export function issueRecoveryCode(session: Session): Promise<void> {
  const pendingRecoveryCode = createPendingRecoveryCode(session.device.adapters.crypto, {
    isRequired: false,
  });
  return session.updateSpace(() => ({ metadata: { pendingRecoveryCode } }));
}

/** Returns null when no code is pending. The words are never available to biometrics alone. */
export function getPendingRecoveryWords(session: Session): string[] | null {
  if (!session.isPasswordVerified)
    throw new Error('session.isPasswordVerified must be true to read a recovery code');
  const { pendingRecoveryCode } = session.getMetadata();
  return pendingRecoveryCode && encodeRecoveryCode(hexToBytes(pendingRecoveryCode.entropyHex));
}

export function confirmRecoveryCode(session: Session): Promise<void> {
  return session.updateSpace(({ pendingRecoveryCode }) => {
    if (!pendingRecoveryCode) throw new Error('metadata.pendingRecoveryCode is null');
    const recoveryKey = deriveRecoveryKey(hexToBytes(pendingRecoveryCode.entropyHex));
    const wrappedKeyByRecovery = session.cipher.wrapKey('recovery', recoveryKey);
    recoveryKey.fill(0);
    return { columns: { wrappedKeyByRecovery }, metadata: { pendingRecoveryCode: null } };
  });
}

export function discardPendingRecoveryCode(session: Session): Promise<void> {
  return session.updateSpace(() => ({ metadata: { pendingRecoveryCode: null } }));
}

/** Tries every row, with no early exit. Returns null when the code belongs to no space. */
export function unwrapByRecoveryCode(
  { adapters, registry }: DeviceContext,
  entropy: Uint8Array,
): SpaceCipher | null {
  const recoveryKey = deriveRecoveryKey(entropy);
  const { spaces } = registry.content.getValue();
  const [cipher] = spaces.flatMap(
    (row) =>
      SpaceCipher.unwrapKey(
        adapters.crypto,
        row.id,
        'recovery',
        recoveryKey,
        row.wrappedKeyByRecovery,
      ) ?? [],
  );
  recoveryKey.fill(0);
  return cipher ?? null;
}

export function isKnownRecoveryCode(device: DeviceContext, entropy: Uint8Array): boolean {
  const cipher = unwrapByRecoveryCode(device, entropy);
  cipher?.destroyKey();
  return cipher !== null;
}
