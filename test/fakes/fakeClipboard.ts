import type { Clipboard, ClipboardContent } from '../../src/ports/clipboard';
import type { FakeClock } from './fakeClock';
import type { FakeLifecycle } from './fakeLifecycle';

/**
 * The clipboard of `lifecycle.platform`. Android hides it without window focus and clears it from
 * a scheduled job; iOS reports changes by count and expires only the app's own item.
 */
export class FakeClipboard implements Clipboard {
  private clip = { text: '', isOwnClip: false };
  private cancelSystemTimer = () => {};

  failingOperation: 'write' | 'read' | 'clear' | null = null;
  /** Off by default, so that a test of the guard cannot pass because the OS cleared the clip. */
  isSystemClearEnabled = false;
  /** Awaited inside `clearContent`, to hold a clear in flight. */
  clearLatency: Promise<void> = Promise.resolve();

  constructor(
    private readonly clock: FakeClock,
    private readonly lifecycle: FakeLifecycle,
  ) {}

  getText() {
    return this.clip.text;
  }

  /** Copies `text` as another app would. */
  setText(text: string) {
    this.clip = { text, isOwnClip: false };
  }

  async writeSecret(text: string, timeoutMs: number) {
    this.throwIfFailing('write');
    this.clip = { text, isOwnClip: true };
    this.cancelSystemTimer();
    this.cancelSystemTimer = this.clock.startSystemTimer(() => this.runSystemClear(), timeoutMs);
  }

  async readContent(): Promise<ClipboardContent> {
    this.throwIfFailing('read');
    if (this.lifecycle.platform === 'ios')
      return { status: this.clip.isOwnClip ? 'unchanged' : 'changed' };
    return this.isHidden() ? { status: 'unreadable' } : { status: 'text', text: this.clip.text };
  }

  async clearContent() {
    this.throwIfFailing('clear');
    await this.clearLatency;
    this.setText('');
  }

  async cancelScheduledClear() {
    this.cancelSystemTimer();
  }

  private isHidden() {
    return this.lifecycle.platform === 'android' && !this.lifecycle.hasWindowFocus;
  }

  private runSystemClear() {
    if (this.isSystemClearEnabled && (this.clip.isOwnClip || this.isHidden())) this.setText('');
  }

  private throwIfFailing(operation: string) {
    if (this.failingOperation === operation)
      throw new Error(`Injected clipboard ${operation} failure`);
  }
}
