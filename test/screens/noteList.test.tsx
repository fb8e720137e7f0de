import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  unlockBook,
} from '../support/appDriver';
import { buildNote } from '../support/records';

const NOTES = [
  buildNote({ title: 'Note A', tags: ['sea'], favourite: true, mood: 'great' }),
  buildNote({ title: 'Note B', tags: ['sea'], eventDate: '2027-02-01' }),
  buildNote({ title: 'Note C', body: 'At the café', favourite: true, createdDate: '2027-03-02' }),
];

function listTitles() {
  return screen.queryAllByText(/^Note [A-Z]$/).map((element) => element.children.join(''));
}

async function addNoteInNewFolder() {
  await pressButton('New entry');
  await fillField('Title', 'Note D');
  await pressButton('Folder');
  await pressButton('New folder');
  await fillField('Folder name', 'Travel');
  await pressButton('Save');
  await pressButton('Save');
}

it('orders by event date, else by creation date', async () => {
  await launchWithBook(NOTES);

  expect(listTitles()).toEqual(['Note A', 'Note C', 'Note B']);
});

it('combines filters, and keeps them through a lock', async () => {
  const { device } = await launchWithBook(NOTES);
  await pressButton('Favourites', 'checkbox');
  await pressButton('Filter by tag');
  await pressButton('sea 2', 'radio');

  await leaveAndReturn(device);
  await unlockBook();

  expect(listTitles()).toEqual(['Note A']);
});

it('shows the results of the latest query', async () => {
  await launchWithBook(NOTES);
  await pressButton('Search');

  await fillField('Search', 'water');
  await fillField('Search', 'CAFE');

  expect(await screen.findByText('café')).toBeOnTheScreen();
  expect(listTitles()).toEqual(['Note C']);
});

it('shows the notes of a pressed calendar day', async () => {
  await launchWithBook(NOTES);
  await pressButton('Show calendar');

  await pressButton('18 March 2027, 1 entry, mood: Great');

  expect(listTitles()).toEqual(['Note A']);
});

it('starts a note on a calendar day that has none', async () => {
  await launchWithBook(NOTES);
  await pressButton('Show calendar');

  await pressButton('5 March 2027');
  await fillField('Entry', 'Written later');
  await pressButton('Save');

  expect(screen.getByLabelText('5 March 2027, 1 entry')).toBeOnTheScreen();
});

it('keeps the notes of a deleted folder, and stops filtering by it', async () => {
  await launchWithBook(NOTES);
  await addNoteInNewFolder();
  await pressButton('Filter by folder');
  await pressButton(/^Travel/, 'radio');
  expect(listTitles()).toEqual(['Note D']);

  await pressButton('Filtered by Travel');
  await pressButton('Edit folder Travel');
  await pressButton('Delete folder');
  await pressButton('Close');

  expect(listTitles().sort()).toEqual(['Note A', 'Note B', 'Note C', 'Note D']);
});
