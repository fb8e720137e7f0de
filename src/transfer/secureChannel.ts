import { concatBytes } from '@noble/hashes/utils.js';

import { assertSignature, encodeSignature } from '../backup/formatVersion';
import type { Task } from '../backup/task';
import {
  InvalidStreamError,
  readExactBytes,
  StreamDecryptor,
  StreamEncryptor,
} from '../crypto/chunkedStream';
import { deriveSubkey } from '../crypto/keyDerivation';
import type { Connection } from '../ports/transport';

const RANDOM_LENGTH = 32;
/** A peer that leaves the network closes nothing, so only its silence shows that it has gone. */
const IDLE_TIMEOUT_MS = 60_000;

/** Everything that the receiver sends. Each is one byte on the wire: its index here. */
const RECEIVER_MESSAGES = ['proof', 'accepted', 'declined', 'committed'] as const;
type ReceiverMessage = (typeof RECEIVER_MESSAGES)[number];

type Role = 'sender' | 'receiver';

/** One chunked stream in each direction. A lost connection rejects with `InvalidStreamError`. */
export interface SecureChannel {
  encryptor: StreamEncryptor;
  decryptor: StreamDecryptor;
  connection: GuardedConnection;
  close(): void;
}

/** Adds the idle timeout and the task's cancellation to a connection. */
class GuardedConnection {
  timeoutMs = IDLE_TIMEOUT_MS;

  constructor(
    private readonly task: Task,
    private readonly connection: Connection,
    private readonly role: Role,
  ) {}

  readBytes(byteCount: number): Promise<Uint8Array> {
    return this.task.raceCancellation(this.closeOnTimeout(this.connection.readBytes(byteCount)));
  }

  writeBytes(bytes: Uint8Array): Promise<void> {
    const write = this.closeOnTimeout(this.connection.writeBytes(bytes)).catch(() => {
      throw new InvalidStreamError('The connection closed during a write');
    });
    // The receiver's acknowledgement must be sent even when a lock follows its commit.
    return this.role === 'receiver' ? write : this.task.raceCancellation(write);
  }

  private closeOnTimeout<Value>(operation: Promise<Value>): Promise<Value> {
    const { clock } = this.task.session.device.adapters;
    return operation.finally(clock.startTimer(() => this.connection.close(), this.timeoutMs));
  }
}

/** Exchanges random values and derives each direction's key. The peer is not yet authenticated. */
export async function openChannel(
  task: Task,
  rawConnection: Connection,
  codeKey: Uint8Array,
  role: Role,
): Promise<SecureChannel> {
  const { crypto } = task.session.device.adapters;
  const connection = new GuardedConnection(task, rawConnection, role);
  const ownHello = concatBytes(encodeSignature('LATCHNET'), crypto.getRandomBytes(RANDOM_LENGTH));
  await connection.writeBytes(ownHello);
  const peerHello = await readExactBytes(connection, ownHello.length);
  // A newer receiver reads an older sender's archive, so only the receiver checks the version.
  if (role === 'receiver') assertSignature(peerHello, 'LATCHNET');

  const isSender = role === 'sender';
  const header = isSender ? concatBytes(ownHello, peerHello) : concatBytes(peerHello, ownHello);
  const senderKey = deriveSubkey(codeKey, 'transfer/sender', header);
  const receiverKey = deriveSubkey(codeKey, 'transfer/receiver', header);
  const [ownKey, peerKey] = isSender ? [senderKey, receiverKey] : [receiverKey, senderKey];
  return {
    connection,
    encryptor: new StreamEncryptor({ crypto, header, key: ownKey }, connection),
    decryptor: new StreamDecryptor({ crypto, header, key: peerKey }, connection),
    close() {
      rawConnection.close();
      senderKey.fill(0);
      receiverKey.fill(0);
    },
  };
}

export async function writeMessage(
  { encryptor }: SecureChannel,
  message: ReceiverMessage,
): Promise<void> {
  await encryptor.writeBytes(Uint8Array.of(RECEIVER_MESSAGES.indexOf(message)));
  await encryptor.flushChunk();
}

/** Returns the next authenticated message, which must be one of `expectedMessages`. */
export async function readMessage<const Message extends ReceiverMessage>(
  { connection, decryptor }: SecureChannel,
  expectedMessages: Message[],
  timeoutMs = IDLE_TIMEOUT_MS,
): Promise<Message> {
  connection.timeoutMs = timeoutMs;
  const [byte] = await readExactBytes(decryptor, 1);
  connection.timeoutMs = IDLE_TIMEOUT_MS;
  const message = expectedMessages.find((expected) => RECEIVER_MESSAGES.indexOf(expected) === byte);
  if (!message)
    throw new InvalidStreamError(`Expected ${expectedMessages.join(' or ')}, received ${byte}`);
  return message;
}
