export type ClipboardContent =
  | { status: 'text'; text: string }
  /** The OS reports, without a read, whether the last `writeSecret` is still the current clip. */
  | { status: 'unchanged' | 'changed' }
  | { status: 'unreadable' };

export interface Clipboard {
  /** Writes `text` and asks the OS to remove it after `timeoutMs`, even if this process dies. */
  writeSecret(text: string, timeoutMs: number): Promise<void>;
  readContent(): Promise<ClipboardContent>;
  clearContent(): Promise<void>;
  /** Withdraws the request made by `writeSecret`, so that the OS cannot clear a later clip. */
  cancelScheduledClear(): Promise<void>;
}
