import { concatBytes } from '@noble/hashes/utils.js';

import { InvalidStreamError } from '../crypto/chunkedStream';
import { encodeUtf8 } from '../crypto/encoding';
import { decodeUint32, encodeUint32, UINT32_LENGTH } from '../crypto/uint32';

/**
 * The version of the backup file, the transfer protocol and the archive inside both. Increment it
 * when a record schema gains a field or a type: an older app would drop or refuse them.
 */
const FORMAT_VERSION = 1;
const MAGIC_LENGTH = 8;

export const SIGNATURE_LENGTH = MAGIC_LENGTH + UINT32_LENGTH;

type Magic = 'LATCHBAK' | 'LATCHNET';

class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

export function encodeSignature(magic: Magic): Uint8Array {
  return concatBytes(encodeUtf8(magic), encodeUint32(FORMAT_VERSION));
}

/** Checks that `header` starts with `magic` and a version that this app reads. */
export function assertSignature(header: Uint8Array, magic: Magic): void {
  if (encodeUtf8(magic).some((byte, index) => header[index] !== byte))
    throw new InvalidStreamError(`header must start with ${magic}`);
  const version = decodeUint32(header, MAGIC_LENGTH);
  if (version > FORMAT_VERSION)
    throw new NewerFormatError(`version must be at most ${FORMAT_VERSION}, received ${version}`);
}

/** A wrong password cannot be told from damage, so both are `invalid`. */
export type FormatFailure = { status: 'invalid' } | { status: 'newerFormat' };

/** Converts an error caused by the input to a result, and rethrows any other. */
export function toFormatFailure(error: unknown): FormatFailure {
  if (error instanceof InvalidStreamError) return { status: 'invalid' };
  if (error instanceof NewerFormatError) return { status: 'newerFormat' };
  throw error;
}
