import { Directory, File, Paths } from 'expo-file-system';

import { backupExclusion } from '../../native/modules/privacy';
import type { Files } from '../../src/ports/files';

/** Resolved on each use and never stored: iOS moves the app's container between launches. */
export function getRootDirectory(): Directory {
  return new Directory(Paths.document, 'latchbook');
}

export const phoneFiles: Files = {
  async createDirectory(path) {
    new Directory(getRootDirectory(), path).create({ intermediates: true, idempotent: true });
    backupExclusion?.excludeDirectory(getRootDirectory().uri);
  },
  async listDirectory(path) {
    const directory = new Directory(getRootDirectory(), path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteDirectory(path) {
    const directory = new Directory(getRootDirectory(), path);
    if (directory.exists) directory.delete();
  },
  async readFile(path) {
    const file = new File(getRootDirectory(), path);
    return file.exists ? file.bytes() : null;
  },
  async writeFile(path, bytes) {
    const file = new File(getRootDirectory(), path);
    file.create({ overwrite: true });
    file.write(bytes);
  },
  async deleteFile(path) {
    const file = new File(getRootDirectory(), path);
    if (file.exists) file.delete();
  },
};
