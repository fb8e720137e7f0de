import { expect, test } from './fixtures';

test('walks from an empty ledger to its first expense', async ({ app }) => {
  await app.createBook('correct horse battery');
  await app.selectTab('Records');
  await app.selectTab('Insights');
  await app.captureScreen('insights-empty');
  await app.selectTab('Spending');
  await app.captureScreen('spending-empty');

  await app.pressButton('Add an expense');
  await app.fillField('Amount', '14.999');
  await app.pressButton('Save');
  await expect(app.getText(/^That is too many decimals for EUR/)).toBeVisible();
  await app.captureScreen('spending-form-error');
  await app.fillField('Amount', '14,99');
  await app.pressButton('Groceries', 'radio');
  await expect(app.getText('You spent €14.99')).toBeVisible();
  await app.captureScreen('spending-form');

  await app.pressButton('Currency: EUR');
  await app.captureScreen('spending-currencies');
  await app.fillField('Search all currencies', 'zebra');
  await app.captureScreen('spending-currencies-no-results');
  await app.fillField('Search all currencies', 'rupiah');
  await app.pressButton(/^IDR/, 'radio');
  await app.fillField('Amount', '125 000 000');

  await app.pressButton('Edit categories');
  await app.pressButton('New category');
  await app.fillField('Name', 'Repairs to the roof of the garden house');
  await app.pressButton('Amber', 'radio');
  await app.pressButton('House', 'radio');
  await app.captureScreen('spending-category-form');
  await app.pressButton('Save');
  await expect(app.getText('Categories')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Repairs/, 'radio');
  await app.pressButton('Save');

  await expect(app.getText('Net')).toBeVisible();
  await app.captureScreen('spending-long-values');
  await app.selectTab('Cycle');
  await app.pressButton('Log today');
  await app.selectTab('Medium');
  await app.pressButton('Save');
  await app.selectTab('Insights');
  await expect(app.getText(/^No cycle to show/)).toBeVisible();
  await expect(
    app.page.getByRole('img', { name: /^Repairs.*125,000,000\.00, 100%/ }),
  ).toBeVisible();
  await app.captureScreen('insights-long-values');
});

test('walks through six months of spending', async ({ app }) => {
  await app.openSampleBook();
  await app.selectTab('Records');
  await app.selectTab('Insights');
  await expect(app.getText('Last six months')).toBeVisible();
  await app.captureScreen('insights-full');
  await app.pressButton('GBP', 'radio');
  await expect(app.getText('No expenses in GBP this month.')).toBeVisible();
  await app.captureScreen('insights-second-currency');
  await app.pressButton('EUR', 'radio');

  await app.selectTab('Spending');
  await app.captureScreen('spending-month');
  await app.pressButton(/After the swim/);
  await expect(app.getField('Amount')).toHaveValue('4.20');
  await app.captureScreen('spending-edit');
  await app.pressButton('Back');

  await app.pressButton('Previous month');
  await app.pressButton(/^3 \w+ \d{4}$/);
  await expect(app.getText('£178.50')).toBeVisible();
  await app.captureScreen('spending-two-currencies');

  await app.getText('Usual currency').hover();
  await app.captureScreen('spending-empty-day');
  await app.pressButton('Categories and accounts');
  await app.pressButton('Travel');
  await app.pressButton('Remove');
  await app.captureScreen('spending-archive-question');
  await app.pressButton('Archive');
  await app.page.getByRole('button', { name: 'Use “Travel” again' }).scrollIntoViewIfNeeded();
  await app.captureScreen('spending-categories');
});
