import { SAMPLE_PASSWORD } from '../../dev/sample/samplePassword';
import { expect, test } from './fixtures';

const PASSWORD = 'violet harbour tin whistle';

test('sets up a book, copies a password, sees it clear, and relocks', async ({ app, page }) => {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.clock.install();
  await app.createBook(PASSWORD);
  await app.selectTab('Vault');
  await app.pressButton('New password');
  await app.fillField('Title', 'Mail');
  await app.fillField('Password', 'vK7#qe2Lx!9Rtm4$wa');
  await app.pressButton('Save');

  await app.pressButton('Copy the password for Mail');
  await expect(app.getText('Password copied')).toBeVisible();
  expect(await readClipboard()).toBe('vK7#qe2Lx!9Rtm4$wa');

  await page.clock.fastForward(30_000);
  await expect.poll(readClipboard).toBe('');

  await app.runDevAction('Leave the app and come back');
  await expect(page.getByText('Mail')).toHaveCount(0);
  await app.unlockBook(PASSWORD);
  await expect(app.getText('Mail')).toBeVisible();

  await page.reload();
  await app.unlockBook(PASSWORD);
  await expect(app.getText('Mail')).toBeVisible();
});

test('walks through setup, lockout and recovery', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.getText('Start a new book')).toBeVisible();
  await app.captureScreen('welcome');
  await app.pressButton('Start a new book');
  await app.fillField('Password', 'short');
  await app.pressButton('Continue');
  await app.captureScreen('setup-password-errors');
  await app.fillField('Password', PASSWORD);
  await app.fillField('Type it again', PASSWORD);
  await app.pressButton('Face unlock', 'switch');
  await expect(app.getText('Very strong')).toBeVisible();
  await app.captureScreen('setup-password');
  await app.pressButton('Continue');
  await app.pressButton('I wrote it down');
  await app.pressButton('Finish');
  await app.captureScreen('setup-check-errors');
  await app.pressButton('Back');
  await app.captureScreen('setup-words');
  const words = await app.confirmRecoveryWords();
  await expect(app.getText('Write your first entry')).toBeVisible();
  await app.captureScreen('setup-finished');

  await app.pressButton('Lock now');
  await app.captureScreen('lock');
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await app.unlockBook('wrong password');
    await expect(app.getField('Password')).toHaveValue('');
  }
  await expect(app.getText(/^Too many tries/)).toBeVisible();
  await app.captureScreen('lock-lockout');

  await app.pressButton('Forgot password?');
  await app.fillField('Recovery code', `${words.slice(0, 9).join(' ')} mar`);
  await app.pressButton('Continue');
  await app.captureScreen('recovery-unknown-word');
  await app.fillField('Recovery code', words.join(', ').toUpperCase());
  await app.pressButton('Continue');
  await app.fillField('New password', 'another long password');
  await app.fillField('Type it again', 'another long password');
  await app.captureScreen('recovery-password');
  await app.pressButton('Open my book');
  await expect(app.getText('Write your first entry')).toBeVisible();
});

test('puts the confirmation after the last recovery word on a short screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openSampleBook();
  await app.selectTab('Me');
  await app.pressButton('New recovery code');
  await app.fillField('Password', SAMPLE_PASSWORD);
  await app.pressButton('Continue');

  const lastWord = await page.getByRole('group', { name: /^Word 24: / }).boundingBox();
  const button = await page.getByRole('button', { name: 'I wrote it down' }).boundingBox();

  expect(button.y).toBeGreaterThan(lastWord.y + lastWord.height);
});

test('changes the password and the recovery code in Me', async ({ app }) => {
  await app.openSampleBook();
  await app.selectTab('Me');
  await app.captureScreen('me');
  await app.pressButton(/^Appearance/);
  await app.captureScreen('me-appearance');
  await app.pressButton('Automatic', 'radio');

  await app.pressButton('Change password');
  await app.fillField('Password', SAMPLE_PASSWORD);
  await app.captureScreen('me-password-gate');
  await app.pressButton('Continue');
  await app.fillField('New password', PASSWORD);
  await app.fillField('Type it again', PASSWORD);
  await app.captureScreen('me-change-password');
  await app.pressButton('Save');
  await expect(app.getText('Password changed')).toBeVisible();

  await app.pressButton('New recovery code');
  await app.fillField('Password', PASSWORD);
  await app.captureScreen('me-password-sheet');
  await app.pressButton('Continue');
  await app.confirmRecoveryWords();
  await expect(app.getText(/^New recovery code saved/)).toBeVisible();
});
