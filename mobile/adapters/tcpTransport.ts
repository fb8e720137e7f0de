import type { Connection, Listener, NetworkAddress, Transport } from '../../src/ports/transport';
import { ReceiveBuffer } from '../../src/transfer/receiveBuffer';

/** Above this the socket is paused, so that a fast sender cannot fill the receiver's memory. */
const MAX_BUFFERED_LENGTH = 1024 * 1024;

interface Socket {
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(event: 'close', listener: () => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, callback: (error?: Error | null) => void): unknown;
  pause(): unknown;
  resume(): unknown;
  destroy(): unknown;
}

interface Server {
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(address: NetworkAddress, callback: () => void): unknown;
  address(): { port: number } | string | null;
  close(): unknown;
  readonly listening: boolean;
}

/** The part of Node's socket API that `node:net` and react-native-tcp-socket share. */
interface NetModule {
  createServer(onConnection: (socket: Socket) => void): Server;
  createConnection(address: NetworkAddress, onConnect: () => void): Socket;
}

function wrapSocket(socket: Socket): Connection {
  const buffer = new ReceiveBuffer(() => socket.resume());
  // react-native-tcp-socket does not always call back for a write that a close interrupts.
  let rejectPendingWrite: ((error: Error) => void) | undefined;

  function handleClose() {
    buffer.endStream();
    rejectPendingWrite?.(new Error('The socket is closed'));
  }

  socket.on('error', handleClose);
  socket.on('close', handleClose);
  socket.on('data', (data) => {
    // No encoding is set, so data is never a string.
    buffer.pushBytes(data as Uint8Array);
    if (buffer.bufferedLength > MAX_BUFFERED_LENGTH) socket.pause();
  });

  return {
    readBytes: (byteCount) => buffer.readBytes(byteCount),
    writeBytes: (bytes) =>
      new Promise((resolve, reject) => {
        rejectPendingWrite = reject;
        if (buffer.hasEnded) handleClose();
        else socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve()));
      }),
    close() {
      handleClose();
      socket.destroy();
    },
  };
}

export function createTcpTransport(net: NetModule): Pick<Transport, 'listen' | 'connect'> {
  return {
    listen: (host, onConnection) =>
      new Promise<Listener>((resolve, reject) => {
        const server = net.createServer((socket) => {
          if (server.listening) onConnection(wrapSocket(socket));
          else socket.destroy();
        });
        server.on('error', reject);
        server.listen({ host, port: 0 }, () => {
          const { port } = server.address() as { port: number };
          resolve({ port, close: () => void server.close() });
        });
      }),
    connect: ({ host, port }) =>
      new Promise((resolve, reject) => {
        const socket = net.createConnection({ host, port }, () => resolve(connection));
        // On Android, data can be emitted before the connect event.
        const connection = wrapSocket(socket);
        socket.on('error', reject);
      }),
  };
}
