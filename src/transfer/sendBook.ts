import { writeJsonEntry } from '../backup/archiveEntry';
import {
  type ArchivePlan,
  buildManifest,
  planArchive,
  writeArchiveBody,
} from '../backup/archiveWriter';
import { type Cancelled, runTask, type Task, type TaskOptions } from '../backup/task';
import { InvalidStreamError } from '../crypto/chunkedStream';
import type { Transport } from '../ports/transport';
import type { Session } from '../session/session';
import { acceptReceiver, type IssuedCode } from './acceptReceiver';
import { readMessage, type SecureChannel } from './secureChannel';

const CONFIRMATION_TIMEOUT_MS = 5 * 60_000;

interface SendOptions extends TaskOptions {
  transport: Transport;
  onCode: (issuedCode: IssuedCode) => void;
}

/** `unconfirmed`: everything was sent, but the receiver's acknowledgement did not arrive. */
type SendFailure = {
  status: 'noNetwork' | 'expired' | 'declined' | 'connectionLost' | 'unconfirmed';
};
export type SendResult = { status: 'sent'; skippedCount: number } | SendFailure | Cancelled;

interface MeasuredPlan extends ArchivePlan {
  byteCount: number;
}

/** A stream cannot be sent twice, so a dry run finds what is unreadable, and the archive's size. */
async function measureArchive(task: Task): Promise<MeasuredPlan> {
  const { session } = task;
  const reportProgress = task.startStage('preparing');
  let byteCount = 0;
  const sink = { writeBytes: async (bytes: Uint8Array) => void (byteCount += bytes.length) };
  const plan = await writeArchiveBody(session, await planArchive(session), sink, reportProgress);
  return { ...plan, byteCount };
}

async function sendArchive(
  task: Task,
  channel: SecureChannel,
  plan: MeasuredPlan,
): Promise<SendResult> {
  const { encryptor } = channel;
  let isArchiveSent = false;
  try {
    task.startStage('awaitingConfirmation');
    await writeJsonEntry(encryptor, plan.byteCount);
    await writeJsonEntry(encryptor, buildManifest(task.session, plan));
    await encryptor.flushChunk();
    const answer = await readMessage(channel, ['accepted', 'declined'], CONFIRMATION_TIMEOUT_MS);
    if (answer === 'declined') return { status: 'declined' };

    await writeArchiveBody(task.session, plan, encryptor, task.startStage('sending'));
    await encryptor.endStream();
    isArchiveSent = true;
    task.startStage('awaitingCommit');
    await readMessage(channel, ['committed']);
    return { status: 'sent', skippedCount: plan.skippedCount };
  } catch (error) {
    if (!(error instanceof InvalidStreamError)) throw error;
    return { status: isArchiveSent ? 'unconfirmed' : 'connectionLost' };
  } finally {
    channel.close();
  }
}

/** Offers a copy of the open space to one device on the local network. It changes nothing here. */
export function sendBook(session: Session, options: SendOptions): Promise<SendResult> {
  const { transport, onCode } = options;
  return runTask<SendResult>(session, options, async (task) => {
    if (!session.device.registry.content.getValue().settings.purchased)
      throw new Error('settings.purchased must be true to send a transfer');
    const host = await transport.getLocalHost();
    if (host === null) return { status: 'noNetwork' };

    const plan = await measureArchive(task);
    task.startStage('awaitingReceiver');
    const channel = await acceptReceiver(task, transport, host, onCode);
    return channel ? sendArchive(task, channel, plan) : { status: 'expired' };
  });
}
