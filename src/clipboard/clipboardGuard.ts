import { JobQueue } from '../common/jobQueue';
import { createObservable, type Observable } from '../common/observable';
import { computeKeyedHash } from '../crypto/keyedHash';
import type { CoreAdapters } from '../ports/adapters';
import type { CancelTimer } from '../ports/clock';
import { KEY_LENGTH } from '../ports/crypto';

export const CLEAR_TIMEOUT_MS = 30_000;

type GuardAdapters = Pick<CoreAdapters, 'clipboard' | 'clock' | 'crypto' | 'lifecycle'>;

type CopyResult = { status: 'copied' } | { status: 'failed' };

/** `deferred`: the clipboard could not be read or cleared, and the next focus retries. */
type ClearResult = { status: 'cleared' | 'alreadyGone' | 'deferred' };

interface GuardedCopy {
  textHash: string;
  copiedAtMs: number;
  isDue: boolean;
  timers: CancelTimer[];
}

/**
 * Clears copied text after `CLEAR_TIMEOUT_MS`, provided that it is still on the clipboard.
 *
 * The guard outlives sessions, because leaving the app to paste locks it. It therefore keeps a
 * keyed hash and never the text. Clipboard calls share one queue, so a clear that is in flight
 * cannot remove a later copy.
 */
export class ClipboardGuard {
  private readonly queue = new JobQueue();
  private readonly hashKey: Uint8Array;
  private readonly currentDeadlineMs = createObservable<number | null>(null);
  private guardedCopy: GuardedCopy | null = null;

  /** The wall-clock time at which the running countdown ends, or null when none is running. */
  readonly deadlineMs: Observable<number | null> = this.currentDeadlineMs;

  constructor(private readonly adapters: GuardAdapters) {
    this.hashKey = adapters.crypto.getRandomBytes(KEY_LENGTH);
  }

  /** Checks the deadline whenever the app regains focus, until the returned function is called. */
  startMonitoring(): () => void {
    return this.adapters.lifecycle.subscribe((event) => {
      if (event === 'active' || event === 'focus') this.checkDeadline();
    });
  }

  copyText(text: string): Promise<CopyResult> {
    return this.queue.enqueueJob(async () => {
      try {
        await this.adapters.clipboard.writeSecret(text, CLEAR_TIMEOUT_MS);
      } catch {
        // An earlier copy is still on the clipboard, so its timer keeps running.
        return { status: 'failed' };
      }
      this.startCountdown(text);
      return { status: 'copied' };
    });
  }

  async clearNow(): Promise<ClearResult> {
    return this.guardedCopy ? this.expireCopy(this.guardedCopy) : { status: 'alreadyGone' };
  }

  private startCountdown(text: string): void {
    if (this.guardedCopy) cancelTimers(this.guardedCopy);
    const copy: GuardedCopy = {
      textHash: computeKeyedHash(this.hashKey, text),
      copiedAtMs: this.adapters.clock.getTimeMs(),
      isDue: false,
      timers: [],
    };
    this.guardedCopy = copy;
    this.scheduleExpiry(copy, CLEAR_TIMEOUT_MS);
    this.currentDeadlineMs.setValue(copy.copiedAtMs + CLEAR_TIMEOUT_MS);
  }

  private scheduleExpiry(copy: GuardedCopy, delayMs: number): void {
    copy.timers.push(this.adapters.clock.startTimer(() => void this.expireCopy(copy), delayMs));
  }

  /**
   * Timers stop in the background, so the wall clock decides here. A negative elapsed time means
   * that the clock was set back, and counts as expired. Earlier timers stay armed, so no clock
   * change can extend the timeout.
   */
  private checkDeadline(): void {
    const copy = this.guardedCopy;
    if (!copy) return;
    const elapsedMs = this.adapters.clock.getTimeMs() - copy.copiedAtMs;
    if (copy.isDue || elapsedMs < 0 || elapsedMs >= CLEAR_TIMEOUT_MS) void this.expireCopy(copy);
    else this.scheduleExpiry(copy, CLEAR_TIMEOUT_MS - elapsedMs);
  }

  private expireCopy(copy: GuardedCopy): Promise<ClearResult> {
    copy.isDue = true;
    cancelTimers(copy);
    this.currentDeadlineMs.setValue(null);
    return this.queue
      .enqueueJob(() => this.clearIfUnchanged(copy))
      .catch(() => ({ status: 'deferred' }));
  }

  private async clearIfUnchanged(copy: GuardedCopy): Promise<ClearResult> {
    if (copy !== this.guardedCopy) return { status: 'alreadyGone' };
    const { clipboard } = this.adapters;
    const content = await clipboard.readContent();
    if (content.status === 'unreadable') return { status: 'deferred' };

    const isUnchanged =
      content.status === 'text'
        ? computeKeyedHash(this.hashKey, content.text) === copy.textHash
        : content.status === 'unchanged';
    if (isUnchanged) await clipboard.clearContent();
    await clipboard.cancelScheduledClear();
    this.guardedCopy = null;
    return { status: isUnchanged ? 'cleared' : 'alreadyGone' };
  }
}

function cancelTimers(copy: GuardedCopy): void {
  for (const cancelTimer of copy.timers.splice(0)) cancelTimer();
}
