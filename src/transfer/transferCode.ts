import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

import { foldText, normalizeDigits } from '../common/text';
import type { NetworkAddress } from '../ports/transport';

export const CODE_LENGTH = 64;
const KEY_OFFSET = 6;
const CHECKSUM_LENGTH = 2;
const SEPARATORS = /[\s.,\u2010-\u2015-]/g;
const CODE_ALPHABET = /^[0-9a-tv-z]+$/;
const PRIVATE_HOST = /^(10\.\d{1,3}|172\.(1[6-9]|2\d|3[01])|192\.168)(\.\d{1,3}){2}$/;

export interface TransferCode extends NetworkAddress {
  /** 256 random bits, valid for one transfer. */
  key: Uint8Array;
}

export type TransferCodeProblem =
  { status: 'wrongLength'; length: number } | { status: 'mistyped' } | { status: 'notLocal' };

/** True for the private IPv4 ranges of RFC 1918, which the Internet does not route. */
export function isLocalHost(host: string): boolean {
  return PRIVATE_HOST.test(host);
}

function computeChecksum(payload: Uint8Array): Uint8Array {
  return sha256(payload).subarray(0, CHECKSUM_LENGTH);
}

export function encodeTransferCode({ host, port, key }: TransferCode): string {
  const payload = Uint8Array.of(...host.split('.').map(Number), port >> 8, port & 0xff, ...key);
  return base32crockford.encode(concatBytes(payload, computeChecksum(payload)));
}

/** Ignores letter case and separators, and reads O as 0, and I and L as 1. */
export function decodeTransferCode(
  text: string,
): { status: 'valid'; code: TransferCode } | TransferCodeProblem {
  const characters = normalizeDigits(foldText(text)).replace(SEPARATORS, '');
  if (characters.length !== CODE_LENGTH)
    return { status: 'wrongLength', length: characters.length };
  if (!CODE_ALPHABET.test(characters)) return { status: 'mistyped' };

  const bytes = base32crockford.decode(characters);
  const payload = bytes.slice(0, -CHECKSUM_LENGTH);
  if (computeChecksum(payload).some((byte, index) => byte !== bytes[payload.length + index]))
    return { status: 'mistyped' };

  const host = payload.subarray(0, 4).join('.');
  if (!isLocalHost(host)) return { status: 'notLocal' };
  const port = new DataView(payload.buffer).getUint16(4);
  return { status: 'valid', code: { host, port, key: payload.slice(KEY_OFFSET) } };
}
