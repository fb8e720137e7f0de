export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time in milliseconds since the epoch. The user can move it in either direction. */
  getTimeMs(): number;
  /** Timers ignore wall-clock changes and do not fire while the app is in the background. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
  /**
   * Lets pending input and rendering run, unless they did in the last few milliseconds. It may not
   * resolve in the background, so a storage job must never await it.
   */
  yieldToEventLoop(): Promise<void>;
}
