import { screen } from '@testing-library/react-native';

import { SessionManager } from '../../src/session/sessionManager';
import {
  confirmRecoveryWords,
  createPhone,
  enterNewPassword,
  fillField,
  launchApp,
  pressButton,
  readRecoveryWords,
  selectTab,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { addPhotoDocument, BACKUP_PASSWORD, readBookContent } from '../support/backups';
import { addRecords, buildNote, buildPasswordItem } from '../support/records';
import { createTestBook, relockBook, TEST_PASSWORD } from '../support/testBook';
import { buildTransaction } from '../support/transactions';

const NEW_PASSWORD = 'a different lock';

it('restores the vault, records and byte-identical photos on a fresh install', async () => {
  const { device: oldPhone, manager, session } = await createTestBook({ device: createPhone() });
  await addRecords(session, [buildNote(), buildPasswordItem(), buildTransaction()]);
  const photo = Buffer.from(oldPhone.crypto.getRandomBytes(400_000));
  const fileId = await addPhotoDocument(session, photo);
  const { records } = await readBookContent(session);
  await manager.close();

  await launchApp(oldPhone);
  await unlockBook();
  await selectTab('Me');
  await pressButton(/^Backup and restore/);
  await pressButton('Make a backup');
  await submitPassword(TEST_PASSWORD, 'Continue');
  await enterNewPassword('Backup password', BACKUP_PASSWORD, 'Back up now');
  await pressButton('Save to a folder');
  await screen.findByText('Backup saved');
  screen.unmount();

  const newPhone = createPhone();
  newPhone.backupFiles.pickedFile = oldPhone.backupFiles.exportedFile;
  await launchApp(newPhone);
  await pressButton('I already have a book');
  await enterNewPassword('Password', NEW_PASSWORD, 'Continue');
  await confirmRecoveryWords(await readRecoveryWords());
  await pressButton(/^Restore a backup/);
  await pressButton('Choose a file');
  await fillField('Backup password', BACKUP_PASSWORD);
  await pressButton('Open backup');
  await pressButton('Restore my book');

  expect(await screen.findByText('First swim')).toBeOnTheScreen();
  await selectTab('Vault');
  expect(screen.getByText('Mail')).toBeOnTheScreen();
  const restoredSession = await relockBook(await SessionManager.open(newPhone), NEW_PASSWORD);
  const restoredContent = await readBookContent(restoredSession);
  expect(restoredContent.records).toEqual(records);
  expect(restoredContent.photos).toEqual({ [fileId]: photo.toString('base64') });
});
