import { act, screen } from '@testing-library/react-native';

import {
  fillField,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
  waitUntilIdle,
} from '../support/appDriver';
import { buildPasswordItem } from '../support/records';

async function pressShortcut(device, shortcut) {
  await act(async () => device.widgets.openLink(`latchbook://new/${shortcut}`));
  await waitUntilIdle();
}

it('opens the form of a shortcut only after the unlock', async () => {
  const { device } = await launchWithBook();
  await leaveAndReturn(device);

  await pressShortcut(device, 'password');
  expect(screen.queryByText('New password')).toBeNull();
  await unlockBook();

  expect(await screen.findByText('New password')).toBeOnTheScreen();
});

it('forgets a shortcut when the user leaves without unlocking', async () => {
  const { device } = await launchWithBook();
  await leaveAndReturn(device);
  await pressShortcut(device, 'password');

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.queryByText('New password')).toBeNull();
});

it('returns to an unsaved form under another one instead of opening it twice', async () => {
  const { device } = await launchWithBook();
  await pressShortcut(device, 'password');
  await fillField('Title', 'Harbour Wi-Fi');

  await pressShortcut(device, 'transaction');
  await pressShortcut(device, 'password');

  expect(screen.getByDisplayValue('Harbour Wi-Fi', { includeHiddenElements: true })).toBeVisible();
});

it('shows the paywall instead of a form over the free limit', async () => {
  const { device } = await launchWithBook(Array(3).fill(buildPasswordItem()), { purchased: false });

  await pressShortcut(device, 'password');

  expect(await screen.findByText('Room for everything')).toBeOnTheScreen();
  expect(screen.queryByText('New password')).toBeNull();
});

it('publishes the chosen shortcuts, and nothing from the book', async () => {
  const { device } = await launchWithBook([buildPasswordItem()]);
  await selectTab('Me');
  await pressButton(/^Widget/);

  await pressButton('New entry', 'switch');
  await pressButton(/^Opens/);
  await pressButton('New password', 'radio');

  expect(device.widgets.configuration).toEqual({
    description: expect.stringMatching(/^Shortcuts only/),
    widget: [{ name: 'transaction', label: 'Spending', link: 'latchbook://new/transaction' }],
    control: { name: 'password', label: 'New password', link: 'latchbook://new/password' },
  });
});
