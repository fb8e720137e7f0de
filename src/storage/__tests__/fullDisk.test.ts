import { getOpenSession, readBookContent } from '../../../test/support/backups';
import { DECOY_PASSWORD } from '../../../test/support/decoyBook';
import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook, relockBook, TEST_PASSWORD } from '../../../test/support/testBook';
import { createTestDevice } from '../../../test/support/testDevice';
import { decodeRecoveryCode } from '../../crypto/recoveryCode';
import {
  deletePermanently,
  moveToRecycleBin,
  restoreFromRecycleBin,
} from '../../recycleBin/recycleBin';
import { TITLE_SEARCH_PREFERENCE } from '../../search/titleSearchPreference';
import { disableBiometrics, enableBiometrics } from '../../session/biometricUnlock';
import { changePassword } from '../../session/changePassword';
import { clearDecoy, setDecoyPassword } from '../../session/decoy';
import { confirmRecoveryCode, issueRecoveryCode } from '../../session/recovery';
import { SessionManager } from '../../session/sessionManager';
import { storePhoto } from '../../vault/photoFiles';
import { pairWatch } from '../../watch/watchPairing';

const NEW_PASSWORD = 'a new password';

const deleteNote = ({ session, noteId }) => moveToRecycleBin(session.records, noteId);
const issueCode = ({ session }) => issueRecoveryCode(session);
const createDecoy = ({ session }) => setDecoyPassword(session, DECOY_PASSWORD);
const enrollBiometrics = ({ session }) => enableBiometrics(session.device, session.cipher, '');

async function enablePasswordlessAccess(book) {
  await enrollBiometrics(book);
  await pairWatch(book.session, 'EUR');
}

const WRITE_PATHS = [
  { name: 'creating a record', write: ({ session }) => addRecords(session, [buildNote()]) },
  {
    name: 'saving a draft over its record',
    write: ({ session, noteId }) =>
      session.records.saveRecord(noteId, buildNote({ body: 'Edited' }), noteId),
  },
  { name: 'deleting a draft', write: ({ session, noteId }) => session.drafts.deleteDraft(noteId) },
  { name: 'moving a record to the recycle bin', write: deleteNote },
  {
    name: 'restoring from the recycle bin',
    setupSteps: [deleteNote],
    write: ({ session, noteId }) => restoreFromRecycleBin(session.records, noteId),
  },
  {
    name: 'deleting permanently',
    setupSteps: [deleteNote],
    write: ({ session, noteId }) => deletePermanently(session.records, [noteId]),
  },
  { name: 'storing a photo', write: ({ session }) => storePhoto(session, new Uint8Array(8)) },
  {
    name: 'setting a preference',
    write: ({ session }) => session.preferences.setPreference(TITLE_SEARCH_PREFERENCE, true),
  },
  {
    name: 'changing the password',
    write: ({ session }) => changePassword(session.device, session.cipher, NEW_PASSWORD),
  },
  {
    name: 'recovering the book',
    write({ manager, recoveryWords }) {
      manager.lock();
      return manager.recoverBook(decodeRecoveryCode(recoveryWords.join(' ')).entropy, NEW_PASSWORD);
    },
  },
  { name: 'issuing a recovery code', write: issueCode },
  {
    name: 'confirming a recovery code',
    setupSteps: [issueCode],
    write: ({ session }) => confirmRecoveryCode(session),
  },
  { name: 'enabling biometrics', write: enrollBiometrics },
  {
    name: 'disabling biometrics',
    setupSteps: [enrollBiometrics],
    write: ({ session }) => disableBiometrics(session.device),
  },
  { name: 'creating a decoy', setupSteps: [enablePasswordlessAccess], write: createDecoy },
  {
    name: 'changing the decoy password',
    setupSteps: [createDecoy],
    write: ({ session }) => setDecoyPassword(session, NEW_PASSWORD),
  },
  {
    name: 'clearing the decoy',
    setupSteps: [createDecoy, enablePasswordlessAccess],
    write: ({ session }) => clearDecoy(session),
  },
];

