import { screen } from '@testing-library/react-native';

import {
  confirmRecoveryWords,
  enterNewPassword,
  fillField,
  killAndRelaunchApp,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  readRecoveryWords,
  selectTab,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { TEST_PASSWORD } from '../support/testBook';

async function openMeRow(name, password = TEST_PASSWORD) {
  const book = await launchWithBook();
  await selectTab('Me');
  await pressButton(name);
  await submitPassword(password, 'Continue');
  return book;
}

async function enterRecoveryCode(words) {
  await pressButton('Lock now');
  await pressButton('Forgot password?');
  await fillField('Recovery code', words.join(' '));
  await pressButton('Continue');
}

it('changes the password', async () => {
  await openMeRow('Change password');

  await enterNewPassword('New password', 'a new password', 'Save');
  await pressButton('Lock now');
  await unlockBook('a new password');

  expect(screen.getByRole('tab', { name: 'Me' })).toBeSelected();
});

it('does not offer a password change after a wrong password', async () => {
  await openMeRow('Change password', 'wrong');

  expect(screen.queryByLabelText('New password')).toBeNull();
  expect(screen.getByText('That is not the password. Try again.')).toBeOnTheScreen();
});

it('asks for the password again when a lock interrupts a password change', async () => {
  const { device } = await openMeRow('Change password');

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByText('Enter your password to continue.')).toBeOnTheScreen();
});

it('invalidates the old recovery code once the new one is checked', async () => {
  const { recoveryWords } = await openMeRow('New recovery code');

  await confirmRecoveryWords(await readRecoveryWords());
  await enterRecoveryCode(recoveryWords);

  expect(screen.getByText(/^These words do not open this book/)).toBeOnTheScreen();
});

it('keeps the old recovery code when the new one is abandoned', async () => {
  const { recoveryWords } = await openMeRow('New recovery code');

  await pressButton('Back');
  await pressButton('Keep the old code');
  await enterRecoveryCode(recoveryWords);

  expect(screen.getByText('Choose a new password')).toBeOnTheScreen();
});

it('keeps the appearance across a restart', async () => {
  const { device } = await launchWithBook();
  await selectTab('Me');
  await pressButton(/^Appearance/);
  await pressButton('Light', 'radio');

  await killAndRelaunchApp(device);
  await unlockBook();
  await selectTab('Me');

  expect(screen.getByText('Light')).toBeOnTheScreen();
});
