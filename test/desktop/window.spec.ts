import { AppDriver } from '../e2e/fixtures';
import { dispatchWindowEvent, expect, installWithBook, PASSWORD, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await installWithBook(app);
  await app.pressButton('New entry');
  await app.fillField('Entry', 'Not saved yet');
});

test('locks when the window loses the focus, and keeps the draft', async ({ app, page }) => {
  await dispatchWindowEvent(page, 'blur');
  await expect(app.getField('Entry')).toHaveCount(0);
  await dispatchWindowEvent(page, 'focus');

  await app.unlockBook(PASSWORD);
  await expect(app.getField('Entry')).toHaveValue('Not saved yet');
});

test('keeps what was typed just before the window closed', async ({ page, context }) => {
  await Promise.all([page.waitForEvent('close'), page.close({ runBeforeUnload: true })]);

  const nextApp = new AppDriver(await context.newPage());
  await nextApp.page.goto('/');
  await nextApp.unlockBook(PASSWORD);
  await expect(nextApp.getField('Entry')).toHaveValue('Not saved yet');
});

test('opens the book in one window at a time', async ({ app, context }) => {
  const secondApp = new AppDriver(await context.newPage());
  await secondApp.page.goto('/');
  await expect(secondApp.getText('Already open in another window')).toBeVisible();
  await secondApp.captureScreen('desktop-other-window');

  await secondApp.pressButton('Use this window');
  await expect(app.getText('Already open in another window')).toBeVisible();
  await secondApp.unlockBook(PASSWORD);
  await expect(secondApp.getField('Entry')).toHaveValue('Not saved yet');

  await secondApp.page.close();
  await expect(app.getText('Forgot password?')).toBeVisible();
});
