import fs from 'node:fs';

import { SAMPLE_PASSWORD } from '../../dev/sample/samplePassword';
import { AppDriver, expect, test } from './fixtures';

const BACKUP_PASSWORD = 'paper lantern orchard';
const NEW_PASSWORD = 'a different lock';
const MONTH_MS = 31 * 24 * 60 * 60 * 1000;

async function passPasswordGate(app: AppDriver, password = SAMPLE_PASSWORD) {
  await app.fillField('Password', password);
  await app.pressButton('Continue');
}

async function captureState(app: AppDriver, expectedText: string | RegExp, name: string) {
  await expect(app.getText(expectedText)).toBeVisible();
  await app.captureScreen(name);
}

async function openBackup(
  app: AppDriver,
  buttonName: string,
  buffer: Buffer,
  password = BACKUP_PASSWORD,
) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  const file = {
    name: '2027-03-18-075200.latchbook',
    mimeType: 'application/octet-stream',
    buffer,
  };
  await (await chooser).setFiles(file);
  await app.fillField('Backup password', password);
  await app.pressButton('Open backup');
}

/** Playwright cannot operate the save dialog, so it is answered with a real private file handle. */
async function saveThroughDialog(app: AppDriver) {
  const fileHandle = await app.page.evaluateHandle(async () => {
    const directory = await navigator.storage.getDirectory();
    const handle = await directory.getFileHandle('saved.latchbook', { create: true });
    window.showSaveFilePicker = async () => handle;
    return handle;
  });
  await app.pressButton('Save to a folder');
  await expect(app.getText('Backup saved')).toBeVisible();
  return Buffer.from(
    await fileHandle.evaluate(
      async (handle) => new Uint8Array(await (await handle.getFile()).arrayBuffer()),
    ),
  );
}

test('walks through backup and restore', async ({ app, page }) => {
  await app.openSampleBook();
  await app.pressButton('Lock now');
  await page.clock.setSystemTime(Date.now() + MONTH_MS);
  await app.unlockBook(SAMPLE_PASSWORD);
  await captureState(app, 'Time for a backup', 'backup-reminder');
  await app.selectTab('Me');
  await app.pressButton(/^Backup and restore/);
  await captureState(app, 'No backup yet', 'backup-none');
  await app.pressButton('Make a backup');
  await passPasswordGate(app);
  await app.fillField('Backup password', BACKUP_PASSWORD);
  await app.fillField('Type it again', BACKUP_PASSWORD);
  await app.captureScreen('backup-password');
  await app.pressButton('Back up now');
  await captureState(app, 'Now save it', 'backup-ready');
  await page.evaluate(() => (window.showSaveFilePicker = undefined));
  const download = page.waitForEvent('download');
  await app.pressButton('Save to a folder');
  const bytes = fs.readFileSync(await (await download).path());
  await captureState(app, 'Is the file saved?', 'backup-confirm-saved');
  await app.pressButton('Not yet');
  expect((await saveThroughDialog(app)).equals(bytes)).toBe(true);
  await captureState(app, 'Backup saved', 'backup-saved');
  await app.pressButton('Done');
  await captureState(app, 'Last backup', 'backup-last');

  await app.pressButton(/^Restore a backup/);
  await passPasswordGate(app);
  await captureState(app, 'Choose a file', 'restore-choose');
  await openBackup(app, 'Choose a file', Buffer.from(bytes).fill(2, 11, 12));
  await captureState(app, 'Update Latchbook first', 'restore-newer-format');
  await app.pressButton('Try again');
  await openBackup(app, 'Choose another file', bytes, 'not the password');
  await captureState(app, 'Cannot open backup', 'restore-wrong-password');

  await page.evaluate(() => (navigator.storage.estimate = async () => ({ quota: 0 })));
  await openBackup(app, 'Choose another file', bytes);
  await captureState(app, 'Not enough storage', 'restore-no-storage');
  await page.evaluate(() => delete navigator.storage.estimate);
  await app.pressButton('Try again');

  await openBackup(app, 'Choose another file', bytes);
  await captureState(app, 'Replace your book?', 'restore-confirm');
  await app.pressButton('Replace my book');
  await captureState(app, 'Your book is here', 'restore-done');
});

