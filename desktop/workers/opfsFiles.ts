import type { Files } from '../../src/ports/files';

/** Returns null when `operation` fails because an entry does not exist. */
async function ignoreNotFound<Result>(operation: () => Promise<Result>): Promise<Result | null> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

/** Files under `rootPath` in the origin private file system (OPFS). Only a worker can flush them. */
export function createOpfsFiles(rootPath: string): Files {
  async function resolvePath(path: string, options?: FileSystemGetDirectoryOptions) {
    const segments = `${rootPath}/${path}`.split('/').filter((segment) => segment !== '');
    const name = segments.pop() ?? '';
    let parent = await navigator.storage.getDirectory();
    for (const segment of segments) parent = await parent.getDirectoryHandle(segment, options);
    return { parent, name };
  }

  async function deleteEntry(path: string) {
    await ignoreNotFound(async () => {
      const { parent, name } = await resolvePath(path);
      await parent.removeEntry(name, { recursive: true });
    });
  }

  return {
    async createDirectory(path) {
      const { parent, name } = await resolvePath(path, { create: true });
      await parent.getDirectoryHandle(name, { create: true });
    },
    async listDirectory(path) {
      const entryNames = await ignoreNotFound(async () => {
        const { parent, name } = await resolvePath(path);
        return Array.fromAsync((await parent.getDirectoryHandle(name)).keys());
      });
      return entryNames ?? [];
    },
    readFile: (path) =>
      ignoreNotFound(async () => {
        const { parent, name } = await resolvePath(path);
        const file = await (await parent.getFileHandle(name)).getFile();
        return new Uint8Array(await file.arrayBuffer());
      }),
    async writeFile(path, bytes) {
      const { parent, name } = await resolvePath(path);
      const file = await parent.getFileHandle(name, { create: true });
      const accessHandle = await file.createSyncAccessHandle();
      try {
        accessHandle.truncate(0);
        const writtenCount = accessHandle.write(bytes);
        if (writtenCount !== bytes.length)
          throw new Error(`Wrote ${writtenCount} of ${bytes.length} bytes to path ${path}`);
        accessHandle.flush();
      } finally {
        accessHandle.close();
      }
    },
    deleteDirectory: deleteEntry,
    deleteFile: deleteEntry,
  };
}