/** Creates a book with one note, which has a draft. */
async function createFixture(setupSteps) {
  const book = await createTestBook();
  const [noteId] = await addRecords(book.session, [buildNote()]);
  book.session.drafts.setDraft(noteId, 'Edited');
  await book.session.drafts.flushDrafts();
  for (const runStep of setupSteps) await runStep({ ...book, noteId });
  return { ...book, noteId };
}

async function readState(device, manager) {
  await manager.unlockWithPassword(TEST_PASSWORD);
  const session = getOpenSession(manager);
  return {
    ...(await readBookContent(session)),
    drafts: session.drafts.listDrafts(),
    registry: manager.device.registry.content.getValue(),
    filePaths: device.disk.listFilePaths(),
  };
}

/** Runs `write` on a disk that is full after `writeCount` writes. Returns its error, or null. */
async function runWithWriteLimit({ disk }, writeCount, write) {
  disk.remainingWriteCount = writeCount;
  const [result] = await Promise.allSettled([write()]);
  disk.remainingWriteCount = Infinity;
  return result.reason ?? null;
}

it.each(WRITE_PATHS)(
  '$name changes nothing, in memory or on disk, when any of its writes fails',
  async ({ setupSteps = [], write }) => {
    let writeCount = 0;
    for (; ; writeCount++) {
      const book = await createFixture(setupSteps);
      const { device, manager } = book;
      const expectedState = await readState(device, manager);

      const error = await runWithWriteLimit(device, writeCount, () => write(book));
      if (!error) break;

      expect(error.message).toContain('SQLITE_FULL');
      expect(await readState(device, manager)).toEqual(expectedState);
      expect(await readState(device, await SessionManager.open(device))).toEqual(expectedState);
    }
    expect(writeCount).toBeGreaterThan(0);
  },
);

describe.each([0, 1])('setup on a disk that is full after %i writes', (writeCount) => {
  async function failSetup() {
    const device = createTestDevice();
    const manager = await SessionManager.open(device);
    await runWithWriteLimit(device, writeCount, () => manager.createBook(TEST_PASSWORD));
    return { device, manager };
  }

  it('leaves no space directory', async () => {
    const { device } = await failSetup();

    expect(await device.files.listDirectory('spaces')).toEqual([]);
  });

  it('succeeds on a retry', async () => {
    const { manager } = await failSetup();

    expect((await manager.createBook(TEST_PASSWORD)).status).toBe('unlocked');
  });
});

it('completes setup without biometrics when only their write fails', async () => {
  const device = createTestDevice();
  const manager = await SessionManager.open(device);

  await runWithWriteLimit(device, 2, () => manager.createBook(TEST_PASSWORD, 'prompt'));

  expect(manager.state.getValue().status).toBe('unlocked');
  expect(manager.device.registry.content.getValue().settings.wrappedKeyByBiometrics).toBeNull();
});

it.each([0, 1])('unlocks after an unlock that failed after %i writes', async (writeCount) => {
  const { device, manager } = await createFixture([]);
  const expectedState = await readState(device, manager);

  const error = await runWithWriteLimit(device, writeCount, () => relockBook(manager));

  expect(error.message).toContain('SQLITE_FULL');
  expect(await readState(device, manager)).toEqual(expectedState);
});

it('writes a refused draft once the disk has space, without a further change', async () => {
  const { device, session } = await createTestBook();
  session.drafts.setDraft('form', 'unsaved');
  await runWithWriteLimit(device, 0, () => device.clock.advanceTime(1_000));

  await device.clock.advanceTime(5_000);

  const restartedSession = await relockBook(await SessionManager.open(device));
  expect(restartedSession.drafts.getDraft('form')).toBe('unsaved');
});
