import { SAMPLE_PASSWORD } from '../../dev/sample/samplePassword';
import { type AppDriver, expect, test } from './fixtures';

const SIMULATOR_WIDTH = 280;

/** Widens the page, so that the phone keeps the project's width beside the watch. */
async function showWatch(app: AppDriver) {
  const { width, height } = app.page.viewportSize();
  await app.page.setViewportSize({ width: width + SIMULATOR_WIDTH, height });
  await app.runDevAction('Show or hide the watch');
  const simulator = app.page.getByRole('complementary', { name: 'Simulated watch' });
  return {
    connectionSwitch: simulator.getByRole('switch'),
    getText: (text: string) => simulator.getByText(text, { exact: true }),
    async pressButtons(...names: (string | RegExp)[]) {
      for (const name of names) await simulator.getByRole('button', { name, exact: true }).click();
    },
  };
}

async function confirmPassword(app: AppDriver) {
  await app.fillField('Password', SAMPLE_PASSWORD);
  await app.pressButton('Continue');
}

test('pairs a watch, captures offline, locks the phone and reaches the free limit', async ({
  app,
}) => {
  await app.createBook(SAMPLE_PASSWORD);
  const watch = await showWatch(app);
  await app.selectTab('Me');
  await app.pressButton(/^Watch/);
  await app.captureScreen('watch-unpaired');
  await app.pressButton('Pair watch');
  await confirmPassword(app);
  await expect(watch.getText('Quick note')).toBeVisible();
  await app.captureScreen('watch-connected');

  await watch.connectionSwitch.uncheck();
  await watch.pressButtons('Quick note');
  await app.fillField('Quick note', 'Tide. '.repeat(1_000));
  await app.captureScreen('watch-note-too-long');
  await app.fillField('Quick note', 'Call the harbour about the tide');
  await app.captureScreen('watch-note');
  await watch.pressButtons('Save');
  await app.captureScreen('watch-saved');
  await watch.pressButtons('Spending', '4', '5', '9', 'Delete last digit', '0');
  await expect(watch.getText('€4.50')).toBeVisible();
  await app.captureScreen('watch-spending');
  await watch.pressButtons('Save');
  await expect(watch.getText('2 waiting')).toBeVisible();
  await app.captureScreen('watch-pending');
  await watch.pressButtons('Lock phone');
  await app.captureScreen('watch-lock-failed');

  await watch.connectionSwitch.check();
  await watch.pressButtons(/^No answer/, 'Lock phone');
  await expect(app.getText('Forgot password?')).toBeVisible();
  await app.captureScreen('watch-locked');
  for (const digit of '123') await watch.pressButtons('Spending', digit, 'Save');
  await app.unlockBook(SAMPLE_PASSWORD);
  await expect(app.getText('Kept safely on this phone.')).toBeVisible();
  await app.captureScreen('watch-over-limit');
  await app.pressButton('Back');
  await app.getText('1 waiting').scrollIntoViewIfNeeded();
  await app.captureScreen('watch-me');

  await app.selectTab('Notes');
  await expect(app.getText('Call the harbour about the tide')).toHaveCount(1);
  await app.captureScreen('watch-note-applied');
});

test('pairs beside a decoy, reports storage failures and unpairs', async ({ app }) => {
  await app.createBook(SAMPLE_PASSWORD);
  const watch = await showWatch(app);
  await app.selectTab('Me');
  await app.pressButton(/^Decoy password/);
  await app.pressButton('Set a decoy password');
  await confirmPassword(app);
  for (const label of ['Decoy password', 'Type it again'])
    await app.fillField(label, 'quiet harbour morning');
  await app.pressButton('Save');
  await expect(app.getText('Decoy password set')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Watch/);
  await app.pressButton('Pair watch');
  await app.captureScreen('watch-decoy-warning');
  await app.pressButton('Pair anyway');
  await confirmPassword(app);

  // The simulated devices keep their files in sessionStorage.
  await watch.pressButtons('Lock phone', 'Spending', '1', 'Save', 'Spending', '2');
  await app.page.evaluate(() => {
    const key = Object.keys(sessionStorage).find((name) => name.startsWith('phone/inbox/'));
    sessionStorage[key] = sessionStorage[key].slice(0, 200);
    for (let length = 2 ** 23; length > 64; length /= 2) {
      try {
        sessionStorage.setItem(`filler/${length}`, 'x'.repeat(length));
      } catch {
        // Over the quota: the next, shorter value may still fit.
      }
    }
  });
  await watch.pressButtons('Save');
  await app.unlockBook(SAMPLE_PASSWORD);
  await expect(watch.getText('Not saved')).toBeVisible();
  await expect(app.getText(/is damaged/)).toBeVisible();
  await app.captureScreen('watch-storage-failures');

  await app.page.evaluate(() => sessionStorage.clear());
  await app.pressButton('Unpair watch');
  await app.captureScreen('watch-unpair');
  await app.pressButton('Unpair');
  await expect(watch.getText('Not paired')).toBeVisible();
});

test('chooses the shortcuts, and opens one through Lock', async ({ app }) => {
  await app.createBook(SAMPLE_PASSWORD);
  await app.selectTab('Me');
  await app.pressButton(/^Widget/);
  await app.captureScreen('widget-default');
  await app.pressButton(/^Opens/);
  await app.captureScreen('widget-control-menu');
  await app.pressButton('Spending', 'radio');
  await app.pressButton('New password', 'switch');
  await expect(app.page.getByRole('group', { name: 'Preview' })).toContainText('New password');
  await app.captureScreen('widget-full');
  for (const name of ['New entry', 'Spending', 'New password'])
    await app.pressButton(name, 'switch');
  await app.captureScreen('widget-empty');

  await app.runDevAction('Leave the app and come back');
  await app.runDevAction('Press the password shortcut');
  await app.unlockBook(SAMPLE_PASSWORD);
  await expect(app.getField('Title')).toBeVisible();
});
