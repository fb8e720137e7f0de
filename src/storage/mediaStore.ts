import { ID_PATTERN } from '../crypto/random';
import type { SpaceCipher } from '../crypto/spaceCipher';
import type { Files } from '../ports/files';
import { joinIdPath } from './paths';
import type { StorageQueue } from './storageQueue';

/** A space's photos: one envelope per file, named by a random id and never rewritten. */
export class MediaStore {
  constructor(
    private readonly files: Files,
    private readonly directory: string,
    private readonly cipher: SpaceCipher,
    private readonly queue: StorageQueue,
  ) {}

  writeFile(fileId: string, bytes: Uint8Array): Promise<void> {
    return this.queue.enqueueJob(() =>
      this.files.writeFile(
        joinIdPath(this.directory, fileId),
        this.cipher.sealBytes('media', fileId, bytes),
      ),
    );
  }

  /** Returns null when the file is missing or damaged. */
  readFile(fileId: string): Promise<Uint8Array | null> {
    return this.queue.enqueueJob(async () => {
      const envelope = await this.files.readFile(joinIdPath(this.directory, fileId));
      return envelope && this.cipher.openBytes('media', fileId, envelope);
    });
  }

  deleteFile(fileId: string): Promise<void> {
    return this.queue.enqueueJob(() => this.files.deleteFile(joinIdPath(this.directory, fileId)));
  }

  listFileIds(): Promise<string[]> {
    return this.queue.enqueueJob(async () => {
      const names = await this.files.listDirectory(this.directory);
      return names.filter((name) => ID_PATTERN.test(name));
    });
  }
}
