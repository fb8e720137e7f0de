import { concatBytes } from '@noble/hashes/utils.js';

import {
  assertEndOfStream,
  InvalidStreamError,
  readExactBytes,
  StreamDecryptor,
  type StreamParameters,
} from '../crypto/chunkedStream';
import { derivePasswordKey, findKdfParameterError, SALT_LENGTH } from '../crypto/keyDerivation';
import { decodeUint32, encodeUint32, UINT32_LENGTH } from '../crypto/uint32';
import type { ReadableFile } from '../ports/backupFiles';
import type { ByteSource } from '../ports/byteStream';
import type { Crypto, KdfParameters } from '../ports/crypto';
import { ArchiveReader } from './archiveReader';
import {
  assertSignature,
  encodeSignature,
  type FormatFailure,
  SIGNATURE_LENGTH,
  toFormatFailure,
} from './formatVersion';
import type { Manifest } from './manifest';

const SALT_OFFSET = SIGNATURE_LENGTH + 3 * UINT32_LENGTH;
const HEADER_LENGTH = SALT_OFFSET + SALT_LENGTH;

/** The random salt gives every file its own key, whatever the password. */
export function createBackupHeader(crypto: Crypto, parameters: KdfParameters): Uint8Array {
  return concatBytes(
    encodeSignature('LATCHBAK'),
    ...[parameters.memoryKiB, parameters.passCount, parameters.parallelism].map(encodeUint32),
    crypto.getRandomBytes(SALT_LENGTH),
  );
}

function decodeKdfParameters(header: Uint8Array): KdfParameters {
  const parameters = {
    memoryKiB: decodeUint32(header, SIGNATURE_LENGTH),
    passCount: decodeUint32(header, SIGNATURE_LENGTH + UINT32_LENGTH),
    parallelism: decodeUint32(header, SIGNATURE_LENGTH + 2 * UINT32_LENGTH),
  };
  const parameterError = findKdfParameterError(parameters);
  if (parameterError) throw new InvalidStreamError(parameterError);
  return parameters;
}

/** Derives the key that `header` describes, passes it to `work` and zeroes it afterwards. */
export async function runWithBackupKey<Result>(
  crypto: Crypto,
  header: Uint8Array,
  password: string,
  work: (parameters: StreamParameters) => Promise<Result>,
): Promise<Result> {
  const salt = header.subarray(SALT_OFFSET);
  const key = await derivePasswordKey(crypto, password, salt, decodeKdfParameters(header));
  try {
    return await work({ crypto, key, header });
  } finally {
    key.fill(0);
  }
}

function createFileSource(file: ReadableFile, startOffset: number): ByteSource {
  let offset = startOffset;
  return {
    async readBytes(byteCount) {
      const bytes = await file.readRange(offset, byteCount);
      offset += bytes.length;
      return bytes;
    },
  };
}

/** The archive ends only where the file does, so bytes after the last chunk are refused. */
export function openBackupArchive(
  parameters: StreamParameters,
  file: ReadableFile,
): Promise<ArchiveReader> {
  const fileSource = createFileSource(file, HEADER_LENGTH);
  const decryptor = new StreamDecryptor(parameters, fileSource);
  return ArchiveReader.open(parameters.crypto, {
    async readBytes(byteCount) {
      const bytes = await decryptor.readBytes(byteCount);
      if (bytes.length < byteCount) await assertEndOfStream(fileSource);
      return bytes;
    },
  });
}

/** Opens `file` and passes its archive to `work`. */
export async function readBackup<Result>(
  crypto: Crypto,
  file: ReadableFile,
  password: string,
  work: (archive: ArchiveReader) => Result | Promise<Result>,
): Promise<Result | FormatFailure> {
  try {
    const header = await readExactBytes(createFileSource(file, 0), HEADER_LENGTH);
    assertSignature(header, 'LATCHBAK');
    return await runWithBackupKey(crypto, header, password, async (parameters) =>
      work(await openBackupArchive(parameters, file)),
    );
  } catch (error) {
    return toFormatFailure(error);
  }
}

/** Returns a backup's date, counts and purchase flag. It reads one chunk and changes nothing. */
export function inspectBackup(
  crypto: Crypto,
  file: ReadableFile,
  password: string,
): Promise<{ status: 'opened'; manifest: Manifest } | FormatFailure> {
  return readBackup(crypto, file, password, ({ manifest }) => ({
    status: 'opened' as const,
    manifest,
  }));
}
