/** The app's private storage, excluded from OS backups. Paths are relative and use `/`. */
export interface Files {
  /** Creates missing parents, and succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns entry names, or an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes recursively, and succeeds when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Returns null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
}
