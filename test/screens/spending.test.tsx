import { screen } from '@testing-library/react-native';

import { DEFAULT_LABELS } from '../../src/spending/defaultLabels';
import { listSelectableLabels } from '../../src/spending/labels';
import {
  fillField,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
} from '../support/appDriver';
import { buildTransaction } from '../support/transactions';

const DAY_MS = 24 * 60 * 60 * 1_000;
const CREATE_LABEL = 'Add an expense or income';

async function openSpending(contents = [buildTransaction()]) {
  const { device } = await launchWithBook(contents);
  await selectTab('Records');
  await selectTab('Spending');
  return device;
}

async function fillNewExpense(amountText) {
  await pressButton(CREATE_LABEL);
  await fillField('Amount', amountText);
  await pressButton('Eating out', 'radio');
}

it('saves a first expense from an amount with a decimal comma and a category', async () => {
  await openSpending([]);

  await fillNewExpense('14,99');
  await pressButton('Save');

  expect(screen.getByLabelText('18 March 2027, Today · Selected · Net −€14.99')).toBeOnTheScreen();
});

it('offers the default categories without writing to the disk', async () => {
  const { device } = await launchWithBook();
  device.disk.remainingWriteCount = 1;

  await selectTab('Records');
  await selectTab('Spending');
  await pressButton(CREATE_LABEL);

  expect(screen.getByRole('radio', { name: 'Groceries' })).toBeOnTheScreen();
  expect(device.disk.remainingWriteCount).toBe(1);
});

it('names the cause of a refused amount', async () => {
  await openSpending();

  await fillNewExpense('-5');
  await pressButton('Save');

  expect(screen.getByText(/^An amount cannot be negative/)).toBeOnTheScreen();
});

it('does not save income under an expense category', async () => {
  await openSpending();
  await fillNewExpense('5');

  await selectTab('Income');
  await pressButton('Save');

  expect(screen.getByText('Choose a category to save.')).toBeOnTheScreen();
});

it('returns to the typed amount and its category after a lock', async () => {
  const device = await openSpending();
  await fillNewExpense('14,9');

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByDisplayValue('14,9')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Eating out' })).toBeChecked();
});

it.each([
  ['the selected day', 1_000, 'Date: 3 March 2027'],
  ['today once the selection has expired', DAY_MS, 'Date: 19 March 2027'],
])('after a lock, dates a new entry %s', async (_, durationMs, expectedLabel) => {
  const device = await openSpending();
  await pressButton('3 March 2027');

  await leaveAndReturn(device, durationMs);
  await unlockBook();
  await pressButton(CREATE_LABEL);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('totals an entry in another currency separately', async () => {
  await openSpending();
  await fillNewExpense('20');

  await pressButton('Currency: EUR');
  await pressButton(/^GBP/, 'radio');
  await pressButton('Save');

  expect(screen.getByText('£20.00')).toBeOnTheScreen();
  expect(screen.getByText('€42.50')).toBeOnTheScreen();
});

it('starts new entries in the currency that was set as the usual one', async () => {
  await openSpending();

  await pressButton(/^Usual currency/);
  await pressButton(/^JPY/, 'radio');
  await pressButton(CREATE_LABEL);

  expect(screen.getByLabelText('Currency: JPY')).toBeOnTheScreen();
});

it('updates the month total after an edit', async () => {
  await openSpending();

  await pressButton(/^Groceries/);
  await fillField('Amount', '40');
  await pressButton('Save');

  expect(screen.getByText('€40.00')).toBeOnTheScreen();
});

it('deletes an entry to the recycle bin, from which Undo restores it', async () => {
  await openSpending();
  await pressButton(/^Groceries/);

  await pressButton('Delete');
  expect(screen.getByText('See where it goes')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(screen.getByText('€42.50')).toBeOnTheScreen();
});

it('keeps an archived category in Insights', async () => {
  await openSpending();
  await pressButton('Categories and accounts');
  await pressButton('Groceries');

  await pressButton('Remove');
  await pressButton('Archive');
  await pressButton('Back');
  await selectTab('Insights');

  expect(
    screen.getByLabelText('Groceries: €42.50, 100% of this month’s spending'),
  ).toBeOnTheScreen();
});

it('returns to a half-typed account name after a lock', async () => {
  const device = await openSpending();
  await pressButton('Categories and accounts');
  await selectTab('Accounts');
  await pressButton('New account');
  await fillField('Name', 'Joint acc');

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByDisplayValue('Joint acc')).toBeOnTheScreen();
});

it('gives screen readers the exact value of each bar', async () => {
  const periodDays = ['2027-02-01', '2027-03-01'].map((date) => ({
    type: 'cycleDay',
    date,
    flow: 2,
    symptoms: [],
    note: '',
  }));
  await openSpending([
    buildTransaction({ date: '2027-01-10', amountMinor: 180_049 }),
    ...periodDays,
  ]);

  await selectTab('Insights');

  expect(screen.getByLabelText('January 2027: €1,800.49')).toBeOnTheScreen();
  expect(screen.getByLabelText('March 2027: 28 days')).toBeOnTheScreen();
});

it('lists a long day in pages of 30', async () => {
  await openSpending(Array(31).fill(buildTransaction()));
  expect(screen.getAllByText('Groceries')).toHaveLength(30);

  await pressButton('Show more');

  expect(screen.getAllByText('Groceries')).toHaveLength(31);
});

it('expands the categories that the chart merges', async () => {
  const categories = listSelectableLabels(DEFAULT_LABELS, 'expense');
  await openSpending(categories.map(({ id }) => buildTransaction({ categoryId: id })));
  await selectTab('Insights');

  await pressButton('Show all categories');

  expect(screen.getAllByLabelText(/10% of this month’s spending$/)).toHaveLength(10);
});
