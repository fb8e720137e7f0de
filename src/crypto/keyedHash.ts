import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { encodeUtf8 } from './encoding';

/** Returns HMAC-SHA-256 of `text` as hexadecimal. */
export function computeKeyedHash(key: Uint8Array, text: string): string {
  return bytesToHex(hmac(sha256, key, encodeUtf8(text)));
}
