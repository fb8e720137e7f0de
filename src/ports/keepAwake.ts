export interface KeepAwake {
  /** Prevents the screen timeout until the returned function is called. */
  acquireWakeLock(): () => void;
}
