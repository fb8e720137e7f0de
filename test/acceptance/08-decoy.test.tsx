import { screen } from '@testing-library/react-native';

import {
  enterNewPassword,
  fillField,
  getRenderedStrings,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  submitPassword,
  unlockBook,
} from '../support/appDriver';
import { DECOY_PASSWORD } from '../support/decoyBook';
import { buildNote } from '../support/records';
import { TEST_PASSWORD } from '../support/testBook';

async function setAndUnlockDecoy() {
  const { device } = await launchWithBook([buildNote({ title: 'Real note' })]);
  await selectTab('Me');
  await pressButton(/^Decoy password/);
  await pressButton('Set a decoy password');
  await submitPassword(TEST_PASSWORD, 'Continue');
  await enterNewPassword('Decoy password', DECOY_PASSWORD, 'Save');
  await leaveAndReturn(device);
  await unlockBook(DECOY_PASSWORD);
  return device;
}

it('opens an empty book, without the real notes, for the decoy password', async () => {
  await setAndUnlockDecoy();

  expect(screen.getByText('Write your first entry')).toBeOnTheScreen();
  expect(getRenderedStrings()).not.toContain('Real note');
});

it("does not show a decoy's note in the primary", async () => {
  const device = await setAndUnlockDecoy();
  await pressButton('New entry');
  await fillField('Title', 'Cover story');
  await pressButton('Save');
  await screen.findByText('Cover story');

  await leaveAndReturn(device);
  await unlockBook();
  await pressButton('Back');
  await selectTab('Notes');

  expect(screen.getByText('Real note')).toBeOnTheScreen();
  expect(getRenderedStrings()).not.toContain('Cover story');
});
