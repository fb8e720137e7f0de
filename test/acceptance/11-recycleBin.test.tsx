import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import {
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
} from '../support/appDriver';
import { buildNote } from '../support/records';
import { openRecycleBin } from '../support/recordsDriver';

async function deleteNote() {
  const { device } = await launchWithBook([buildNote({ title: 'First swim' })]);
  await pressButton(/First swim/);
  await pressButton('Entry options');
  await pressButton('Delete');
  return device;
}

it('moves a deleted note to the bin, with its type, date and days left', async () => {
  await deleteNote();
  expect(screen.queryByText('First swim')).toBeNull();

  await openRecycleBin();

  expect(screen.getByRole('button', { name: /^First swim/ })).toHaveTextContent(
    /Diary entry.*Deleted 18 March.*30 days left/,
  );
});

it('returns a restored note to the list', async () => {
  await deleteNote();
  await openRecycleBin();

  await pressButton('Restore First swim');

  expect(screen.getByText('The bin is empty')).toBeOnTheScreen();
  await pressButton('Back');
  await selectTab('Notes');
  expect(screen.getByText('First swim')).toBeOnTheScreen();
});

it('purges the note at the first unlock after 30 days', async () => {
  const device = await deleteNote();
  await openRecycleBin();
  await leaveAndReturn(device);
  device.clock.setTime(addDays(device.clock.getTimeMs(), 31));

  await unlockBook();

  expect(await screen.findByText('The bin is empty')).toBeOnTheScreen();
});

it('keeps the note when the app locks before emptying the bin is confirmed', async () => {
  const device = await deleteNote();
  await openRecycleBin();
  await pressButton('Empty bin');

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByRole('button', { name: 'Restore First swim' })).toBeOnTheScreen();
});
