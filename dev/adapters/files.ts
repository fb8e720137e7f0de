import { del, delMany, get, keys, set } from 'idb-keyval';

import type { Files } from '../../src/ports/files';

async function listPathsUnder(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directory}/`));
}

/** Files in IndexedDB, keyed by path. A directory exists when a file is under it. */
export const browserFiles: Files = {
  createDirectory: async () => {},
  async listDirectory(directory) {
    const paths = await listPathsUnder(directory);
    return [...new Set(paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')))];
  },
  deleteDirectory: async (directory) => delMany(await listPathsUnder(directory)),
  readFile: async (path) => (await get<Uint8Array>(path)) ?? null,
  writeFile: (path, bytes) => set(path, bytes),
  deleteFile: (path) => del(path),
};
