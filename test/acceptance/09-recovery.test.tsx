import { screen } from '@testing-library/react-native';

import {
  enterNewPassword,
  fillField,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
} from '../support/appDriver';
import { buildNote, buildPasswordItem } from '../support/records';

async function openRecovery() {
  const book = await launchWithBook([
    buildNote({ title: 'First swim' }),
    buildPasswordItem({ password: 'tr0ub4dor&3' }),
  ]);
  await pressButton('Lock now');
  await pressButton('Forgot password?');
  return book;
}

it('makes all content readable with the recovery code and a new password', async () => {
  const { recoveryWords } = await openRecovery();

  await fillField(
    'Recovery code',
    recoveryWords.map((word, index) => `${index + 1}. ${word.toUpperCase()}`).join(', '),
  );
  await pressButton('Continue');
  await enterNewPassword('New password', 'a new password', 'Open my book');

  expect(await screen.findByText('First swim')).toBeOnTheScreen();
  await selectTab('Vault');
  await pressButton(/^Mail/);
  await pressButton('Show Password');
  expect(screen.getByText('tr0ub4dor&3')).toBeOnTheScreen();
});

it('points out a wrong word by its position', async () => {
  const { recoveryWords } = await openRecovery();

  await fillField('Recovery code', recoveryWords.with(6, 'notaword').join(' '));
  await pressButton('Continue');

  expect(screen.getByText(/^Word 7 is not a recovery word/)).toBeOnTheScreen();
});

it('refuses the valid code of another book', async () => {
  await openRecovery();

  await fillField('Recovery code', `${'zoo '.repeat(23)}vote`);
  await pressButton('Continue');

  expect(screen.getByText(/^These words do not open this book/)).toBeOnTheScreen();
});

it('completes a word from a suggestion', async () => {
  await openRecovery();
  await fillField('Recovery code', 'legal saus');

  await pressButton('sausage');

  expect(screen.getByLabelText('Recovery code').props.value).toBe('legal sausage ');
});

it('discards typed words when the app leaves the foreground', async () => {
  const { device, recoveryWords } = await openRecovery();
  await fillField('Recovery code', recoveryWords.join(' '));

  await leaveAndReturn(device);

  expect(screen.getByLabelText('Recovery code').props.value).toBe('');
});
