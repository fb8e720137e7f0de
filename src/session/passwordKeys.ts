import { derivePasswordKey } from '../crypto/keyDerivation';
import { SpaceCipher } from '../crypto/spaceCipher';
import type { Crypto } from '../ports/crypto';
import type { SaltRow, SpaceKind, SpaceRow } from '../storage/registry';

/** The wrapping key that one password yields under each of the two salts. */
export type PasswordKeys = Record<SpaceKind, Uint8Array>;

/**
 * Derives both keys concurrently, passes them to `work` and zeroes them afterwards. Every password
 * operation goes through here, so each costs the same whichever space it concerns.
 */
export async function runWithPasswordKeys<Result>(
  crypto: Crypto,
  salts: SaltRow[],
  password: string,
  work: (keys: PasswordKeys) => Result | Promise<Result>,
): Promise<Result> {
  const deriveKey = async (kind: SpaceKind) => {
    const row = salts.find((salt) => salt.kind === kind);
    if (!row) throw new Error(`salts has no row of kind ${kind}`);
    return derivePasswordKey(crypto, password, row.salt, row);
  };
  const [primary, decoy] = await Promise.all([deriveKey('primary'), deriveKey('decoy')]);
  try {
    return await work({ primary, decoy });
  } finally {
    primary.fill(0);
    decoy.fill(0);
  }
}

/** Tries both keys on every row, with no early exit, and returns the oldest space that opens. */
export function unwrapOldestSpace(
  crypto: Crypto,
  spaces: SpaceRow[],
  keys: PasswordKeys,
): SpaceCipher | null {
  const [oldestCipher, ...otherCiphers] = spaces.flatMap((row) =>
    [keys.primary, keys.decoy].flatMap(
      (key) => SpaceCipher.unwrapKey(crypto, row.id, 'password', key, row.wrappedKey) ?? [],
    ),
  );
  for (const cipher of otherCiphers) cipher.destroyKey();
  return oldestCipher ?? null;
}

export function canOpenAnySpace(crypto: Crypto, spaces: SpaceRow[], keys: PasswordKeys): boolean {
  const cipher = unwrapOldestSpace(crypto, spaces, keys);
  cipher?.destroyKey();
  return cipher !== null;
}
