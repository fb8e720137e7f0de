import { type AppDriver, expect, test } from './fixtures';

const RESULT_MESSAGES = {
  cancelled: /^Cancelled/,
  failed: /^The store could not finish/,
  pending: /^The store is waiting/,
};

async function addPassword(app: AppDriver, title: string) {
  await app.pressButton('New password');
  await app.fillField('Title', title);
  await app.pressButton('Save');
  await expect(app.getField('Title')).toHaveCount(0);
}

test('walks from the free limit to a purchase', async ({ app }) => {
  await app.createBook('quiet harbour morning');
  await app.selectTab('Me');
  await app.pressButton('Restore purchase');
  await expect(app.getText(/^This store account has no purchase/)).toBeVisible();
  await app.captureScreen('purchase-nothing-to-restore');

  await app.selectDevChoice('Purchase result', 'offline');
  await app.selectTab('Vault');
  await addPassword(app, 'Mail');
  await app.captureScreen('purchase-free-items');
  await app.pressButton(/^2 free items left/);
  await expect(app.getText('Try again')).toBeVisible();
  await app.captureScreen('purchase-store-unreachable');
  await app.page.getByRole('button', { name: 'Close', exact: true }).press('Enter');

  await app.selectDevChoice('Purchase result', 'purchased');
  await addPassword(app, 'Bank');
  await addPassword(app, 'Library');
  await app.pressButton('New password');
  await expect(app.getText('Unlock for €14.99')).toBeVisible();
  await app.captureScreen('purchase-paywall');

  for (const [outcome, message] of Object.entries(RESULT_MESSAGES)) {
    await app.selectDevChoice('Purchase result', outcome);
    await app.pressButton('Unlock for €14.99');
    await expect(app.getText(message)).toBeVisible();
    await app.captureScreen(`purchase-${outcome}`);
  }

  await app.runDevAction('Complete the payment in the store');
  await expect(app.getField('Title')).toBeVisible();
  await app.captureScreen('purchase-completed');
});
