import type { CoreAdapters } from '../../src/ports/adapters';
import type { Database } from '../../src/ports/database';
import type { StorageApi } from '../workers/storageWorker';
import { startWorker } from './workerClient';

/** Databases and files under the OPFS directory `rootName`, served by one worker. */
export function createBrowserStorage(
  rootName: string,
): Pick<CoreAdapters, 'files' | 'openDatabase'> {
  let remoteStorage: ReturnType<typeof openStorage> | null = null;

  async function openStorage() {
    const { api, failure, terminateWorker } = startWorker<StorageApi>('storageWorker');
    try {
      return await Promise.race([api.openStorage(rootName), failure]);
    } catch (error) {
      terminateWorker();
      remoteStorage = null;
      throw error;
    }
  }

  // Started on first use, so that a window that does not own the book opens no file.
  const getStorage = () => (remoteStorage ??= openStorage());

  return {
    // Comlink's types drop the type parameter of `queryRows`.
    openDatabase: async (path) => (await (await getStorage()).openDatabase(path)) as Database,
    files: {
      createDirectory: async (path) => (await getStorage()).createDirectory(path),
      listDirectory: async (path) => (await getStorage()).listDirectory(path),
      deleteDirectory: async (path) => (await getStorage()).deleteDirectory(path),
      readFile: async (path) => (await getStorage()).readFile(path),
      writeFile: async (path, bytes) => (await getStorage()).writeFile(path, bytes),
      deleteFile: async (path) => (await getStorage()).deleteFile(path),
    },
  };
}
