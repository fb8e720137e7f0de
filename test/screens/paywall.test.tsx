import { act, screen } from '@testing-library/react-native';

import {
  createPhone,
  fillField,
  killAndRelaunchApp,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
  waitUntilIdle,
} from '../support/appDriver';
import { BACKUP_PASSWORD, createBackupFile } from '../support/backups';
import { buildPasswordItem } from '../support/records';
import { createTestBook } from '../support/testBook';

const BUY_LABEL = 'Unlock for €14.99';
const THANKS_MESSAGE = 'Your book is unlimited now. Thank you.';

function launchFreeBook(itemCount, device = createPhone()) {
  return launchWithBook(Array(itemCount).fill(buildPasswordItem()), { device, purchased: false });
}

async function attemptFourthItem(device) {
  await launchFreeBook(3, device);
  await selectTab('Vault');
  await pressButton('New password');
}

async function openPaywall(outcome = 'purchased') {
  const device = createPhone();
  device.billing.outcome = outcome;
  await attemptFourthItem(device);
  return device;
}

it.each(['Vault', 'Records'])('says in %s how many free items are left', async (tabName) => {
  await launchFreeBook(2);

  await selectTab(tabName);

  expect(screen.getByText('1 free item left')).toBeOnTheScreen();
});

it('continues to the form after a purchase', async () => {
  await openPaywall();

  await pressButton(BUY_LABEL);

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  expect(screen.getByText(THANKS_MESSAGE)).toBeOnTheScreen();
});

it.each([
  ['cancelled', /^Cancelled/],
  ['pending', /^The store is waiting/],
  ['failed', /^The store could not finish/],
])('explains a %s purchase and keeps the limit', async (outcome, expectedMessage) => {
  await openPaywall(outcome);

  await pressButton(BUY_LABEL);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByText('No free items left')).toBeOnTheScreen();
});

it('loads the price again after the store was unreachable', async () => {
  const device = await openPaywall('offline');
  await screen.findByText(/^The store cannot be reached/);
  device.billing.outcome = 'purchased';

  await pressButton('Try again');

  expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
});

it('continues to the form when a pending purchase is paid', async () => {
  const device = await openPaywall('pending');
  await pressButton(BUY_LABEL);

  await act(async () => device.billing.completePayment());

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

it('picks up at unlock a purchase that was paid while the app was closed', async () => {
  const device = await openPaywall('pending');
  await pressButton(BUY_LABEL);
  await killAndRelaunchApp(device);
  device.billing.completePayment();

  await unlockBook();

  expect(await screen.findByText(THANKS_MESSAGE)).toBeOnTheScreen();
});

it('closes at a lock without opening the form', async () => {
  const device = await openPaywall();

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.queryByText('Room for everything')).toBeNull();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

it('explains where to buy on a device without billing', async () => {
  await attemptFourthItem({ ...createPhone(), billing: undefined });

  expect(await screen.findByText(/^The purchase is made in Latchbook on/)).toBeOnTheScreen();
});

it('restores the purchase from a backup on a device without billing', async () => {
  const device = { ...createPhone(), billing: undefined };
  const { session } = await createTestBook({ purchased: true });
  device.backupFiles.pickedFile = await createBackupFile(session);
  await attemptFourthItem(device);

  await pressButton('Restore purchase');
  await pressButton('Choose a file');
  await fillField('Backup password', BACKUP_PASSWORD);
  await pressButton('Open backup');
  await waitUntilIdle();

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

describe('Restore purchase in Me', () => {
  it("applies the store account's purchase", async () => {
    const { device } = await launchFreeBook(0);
    device.billing.completePayment();
    await selectTab('Me');

    await pressButton('Restore purchase');

    expect(await screen.findByText('Purchased')).toBeOnTheScreen();
  });

  it('says when the store account has none', async () => {
    await launchFreeBook(0);
    await selectTab('Me');

    await pressButton('Restore purchase');

    expect(await screen.findByText(/^This store account has no purchase/)).toBeOnTheScreen();
  });
});
