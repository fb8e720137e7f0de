import { type AppDriver, expect, test } from './fixtures';

const PASSWORD = 'correct horse battery';

test.beforeEach(({ page }) => page.clock.setSystemTime(new Date(2027, 2, 18, 12)));

async function logFlow(app: AppDriver, dateLabel: string, flowLabel = 'Medium') {
  await app.pressButton(new RegExp(`^${dateLabel}`));
  await app.selectTab(flowLabel);
  await app.pressButton('Save');
  await expect(app.getText('Symptoms')).toHaveCount(0);
}

async function deleteItem(app: AppDriver, rowLabel: RegExp, menuLabel?: string) {
  await app.pressButton(rowLabel);
  if (menuLabel) await app.pressButton(menuLabel);
  await app.pressButton('Delete');
  await expect(app.page.getByRole('button', { name: /^(Back|Delete|Entry options)$/ })).toHaveCount(
    0,
  );
  await expect(app.page.getByLabel(rowLabel)).toHaveCount(0);
}

test('starts the logs in a new book', async ({ app }) => {
  await app.createBook(PASSWORD);
  await app.selectTab('Records');
  await app.selectTab('Intimacy');
  await app.captureScreen('intimacy-empty');
  await app.selectTab('Recent');
  await app.captureScreen('recent-empty');
  await app.selectTab('Cycle');
  await app.captureScreen('cycle-empty');

  await app.pressButton('Previous month');
  await logFlow(app, '8 February 2027');
  await logFlow(app, '11 February 2027');
  await app.captureScreen('cycle-gap');
  await app.pressButton('Leave empty');
  await expect(app.getText('No estimate yet')).toBeVisible();
  await app.captureScreen('cycle-no-estimate');

  await app.pressButton('Previous month');
  await logFlow(app, '11 January 2027');
  await app.pressButton('Back to this month');
  await expect(app.getText('11 March')).toBeVisible();
  await app.captureScreen('cycle-estimate-passed');

  await app.pressButton('19 March 2027');
  await expect(app.getText('You can log today and earlier days.')).toBeVisible();
  await app.captureScreen('cycle-future-day');
});

test('logs a cycle day and an intimacy entry, and finds them in Recent', async ({ app }) => {
  await app.openSampleBook();
  await app.selectTab('Records');
  await expect(app.getText('29 March')).toBeVisible();
  await app.captureScreen('cycle-full');
  await app.pressButton('1 March 2027, Period');
  await expect(app.page.getByRole('checkbox')).toHaveCount(18);
  await app.captureScreen('cycle-day');
  await app.pressButton('Save');
  await logFlow(app, '18 March 2027', 'Light');
  await app.captureScreen('cycle-period-today');

  await app.selectTab('Intimacy');
  await app.captureScreen('intimacy-list');
  await app.pressButton('New intimacy entry');
  await app.fillField('Type', 'x'.repeat(1_001));
  await app.pressButton('Save');
  await expect(app.getText(/This is too long/)).toBeVisible();
  await app.captureScreen('intimacy-error');
  await app.fillField('Type', 'A long bath');
  await app.captureScreen('intimacy-form');
  await app.pressButton('The cottage');
  await app.pressButton('Save');
  await expect(app.getField('Place')).toHaveCount(0);

  await app.selectTab('Recent');
  await expect(app.getText('A long bath')).toBeVisible();
  await app.captureScreen('recent-full');

  // The first page of 100 items ends later than September 2026.
  const olderHeading = app.getText(/ (?!October|November|December)[A-Z]\w+ 202[0-6]$/).first();
  await app.getText('A long bath').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(olderHeading).toBeVisible({ timeout: 500 });
  }).toPass();

  await app.pressButton('Add to your book');
  await app.captureScreen('recent-create-menu');
});

test('restores and removes items in the recycle bin', async ({ app }) => {
  await app.openSampleBook();
  await app.selectTab('Records');
  await app.pressButton('Log today');
  await app.selectTab('Light');
  await app.pressButton('Acne', 'checkbox');
  await app.pressButton('Save');
  await app.selectTab('Recent');
  await deleteItem(app, /^Light flow · Cycle day · Acne/);
  await deleteItem(app, /After the swim$/);
  await deleteItem(app, /^First swim of the year/, 'Entry options');
  await app.selectTab('Intimacy');
  await deleteItem(app, /^Massage/);
  await app.selectTab('Cycle');
  await logFlow(app, '18 March 2027', 'Heavy');

  await app.selectTab('Me');
  await app.pressButton(/^Recycle bin/);
  await expect(app.getText('30 days left')).toHaveCount(4);
  await app.captureScreen('recycle-bin-full');
  await app.pressButton('Restore Light flow');
  await expect(app.getText(/Current: Heavy flow/)).toBeVisible();
  await app.captureScreen('recycle-bin-conflict');
  await app.pressButton('Restore the deleted entry');

  await app.pressButton(/^Heavy flow/);
  await app.captureScreen('recycle-bin-item');
  await app.pressButton('Delete forever');
  await expect(app.getText('Delete this forever?')).toBeVisible();
  await app.pressButton('Delete forever');
  await expect(app.getText('30 days left')).toHaveCount(3);

  await app.pressButton('Empty bin');
  await app.captureScreen('recycle-bin-confirmation');
  await app.pressButton('Delete forever');
  await expect(app.getText('The bin is empty')).toBeVisible();
  await app.captureScreen('recycle-bin-empty');
});

test('keeps 1 January logged in Auckland on 1 January in Honolulu', async ({ app, page }) => {
  const devTools = await page.context().newCDPSession(page);
  await page.clock.setSystemTime(new Date('2026-12-31T20:00Z'));
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await app.createBook(PASSWORD);
  await app.selectTab('Records');
  await logFlow(app, '1 January 2027, Today');
  await app.pressButton('Lock now');

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
  await app.unlockBook(PASSWORD);

  await expect(page.getByLabel('31 December 2026, Today', { exact: true })).toBeVisible();
  await app.pressButton('Next month');
  await expect(page.getByLabel('1 January 2027, Period', { exact: true })).toBeVisible();
});
