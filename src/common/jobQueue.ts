/** Runs asynchronous jobs one at a time, in submission order. A rejected job does not stop it. */
export class JobQueue {
  private lastJob: Promise<unknown> = Promise.resolve();

  enqueueJob<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.lastJob.then(job);
    this.lastJob = Promise.allSettled([result]).then(() => undefined);
    return result;
  }
}
