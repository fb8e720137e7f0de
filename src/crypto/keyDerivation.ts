import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { type Crypto, type KdfParameters, KEY_LENGTH } from '../ports/crypto';
import { encodeUtf8 } from './encoding';

export const SALT_LENGTH = 16;
export const KDF_PARAMETERS: KdfParameters = { memoryKiB: 65_536, passCount: 3, parallelism: 1 };

const KDF_BOUNDS = [
  { name: 'memoryKiB', min: 8, max: 262_144 },
  { name: 'passCount', min: 1, max: 10 },
  { name: 'parallelism', min: 1, max: 1 },
] as const;

/** Stored parameters are untrusted input: an unbounded cost would exhaust memory or time. */
export function findKdfParameterError(parameters: KdfParameters): string | null {
  for (const { name, min, max } of KDF_BOUNDS) {
    const value = parameters[name];
    if (!Number.isInteger(value) || value < min || value > max) {
      return `${name} must be an integer from ${min} to ${max}, received ${value}`;
    }
  }
  return null;
}

/** Normalises `password` to NFC, since keyboards differ in how they encode accents. */
export async function derivePasswordKey(
  crypto: Crypto,
  password: string,
  salt: Uint8Array,
  parameters: KdfParameters,
): Promise<Uint8Array> {
  const parameterError = findKdfParameterError(parameters);
  if (parameterError) throw new RangeError(parameterError);
  return crypto.deriveKey(password.normalize('NFC'), salt, parameters);
}

/** HKDF-SHA-256 with the info string `latchbook/1/<purpose>`. `inputKey` must be high-entropy. */
export function deriveSubkey(inputKey: Uint8Array, purpose: string, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, inputKey, salt, encodeUtf8(`latchbook/1/${purpose}`), KEY_LENGTH);
}
