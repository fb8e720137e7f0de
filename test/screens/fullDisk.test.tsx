import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  confirmRecoveryWords,
  createPhone,
  enterNewPassword,
  fillField,
  launchApp,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  readRecoveryWords,
  selectTab,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { buildPasswordItem } from '../support/records';
import { openRecycleBin } from '../support/recordsDriver';
import { TEST_PASSWORD } from '../support/testBook';

const FAILURE_MESSAGE = /^That did not work\. Nothing was changed\. Check your free storage/;
const NEW_PASSWORD = 'a new password';
/** A password check stores the attempt, then its success. */
const PASSWORD_CHECK_WRITE_COUNT = 2;

async function openMeTab() {
  const { device } = await launchWithBook();
  await selectTab('Me');
  return device.disk;
}

async function openPasswordItem() {
  const { device } = await launchWithBook([buildPasswordItem()]);
  await selectTab('Vault');
  await pressButton(/^Mail/);
  return device.disk;
}

async function typeDraftOnFullDisk() {
  const { device } = await launchWithBook();
  await pressButton('New entry');
  device.disk.remainingWriteCount = 0;
  await fillField('Entry', 'Half typed');
  await advanceTime(device, 1_000);
  return device;
}

it('reports a failed setup', async () => {
  const device = createPhone();
  await launchApp(device);
  await pressButton('Start a new book');
  device.disk.remainingWriteCount = 0;

  await enterNewPassword('Password', TEST_PASSWORD, 'Continue');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('reports an unlock whose attempt cannot be stored', async () => {
  const { device } = await launchWithBook();
  await pressButton('Lock now');
  device.disk.remainingWriteCount = 0;

  await submitPassword(TEST_PASSWORD);

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('reports a failed recovery', async () => {
  const { device, recoveryWords } = await launchWithBook();
  await pressButton('Lock now');
  await pressButton('Forgot password?');
  await fillField('Recovery code', recoveryWords.join(' '));
  await pressButton('Continue');
  device.disk.remainingWriteCount = 0;

  await enterNewPassword('New password', NEW_PASSWORD, 'Open my book');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('reports a draft that cannot be written', async () => {
  await typeDraftOnFullDisk();

  expect(screen.getByText('Draft not kept: free up storage')).toBeOnTheScreen();
});

it('keeps an unwritten draft while the user leaves to free storage', async () => {
  const device = await typeDraftOnFullDisk();

  await leaveAndReturn(device);
  device.disk.remainingWriteCount = Infinity;
  await unlockBook();

  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
});

it('reports a failed deletion and keeps the item open', async () => {
  const disk = await openPasswordItem();
  disk.remainingWriteCount = 0;

  await pressButton('Delete');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Show Password')).toBeOnTheScreen();
});

it('reports a failed restore and keeps the item in the recycle bin', async () => {
  const disk = await openPasswordItem();
  await pressButton('Delete');
  await openRecycleBin();
  disk.remainingWriteCount = 0;

  await pressButton('Restore Mail');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Restore Mail')).toBeOnTheScreen();
});

it('reports a failed password change', async () => {
  const disk = await openMeTab();
  disk.remainingWriteCount = PASSWORD_CHECK_WRITE_COUNT;
  await pressButton('Change password');
  await submitPassword(TEST_PASSWORD, 'Continue');

  await enterNewPassword('New password', NEW_PASSWORD, 'Save');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('reports a decoy that cannot be created', async () => {
  const disk = await openMeTab();
  disk.remainingWriteCount = PASSWORD_CHECK_WRITE_COUNT;
  await pressButton(/^Decoy password/);
  await pressButton('Set a decoy password');
  await submitPassword(TEST_PASSWORD, 'Continue');

  await enterNewPassword('Decoy password', NEW_PASSWORD, 'Save');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('reports a recovery code that cannot be issued, and shows no words', async () => {
  const disk = await openMeTab();
  disk.remainingWriteCount = PASSWORD_CHECK_WRITE_COUNT;

  await pressButton('New recovery code');
  await submitPassword(TEST_PASSWORD, 'Continue');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('Write these down')).toBeNull();
});

it('reports a recovery code that cannot be confirmed, and stays on its check', async () => {
  const disk = await openMeTab();
  await pressButton('New recovery code');
  await submitPassword(TEST_PASSWORD, 'Continue');
  disk.remainingWriteCount = 0;

  await confirmRecoveryWords(await readRecoveryWords());

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Check your words')).toBeOnTheScreen();
});

it('reports biometrics that cannot be enabled, and leaves the switch off', async () => {
  const disk = await openMeTab();
  disk.remainingWriteCount = PASSWORD_CHECK_WRITE_COUNT;

  await pressButton('Face unlock', 'switch');
  await submitPassword(TEST_PASSWORD, 'Continue');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Face unlock' })).not.toBeChecked();
});

it('reports a preference that cannot be stored, and leaves the switch off', async () => {
  const disk = await openMeTab();
  disk.remainingWriteCount = 0;

  await pressButton('Title search', 'switch');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Title search' })).not.toBeChecked();
});
