import { SAMPLE_PASSWORD } from '../../dev/sample/samplePassword';
import { expect, test } from './fixtures';

test('browses, filters and searches the diary', async ({ app, page }) => {
  await app.openSampleBook();
  await expect(app.getText('First swim of the year')).toBeVisible();
  await app.captureScreen('notes-list');

  await app.pressButton('Filter by folder');
  await app.captureScreen('notes-folders');
  await app.pressButton('Edit folder Work');
  await app.fillField('Folder name', 'travel');
  await app.pressButton('Save');
  await expect(app.getText('You already have a folder with this name.')).toBeVisible();
  await app.captureScreen('notes-folder-form');
  await app.fillField('Folder name', 'Office');
  await app.pressButton('Save');
  await app.pressButton(/^Office/, 'radio');
  await app.pressButton('Filter by tag');
  await app.captureScreen('notes-tag-filter');
  await app.pressButton(/^sea/, 'radio');
  await app.captureScreen('notes-no-matches');
  await app.pressButton('Clear filters');

  await app.pressButton('Search');
  await app.fillField('Search', 'CAFE');
  await expect(app.getText('café').first()).toBeVisible();
  await app.captureScreen('notes-search');

  await app.pressButton('Show calendar');
  await app.pressButton('Previous month');
  await app.pressButton(/1 entry, mood/);
  await app.captureScreen('notes-calendar');

  await app.selectTab('Me');
  await app.pressButton(/^Year in Review/);
  await app.pressButton(/^Change year/);
  await page.getByRole('radio').nth(1).click();
  await app.captureScreen('notes-year-in-review');
});

test('reads formatted, locked and sealed entries', async ({ app, page }) => {
  await app.openSampleBook();
  await app.pressButton(/First swim of the year/);
  await app.pressButton('Check the tide first', 'checkbox');
  await expect(page.getByRole('checkbox', { name: 'Check the tide first' })).toBeChecked();
  await app.captureScreen('notes-reader');
  await app.getText(/^Nobody on the beach/).click();
  await expect(app.getField('Entry')).toBeFocused();
  await page.keyboard.type(' Good dog.');
  await expect(app.getField('Entry')).toHaveValue(/rescuing\. Good dog\.\n/);
  await app.captureScreen('notes-editor');
  await app.pressButton('Save');

  await app.pressButton(/Bread, third attempt/);
  await app.captureScreen('notes-reader-lists');
  await app.pressButton('Back');

  await app.pressButton(/To me, a year from now/);
  await app.captureScreen('notes-sealed');
  await app.pressButton('Back');

  await app.pressButton(/What I did not say/);
  await app.captureScreen('notes-locked');
  await app.fillField('Password', SAMPLE_PASSWORD);
  await app.pressButton('Open entry');
  await expect(app.getText(/^That I was hurt/)).toBeVisible();
});

test('writes an entry with the toolbar and seals it', async ({ app, page }) => {
  await app.openSampleBook();
  await app.pressButton('New entry');
  await app.captureScreen('notes-editor-empty');
  await app.fillField('Title', 'Packing');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Travel light');
  for (let count = 0; count < 'light'.length; count++) await page.keyboard.press('Shift+ArrowLeft');
  await app.pressButton('Bold');
  await app.pressButton('Italic');
  await page.keyboard.press('End');
  await page.keyboard.press('Enter');
  await app.pressButton('Checkbox');
  await page.keyboard.type('Towel\nTicket\n\nDone');
  await expect(app.getField('Entry')).toHaveValue(
    'Travel ***light***\n- [ ] Towel\n- [ ] Ticket\nDone',
  );

  await app.pressButton('Mood');
  await app.captureScreen('notes-mood');
  await app.pressButton('Good', 'radio');
  await app.pressButton('Tags');
  await app.pressButton('Add tag travel');
  await app.captureScreen('notes-tags');
  await app.pressButton('Done');
  await app.pressButton('Entry options');
  await app.captureScreen('notes-editor-menu');
  await app.pressButton('Time Capsule');
  await app.pressButton('Next month');
  await app.captureScreen('notes-capsule-date');
  await page.getByRole('dialog').getByRole('button', { name: /^15 / }).click();
  await app.pressButton('Save');
  await app.captureScreen('notes-capsule-confirmation');
  await app.pressButton('Seal entry');
  await expect(page.getByRole('button', { name: /Packing.*Sealed until 15/ })).toBeVisible();
});

