import { JobQueue } from '../common/jobQueue';
import { createObservable, type Observable } from '../common/observable';
import type { WatchLink } from '../ports/watch';
import type { SessionManager } from '../session/sessionManager';
import { applyInbox, type WaitReason } from './applyInbox';

/** The phone's side of the watch: it locks on request, and applies the inbox to the open space. */
export class WatchReceiver {
  private readonly queue = new JobQueue();
  private readonly currentWaitReasons = createObservable<WaitReason[]>([]);
  private isPassScheduled = false;

  /** One item per capture of the open space that is not applied yet. Empty while locked. */
  readonly waitReasons: Observable<WaitReason[]> = this.currentWaitReasons;

  constructor(
    private readonly sessionManager: SessionManager,
    private readonly link: WatchLink,
  ) {}

  startMonitoring(): () => void {
    const { sessionManager } = this;
    const subscriptions = [
      this.link.subscribe((event) => {
        if (event === 'lockRequested') sessionManager.lock();
        if (event === 'captureStored') this.schedulePass();
      }),
      sessionManager.state.subscribe(() => this.handleStateChange()),
      sessionManager.device.registry.content.subscribe(() => this.retryLimitedCaptures()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Schedules a pass over the inbox. Calls made before it starts share it. */
  schedulePass(): void {
    if (this.isPassScheduled) return;
    this.isPassScheduled = true;
    void this.queue.enqueueJob(async () => {
      this.isPassScheduled = false;
      // A pass that a lock or a read error ends leaves its captures for the next one.
      await Promise.allSettled([this.runPass()]);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.enqueueJob(() => Promise.resolve());
  }

  private async runPass(): Promise<void> {
    const state = this.sessionManager.state.getValue();
    if (state.status !== 'unlocked') return;
    const waitReasons = await applyInbox(state.session, this.link);
    if (!state.session.lockSignal.aborted) this.setWaitReasons(waitReasons);
  }

  private handleStateChange(): void {
    const state = this.sessionManager.state.getValue();
    if (state.status !== 'unlocked') return this.setWaitReasons([]);
    state.session.records.snapshot.subscribe(() => this.retryLimitedCaptures());
    this.schedulePass();
  }

  /** A purchase or a deletion can make room under the free limit. */
  private retryLimitedCaptures(): void {
    if (this.waitReasons.getValue().includes('limitReached')) this.schedulePass();
  }

  /** Almost every pass finds an empty inbox, which must not re-render the Me tab. */
  private setWaitReasons(waitReasons: WaitReason[]): void {
    if (waitReasons.length > 0 || this.waitReasons.getValue().length > 0)
      this.currentWaitReasons.setValue(waitReasons);
  }
}
