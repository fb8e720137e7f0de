import net from 'node:net';

import { createTcpTransport } from '../../../mobile/adapters/tcpTransport';
import {
  addPhotoDocument,
  buildImportOptions,
  getOpenSession,
  readBookContent,
} from '../../../test/support/backups';
import { registerCleanup } from '../../../test/support/cleanup';
import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import { receiveBook } from '../receiveBook';
import { sendBook } from '../sendBook';

const HELLO_LENGTH = 44;

/** The phone's TCP adapter on `node:net`, over loopback. */
const loopbackTransport = { ...createTcpTransport(net), getLocalHost: async () => '127.0.0.1' };

/** A loopback transport whose accepted connections write through `writeBytes`. */
function interceptSenderWrites(writeBytes) {
  const listen = (host, onConnection) =>
    loopbackTransport.listen(host, (connection) =>
      onConnection({ ...connection, writeBytes: async (bytes) => writeBytes(bytes, connection) }),
    );
  return { transport: { ...loopbackTransport, listen } };
}

const isBodyChunk = (bytes) => bytes.length > 10_000;

/** Starts a sender, and returns once its code is issued. */
async function startTransfer(sendOverrides = {}) {
  const sender = await createTestBook();
  await addRecords(sender.session, [buildNote({ title: 'From the sender' })]);
  await addPhotoDocument(sender.session, sender.device.crypto.getRandomBytes(3_000_000));
  const receiver = await createTestBook({ purchased: false });
  await addRecords(receiver.session, [buildNote({ title: 'Already here' })]);

  let sending;
  const { code } = await new Promise((onCode) => {
    sending = sendBook(sender.session, { transport: loopbackTransport, onCode, ...sendOverrides });
  });
  registerCleanup(() => Promise.all([sender.manager.close(), sending]));

  const runReceiver = (overrides = {}) =>
    receiveBook(getOpenSession(receiver.manager), {
      ...buildImportOptions(receiver),
      transport: loopbackTransport,
      code,
      ...overrides,
    });
  async function readReceiverTitles() {
    const { note } = await (await relockBook(receiver.manager)).records.waitUntilLoaded();
    return note.map(({ title }) => title);
  }
  return { sender, receiver, code, sending, runReceiver, readReceiverTitles };
}

describe('a completed transfer', () => {
  it('copies the book and the purchase', async () => {
    const { sender, receiver, sending, runReceiver } = await startTransfer();

    expect(await runReceiver()).toEqual({ status: 'imported' });

    expect(await sending).toEqual({ status: 'sent', skippedCount: 0 });
    expect(await readBookContent(await relockBook(receiver.manager))).toEqual(
      await readBookContent(sender.session),
    );
    expect(receiver.manager.device.registry.content.getValue().settings.purchased).toBe(true);
  });

  it('puts neither plaintext nor the key on the wire', async () => {
    const writes = [];
    const { code, runReceiver } = await startTransfer(
      interceptSenderWrites(
        (bytes, connection) => writes.push(Buffer.from(bytes)) && connection.writeBytes(bytes),
      ),
    );

    await runReceiver();

    const traffic = Buffer.concat(writes);
    expect(traffic.length).toBeGreaterThan(3_000_000);
    expect(traffic.includes('From the sender')).toBe(false);
    expect(traffic.includes(Buffer.from(code.key))).toBe(false);
  });
});

describe('the code', () => {
  it('gives a peer without the key nothing but the hello', async () => {
    const { code } = await startTransfer();
    const connection = await loopbackTransport.connect(code);

    await connection.writeBytes(new Uint8Array(HELLO_LENGTH + 20));

    expect(await connection.readBytes(1_000)).toHaveLength(HELLO_LENGTH);
  });

  it('is not used up by a wrong key or a silent peer', async () => {
    const { code, runReceiver } = await startTransfer();
    await loopbackTransport.connect(code);

    const wrongKeyResult = await runReceiver({ code: { ...code, key: new Uint8Array(32) } });

    expect(wrongKeyResult).toEqual({ status: 'unreachable' });
    expect(await runReceiver()).toEqual({ status: 'imported' });
  });

  it('is used up by the first valid proof', async () => {
    const { runReceiver } = await startTransfer();

    const results = await Promise.all([runReceiver(), runReceiver()]);

    expect(results.map(({ status }) => status).sort()).toEqual(['imported', 'unreachable']);
  });

  it('expires after five minutes, and its listener closes', async () => {
    const close = jest.fn();
    const transport = { ...loopbackTransport, listen: async () => ({ port: 1, close }) };
    const { sender, sending } = await startTransfer({ transport });

    await sender.device.clock.advanceTime(299_999);
    expect(close).not.toHaveBeenCalled();
    await sender.device.clock.advanceTime(1);

    expect(await sending).toEqual({ status: 'expired' });
    expect(close).toHaveBeenCalled();
  });

  it('is not issued without the purchase', async () => {
    const { session } = await createTestBook({ purchased: false });

    await expect(sendBook(session, { transport: loopbackTransport })).rejects.toThrow(
      'settings.purchased must be true',
    );
  });
});

