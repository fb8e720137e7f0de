import { screen } from '@testing-library/react-native';

import {
  confirmRecoveryWords,
  createPhone,
  enterNewPassword,
  fillField,
  launchApp,
  leaveAndReturn,
  pressButton,
  readRecoveryWords,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { TEST_PASSWORD } from '../support/testBook';

async function startSetup() {
  const device = createPhone();
  await launchApp(device);
  await pressButton('Start a new book');
  return device;
}

it('shows the empty Notes tab after setup', async () => {
  await startSetup();

  await enterNewPassword('Password', TEST_PASSWORD, 'Continue');
  await confirmRecoveryWords(await readRecoveryWords());

  expect(await screen.findByText('Write your first entry')).toBeOnTheScreen();
});

it('does not finish without the three recovery words', async () => {
  await startSetup();
  await enterNewPassword('Password', TEST_PASSWORD, 'Continue');

  await confirmRecoveryWords(new Array(24).fill('wrongword'));

  expect(screen.getAllByText(/^That is not word \d+/)).toHaveLength(3);
  expect(screen.queryByText('Write your first entry')).toBeNull();
});

it('refuses a password of 7 characters', async () => {
  await startSetup();

  await enterNewPassword('Password', '1234567', 'Continue');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('refuses two different passwords', async () => {
  await startSetup();
  await fillField('Password', TEST_PASSWORD);
  await fillField('Type it again', 'something else');

  await pressButton('Continue');

  expect(screen.getByText('The two passwords are not the same.')).toBeOnTheScreen();
});

it('keeps the screen awake only while the words are needed', async () => {
  const { keepAwake } = await startSetup();
  await enterNewPassword('Password', TEST_PASSWORD, 'Continue');
  expect(keepAwake.wakeLockCount).toBe(1);

  await confirmRecoveryWords(await readRecoveryWords());

  expect(keepAwake.wakeLockCount).toBe(0);
});

it('returns to the same words after a lock', async () => {
  const device = await startSetup();
  await enterNewPassword('Password', TEST_PASSWORD, 'Continue');
  const words = await readRecoveryWords();

  await leaveAndReturn(device);
  await unlockBook();

  expect(await readRecoveryWords()).toEqual(words);
});

it('asks for the password before showing the words after a biometric unlock', async () => {
  const device = await startSetup();
  await pressButton('Face unlock', 'switch');
  await enterNewPassword('Password', TEST_PASSWORD, 'Continue');
  await leaveAndReturn(device);

  await pressButton('Use face unlock');
  await screen.findByText('Your recovery code');
  expect(screen.queryAllByLabelText(/^Word \d+: /)).toEqual([]);

  await submitPassword(TEST_PASSWORD, 'Continue');
  expect(await readRecoveryWords()).toHaveLength(24);
});
