import type { ByteSource } from '../ports/byteStream';

/** Turns the data events of a socket into a `ByteSource` for one reader. */
export class ReceiveBuffer implements ByteSource {
  private readonly parts: Uint8Array[] = [];
  private wakeReader: (() => void) | null = null;

  bufferedLength = 0;
  hasEnded = false;

  /** `onDrain` is called whenever a read has to wait for more data. */
  constructor(private readonly onDrain?: () => void) {}

  pushBytes(bytes: Uint8Array): void {
    this.parts.push(bytes);
    this.bufferedLength += bytes.length;
    this.wakeReader?.();
  }

  endStream(): void {
    this.hasEnded = true;
    this.wakeReader?.();
  }

  async readBytes(byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(byteCount);
    let offset = this.moveBytes(bytes);
    while (offset < byteCount && !this.hasEnded) {
      await new Promise<void>((resolve) => {
        this.wakeReader = resolve;
        this.onDrain?.();
      });
      offset += this.moveBytes(bytes.subarray(offset));
    }
    return bytes.subarray(0, offset);
  }

  /** Fills `target` from the buffered parts as far as they go, and returns the byte count. */
  private moveBytes(target: Uint8Array): number {
    let offset = 0;
    while (offset < target.length) {
      const part = this.parts.shift();
      if (!part) break;
      const head = part.subarray(0, target.length - offset);
      if (head.length < part.length) this.parts.unshift(part.subarray(head.length));
      target.set(head, offset);
      offset += head.length;
    }
    this.bufferedLength -= offset;
    return offset;
  }
}