describe("the receiver's book is unchanged, and the sender reports no success,", () => {
  async function getOutcome(transfer, receiveOverrides = {}) {
    const [receiverResult] = await Promise.allSettled([transfer.runReceiver(receiveOverrides)]);
    const senderResult = await transfer.sending;
    transfer.receiver.device.disk.remainingWriteCount = Infinity;
    expect(await transfer.readReceiverTitles()).toEqual(['Already here']);
    return { receiver: receiverResult.value?.status ?? 'rejected', sender: senderResult.status };
  }

  /** Which of the two depends on how much of the archive the sockets had buffered. */
  const senderFailure = expect.stringMatching(/^(connectionLost|unconfirmed)$/);

  it('when the receiver declines', async () => {
    const outcome = await getOutcome(await startTransfer(), { confirmImport: async () => false });

    expect(outcome).toEqual({ receiver: 'cancelled', sender: 'declined' });
  });

  it('when the receiver has too little storage', async () => {
    const transfer = await startTransfer();
    transfer.receiver.device.backupFiles.freeByteCount = 18_000_000;

    expect(await getOutcome(transfer)).toEqual({
      receiver: 'insufficientStorage',
      sender: 'declined',
    });
  });

  it('when the connection drops', async () => {
    const transfer = await startTransfer(
      interceptSenderWrites((bytes, connection) => {
        if (isBodyChunk(bytes)) connection.close();
        return connection.writeBytes(bytes);
      }),
    );

    expect(await getOutcome(transfer)).toEqual({
      receiver: 'connectionLost',
      sender: 'connectionLost',
    });
  });

  it('when the sender goes silent for a minute', async () => {
    const transfer = await startTransfer(
      interceptSenderWrites((bytes, connection) =>
        isBodyChunk(bytes)
          ? transfer.receiver.device.clock.advanceTime(60_000)
          : connection.writeBytes(bytes),
      ),
    );

    expect(await getOutcome(transfer)).toEqual({
      receiver: 'connectionLost',
      sender: senderFailure,
    });
  });

  it('when a chunk is altered on the way', async () => {
    const transfer = await startTransfer(
      interceptSenderWrites((bytes, connection) => {
        if (isBodyChunk(bytes)) bytes[0] ^= 1;
        return connection.writeBytes(bytes);
      }),
    );

    expect(await getOutcome(transfer)).toEqual({
      receiver: 'connectionLost',
      sender: senderFailure,
    });
  });

  it('when the sender locks', async () => {
    const transfer = await startTransfer({
      onProgress: ({ stage, fraction }) =>
        stage === 'sending' && fraction === 1 && transfer.sender.manager.lock(),
    });

    expect(await getOutcome(transfer)).toEqual({ receiver: 'connectionLost', sender: 'cancelled' });
  });

  it('when the receiver cancels', async () => {
    const controller = new AbortController();

    const outcome = await getOutcome(await startTransfer(), {
      signal: controller.signal,
      onProgress: ({ fraction }) => fraction && controller.abort(),
    });

    expect(outcome).toEqual({ receiver: 'cancelled', sender: senderFailure });
  });

  it("when the receiver's disk fills after the last photo", async () => {
    const transfer = await startTransfer();
    const { disk } = transfer.receiver.device;

    const outcome = await getOutcome(transfer, {
      onProgress: ({ fraction }) => fraction === 1 && (disk.remainingWriteCount = 0),
    });

    expect(outcome).toEqual({ receiver: 'rejected', sender: 'unconfirmed' });
  });
});
