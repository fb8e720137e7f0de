import { SAMPLE_PASSWORD } from '../../dev/sample/samplePassword';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app, page }) => {
  await page.goto('/?sample&records=1000');
  await app.unlockBook(SAMPLE_PASSWORD);
  await expect(app.getText(/^#/).first()).toBeVisible();
});

test('scrolls past the first page of notes', async ({ app, page }) => {
  // The book spans 40 days, so only the backdated notes at its end have these years.
  const year = new Date().getFullYear();
  const oldMonthHeading = app.getText(new RegExp(` (${year - 2}|${year - 3})$`));
  await app.getText(/^#/).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    expect(await oldMonthHeading.count()).toBeGreaterThan(0);
  }).toPass({ timeout: 30_000 });
});

test('renders no further rows while a route covers the list', async ({ app, page }) => {
  await app.pressButton('New entry');
  await app.fillField('Title', 'Over the list');

  expect(await page.getByText(/^#/).count()).toBeLessThan(50);
});
