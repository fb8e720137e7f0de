import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getRenderedStrings,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
} from '../support/appDriver';
import { buildPasswordItem } from '../support/records';

async function copyPassword({ failingOperation = null } = {}) {
  const { device } = await launchWithBook([buildPasswordItem({ password: 'tr0ub4dor&3' })]);
  device.clipboard.failingOperation = failingOperation;
  await selectTab('Vault');
  await pressButton('Copy the password for Mail');
  return device;
}

it('empties the clipboard 30 s after a copy', async () => {
  const device = await copyPassword();
  expect(device.clipboard.getText()).toBe('tr0ub4dor&3');

  await advanceTime(device, 30_000);

  expect(device.clipboard.getText()).toBe('');
});

it('counts down in a toast until the clipboard is cleared', async () => {
  const device = await copyPassword();
  expect(screen.getByText('Clears in 30 s')).toBeOnTheScreen();

  await advanceTime(device, 18_000);
  expect(screen.getByText('Clears in 12 s')).toBeOnTheScreen();

  await advanceTime(device, 12_000);
  expect(screen.queryByText('Password copied')).toBeNull();
});

it('never renders the copied value', async () => {
  await copyPassword();

  expect(getRenderedStrings()).not.toContain('tr0ub4dor');
});

it('keeps the value for pasting across a lock, and still clears it', async () => {
  const device = await copyPassword();

  await leaveAndReturn(device, 10_000);
  expect(device.clipboard.getText()).toBe('tr0ub4dor&3');

  await advanceTime(device, 20_000);
  expect(device.clipboard.getText()).toBe('');
});

it('empties the clipboard on "Clear now"', async () => {
  const device = await copyPassword();

  await pressButton('Clear now');

  expect(device.clipboard.getText()).toBe('');
});

it('reports a failed write and shows no success toast', async () => {
  await copyPassword({ failingOperation: 'write' });

  expect(screen.getByText('That could not be copied. Try again.')).toBeOnTheScreen();
  expect(screen.queryByText('Password copied')).toBeNull();
});
