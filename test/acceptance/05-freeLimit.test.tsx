import { screen } from '@testing-library/react-native';

import { fillField, launchWithBook, pressButton, selectTab } from '../support/appDriver';
import { buildTransaction } from '../support/transactions';

function launchWithThreeRecords() {
  return launchWithBook(Array(3).fill(buildTransaction()), { purchased: false });
}

async function attemptFourthTransaction() {
  await launchWithThreeRecords();
  await selectTab('Records');
  await selectTab('Spending');
  await pressButton('Add an expense or income');
}

it('shows the paywall in place of the form for a fourth transaction', async () => {
  await attemptFourthTransaction();

  expect(await screen.findByText(/^Your three free items are in use/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount', { includeHiddenElements: true })).toBeNull();
});

it('opens the transaction form after the purchase', async () => {
  await attemptFourthTransaction();

  await pressButton('Unlock for €14.99');

  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
});

it('saves a diary entry at the limit', async () => {
  await launchWithThreeRecords();

  await pressButton('New entry');
  await fillField('Title', 'Still free');
  await pressButton('Save');

  expect(await screen.findByText('Still free')).toBeOnTheScreen();
});
