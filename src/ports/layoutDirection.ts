export type TextDirection = 'ltr' | 'rtl';

export interface LayoutDirection {
  /** Returns the direction in effect, which on a phone changes only when the app restarts. */
  applyDirection(direction: TextDirection, locale: string): TextDirection;
  /** Absent where a direction takes effect at once. */
  restartApp?: () => Promise<void>;
}
