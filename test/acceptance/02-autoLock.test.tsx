import { screen } from '@testing-library/react-native';

import {
  fillField,
  getRenderedStrings,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
} from '../support/appDriver';
import { buildPasswordItem } from '../support/records';

async function saveMarkedItem() {
  const { device } = await launchWithBook();
  await selectTab('Vault');
  await pressButton('New password');
  for (const label of ['Title', 'Username', 'Password', 'Website', 'Note'])
    await fillField(label, `MARKED ${label}`);
  await pressButton('Save');
  await pressButton(/^MARKED Title/);
  return device;
}

it('shows only the Lock screen after the app returns from the background', async () => {
  const { device } = await launchWithBook([
    buildPasswordItem(),
    buildPasswordItem({ title: 'Bank' }),
  ]);
  await selectTab('Vault');
  await screen.findByText('Bank');

  await leaveAndReturn(device);

  const texts = screen.getAllByText(/./, { includeHiddenElements: true });
  expect(texts.map((text) => text.props.children)).toEqual([
    'Latchbook',
    'Unlock',
    'Forgot password?',
  ]);
});

it('leaves no saved text in the rendered tree after a lock', async () => {
  const device = await saveMarkedItem();
  expect(getRenderedStrings()).toContain('MARKED');

  await leaveAndReturn(device);

  expect(getRenderedStrings()).not.toContain('MARKED');
});

it('leaves no saved text in any file', async () => {
  const device = await saveMarkedItem();

  await leaveAndReturn(device);

  expect(device.disk.findFilesContaining('SQLite format')).toHaveLength(2);
  expect(device.disk.findFilesContaining('MARKED')).toEqual([]);
});
