import { expose, proxy } from 'comlink';

import type { Files } from '../../src/ports/files';
import { DatabasePool } from './databasePool';
import { createOpfsFiles } from './opfsFiles';

/** Resolves once the Web Lock is held. The browser releases it when this worker ends. */
function acquireLock(lockName: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks.request(lockName, () => new Promise(() => resolve())).catch(reject);
  });
}

async function openStorage(rootName: string) {
  // After a reload or a change of window, the previous worker may still have the files open.
  await acquireLock(`${rootName}/worker`);
  const pool = await DatabasePool.open(`${rootName}/databases`);
  const opfsFiles = createOpfsFiles(`${rootName}/files`);

  // The core expects databases and other files in one directory tree.
  const files: Files = {
    ...opfsFiles,
    listDirectory: async (path) => [
      ...(await opfsFiles.listDirectory(path)),
      ...pool.listDirectory(path),
    ],
    async deleteDirectory(path) {
      pool.deleteDirectory(path);
      await opfsFiles.deleteDirectory(path);
    },
  };
  return proxy({
    ...files,
    openDatabase: async (path: string) => proxy(await pool.openDatabase(path)),
  });
}

const storageApi = { openStorage };

export type StorageApi = typeof storageApi;

expose(storageApi);
