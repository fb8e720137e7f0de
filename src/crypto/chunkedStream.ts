import type { ByteSink, ByteSource } from '../ports/byteStream';
import { type Crypto, NONCE_LENGTH, TAG_LENGTH } from '../ports/crypto';
import { decodeUint32, encodeUint32, UINT32_LENGTH } from './uint32';

export const CHUNK_LENGTH = 256 * 1024;
/** The top bit of a frame's prefix. The other bits are the chunk's plaintext length. */
const LAST_CHUNK_FLAG = 2 ** 31;

export interface StreamParameters {
  crypto: Crypto;
  /** Nonces are a counter from zero, so a key must never encrypt a second stream. */
  key: Uint8Array;
  /** The unencrypted bytes before the stream. Every chunk authenticates them. */
  header: Uint8Array;
}

/** The input is truncated, altered or malformed, or was encrypted under another key. */
export class InvalidStreamError extends Error {
  override name = 'InvalidStreamError';
}

function buildNonce(chunkIndex: number, isLast: boolean): Uint8Array {
  const nonce = new Uint8Array(NONCE_LENGTH);
  nonce.set([...encodeUint32(chunkIndex), Number(isLast)], NONCE_LENGTH - UINT32_LENGTH - 1);
  return nonce;
}

export async function readExactBytes(source: ByteSource, byteCount: number): Promise<Uint8Array> {
  const bytes = await source.readBytes(byteCount);
  if (bytes.length < byteCount)
    throw new InvalidStreamError(`Expected ${byteCount} bytes, received ${bytes.length}`);
  return bytes;
}

export async function assertEndOfStream(source: ByteSource): Promise<void> {
  if ((await source.readBytes(1)).length > 0)
    throw new InvalidStreamError('Expected the end of the stream, received more bytes');
}

/** Encrypts a stream of any length in constant memory. Callers await each call. */
export class StreamEncryptor implements ByteSink {
  /** Collects a chunk, then holds its frame: an allocation per frame costs as much as the cipher. */
  private readonly buffer = new Uint8Array(UINT32_LENGTH + CHUNK_LENGTH + TAG_LENGTH);
  private bufferedLength = 0;
  private chunkIndex = 0;

  constructor(
    private readonly parameters: StreamParameters,
    private readonly sink: ByteSink,
  ) {}

  async writeBytes(bytes: Uint8Array): Promise<void> {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(offset, offset + CHUNK_LENGTH - this.bufferedLength);
      this.buffer.set(part, this.bufferedLength);
      this.bufferedLength += part.length;
      offset += part.length;
      if (this.bufferedLength === CHUNK_LENGTH) await this.flushChunk();
    }
  }

  /** Sends the buffered bytes now, for a peer that must answer them. */
  flushChunk(): Promise<void> {
    return this.writeFrame(false);
  }

  endStream(): Promise<void> {
    return this.writeFrame(true);
  }

  private async writeFrame(isLast: boolean): Promise<void> {
    const { crypto, key, header } = this.parameters;
    const chunk = this.buffer.subarray(0, this.bufferedLength);
    const prefix = encodeUint32(chunk.length + (isLast ? LAST_CHUNK_FLAG : 0));
    const parts = crypto.encrypt(key, buildNonce(this.chunkIndex++, isLast), chunk, header);
    this.bufferedLength = 0;
    let frameLength = 0;
    for (const part of [prefix, ...parts]) {
      this.buffer.set(part, frameLength);
      frameLength += part.length;
    }
    await this.sink.writeBytes(this.buffer.subarray(0, frameLength));
  }
}

/** Returns only authenticated bytes, and ends only after an authenticated last chunk. */
export class StreamDecryptor implements ByteSource {
  /** Reused by every read: allocating one for each photo keeps the garbage collector busy. */
  private buffer = new Uint8Array();
  private unreadBytes: Uint8Array = new Uint8Array();
  private chunkIndex = 0;
  private hasReadLastChunk = false;

  constructor(
    private readonly parameters: StreamParameters,
    private readonly source: ByteSource,
  ) {}

  async readBytes(byteCount: number): Promise<Uint8Array> {
    if (this.buffer.length < byteCount) this.buffer = new Uint8Array(byteCount);
    const bytes = this.buffer.subarray(0, byteCount);
    let offset = 0;
    while (offset < byteCount) {
      if (this.unreadBytes.length === 0) {
        if (this.hasReadLastChunk) return bytes.subarray(0, offset);
        this.unreadBytes = await this.readFrame();
      }
      const part = this.unreadBytes.subarray(0, byteCount - offset);
      bytes.set(part, offset);
      offset += part.length;
      this.unreadBytes = this.unreadBytes.subarray(part.length);
    }
    return bytes;
  }

  private async readFrame(): Promise<Uint8Array> {
    const { crypto, key, header } = this.parameters;
    const prefix = decodeUint32(await readExactBytes(this.source, UINT32_LENGTH));
    const isLast = prefix >= LAST_CHUNK_FLAG;
    const chunkLength = prefix % LAST_CHUNK_FLAG;
    if (chunkLength > CHUNK_LENGTH) {
      throw new InvalidStreamError(
        `chunkLength must be at most ${CHUNK_LENGTH}, received ${chunkLength}`,
      );
    }
    const ciphertext = await readExactBytes(this.source, chunkLength + TAG_LENGTH);
    const chunk = crypto.decrypt(key, buildNonce(this.chunkIndex, isLast), ciphertext, header);
    if (!chunk) throw new InvalidStreamError(`chunkIndex ${this.chunkIndex} failed authentication`);
    this.chunkIndex += 1;
    this.hasReadLastChunk = isLast;
    return chunk;
  }
}
