import fc from 'fast-check';

import {
  addPhotoDocument,
  createBackupFile,
  getOpenSession,
  readBookContent,
  restoreFile,
} from '../../../test/support/backups';
import { addRecords, buildNote, buildPasswordItem } from '../../../test/support/records';
import { createTestBook, relockBook, TEST_PASSWORD } from '../../../test/support/testBook';
import { decodeRecoveryCode } from '../../crypto/recoveryCode';
import { moveToRecycleBin } from '../../recycleBin/recycleBin';
import { setDecoyPassword } from '../../session/decoy';
import { isKnownRecoveryCode } from '../../session/recovery';
import { finalizeRestore } from '../inactiveDirectories';

const DECOY_PASSWORD = 'an ordinary diary';

const textArbitrary = fc.string({ unit: 'binary' });
const bookArbitrary = fc.record({
  contents: fc.array(
    fc.oneof(
      fc.record({ title: textArbitrary, body: textArbitrary, locked: fc.boolean() }).map(buildNote),
      fc.record({ password: textArbitrary, note: textArbitrary }).map(buildPasswordItem),
    ),
  ),
  deletedCount: fc.nat(3),
  photoLengths: fc.array(fc.nat(600_000), { maxLength: 3 }),
  preference: textArbitrary,
});

/** A backup of one book, and another book to restore it over. */
async function createRestoreFixture({ isSourcePurchased = true, isTargetPurchased = false } = {}) {
  const source = await createTestBook({ purchased: isSourcePurchased });
  await addRecords(source.session, [buildNote({ title: 'From the backup' })]);
  const fileId = await addPhotoDocument(source.session, Uint8Array.of(1, 2, 3));
  const file = await createBackupFile(source.session);
  const target = await createTestBook({ purchased: isTargetPurchased });
  await addRecords(target.session, [buildNote({ title: 'Already here' })]);
  return {
    ...target,
    fileId,
    originalContent: await readBookContent(target.session),
    runRestore: (overrides) => restoreFile(target, file, overrides),
    readStoredContent: async () => readBookContent(await relockBook(target.manager)),
    countDirectories: async () => (await target.device.files.listDirectory('spaces')).length,
  };
}

describe('a restore', () => {
  it('round-trips any book', () =>
    fc.assert(
      fc.asyncProperty(bookArbitrary, async (book) => {
        const { device, session } = await createTestBook();
        const recordIds = await addRecords(session, book.contents);
        for (const recordId of recordIds.slice(0, book.deletedCount))
          await moveToRecycleBin(session.records, recordId);
        for (const photoLength of book.photoLengths)
          await addPhotoDocument(session, device.crypto.getRandomBytes(photoLength));
        await session.preferences.setValues({ example: book.preference });
        const { records, photos } = await readBookContent(session);
        const target = await createTestBook();

        await restoreFile(target, await createBackupFile(session));

        expect(await readBookContent(await relockBook(target.manager))).toEqual({
          records,
          photos,
          preferences: { example: book.preference, lastBackupAt: expect.any(String) },
        });
      }),
      { numRuns: 15 },
    ));

  it('is not subject to the free limit, across several batches', async () => {
    const book = await createTestBook();
    await addRecords(book.session, Array(600).fill(buildPasswordItem()));
    await book.manager.device.registry.applyChange(() => ({ settings: { purchased: false } }));

    await restoreFile(book, await createBackupFile(book.session));

    expect((await getOpenSession(book.manager).records.waitUntilLoaded()).password).toHaveLength(
      600,
    );
  });

  it.each([
    [true, false, true],
    [false, true, true],
    [false, false, false],
  ])(
    'of purchased %s over %s yields %s',
    async (isSourcePurchased, isTargetPurchased, expected) => {
      const { manager, runRestore } = await createRestoreFixture({
        isSourcePurchased,
        isTargetPurchased,
      });

      await runRestore();

      expect(manager.device.registry.content.getValue().settings.purchased).toBe(expected);
    },
  );

  it('keeps the recovery code', async () => {
    const { manager, recoveryWords, runRestore } = await createRestoreFixture();

    await runRestore();

    const { entropy } = decodeRecoveryCode(recoveryWords.join(' '));
    expect(isKnownRecoveryCode(manager.device, entropy)).toBe(true);
  });

  it.each([
    ['the primary space leaves its decoy', TEST_PASSWORD, DECOY_PASSWORD],
    ['a decoy leaves the primary space', DECOY_PASSWORD, TEST_PASSWORD],
  ])('in %s as it was', async (_, restoredPassword, otherPassword) => {
    const { manager, session, runRestore } = await createRestoreFixture();
    await setDecoyPassword(session, DECOY_PASSWORD);
    await addRecords(await relockBook(manager, DECOY_PASSWORD), [buildNote({ title: 'Decoy' })]);
    const expectedContent = await readBookContent(await relockBook(manager, otherPassword));
    await relockBook(manager, restoredPassword);

    await runRestore();
    await finalizeRestore(getOpenSession(manager));
    await finalizeRestore(await relockBook(manager, restoredPassword));

    expect(await readBookContent(await relockBook(manager, otherPassword))).toEqual(
      expectedContent,
    );
  });

  it('stays locked when the lock arrives during the commit', async () => {
    const { manager, runRestore } = await createRestoreFixture();
    const { content } = manager.device.registry;
    content.subscribe(() => content.getValue().settings.purchased && manager.lock());

    expect(await runRestore()).toEqual({ status: 'imported' });

    expect(manager.state.getValue()).toEqual({ status: 'locked' });
  });
});

