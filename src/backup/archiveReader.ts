import { z } from 'zod';

import { assertEndOfStream, InvalidStreamError } from '../crypto/chunkedStream';
import type { ByteSource } from '../ports/byteStream';
import type { Crypto } from '../ports/crypto';
import { idSchema } from '../records/baseRecord';
import { recordSchema, type StoredRecord } from '../records/record';
import type { PreferenceValues } from '../storage/preferenceStore';
import { readEntry, readJsonEntry, RECORD_BATCH_SIZE } from './archiveEntry';
import { getCompletedFraction, type Manifest, manifestSchema, sumRecordCounts } from './manifest';
import type { ReportProgress } from './task';

const preferencesSchema = z.record(z.string(), z.unknown());

/** Receives validated entries. They are complete only once `readBody` has resolved. */
interface ArchiveVisitor {
  onPreferences?: (values: PreferenceValues) => unknown;
  onRecords?: (records: StoredRecord[]) => unknown;
  /** `bytes` is overwritten once the call has settled. */
  onPhoto?: (fileId: string, bytes: Uint8Array) => unknown;
  onProgress?: ReportProgress;
}

function addUniqueId(ids: Set<string>, id: string): void {
  if (ids.has(id)) throw new InvalidStreamError(`id ${id} occurs twice in the archive`);
  ids.add(id);
}

/** Reads an archive once, in order: its manifest on opening, and the rest on request. */
export class ArchiveReader {
  private constructor(
    private readonly crypto: Crypto,
    private readonly source: ByteSource,
    readonly manifest: Manifest,
  ) {}

  static async open(crypto: Crypto, source: ByteSource): Promise<ArchiveReader> {
    return new ArchiveReader(crypto, source, await readJsonEntry(crypto, source, manifestSchema));
  }

  async readBody(visitor: ArchiveVisitor): Promise<void> {
    await this.readUpToPhotos(visitor);
    await this.readPhotos(visitor);
    await assertEndOfStream(this.source);
  }

  async readUpToPhotos(visitor: ArchiveVisitor): Promise<void> {
    const preferences = await readJsonEntry(this.crypto, this.source, preferencesSchema);
    await visitor.onPreferences?.(preferences);
    await this.readRecords(visitor);
  }

  private async readRecords({ onRecords, onProgress }: ArchiveVisitor): Promise<void> {
    const recordCount = sumRecordCounts(this.manifest);
    const recordIds = new Set<string>();
    while (recordIds.size < recordCount) {
      const batch: StoredRecord[] = [];
      while (recordIds.size < recordCount && batch.length < RECORD_BATCH_SIZE) {
        const record = await readJsonEntry(this.crypto, this.source, recordSchema);
        addUniqueId(recordIds, record.id);
        batch.push(record);
      }
      await onRecords?.(batch);
      await onProgress?.(getCompletedFraction(this.manifest, recordIds.size, 0));
    }
  }

  private async readPhotos({ onPhoto, onProgress }: ArchiveVisitor): Promise<void> {
    const recordCount = sumRecordCounts(this.manifest);
    const fileIds = new Set<string>();
    while (fileIds.size < this.manifest.photoCount) {
      const fileId = await readJsonEntry(this.crypto, this.source, idSchema);
      addUniqueId(fileIds, fileId);
      const photo = await readEntry(this.source);
      await onPhoto?.(fileId, photo);
      await onProgress?.(getCompletedFraction(this.manifest, recordCount, fileIds.size));
    }
  }
}
