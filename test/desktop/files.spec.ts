import { readFileSync } from 'node:fs';

import { KDF_PARAMETERS } from '../../src/crypto/keyDerivation';
import { addPhotoDocument, BACKUP_PASSWORD, createBackupBytes } from '../support/backups';
import { runCleanups } from '../support/cleanup';
import { addRecords, buildNote } from '../support/records';
import { createTestBook } from '../support/testBook';
import { createTestDevice } from '../support/testDevice';
import { chooseFile, expect, installWithBook, PASSWORD, saveNote, test } from './fixtures';

const PHOTO = readFileSync('mobile/assets/icon.png');

/** A test device encrypts with mobile/adapters/aesGcm.ts, and its book is purchased. */
async function createPhoneBackup() {
  const device = { ...createTestDevice(), kdfParameters: KDF_PARAMETERS };
  const { manager, session } = await createTestBook({ device });
  await addRecords(session, [buildNote({ title: 'From the phone', body: 'Café, 海, 🌊' })]);
  await addPhotoDocument(session, PHOTO);
  const bytes = await createBackupBytes(session);
  await manager.close();
  return Buffer.from(bytes);
}

test.beforeEach(({ app }) => installWithBook(app));
test.afterEach(() => runCleanups());

test("restores a backup made with the phone's AES-GCM adapter", async ({ app, page }) => {
  await app.selectTab('Me');
  await app.pressButton(/^Backup and restore/);
  await app.pressButton(/^Restore a backup/);
  await app.fillField('Password', PASSWORD);
  await app.pressButton('Continue');
  await chooseFile(app, 'Choose a file', 'phone.latchbook', await createPhoneBackup());
  await app.fillField('Backup password', BACKUP_PASSWORD);
  await app.pressButton('Open backup');
  await app.pressButton('Restore my book');

  await app.pressButton(/From the phone/);
  await expect(app.getText('Café, 海, 🌊').last()).toBeVisible();
  await app.selectTab('Vault');
  await app.selectTab('Documents');
  await app.pressButton(/Sam Ashdown/);
  await app.pressButton('Show front photo');
  await expect(page.locator('img').first()).toHaveJSProperty('naturalWidth', 1024);
  await app.captureScreen('desktop-restored');
});

test('reads the purchase from a backup and keeps its own book', async ({ app }) => {
  await saveNote(app, 'Written here');
  await app.selectTab('Me');
  await app.pressButton('Restore purchase');
  await app.captureScreen('desktop-purchase');
  await chooseFile(app, 'Choose a file', 'phone.latchbook', await createPhoneBackup());
  await app.fillField('Backup password', 'wrong password');
  await app.pressButton('Open backup');
  await expect(app.getText(/^Cannot open backup/)).toBeVisible();
  await app.captureScreen('desktop-purchase-error');

  await app.fillField('Backup password', BACKUP_PASSWORD);
  await app.pressButton('Open backup');

  await expect(app.getText('Restore purchase')).toHaveCount(0);
  await app.captureScreen('desktop-purchased');
  await app.selectTab('Notes');
  await expect(app.getText('Written here')).toBeVisible();
  await expect(app.getText('From the phone')).toHaveCount(0);
});

test('adds a photo from a file dialog without locking', async ({ app, page }) => {
  await app.selectTab('Vault');
  await app.selectTab('Documents');
  await app.pressButton('New document');

  await chooseFile(app, 'Add front photo', 'passport.png', PHOTO);

  await expect(page.getByRole('button', { name: 'Remove front photo' })).toBeVisible();
});
