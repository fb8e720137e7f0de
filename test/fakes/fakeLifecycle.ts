import type { Lifecycle, LifecycleEvent } from '../../src/ports/lifecycle';
import type { FakeClock } from './fakeClock';

export type PhonePlatform = 'ios' | 'android';

/** Emits the event sequences of each OS, and stops the clock's app timers in the background. */
export class FakeLifecycle implements Lifecycle {
  private readonly listeners = new Set<(event: LifecycleEvent) => void>();

  readonly reportsSystemUiAsBackground: boolean;
  hasWindowFocus = true;

  constructor(
    readonly platform: PhonePlatform,
    private readonly clock: FakeClock,
  ) {
    this.reportsSystemUiAsBackground = platform === 'android';
  }

  subscribe(listener: (event: LifecycleEvent) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(event: LifecycleEvent) {
    if (event === 'background') this.hasWindowFocus = false;
    if (event === 'focus') this.hasWindowFocus = true;
    this.clock.areAppTimersPaused = event === 'background';
    for (const listener of [...this.listeners]) listener(event);
  }

  enterBackground() {
    if (this.platform === 'ios') this.emitEvent('inactive');
    this.emitEvent('background');
  }

  /** On Android, window focus arrives only after `active` has been handled. */
  async enterForeground() {
    this.emitEvent('active');
    await this.clock.advanceTime(0);
    if (this.platform === 'android') this.emitEvent('focus');
    await this.clock.advanceTime(0);
  }

  /** Emits what the OS does when a permission dialog, prompt or picker covers the app. */
  openSystemUi() {
    this.emitEvent(this.platform === 'android' ? 'background' : 'inactive');
  }
}
