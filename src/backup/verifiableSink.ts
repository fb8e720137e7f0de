import { bytesToHex } from '@noble/hashes/utils.js';

import type { ReadableFile } from '../ports/backupFiles';
import type { ByteSink } from '../ports/byteStream';
import { type Crypto, KEY_LENGTH, NONCE_LENGTH } from '../ports/crypto';
import type { ReportProgress } from './task';

/** Appends to a new file, and keeps a checksum of each write to compare the file with. */
export class VerifiableSink implements ByteSink {
  private readonly writes: { offset: number; byteCount: number; checksum: string }[] = [];
  private readonly checksumKey: Uint8Array;
  private byteCount = 0;

  constructor(
    private readonly crypto: Crypto,
    private readonly file: ReadableFile & ByteSink,
  ) {
    this.checksumKey = crypto.getRandomBytes(KEY_LENGTH);
  }

  writeBytes(bytes: Uint8Array): Promise<void> {
    const checksum = this.computeChecksum(bytes);
    this.writes.push({ offset: this.byteCount, byteCount: bytes.length, checksum });
    this.byteCount += bytes.length;
    return this.file.writeBytes(bytes);
  }

  /** Reads the whole file back, and rejects unless it holds exactly what was written. */
  async verifyContent(reportProgress: ReportProgress): Promise<void> {
    const fileByteCount = this.file.getByteCount();
    if (fileByteCount !== this.byteCount)
      throw new Error(`fileByteCount must be ${this.byteCount}, received ${fileByteCount}`);
    for (const { offset, byteCount, checksum } of this.writes) {
      const bytes = await this.file.readRange(offset, byteCount);
      if (this.computeChecksum(bytes) !== checksum)
        throw new Error(`The ${byteCount} bytes at offset ${offset} differ from those written`);
      await reportProgress((offset + byteCount) / this.byteCount);
    }
  }

  /** GMAC. One nonce is enough: the key encrypts nothing, and no checksum leaves this object. */
  private computeChecksum(bytes: Uint8Array): string {
    const nonce = new Uint8Array(NONCE_LENGTH);
    const tagParts = this.crypto.encrypt(this.checksumKey, nonce, new Uint8Array(), bytes);
    return tagParts.map((part) => bytesToHex(part)).join('');
  }
}
