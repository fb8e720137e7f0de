import { screen } from '@testing-library/react-native';

import { advanceTime, launchWithBook, pressButton, selectTab } from '../support/appDriver';
import { buildPasswordItem } from '../support/records';

async function openItem(password) {
  const { device } = await launchWithBook([buildPasswordItem({ password })]);
  await selectTab('Vault');
  await pressButton(/^Mail/);
  return device;
}

it('reveals a password on tap and masks it again after 5 s', async () => {
  const device = await openItem('tr0ub4dor&3');
  expect(screen.queryByText('tr0ub4dor&3')).toBeNull();

  await pressButton('Show Password');
  await advanceTime(device, 4_999);
  expect(screen.getByText('tr0ub4dor&3')).toBeOnTheScreen();

  await advanceTime(device, 1);
  expect(screen.queryByText('tr0ub4dor&3', { includeHiddenElements: true })).toBeNull();
});

it.each(['abc', 'a'.repeat(40)])('masks "%s" with twelve dots', async (password) => {
  await openItem(password);

  expect(await screen.findByText('••••••••••••')).toBeOnTheScreen();
});
