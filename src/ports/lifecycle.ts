/** `focus` is Android's window focus, which arrives after `active`. */
export type LifecycleEvent = 'active' | 'inactive' | 'background' | 'focus';

export interface Lifecycle {
  /** True on Android, where a picker or permission dialog opened by the app emits `background`. */
  reportsSystemUiAsBackground: boolean;
  subscribe(listener: (event: LifecycleEvent) => void): () => void;
}
