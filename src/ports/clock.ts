export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time in milliseconds since the epoch. The user can move it in either direction. */
  getTimeMs(): number;
  /** Timers ignore wall-clock changes and do not fire while the app is in the background. */
  startTimer(callback: () => void, delayMs: number): CancelTimer;
  /**
   * Resolves after pending input and rendering. It may not resolve in the background, so a storage
   * job must never await it.
   */
  yieldToEventLoop(): Promise<void>;
}
