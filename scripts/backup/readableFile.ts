import fs from 'node:fs';
import { basename } from 'node:path';

import type { ReadableFile } from '../../src/ports/backupFiles';

export function openReadableFile(path: string): ReadableFile {
  return {
    name: basename(path),
    getByteCount: () => fs.statSync(path).size,
    async readRange(offset, byteCount) {
      const descriptor = fs.openSync(path, 'r');
      try {
        const bytes = Buffer.allocUnsafe(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
      } finally {
        fs.closeSync(descriptor);
      }
    },
  };
}
