import { expect, test } from './fixtures';

test('walks through password items', async ({ app }) => {
  await app.openSampleBook();
  await app.selectTab('Vault');
  await app.captureScreen('passwords-list');

  await app.pressButton(/^Mail/);
  await expect(app.getText('Very strong')).toBeVisible();
  await app.pressButton('Copy Password');
  await app.pressButton('Show Password');
  await expect(app.getText('vK7#qe2Lx!9Rtm4$wa')).toBeVisible();
  await app.captureScreen('passwords-detail');
  await app.pressButton('Clear now');
  await app.pressButton('Back');

  await app.pressButton('New password');
  await app.pressButton('Save');
  await app.captureScreen('passwords-form-error');
  await app.fillField('Title', 'Train tickets');
  await app.pressButton('Make a password');
  await app.captureScreen('passwords-generator');
  await app.pressButton('Use this password');
  await app.pressButton('Back');
  await app.captureScreen('passwords-unsaved-changes');
  await app.pressButton('Save');

  await app.pressButton('Search');
  await app.fillField('Search', 'TRAIN');
  await expect(app.getText('Train tickets')).toBeVisible();
  await app.fillField('Search', 'zebra');
  await app.captureScreen('passwords-no-results');
});
