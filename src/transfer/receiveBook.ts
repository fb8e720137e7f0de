import { z } from 'zod';

import { readJsonEntry } from '../backup/archiveEntry';
import { ArchiveReader } from '../backup/archiveReader';
import { toFormatFailure } from '../backup/formatVersion';
import {
  findImportRefusal,
  importArchive,
  type ImportOptions,
  type ImportResult,
  reopenSpace,
} from '../backup/importArchive';
import { runTask, type Task } from '../backup/task';
import type { Connection, Transport } from '../ports/transport';
import type { Session } from '../session/session';
import { openChannel, type SecureChannel, writeMessage } from './secureChannel';
import type { TransferCode } from './transferCode';

interface ReceiveOptions extends ImportOptions {
  transport: Transport;
  /** From `decodeTransferCode`, which accepts local addresses only. */
  code: TransferCode;
}

/** `unreachable`: nothing accepted the code. It expired, was used, or is for another network. */
type ReceiveFailure = { status: 'noNetwork' | 'unreachable' | 'connectionLost' };
export type ReceiveResult = ImportResult | ReceiveFailure | { status: 'newerFormat' };

async function importOffer(
  task: Task,
  channel: SecureChannel,
  byteCount: number,
  options: ReceiveOptions,
): Promise<ImportResult> {
  const archive = await ArchiveReader.open(task.session.device.adapters.crypto, channel.decryptor);
  const refusal = await findImportRefusal(task, archive.manifest, byteCount, options);
  if (!refusal) {
    await writeMessage(channel, 'accepted');
    await importArchive(task, archive);
  }
  // The outcome on this device stands, whether or not the sender learns of it.
  await Promise.allSettled([writeMessage(channel, refusal ? 'declined' : 'committed')]);
  return refusal ?? { status: 'imported' };
}

async function receiveArchive(
  task: Task,
  connection: Connection,
  options: ReceiveOptions,
): Promise<ReceiveResult> {
  const { crypto } = task.session.device.adapters;
  let channel: SecureChannel | undefined;
  let isSenderAuthenticated = false;
  try {
    channel = await openChannel(task, connection, options.code.key, 'receiver');
    await writeMessage(channel, 'proof');
    const byteCount = await readJsonEntry(crypto, channel.decryptor, z.int().nonnegative());
    isSenderAuthenticated = true;
    return await importOffer(task, channel, byteCount, options);
  } catch (error) {
    const failure = toFormatFailure(error);
    if (failure.status === 'newerFormat') return failure;
    return { status: isSenderAuthenticated ? 'connectionLost' : 'unreachable' };
  } finally {
    (channel ?? connection).close();
  }
}

async function connectToSender(task: Task, options: ReceiveOptions): Promise<Connection | null> {
  const connecting = options.transport.connect(options.code).catch(() => null);
  try {
    return await task.raceCancellation(connecting);
  } catch (error) {
    void connecting.then((connection) => connection?.close());
    throw error;
  }
}

/** Replaces the content of the open space. Any outcome but `imported` leaves it unchanged. */
export function receiveBook(session: Session, options: ReceiveOptions): Promise<ReceiveResult> {
  return runTask<ReceiveResult>(session, options, async (task) => {
    task.startStage('connecting');
    if ((await options.transport.getLocalHost()) === null) return { status: 'noNetwork' };
    const connection = await connectToSender(task, options);
    if (!connection) return { status: 'unreachable' };

    const result = await receiveArchive(task, connection, options);
    if (result.status === 'imported') await reopenSpace(options.sessionManager, session);
    return result;
  });
}
