import { expect, installWithBook, saveNote, test } from './fixtures';

test('creates, saves, searches and locks from the keyboard', async ({ app, page }) => {
  await installWithBook(app);
  await saveNote(app, 'First swim');

  await page.keyboard.press('ControlOrMeta+f');
  await expect(app.getField('Search')).toBeFocused();

  await app.selectTab('Me');
  await app.pressButton('On this computer');
  await app.captureScreen('desktop-guide');

  // The second press reaches a tab that the first one's dialog covers.
  await page.keyboard.press('ControlOrMeta+n');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.keyboard.press('ControlOrMeta+n');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.keyboard.press('ControlOrMeta+n');
  await page.keyboard.press('ControlOrMeta+l');
  await expect(app.getText('Forgot password?')).toBeVisible();
  await app.captureScreen('desktop-lock');
});

test('guards a copy and a cut from a revealed password', async ({ app, page }) => {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.clock.install();
  await installWithBook(app);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.selectTab('Vault');
  await app.pressButton('New password');
  await app.pressButton('Show password');

  for (const key of ['c', 'x']) {
    await app.fillField('Password', `secret-${key}`);
    await app.getField('Password').selectText();
    await page.keyboard.press(`ControlOrMeta+${key}`);
    await expect(app.getText('Password copied')).toBeVisible();
    expect(await readClipboard()).toBe(`secret-${key}`);

    await page.clock.fastForward(30_000);
    await expect.poll(readClipboard).toBe('');
  }
});
