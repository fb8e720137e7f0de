import type { Task } from '../backup/task';
import { KEY_LENGTH } from '../ports/crypto';
import type { Connection, Transport } from '../ports/transport';
import { openChannel, readMessage, type SecureChannel } from './secureChannel';
import type { TransferCode } from './transferCode';

const CODE_LIFETIME_MS = 5 * 60_000;

export interface IssuedCode {
  code: TransferCode;
  expiresAtMs: number;
}

interface AuthenticatedPeer {
  connection: Connection;
  channel: SecureChannel;
}

/**
 * Issues a code and returns the channel of the first peer that proves its key, or null when the code
 * expires. Peers are checked concurrently, so a silent or wrong one neither blocks nor uses it up.
 */
export async function acceptReceiver(
  task: Task,
  transport: Transport,
  host: string,
  onCode: (issuedCode: IssuedCode) => void,
): Promise<SecureChannel | null> {
  const { clock, crypto } = task.session.device.adapters;
  const key = crypto.getRandomBytes(KEY_LENGTH);
  const unacceptedConnections = new Set<Connection>();
  let settleCode: (peer: AuthenticatedPeer | null) => void;
  const firstPeer = new Promise<AuthenticatedPeer | null>((resolve) => {
    settleCode = resolve;
  });

  async function authenticatePeer(connection: Connection): Promise<void> {
    unacceptedConnections.add(connection);
    try {
      const channel = await openChannel(task, connection, key, 'sender');
      await readMessage(channel, ['proof']);
      settleCode({ connection, channel });
    } catch {
      unacceptedConnections.delete(connection);
      connection.close();
    }
  }

  const listener = await transport.listen(host, (connection) => void authenticatePeer(connection));
  const cancelExpiry = clock.startTimer(() => settleCode(null), CODE_LIFETIME_MS);
  try {
    const expiresAtMs = clock.getTimeMs() + CODE_LIFETIME_MS;
    onCode({ code: { host, port: listener.port, key }, expiresAtMs });
    const peer = await task.raceCancellation(firstPeer);
    if (peer) unacceptedConnections.delete(peer.connection);
    return peer && peer.channel;
  } finally {
    cancelExpiry();
    listener.close();
    for (const connection of unacceptedConnections) connection.close();
  }
}
