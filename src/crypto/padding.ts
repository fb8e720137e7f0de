const MIN_BUCKET_LENGTH = 256;
const BLOCK_LENGTH = 4096;
const SPACE_BYTE = 0x20;

/** Buckets are powers of two up to `BLOCK_LENGTH`, then multiples of it. */
function getBucketLength(byteCount: number): number {
  if (byteCount > BLOCK_LENGTH) return Math.ceil(byteCount / BLOCK_LENGTH) * BLOCK_LENGTH;
  return Math.max(MIN_BUCKET_LENGTH, 2 ** Math.ceil(Math.log2(byteCount)));
}

/** Hides the exact length of encoded JSON with trailing spaces, which JSON parsers ignore. */
export function padJson(jsonBytes: Uint8Array): Uint8Array {
  const paddedBytes = new Uint8Array(getBucketLength(jsonBytes.length));
  paddedBytes.set(jsonBytes);
  return paddedBytes.fill(SPACE_BYTE, jsonBytes.length);
}
