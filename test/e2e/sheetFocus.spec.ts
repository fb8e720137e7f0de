import { expect, test } from './fixtures';

test('keeps the focus inside a sheet, and returns it afterwards', async ({ app, page }) => {
  await app.openSampleBook();
  await app.selectTab('Me');
  const opener = page.getByRole('button', { name: /^Appearance/ });
  await opener.press('Enter');
  await expect(page.getByRole('heading', { name: 'Appearance' })).toBeFocused();

  for (let pressCount = 0; pressCount < 10; pressCount++) {
    await page.keyboard.press('Tab');
    const allowedTargets = '[role=dialog] *, [aria-label=Close], #dev-menu *';
    await expect(page.locator(`:focus:not(${allowedTargets})`)).toHaveCount(0);
  }

  await page.getByRole('radio', { name: 'Automatic' }).press('Escape');
  await expect(opener).toBeFocused();
});
