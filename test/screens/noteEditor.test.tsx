import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  killAndRelaunchApp,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  unlockBook,
} from '../support/appDriver';
import { buildNote } from '../support/records';

async function startNote(body) {
  const { device } = await launchWithBook();
  await pressButton('New entry');
  await fillField('Entry', body);
  return device;
}

async function editSavedNote() {
  await launchWithBook([buildNote()]);
  await pressButton(/First swim/);
  await pressButton('Edit');
}

it('saves on going back, and lists an untitled note by its date', async () => {
  await startNote('One line');

  await pressButton('Back');

  expect(screen.getByText('18 March 2027')).toBeOnTheScreen();
  expect(screen.getByText('One line')).toBeOnTheScreen();
});

it.each(['Back', 'Save'])('stores no empty note on %s', async (buttonName) => {
  await startNote(' \n');

  await pressButton(buttonName);

  expect(screen.getByText('Write your first entry')).toBeOnTheScreen();
});

it('keeps the text through process death', async () => {
  const device = await startNote('Half a thought');
  await advanceTime(device, 1_000);

  await killAndRelaunchApp(device);
  await unlockBook();

  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('keeps a half-typed tag through a lock', async () => {
  const device = await startNote('One line');
  await pressButton('Tags');
  await fillField('Add a tag', 'sea');

  await leaveAndReturn(device);
  await unlockBook();
  await pressButton('Done');
  await pressButton('Save');

  expect(screen.getByText('#sea')).toBeOnTheScreen();
});

it('stays open with the text when the save on going back fails', async () => {
  const device = await startNote('One line');
  device.disk.remainingWriteCount = 0;

  await pressButton('Back');

  expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('One line')).toBeOnTheScreen();
});

it('names the limit and keeps a body that exceeds it', async () => {
  const device = await startNote('a'.repeat(500_001));

  await pressButton('Back');
  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByText(/^An entry holds up to 500,000 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Entry').props.value).toHaveLength(500_001);
});

it('keeps the selection when formatting it', async () => {
  await startNote('a cold day');
  fireEvent(screen.getByLabelText('Entry'), 'selectionChange', {
    nativeEvent: { selection: { start: 2, end: 6 } },
  });

  await pressButton('Bold');

  expect(screen.getByLabelText('Entry').props).toMatchObject({
    value: 'a **cold** day',
    selection: { start: 4, end: 8 },
  });
});

it('keeps the saved text when changes are discarded', async () => {
  await editSavedNote();
  await fillField('Entry', 'Overwritten');

  await pressButton('Entry options');
  await pressButton('Discard changes');
  await pressButton('Discard changes');

  expect(screen.getByText('The water was cold.')).toBeOnTheScreen();
});

it('offers Undo, with the saved text, for a note that was emptied', async () => {
  await editSavedNote();
  await fillField('Title', '');
  await fillField('Entry', '');

  await pressButton('Back');
  await pressButton('Undo');

  expect(screen.getByText('The water was cold.')).toBeOnTheScreen();
});

it('restores the latest text of a note that was deleted while editing', async () => {
  await editSavedNote();
  await fillField('Entry', 'Latest words');

  await pressButton('Entry options');
  await pressButton('Delete');
  await pressButton('Undo');

  expect(screen.getByText('Latest words')).toBeOnTheScreen();
});

it('does not render the list while typing', async () => {
  await editSavedNote();
  const listProps = screen.UNSAFE_getByType(FlashList).props;

  await fillField('Entry', 'Another word');

  expect(screen.UNSAFE_getByType(FlashList).props).toBe(listProps);
});
