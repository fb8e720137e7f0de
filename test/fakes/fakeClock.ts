import { setImmediate } from 'node:timers/promises';

import type { Clock } from '../../src/ports/clock';

interface Timer {
  callback: () => void;
  remainingMs: number;
  isSystemTimer: boolean;
}

/** A clock that moves only when told to. As on a phone, app timers stop in the background. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  /** Thursday 18 March 2027, 07:52 local time. */
  private timeMs = new Date(2027, 2, 18, 7, 52).getTime();

  areAppTimersPaused = false;

  getTimeMs() {
    return this.timeMs;
  }

  /** Changes the wall clock, as a user does in the device settings. No timer is affected. */
  setTime(time: Date | number) {
    this.timeMs = Number(time);
  }

  startTimer(callback: () => void, delayMs: number) {
    return this.addTimer({ callback, remainingMs: delayMs, isSystemTimer: false });
  }

  /** Starts a timer owned by the OS, which also fires in the background. */
  startSystemTimer(callback: () => void, delayMs: number) {
    return this.addTimer({ callback, remainingMs: delayMs, isSystemTimer: true });
  }

  async yieldToEventLoop() {
    await setImmediate();
  }

  /** Fires due timers in order, and lets the work that each one starts settle. */
  async advanceTime(durationMs: number) {
    let remainingMs = durationMs;
    await setImmediate();
    do {
      const runningTimers = [...this.timers].filter(
        (timer) => timer.isSystemTimer || !this.areAppTimersPaused,
      );
      const stepMs = Math.min(remainingMs, ...runningTimers.map((timer) => timer.remainingMs));
      this.timeMs += stepMs;
      remainingMs -= stepMs;
      for (const timer of runningTimers) {
        timer.remainingMs -= stepMs;
        if (timer.remainingMs <= 0 && this.timers.delete(timer)) timer.callback();
      }
      await setImmediate();
    } while (remainingMs > 0);
  }

  private addTimer(timer: Timer) {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }
}
