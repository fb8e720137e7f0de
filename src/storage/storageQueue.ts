import { JobQueue } from '../common/jobQueue';
import { SessionLockedError } from '../crypto/spaceCipher';

/** Serialises a space's reads and writes. Closing rejects new jobs and completes accepted ones. */
export class StorageQueue {
  private readonly queue = new JobQueue();
  private finalJob: Promise<void> | null = null;

  get isClosed(): boolean {
    return this.finalJob !== null;
  }

  enqueueJob<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.isClosed ? Promise.reject(new SessionLockedError()) : this.queue.enqueueJob(job);
  }

  /** Runs `finalJob` after every accepted job. Later calls return the first call's promise. */
  close(finalJob: () => Promise<void>): Promise<void> {
    this.finalJob ??= this.queue.enqueueJob(finalJob);
    return this.finalJob;
  }
}
