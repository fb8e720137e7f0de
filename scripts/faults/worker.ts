import assert from 'node:assert/strict';
import fs from 'node:fs';
import { json } from 'node:stream/consumers';

import { finalizeRestore } from '../../src/backup/inactiveDirectories';
import { decodeRecoveryCode } from '../../src/crypto/recoveryCode';
import { changePassword } from '../../src/session/changePassword';
import { SessionManager } from '../../src/session/sessionManager';
import { TestDisk } from '../../test/adapters/testDisk';
import { getOpenSession, restoreFile, type TestBook } from '../../test/support/backups';
import { requireSession } from '../../test/support/testBook';
import { createTestDevice } from '../../test/support/testDevice';
import { openReadableFile } from '../backup/readableFile';
import { buildLongNote, getNoteId, type Operation, type WorkerPlan } from './operations';

async function runOperation(
  book: TestBook,
  plan: WorkerPlan,
  { name, noteIndex, text }: Operation,
): Promise<unknown> {
  const { manager } = book;
  const session = getOpenSession(manager);
  switch (name) {
    case 'save':
      return session.records.saveRecord(getNoteId(noteIndex), buildLongNote(text));
    case 'changePassword':
      return changePassword(manager.device, session.cipher, text);
    case 'recover': {
      const code = decodeRecoveryCode(plan.recoveryCode);
      assert(code.status === 'valid');
      manager.lock();
      return finalizeRestore(requireSession(await manager.recoverBook(code.entropy, text)));
    }
    case 'restore':
      await restoreFile(book, openReadableFile(plan.backupPath));
      return finalizeRestore(getOpenSession(manager));
  }
}

/** Acknowledges each operation with one line of output: its duration in milliseconds. */
async function runPlan(): Promise<void> {
  const plan = (await json(process.stdin)) as WorkerPlan;
  const device = createTestDevice('android', new TestDisk(plan.rootDirectory));
  const manager = await SessionManager.open(device);
  await manager.unlockWithPassword(plan.password);
  for (const operation of plan.operations) {
    const startMs = performance.now();
    await runOperation({ device, manager }, plan, operation);
    // The write is synchronous, so SIGKILL cannot discard a buffered acknowledgement.
    fs.writeSync(process.stdout.fd, `${performance.now() - startMs}\n`);
  }
}

void runPlan();
