import { screen } from '@testing-library/react-native';

import {
  createPhone,
  enterNewPassword,
  fillField,
  getRenderedStrings,
  launchApp,
  leaveAndReturn,
  pressButton,
  selectTab,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { createBookWithDecoy, DECOY_PASSWORD } from '../support/decoyBook';
import { TEST_PASSWORD } from '../support/testBook';

async function openMeWithDecoy() {
  const { device, manager } = await createBookWithDecoy({ device: createPhone() });
  await manager.close();
  await launchApp(device);
  await unlockBook();
  await selectTab('Me');
  return device;
}

async function openDecoyAction(name) {
  const device = await openMeWithDecoy();
  await pressButton(/^Decoy password/);
  await pressButton(name);
  return device;
}

it("refuses the book's own password as the decoy password", async () => {
  await openDecoyAction('Change decoy password');
  await submitPassword(TEST_PASSWORD, 'Continue');

  await enterNewPassword('Decoy password', TEST_PASSWORD, 'Save');

  expect(screen.getByText('That password opens this book. Choose another.')).toBeOnTheScreen();
});

it('drops a typed decoy password at a lock, and asks for the password again', async () => {
  const device = await openDecoyAction('Change decoy password');
  await submitPassword(TEST_PASSWORD, 'Continue');
  await fillField('Decoy password', 'half typed');

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByText('Enter your password to continue.')).toBeOnTheScreen();
  expect(getRenderedStrings()).not.toContain('half typed');
});

it('rejects the decoy password once the decoy is removed', async () => {
  const device = await openDecoyAction('Remove decoy');
  await pressButton('Erase the decoy');
  await submitPassword(TEST_PASSWORD, 'Continue');
  await screen.findByText('Decoy removed');

  await leaveAndReturn(device);
  await submitPassword(DECOY_PASSWORD);

  expect(screen.getByText('That is not the password. Try again.')).toBeOnTheScreen();
});

it('keeps the decoy when the password check is dismissed', async () => {
  await openDecoyAction('Remove decoy');

  await pressButton('Erase the decoy');
  await pressButton('Close');

  expect(screen.getByText('Change decoy password')).toBeOnTheScreen();
});

describe('face unlock with a decoy set', () => {
  it('stays off when the warning is declined', async () => {
    await openMeWithDecoy();

    await pressButton('Face unlock', 'switch');
    await pressButton('Cancel');

    expect(screen.getByRole('switch', { name: 'Face unlock' })).not.toBeChecked();
  });

  it('turns on after the warning and the password', async () => {
    await openMeWithDecoy();

    await pressButton('Face unlock', 'switch');
    await pressButton('Turn on anyway');
    await submitPassword(TEST_PASSWORD, 'Continue');

    expect(screen.getByRole('switch', { name: 'Face unlock' })).toBeChecked();
  });
});
