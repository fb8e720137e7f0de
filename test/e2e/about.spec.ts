import { expect, test } from './fixtures';

test('walks through About', async ({ app }) => {
  await app.openSampleBook();
  await app.selectTab('Me');
  await app.getText('About').scrollIntoViewIfNeeded();
  await app.captureScreen('about-row');

  await app.pressButton(/^About/);
  await expect(app.getText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await app.captureScreen('about');

  await app.pressButton('Open-source licences');
  await expect(app.getText('MIT').first()).toBeVisible();
  await app.captureScreen('about-licenses');
});
