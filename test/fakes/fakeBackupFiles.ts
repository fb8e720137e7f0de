import fs from 'node:fs';
import { join } from 'node:path';

import { openReadableFile } from '../../scripts/backup/readableFile';
import type {
  BackupFiles,
  ExportOutcome,
  OutputFile,
  ReadableFile,
} from '../../src/ports/backupFiles';

export function createMemoryFile(bytes: Uint8Array, name = 'backup.latchbook'): ReadableFile {
  return {
    name,
    getByteCount: () => bytes.length,
    readRange: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

/** Real temporary files, with the pickers and the share sheet answered by the test. */
export class FakeBackupFiles implements BackupFiles {
  /** What the file picker returns. Null cancels it. */
  pickedFile: ReadableFile | null = null;
  /** A copy of the last file that was saved or shared. */
  exportedFile: ReadableFile | null = null;
  saveOutcome: ExportOutcome = 'saved';
  freeByteCount = Infinity;

  constructor(private readonly directory: string) {}

  async createFile(name: string): Promise<OutputFile> {
    const path = join(this.directory, name);
    fs.writeFileSync(path, '');
    const exportFile = async (outcome: ExportOutcome) => {
      if (outcome !== 'cancelled')
        this.exportedFile = createMemoryFile(fs.readFileSync(path), name);
      return outcome;
    };
    return {
      ...openReadableFile(path),
      writeBytes: async (bytes) => fs.appendFileSync(path, bytes),
      deleteFile: async () => fs.rmSync(path, { force: true }),
      saveFile: () => exportFile(this.saveOutcome),
      shareFile: () => exportFile('unknown'),
    };
  }

  async pickFile() {
    return this.pickedFile && { ...this.pickedFile, deleteFile: async () => {} };
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }

  listTemporaryFiles(): string[] {
    return fs.readdirSync(this.directory).filter((name) => name.endsWith('.latchbook'));
  }
}
