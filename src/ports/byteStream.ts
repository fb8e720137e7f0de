export interface ByteSource {
  /**
   * Returns fewer than `byteCount` bytes only at the end of the stream. The next read may overwrite
   * the result.
   */
  readBytes(byteCount: number): Promise<Uint8Array>;
}

export interface ByteSink {
  /**
   * Resolves when the sink can accept more, so that a slow sink bounds the memory in use. The caller
   * may then overwrite `bytes`.
   */
  writeBytes(bytes: Uint8Array): Promise<void>;
}
