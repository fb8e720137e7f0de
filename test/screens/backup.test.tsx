import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryFile } from '../fakes/fakeBackupFiles';
import {
  createPhone,
  enterNewPassword,
  fillField,
  getRenderedStrings,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { BACKUP_PASSWORD, createBackupBytes } from '../support/backups';
import { addRecords, buildNote, buildPasswordItem } from '../support/records';
import { createTestBook, TEST_PASSWORD } from '../support/testBook';
import { buildCard } from '../support/vaultRecords';

const MONTH_MS = 31 * 24 * 60 * 60 * 1000;

async function openBackupAction(name) {
  const device = createPhone();
  device.permissions.grantedNames.add('notifications');
  await launchWithBook([buildNote(), buildCard()], { device });
  await selectTab('Me');
  await pressButton(/^Backup and restore/);
  await pressButton(name);
  await submitPassword(TEST_PASSWORD, 'Continue');
  return device;
}

async function createUnsavedBackup() {
  const device = await openBackupAction('Make a backup');
  await enterNewPassword('Backup password', BACKUP_PASSWORD, 'Back up now');
  await screen.findByText('Now save it');
  return device;
}

async function openBackupFile({
  password = BACKUP_PASSWORD,
  version = 1,
  freeByteCount = Infinity,
}) {
  const { session } = await createTestBook();
  await addRecords(session, [buildPasswordItem(), buildCard({ expiryMonth: '2028-06' })]);
  const bytes = await createBackupBytes(session);
  bytes[11] = version;
  const device = await openBackupAction(/^Restore a backup/);
  Object.assign(device.backupFiles, { pickedFile: createMemoryFile(bytes), freeByteCount });
  await pressButton('Choose a file');
  await fillField('Backup password', password);
  await pressButton('Open backup');
  return device;
}

it('shows a saved backup in Me, and deletes the temporary file', async () => {
  const device = await createUnsavedBackup();

  await pressButton('Save to a folder');
  await pressButton('Done');

  expect(await screen.findByText('18 March 2027 at 07:52')).toBeOnTheScreen();
  expect(device.backupFiles.listTemporaryFiles()).toEqual([]);
});

it('does not count a shared backup until the user says that it is saved', async () => {
  await createUnsavedBackup();

  await pressButton('Share');
  await pressButton('Not yet');
  await pressButton('Back');
  await pressButton('Discard backup');

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
});

it('drops the backup and its password at a lock, and asks for the book password again', async () => {
  const device = await createUnsavedBackup();

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByText('Enter your password to continue.')).toBeOnTheScreen();
  expect(getRenderedStrings()).not.toContain(BACKUP_PASSWORD);
  expect(device.backupFiles.listTemporaryFiles()).toEqual([]);
});

it("shows both books' counts before replacing one", async () => {
  await openBackupFile({});

  expect(await screen.findByText('Replace your book?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Diary entries, Here now: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Vault items, Backup: 2')).toBeOnTheScreen();
});

it("replaces the old book's card reminders with those of the restored book", async () => {
  const { notifications } = await openBackupFile({});

  await pressButton('Replace my book');

  await screen.findByText('Your book is here');
  await waitFor(() =>
    expect([...notifications.scheduled.values()]).toMatchObject([
      { fireAt: new Date(2028, 4, 25, 9) },
    ]),
  );
});

it.each([
  ['Cannot open backup', { password: 'not the password' }],
  ['Update Latchbook first', { version: 2 }],
  ['Not enough storage', { freeByteCount: 0 }],
])('refuses a restore with "%s"', async (expectedText, options) => {
  await openBackupFile(options);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('reminds in Notes after a month, until dismissed', async () => {
  const { device } = await launchWithBook([buildNote()]);
  expect(screen.queryByText('Time for a backup')).toBeNull();
  await leaveAndReturn(device, MONTH_MS);
  await unlockBook();

  await pressButton('Dismiss the backup reminder');

  expect(screen.queryByText('Time for a backup')).toBeNull();
});
