import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
} from '../support/appDriver';
import { buildIntimacyEntry } from '../support/logRecords';

async function openNewEntry() {
  const { device } = await launchWithBook([buildIntimacyEntry({ location: 'Lisbon' })]);
  await selectTab('Records');
  await selectTab('Intimacy');
  await pressButton('New intimacy entry');
  return device;
}

it('lists a saved entry under today, with the suggested place', async () => {
  await openNewEntry();
  await pressButton('Lisbon');
  await fillField('Type', ' Together ');

  await pressButton('Save');

  expect(screen.getByLabelText('Together · Lisbon · 18 March 2027')).toBeOnTheScreen();
});

it('reopens the form with its unsaved values after a lock', async () => {
  const device = await openNewEntry();
  await fillField('Note', 'A slow morning');
  await pressButton('Lisbon');

  await leaveAndReturn(device);
  await unlockBook();

  expect(screen.getByLabelText('Place')).toHaveDisplayValue('Lisbon');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('A slow morning');
});
