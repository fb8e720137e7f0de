import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  killAndRelaunchApp,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
  waitUntilIdle,
} from '../support/appDriver';

async function startForm(title = 'Half typed') {
  const { device } = await launchWithBook();
  await selectTab('Vault');
  await pressButton('New password');
  await fillField('Title', title);
  return device;
}

it('returns to the same form and text after a lock', async () => {
  const device = await startForm();

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
});

it('returns to the same form and text after process death', async () => {
  const device = await startForm();
  await advanceTime(device, 1_000);

  await killAndRelaunchApp(device);
  await unlockBook();

  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
});

it('starts an empty form after a restored draft was saved', async () => {
  const device = await startForm();
  await leaveAndReturn(device);
  await unlockBook();

  await pressButton('Save');
  await pressButton('New password');

  expect(screen.getByLabelText('Title').props.value).toBe('');
});

it('starts an empty form after changes were discarded', async () => {
  await startForm();

  await pressButton('Back');
  await pressButton('Discard changes');
  await pressButton('New password');

  expect(screen.getByLabelText('Title').props.value).toBe('');
});

it('saves text that is typed while a save is in progress', async () => {
  const device = await startForm();
  const resumeTransactions = device.disk.suspendTransactions();

  await pressButton('Save');
  await fillField('Title', 'Fully typed');
  await act(async () => resumeTransactions());
  await waitUntilIdle();

  expect(screen.getByText('Fully typed')).toBeOnTheScreen();
});

it('keeps as a draft an invalid value that is typed while a save is in progress', async () => {
  const device = await startForm();
  const resumeTransactions = device.disk.suspendTransactions();
  await pressButton('Save');
  await fillField('Title', 'a'.repeat(1_001));
  await act(async () => resumeTransactions());
  await waitUntilIdle();

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByLabelText('Title').props.value).toHaveLength(1_001);
});

it('reports a failed save and keeps the text', async () => {
  const device = await startForm();
  device.disk.remainingWriteCount = 0;

  await pressButton('Save');

  expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
});

it('names the limit of a value that is too long', async () => {
  await startForm('a'.repeat(1_001));

  await pressButton('Save');

  expect(
    screen.getByText('This is too long. Shorten it to 1,000 characters to save.'),
  ).toBeOnTheScreen();
});
