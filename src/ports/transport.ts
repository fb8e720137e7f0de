import type { ByteSink, ByteSource } from './byteStream';

export interface NetworkAddress {
  /** An IPv4 address in dotted decimal. */
  host: string;
  port: number;
}

/** An unencrypted, ordered byte stream. Once either side closes it, reads end and writes reject. */
export interface Connection extends ByteSource, ByteSink {
  close(): void;
}

export interface Listener {
  port: number;
  /** Stops accepting connections. Those already accepted stay open. */
  close(): void;
}

export interface Transport {
  /** Returns this device's private IPv4 address on Wi-Fi, or null when it has none. */
  getLocalHost(): Promise<string | null>;
  /** Listens on a free port of `host` alone. */
  listen(host: string, onConnection: (connection: Connection) => void): Promise<Listener>;
  connect(address: NetworkAddress): Promise<Connection>;
}
