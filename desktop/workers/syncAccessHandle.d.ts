/** TypeScript declares this only in its WebWorker library, which conflicts with the DOM library. */
interface FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{
    write(bytes: Uint8Array): number;
    truncate(byteCount: number): void;
    flush(): void;
    close(): void;
  }>;
}
