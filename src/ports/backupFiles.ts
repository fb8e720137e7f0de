import type { ByteSink } from './byteStream';

export interface ReadableFile {
  readonly name: string;
  getByteCount(): number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** The app's own copy of a file. Deleting it never affects a file of the user's. */
export interface TemporaryFile extends ReadableFile {
  deleteFile(): Promise<void>;
}

/** `unknown`: the system took the file and does not report whether the user kept it. */
export type ExportOutcome = 'saved' | 'cancelled' | 'unknown';

/** A temporary file that is appended to, then handed to the user through system UI. */
export interface OutputFile extends TemporaryFile, ByteSink {
  saveFile: () => Promise<ExportOutcome>;
  shareFile?: () => Promise<ExportOutcome>;
}

export interface BackupFiles {
  createFile(name: string): Promise<OutputFile>;
  /** Opens the system's file picker. Returns null when it is cancelled. */
  pickFile(): Promise<TemporaryFile | null>;
  getFreeByteCount(): Promise<number>;
}
