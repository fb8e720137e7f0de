import fs from 'node:fs';

import { openReadableFile } from '../../../scripts/backup/readableFile';
import expected from '../../../test/fixtures/v1/expected.json';
import { getOpenSession, readBookContent, restoreFile } from '../../../test/support/backups';
import { createTestBook, relockBook } from '../../../test/support/testBook';
import { createTestDevice } from '../../../test/support/testDevice';
import { decodeRecoveryCode } from '../../crypto/recoveryCode';
import { SessionManager } from '../../session/sessionManager';

// People hold books and backups in this format. When a test here fails, add a migration.

function openFixtureBook() {
  const device = createTestDevice();
  fs.cpSync('test/fixtures/v1/book', device.disk.rootDirectory, { recursive: true });
  return SessionManager.open(device);
}

it('opens a version 1 book with its password', async () => {
  const session = await relockBook(await openFixtureBook(), expected.password);

  expect(await readBookContent(session)).toMatchObject(expected.content);
  expect(session.drafts.listDrafts()).toEqual(expected.drafts);
});

it('opens a version 1 book with its recovery code', async () => {
  const manager = await openFixtureBook();
  const { entropy } = decodeRecoveryCode(expected.recoveryCode);

  expect((await manager.recoverBook(entropy, 'a new password')).status).toBe('unlocked');
});

it('restores a version 1 backup', async () => {
  const book = await createTestBook();
  const file = openReadableFile('test/fixtures/v1/backup.latchbook');

  await restoreFile(book, file, { password: expected.backupPassword });

  expect(await readBookContent(getOpenSession(book.manager))).toMatchObject(expected.content);
});
