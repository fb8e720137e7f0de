import { JobQueue } from '../common/jobQueue';
import { createObservable, type Observable } from '../common/observable';
import type { CancelTimer, Clock } from '../ports/clock';
import type { Crypto } from '../ports/crypto';
import type { PhoneLink } from '../ports/watch';
import { type CaptureContent, createCapture } from './capture';
import { sealCapture } from './captureEnvelope';
import { parseWatchConfiguration, type WatchConfiguration } from './watchConfiguration';

const CONFIGURATION_KEY = 'watchConfiguration';
const SYNC_INTERVAL_MS = 5_000;
const REQUEST_TIMEOUT_MS = 10_000;

export interface WatchClientAdapters {
  clock: Clock;
  crypto: Crypto;
  phoneLink: PhoneLink;
  configurationStorage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
}

interface WatchState {
  isLoaded: boolean;
  /** Null until the first contact with the phone. */
  configuration: WatchConfiguration | null;
  /** The captures that the phone has not stored yet. */
  pendingCount: number;
}

/** The watch's side: it seals each capture, and keeps it until the phone has stored it. */
export class WatchClient {
  private readonly syncQueue = new JobQueue();
  private readonly currentState = createObservable<WatchState>({
    isLoaded: false,
    configuration: null,
    pendingCount: 0,
  });

  readonly state: Observable<WatchState> = this.currentState;

  constructor(private readonly adapters: WatchClientAdapters) {}

  /** Loads the stored state, then syncs at an interval. Timers stop while the app is closed. */
  startSyncing(): () => void {
    let isStopped = false;
    let cancelTimer: CancelTimer | undefined;
    const syncAndRepeat = async () => {
      await this.syncWithPhone();
      if (!isStopped)
        cancelTimer = this.adapters.clock.startTimer(() => void syncAndRepeat(), SYNC_INTERVAL_MS);
    };
    void this.loadState().then(syncAndRepeat);
    return () => {
      isStopped = true;
      cancelTimer?.();
    };
  }

  /** An unreadable configuration is left null, and the next sync replaces it. */
  async loadState(): Promise<void> {
    await Promise.allSettled([this.loadConfiguration(), this.refreshPendingCount()]);
    this.updateState({ isLoaded: true });
  }

  /** Resolves once the sealed capture is on the watch's disk. Sending it does not delay that. */
  async saveCapture(content: CaptureContent): Promise<void> {
    const { clock, crypto, phoneLink } = this.adapters;
    const pairing = this.state.getValue().configuration?.pairing;
    if (!pairing) throw new Error('saveCapture requires a pairing, received none');
    const capture = createCapture(content, clock.getTimeMs());
    const { id, envelope } = sealCapture(crypto, pairing.publicKey, capture);
    await phoneLink.storeCapture(id, envelope);
    await Promise.allSettled([this.refreshPendingCount()]);
    void this.syncWithPhone();
  }

  /** Rejects unless the phone confirms. It is never queued, so it cannot lock a later session. */
  lockPhone(): Promise<void> {
    return this.addTimeout(this.adapters.phoneLink.lockPhone());
  }

  /** Never rejects: a failed step leaves everything stored, and the next sync repeats it. */
  syncWithPhone(): Promise<void> {
    return this.syncQueue.enqueueJob(async () => {
      await Promise.allSettled([this.refreshConfiguration(), this.sendPendingCaptures()]);
      await Promise.allSettled([this.refreshPendingCount()]);
    });
  }

  private async loadConfiguration(): Promise<void> {
    const json = await this.adapters.configurationStorage.getItem(CONFIGURATION_KEY);
    if (json) this.updateState({ configuration: parseWatchConfiguration(json) });
  }

  private async refreshConfiguration(): Promise<void> {
    const { configurationStorage, phoneLink } = this.adapters;
    const json = await this.addTimeout(phoneLink.fetchConfiguration());
    const configuration = parseWatchConfiguration(json);
    if (json !== (await configurationStorage.getItem(CONFIGURATION_KEY)))
      await configurationStorage.setItem(CONFIGURATION_KEY, json);
    this.updateState({ configuration });
  }

  private async sendPendingCaptures(): Promise<void> {
    const { phoneLink } = this.adapters;
    for (const { id, envelope } of await phoneLink.listCaptures()) {
      await this.addTimeout(phoneLink.sendCapture(id, envelope));
      await phoneLink.deleteCapture(id);
    }
  }

  private async refreshPendingCount(): Promise<void> {
    const captures = await this.adapters.phoneLink.listCaptures();
    this.updateState({ pendingCount: captures.length });
  }

  private addTimeout<Reply>(request: Promise<Reply>): Promise<Reply> {
    return new Promise((resolve, reject) => {
      const cancelTimer = this.adapters.clock.startTimer(
        () => reject(new Error(`The phone sent no reply within ${REQUEST_TIMEOUT_MS} ms`)),
        REQUEST_TIMEOUT_MS,
      );
      void request.then(resolve, reject).finally(cancelTimer);
    });
  }

  private updateState(changes: Partial<WatchState>): void {
    this.currentState.setValue({ ...this.state.getValue(), ...changes });
  }
}
