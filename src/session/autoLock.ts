import { createObservable, type Observable } from '../common/observable';
import type { CoreAdapters } from '../ports/adapters';
import type { LifecycleEvent } from '../ports/lifecycle';

const MAX_SUSPENSION_MS = 60_000;

/** After `locked`, the caller discards `value` and deletes any temporary file that it names. */
interface SuspendedCallResult<Value> {
  status: 'completed' | 'locked';
  value: Value;
}

interface LockTarget {
  lock(): void;
  /** The number of locks so far. Work compares it before and after an await to detect a lock. */
  readonly lockCount: number;
}

/** Locks when the app leaves the foreground, and says when the screen must be covered. */
export class AutoLock {
  private readonly currentIsCovered = createObservable(false);
  private isActive = true;
  private suspendedCallCount = 0;
  /** When the app went to the background without locking, or null. */
  private suspendedAtMs: number | null = null;
  private resumeListeners: (() => void)[] = [];

  readonly isCovered: Observable<boolean> = this.currentIsCovered;

  constructor(
    private readonly adapters: Pick<CoreAdapters, 'clock' | 'lifecycle'>,
    private readonly target: LockTarget,
  ) {}

  startMonitoring(): () => void {
    return this.adapters.lifecycle.subscribe((event) => this.handleEvent(event));
  }

  /**
   * Runs a call that opens system UI, which Android reports as `background`. The lock decision
   * moves to the next `active`, and the result is withheld until that decision is made.
   */
  async runWithAutoLockSuspended<Value>(
    call: () => Promise<Value>,
  ): Promise<SuspendedCallResult<Value>> {
    const initialLockCount = this.target.lockCount;
    this.suspendedCallCount += 1;
    this.updateCover();
    try {
      const value = await call();
      if (this.suspendedAtMs !== null)
        await new Promise<void>((resolve) => this.resumeListeners.push(resolve));
      return { status: this.target.lockCount === initialLockCount ? 'completed' : 'locked', value };
    } finally {
      this.suspendedCallCount -= 1;
      this.updateCover();
    }
  }

  private handleEvent(event: LifecycleEvent): void {
    if (event === 'focus') return;
    this.isActive = event === 'active';
    if (event === 'background') this.handleBackground();
    if (event === 'active') this.handleActive();
    this.updateCover();
  }

  private handleBackground(): void {
    const { clock, lifecycle } = this.adapters;
    if (this.suspendedCallCount > 0 && lifecycle.reportsSystemUiAsBackground)
      this.suspendedAtMs ??= clock.getTimeMs();
    else this.target.lock();
  }

  private handleActive(): void {
    if (this.suspendedAtMs === null) return;
    const elapsedMs = this.adapters.clock.getTimeMs() - this.suspendedAtMs;
    this.suspendedAtMs = null;
    if (elapsedMs < 0 || elapsedMs > MAX_SUSPENSION_MS) this.target.lock();
    for (const resume of this.resumeListeners.splice(0)) resume();
  }

  private updateCover(): void {
    this.currentIsCovered.setValue(!this.isActive || this.suspendedCallCount > 0);
  }
}
