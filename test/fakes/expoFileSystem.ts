import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { registerCleanup } from '../support/cleanup';

// The part of expo-file-system that the adapters use, on node:fs. As there, `delete` throws for a
// missing entry and `create` throws for an existing one.

class Entry {
  readonly path: string;

  constructor(...segments: (string | Entry)[]) {
    const texts = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri));
    this.path = join(
      ...texts.map((text) => (text.startsWith('file:') ? fileURLToPath(text) : text)),
    );
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa' };

class FileHandle {
  offset = 0;

  constructor(private readonly descriptor: number) {}

  get size() {
    return fs.fstatSync(this.descriptor).size;
  }

  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(length: number) {
    const bytes = new Uint8Array(length);
    const byteCount = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += byteCount;
    return bytes.slice(0, byteCount);
  }

  writeBytes(bytes: Uint8Array) {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  open(mode = FileMode.ReadWrite) {
    const handle = new FileHandle(fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+'));
    if (mode === FileMode.Append) handle.offset = this.size;
    return handle;
  }

  async copy(directory: Directory) {
    fs.copyFileSync(this.path, join(directory.path, this.name), fs.constants.COPYFILE_EXCL);
  }

  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(bytes: Uint8Array) {
    fs.writeFileSync(this.path, bytes);
  }

  async bytes() {
    return Uint8Array.from(fs.readFileSync(this.path));
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    const entries = fs.readdirSync(this.path, { withFileTypes: true });
    return entries.map((entry) =>
      entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name),
    );
  }
}

export const Paths = {} as { document: Directory; cache: Directory };

/** Points `Paths` at new temporary directories for the current test. */
export function resetPaths() {
  for (const name of ['document', 'cache'] as const) {
    const directory = new Directory(fs.mkdtempSync(join(tmpdir(), `latchbook-${name}-`)));
    Paths[name] = directory;
    registerCleanup(() => directory.delete());
  }
}