describe('the old book stays whole', () => {
  it('after a failure at each write', async () => {
    const { device, originalContent, runRestore, readStoredContent } = await createRestoreFixture();
    let writeCount = 0;
    for (; ; writeCount++) {
      device.disk.remainingWriteCount = writeCount;
      const [{ status }] = await Promise.allSettled([runRestore()]);
      device.disk.remainingWriteCount = Infinity;
      if (status === 'fulfilled') break;

      expect(await readStoredContent()).toEqual(originalContent);
    }

    expect(writeCount).toBeGreaterThan(5);
    expect(Object.keys((await readStoredContent()).photos)).toHaveLength(1);
  });

  it('when the user declines', async () => {
    const { originalContent, runRestore, readStoredContent } = await createRestoreFixture();

    expect(await runRestore({ confirmImport: async () => false })).toEqual({ status: 'cancelled' });

    expect(await readStoredContent()).toEqual(originalContent);
  });

  it('when the user cancels after the last entry', async () => {
    const { originalContent, runRestore, readStoredContent } = await createRestoreFixture();
    const controller = new AbortController();

    await runRestore({
      signal: controller.signal,
      onProgress: ({ fraction }) => fraction === 1 && controller.abort(),
    });

    expect(await readStoredContent()).toEqual(originalContent);
  });

  it('when the book locks', async () => {
    const { manager, originalContent, runRestore, readStoredContent } =
      await createRestoreFixture();

    await runRestore({ onProgress: ({ fraction }) => fraction && manager.lock() });

    expect(await readStoredContent()).toEqual(originalContent);
  });

  it('when there is too little free storage', async () => {
    const { device, runRestore, countDirectories } = await createRestoreFixture();
    device.backupFiles.freeByteCount = 1_000;

    expect(await runRestore()).toMatchObject({ status: 'insufficientStorage' });

    expect(await countDirectories()).toBe(1);
  });
});

describe('finalizeRestore', () => {
  async function createRestoredFixture() {
    const fixture = await createRestoreFixture();
    await fixture.runRestore();
    return { ...fixture, firstResult: await finalizeRestore(getOpenSession(fixture.manager)) };
  }

  it('keeps the replaced directory in the session that the restore opened', async () => {
    const { firstResult, countDirectories } = await createRestoredFixture();

    expect(firstResult).toEqual({ status: 'restored' });
    expect(await countDirectories()).toBe(2);
  });

  it('deletes the replaced directory at a later unlock', async () => {
    const { manager, fileId, countDirectories, readStoredContent } = await createRestoredFixture();

    await finalizeRestore(await relockBook(manager));

    expect(await countDirectories()).toBe(1);
    expect((await readStoredContent()).photos).toEqual({ [fileId]: 'AQID' });
  });

  it('keeps the replaced directory when a restored photo did not reach the disk', async () => {
    const { manager, fileId, countDirectories } = await createRestoredFixture();
    await getOpenSession(manager).media.deleteFile(fileId);

    expect(await finalizeRestore(await relockBook(manager))).toEqual({ status: 'damagedPhotos' });

    expect(await countDirectories()).toBe(2);
  });

  it('deletes the staging directory of a restore that a lock interrupted', async () => {
    const { manager, runRestore, countDirectories } = await createRestoreFixture();
    await runRestore({ onProgress: ({ fraction }) => fraction && manager.lock() });

    await finalizeRestore(await relockBook(manager));

    expect(await countDirectories()).toBe(1);
  });
});
