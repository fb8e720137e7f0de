import type { Session } from '../session/session';

type TaskStage =
  | 'writing'
  | 'verifying'
  | 'importing'
  | 'preparing'
  | 'connecting'
  | 'awaitingReceiver'
  | 'awaitingConfirmation'
  | 'sending'
  | 'awaitingCommit';

export interface TaskProgress {
  stage: TaskStage;
  /** From 0 to 1 within the stage, or null while it is unknown. */
  fraction: number | null;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

/** Lets the screen render, and rejects when the task was cancelled. */
export type ReportProgress = (fraction: number) => Promise<void>;

export type Cancelled = { status: 'cancelled' };

/** Long-running work that stops when its caller cancels it or the session locks. */
export class Task {
  private readonly signals: AbortSignal[];

  constructor(
    readonly session: Session,
    private readonly options: TaskOptions,
  ) {
    this.signals = [session.lockSignal, options.signal].filter((signal) => signal !== undefined);
  }

  get isCancelled(): boolean {
    return this.signals.some((signal) => signal.aborted);
  }

  startStage(stage: TaskStage): ReportProgress {
    this.options.onProgress?.({ stage, fraction: null });
    return (fraction) => {
      this.options.onProgress?.({ stage, fraction });
      return this.raceCancellation(this.session.device.adapters.clock.yieldToEventLoop());
    };
  }

  /** Settles as `promise` does, or rejects as soon as the task is cancelled. */
  raceCancellation<Value>(promise: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      const handleAbort = () => reject(new Error('The task was cancelled'));
      if (this.isCancelled) handleAbort();
      for (const signal of this.signals) signal.addEventListener('abort', handleAbort);
      void promise.then(resolve, reject).finally(() => {
        for (const signal of this.signals) signal.removeEventListener('abort', handleAbort);
      });
    });
  }
}

/** Runs `work`, and reports its rejection after a cancellation or a lock as `cancelled`. */
export async function runTask<Result>(
  session: Session,
  options: TaskOptions,
  work: (task: Task) => Promise<Result>,
): Promise<Result | Cancelled> {
  const task = new Task(session, options);
  try {
    return await work(task);
  } catch (error) {
    if (task.isCancelled) return { status: 'cancelled' };
    throw error;
  }
}
