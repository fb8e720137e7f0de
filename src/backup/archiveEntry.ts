import type { z } from 'zod';

import { InvalidStreamError, readExactBytes } from '../crypto/chunkedStream';
import { encodeUtf8 } from '../crypto/encoding';
import { decodeUint32, encodeUint32, UINT32_LENGTH } from '../crypto/uint32';
import type { ByteSink, ByteSource } from '../ports/byteStream';
import type { Crypto } from '../ports/crypto';

/** Bounds the allocation that an archive can ask for. No record or photo comes near it. */
const MAX_ENTRY_LENGTH = 32 * 1024 * 1024;

/** The number of records in one query or transaction. */
export const RECORD_BATCH_SIZE = 256;

export async function writeEntry(sink: ByteSink, bytes: Uint8Array): Promise<void> {
  await sink.writeBytes(encodeUint32(bytes.length));
  await sink.writeBytes(bytes);
}

export function writeJsonEntry(sink: ByteSink, value: unknown): Promise<void> {
  return writeEntry(sink, encodeUtf8(JSON.stringify(value)));
}

export async function readEntry(source: ByteSource): Promise<Uint8Array> {
  const entryLength = decodeUint32(await readExactBytes(source, UINT32_LENGTH));
  if (entryLength > MAX_ENTRY_LENGTH) {
    throw new InvalidStreamError(
      `entryLength must be at most ${MAX_ENTRY_LENGTH}, received ${entryLength}`,
    );
  }
  return readExactBytes(source, entryLength);
}

export async function readJsonEntry<Value>(
  crypto: Crypto,
  source: ByteSource,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const json = crypto.decodeUtf8(await readEntry(source));
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // The parser's own message would quote the entry's content.
    throw new InvalidStreamError('An archive entry is not JSON that matches its schema');
  }
}
