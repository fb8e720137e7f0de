import fs from 'node:fs';
import { join } from 'node:path';

import type { Files } from '../../src/ports/files';

export function createNodeFiles(rootDirectory: string): Files {
  const resolvePath = (path: string) => join(rootDirectory, path);
  return {
    createDirectory: async (path) => void fs.mkdirSync(resolvePath(path), { recursive: true }),
    listDirectory: async (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    deleteDirectory: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    readFile: async (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readFileSync(resolvePath(path)) : null,
    writeFile: async (path, bytes) => fs.writeFileSync(resolvePath(path), bytes),
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
  };
}
