import { bytesToHex } from '@noble/hashes/utils.js';

import type { Crypto } from '../ports/crypto';

export type RandomSource = Pick<Crypto, 'getRandomBytes'>;

const ID_BYTE_COUNT = 16;
const BYTE_VALUE_COUNT = 256;

export const ID_PATTERN = /^[0-9a-f]{32}$/;

export function createRandomId(random: RandomSource): string {
  return bytesToHex(random.getRandomBytes(ID_BYTE_COUNT));
}

/** Returns a uniform integer in [0, upperBound). Rejection sampling avoids modulo bias. */
export function getRandomIndex(random: RandomSource, upperBound: number): number {
  if (upperBound < 1 || upperBound > BYTE_VALUE_COUNT) {
    throw new RangeError(
      `upperBound must be from 1 to ${BYTE_VALUE_COUNT}, received ${upperBound}`,
    );
  }
  const rejectionThreshold = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % upperBound);
  for (;;) {
    const [byte] = random.getRandomBytes(1);
    if (byte !== undefined && byte < rejectionThreshold) return byte % upperBound;
  }
}