test('saves and opens a very long first entry', async ({ app, page }) => {
  await app.createBook('correct horse battery');
  await app.captureScreen('notes-empty');
  await app.selectTab('Me');
  await app.pressButton(/^Year in Review/);
  await app.captureScreen('notes-year-in-review-empty');
  await app.pressButton('Back');
  await app.selectTab('Notes');

  await app.pressButton('New entry');
  await app.fillField('Entry', 'word '.repeat(100_001));
  await expect(app.getText(/^An entry holds up to 500,000 characters/)).toBeVisible();
  await app.captureScreen('notes-too-long');
  const literalLine =
    '<img src="https://example.com/a.png"> ![photo](https://example.com/b.png) 🌊';
  const body = `${literalLine}\nمرحبا **بالعالم**\n${'A **long** day at sea.\n'.repeat(9_000)}`;
  // Pasted, because Chromium inserts filled text one line at a time.
  await page.evaluate((text) => navigator.clipboard.writeText(text), body);
  await app.getField('Entry').press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+v');
  await expect
    .poll(async () => (await app.getField('Entry').inputValue()).length)
    .toBe(body.length);
  await app.pressButton('Save');
  await app.pressButton(/<img src/);
  await expect(app.getText(literalLine)).toBeVisible();
  await app.captureScreen('notes-reader-long');
});

test('keeps the day of an entry when the time zone changes', async ({ app, page, context }) => {
  // These zones are 25 hours apart, so they are never on the same day.
  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Kiritimati' });
  await app.openSampleBook();
  await app.pressButton('New entry');
  await app.fillField('Entry', 'Before the flight');
  await app.pressButton('Back');
  const row = page.getByRole('button', { name: /Before the flight/ });
  const rowText = await row.textContent();

  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Pago_Pago' });
  await app.pressButton('Lock now');
  await app.unlockBook(SAMPLE_PASSWORD);

  expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(660);
  await expect(row).toHaveText(rowText);
});

test('saves the open entry when another is chosen in the wide layout', async ({ app, page }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await app.openSampleBook();
  await app.pressButton(/Seedlings/);
  await app.pressButton('Edit');
  await app.fillField('Entry', 'All twelve are up.');

  await app.pressButton(/What I did not say/);

  await expect(app.getText('This entry is locked')).toBeVisible();
  await expect(page.getByRole('button', { name: /All twelve are up/ })).toBeVisible();
});

test('offers writing help', async ({ app }) => {
  await app.openSampleBook();
  await app.selectDevChoice('Writing help result', 'pending');
  await app.pressButton(/First swim of the year/);
  await app.pressButton('Edit');
  await app.pressButton('Writing help');
  await app.captureScreen('writing-help-tasks');
  await app.pressButton(/^Summarise/);
  await app.captureScreen('writing-help-working');
  await app.pressButton('Cancel');
  await app.captureScreen('writing-help-cancelled');

  await app.selectDevChoice('Writing help result', 'failed');
  await app.pressButton('Try again');
  await expect(app.getText(/^Writing help did not finish/)).toBeVisible();
  await app.captureScreen('writing-help-failed');

  await app.selectDevChoice('Writing help result', 'sample');
  await app.pressButton('Try again');
  await expect(app.getText('Add to entry')).toBeVisible();
  await app.captureScreen('writing-help-result');
  await app.pressButton('Add to entry');
  await expect(app.getField('Entry')).toHaveValue(/\n> Sample text: The water was cold\n/);

  await app.selectDevChoice('Writing help result', 'tooLong');
  await app.pressButton('Writing help');
  await app.pressButton(/^Reflect/);
  await expect(app.getText(/^This entry is too long/)).toBeVisible();
  await app.captureScreen('writing-help-too-long');
});
