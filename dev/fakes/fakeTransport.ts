import type { Connection, NetworkAddress, Transport } from '../../src/ports/transport';
import { ReceiveBuffer } from '../../src/transfer/receiveBuffer';

const CONNECT_TIMEOUT_MS = 2_000;

/** A segment for the port `target`, as in TCP. */
export type Packet = { source: number; target: number } & (
  { type: 'connect' | 'accept' | 'close' } | { type: 'data'; bytes: Uint8Array }
);

/** A network of numbered ports over any message channel. It opens no socket. */
export class FakeTransport implements Transport {
  private readonly handlers = new Map<number, (packet: Packet) => void>();
  private readonly connections = new Set<Connection>();

  isOnWifi = true;
  canListen = true;
  bytesPerMs = Infinity;

  /** `sendPacket` must deliver to the other device's `receivePacket`. */
  constructor(public sendPacket: (packet: Packet) => void = () => {}) {}

  receivePacket(packet: Packet): void {
    this.handlers.get(packet.target)?.(packet);
  }

  dropConnections(): void {
    for (const connection of this.connections) connection.close();
  }

  async getLocalHost() {
    return this.isOnWifi ? '192.168.1.20' : null;
  }

  async listen(_host: string, onConnection: (connection: Connection) => void) {
    if (!this.canListen) throw new Error('canListen is false');
    const port = this.allocatePort();
    this.handlers.set(port, (packet) => {
      const source = this.allocatePort();
      const connection = this.createConnection(source, packet.source);
      this.sendPacket({ type: 'accept', source, target: packet.source });
      onConnection(connection);
    });
    return { port, close: () => void this.handlers.delete(port) };
  }

  connect({ port }: NetworkAddress) {
    return new Promise<Connection>((resolve, reject) => {
      const source = this.allocatePort();
      const timer = setTimeout(
        () => reject(new Error(`No listener on port ${port}`)),
        CONNECT_TIMEOUT_MS,
      );
      this.handlers.set(source, (packet) => {
        clearTimeout(timer);
        resolve(this.createConnection(source, packet.source));
      });
      this.sendPacket({ type: 'connect', source, target: port });
    });
  }

  private allocatePort(): number {
    const port = Math.floor(Math.random() * 2 ** 16);
    return this.handlers.has(port) ? this.allocatePort() : port;
  }

  private createConnection(source: number, target: number): Connection {
    const buffer = new ReceiveBuffer();
    let interruptWrite: (() => void) | undefined;
    this.handlers.set(source, (packet) =>
      packet.type === 'data' ? buffer.pushBytes(packet.bytes) : buffer.endStream(),
    );
    const connection: Connection = {
      readBytes: (byteCount) => buffer.readBytes(byteCount),
      writeBytes: async (bytes) => {
        await new Promise<void>((resolve) => {
          interruptWrite = resolve;
          setTimeout(resolve, bytes.length / this.bytesPerMs);
        });
        if (buffer.hasEnded) throw new Error(`The connection to port ${target} is closed`);
        this.sendPacket({ type: 'data', source, target, bytes: Uint8Array.from(bytes) });
      },
      close: () => {
        buffer.endStream();
        interruptWrite?.();
        this.handlers.delete(source);
        this.connections.delete(connection);
        this.sendPacket({ type: 'close', source, target });
      },
    };
    this.connections.add(connection);
    return connection;
  }
}
