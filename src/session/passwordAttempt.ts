import type { SpaceCipher } from '../crypto/spaceCipher';
import { getSpaceRow, type SpaceRow } from '../storage/registry';
import type { DeviceContext } from './deviceContext';
import { CLEARED_LOCKOUT, recordFailedAttempt, refreshLockout } from './lockout';
import { runWithPasswordKeys, unwrapOldestSpace } from './passwordKeys';
import type { Session } from './session';

export type PasswordFailure =
  { status: 'invalidPassword' } | { status: 'lockedOut'; remainingMs: number };

/**
 * Tries `password` on `spaces`, subject to the lockout. The attempt is stored as a failure before
 * the derivation starts, so killing the app during it gains nothing.
 */
export async function attemptPassword(
  device: DeviceContext,
  spaces: SpaceRow[],
  password: string,
): Promise<{ status: 'accepted'; cipher: SpaceCipher } | PasswordFailure> {
  const remainingMs = await refreshLockout(device);
  if (remainingMs > 0) return { status: 'lockedOut', remainingMs };
  await recordFailedAttempt(device);

  const { crypto } = device.adapters;
  const { salts } = device.registry.content.getValue();
  const cipher = await runWithPasswordKeys(crypto, salts, password, (keys) =>
    unwrapOldestSpace(crypto, spaces, keys),
  );
  if (!cipher) return { status: 'invalidPassword' };
  try {
    await device.registry.applyChange(() => ({ settings: CLEARED_LOCKOUT }));
  } catch (error) {
    cipher.destroyKey();
    throw error;
  }
  return { status: 'accepted', cipher };
}

/** Checks the open space's password before a sensitive action. Failures count toward the lockout. */
export async function verifyPassword(
  session: Session,
  password: string,
): Promise<{ status: 'verified' } | PasswordFailure> {
  const row = getSpaceRow(session.device.registry.content.getValue(), session.cipher.spaceId);
  const result = await attemptPassword(session.device, [row], password);
  if (result.status !== 'accepted') return result;
  result.cipher.destroyKey();
  session.isPasswordVerified = true;
  return { status: 'verified' };
}