test('walks through a transfer to a fresh install', async ({ app: sender, page, context }) => {
  await page.clock.install();
  await sender.openSampleBook();
  await sender.selectTab('Me');
  await sender.pressButton('Move to another device');
  await captureState(sender, 'Send this book', 'transfer-start');
  await sender.selectDevChoice('Wi-Fi', 'off');
  await sender.pressButton(/^Send this book/);
  await passPasswordGate(sender);
  await captureState(sender, 'No Wi-Fi', 'transfer-no-wifi');
  await sender.selectDevChoice('Wi-Fi', 'slow');
  await sender.pressButton('Try again');
  await captureState(sender, 'Scan this code', 'transfer-code');
  const expiredCode = await sender.getText(/^([0-9A-Z]{4}\s*){16}$/).innerText();
  await page.clock.fastForward('05:00');
  await captureState(sender, 'The code has expired', 'transfer-expired');

  const receiver = new AppDriver(await context.newPage());
  await receiver.page.goto('/?device=second');
  await captureState(receiver, 'I already have a book', 'transfer-welcome');
  await receiver.pressButton('I already have a book');
  await receiver.fillField('Password', NEW_PASSWORD);
  await receiver.fillField('Type it again', NEW_PASSWORD);
  await receiver.pressButton('Continue');
  await receiver.confirmRecoveryWords();
  await captureState(receiver, 'Bring your book here', 'transfer-existing-book');
  await receiver.selectDevChoice('Permission result', 'denied');
  await receiver.pressButton(/^Receive a book/);
  await captureState(receiver, 'The camera is not allowed', 'transfer-camera-denied');
  await receiver.selectDevChoice('Permission result', 'granted');
  await receiver.pressButton('Type the code instead');
  await receiver.fillField('Code', expiredCode.slice(0, -3));
  await receiver.pressButton('Connect');
  await captureState(receiver, /You have typed 61/, 'transfer-code-error');
  await receiver.fillField('Code', expiredCode);
  await receiver.pressButton('Connect');
  await captureState(receiver, 'Cannot find the other device', 'transfer-unreachable');

  async function connectDevices() {
    await sender.pressButton('Show a new code');
    await expect(sender.getText('Scan this code')).toBeVisible();
    await receiver.pressButton('Use a new code');
    await captureState(receiver, 'Scan the code', 'transfer-scan');
    await receiver.runDevAction("Scan the other window's code");
    await captureState(sender, 'Confirm on the other device', 'transfer-waiting');
    await captureState(receiver, 'Receive this book?', 'transfer-confirm');
    await receiver.pressButton('Receive my book');
  }

  await connectDevices();
  await captureState(sender, /^\d+%$/, 'transfer-progress');
  await sender.selectDevChoice('Wi-Fi', 'on');
  await captureState(receiver, 'The connection was lost', 'transfer-connection-lost');

  await connectDevices();
  await captureState(sender, 'Your book has arrived', 'transfer-sent');
  await receiver.selectTab('Vault');
  await expect(receiver.getText('Mail')).toBeVisible();
});

test('walks through a backup on a failing disk', async ({ app }) => {
  await app.openSampleBook();
  await app.selectTab('Me');
  await app.pressButton(/^Backup and restore/);
  await app.pressButton('Make a backup');
  await passPasswordGate(app);
  await app.fillField('Backup password', BACKUP_PASSWORD);
  await app.fillField('Type it again', BACKUP_PASSWORD);
  await app.selectDevChoice('File result', 'diskFull');
  await app.pressButton('Back up now');
  await captureState(app, /^The backup could not be made/, 'backup-failed');

  await app.selectDevChoice('File result', 'damaged');
  await app.pressButton('Back up now');
  await captureState(app, /damaged and were left out/, 'backup-skipped');
  await app.pressButton('Back');
  await captureState(app, 'Leave without saving?', 'backup-leave');
});

test('walks through a transfer that fails on either side', async ({ app: sender, context }) => {
  await sender.openSampleBook();
  await sender.selectTab('Me');
  await sender.pressButton('Move to another device');
  const receiver = new AppDriver(await context.newPage());
  await receiver.openSampleBook('/?sample&device=second');
  await receiver.selectTab('Me');
  await receiver.pressButton('Move to another device');

  async function scanNewCode() {
    await sender.pressButton('Show a new code');
    await expect(sender.getText('Scan this code')).toBeVisible();
    await expect(receiver.getText('Scan the code')).toBeVisible();
    await receiver.runDevAction("Scan the other window's code");
    await expect(receiver.getText('Replace your book?')).toBeVisible();
  }

  await sender.selectDevChoice('Wi-Fi', 'blocked');
  await sender.pressButton(/^Send this book/);
  await passPasswordGate(sender);
  await captureState(sender, 'Your book was not sent', 'transfer-failed');
  await sender.selectDevChoice('Wi-Fi', 'on');

  await receiver.pressButton(/^Receive a book/);
  await passPasswordGate(receiver);
  await expect(receiver.getText('Scan the code')).toBeVisible();
  await receiver.runDevAction("Scan the other window's code");
  await captureState(receiver, 'That is not a Latchbook code.', 'transfer-other-code');

  await scanNewCode();
  await receiver.pressButton('Back');
  await captureState(sender, 'Your book was not taken', 'transfer-declined');

  await receiver.selectDevChoice('File result', 'diskFull');
  await scanNewCode();
  await receiver.pressButton('Replace my book');
  await captureState(receiver, 'That did not work', 'restore-failed');
  await captureState(sender, 'Check the other device', 'transfer-unconfirmed');

  await receiver.pressButton('Try again');
  await expect(receiver.getText('Scan the code')).toBeVisible();
  await receiver.runDevAction('Make the scanner fail');
  await captureState(receiver, 'The camera did not start', 'transfer-camera-failed');
  await receiver.pressButton('Type the code instead');
  await receiver.pressButton('Back');

  await receiver.selectDevChoice('File result', 'success');
  await sender.selectDevChoice('File result', 'damaged');
  await scanNewCode();
  await receiver.pressButton('Replace my book');
  await captureState(sender, /damaged and were left out/, 'transfer-skipped');
});
