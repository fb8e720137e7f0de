import { screen } from '@testing-library/react-native';
import MiniSearch from 'minisearch';

import {
  fillField,
  getRenderedStrings,
  launchWithBook,
  leaveAndReturn,
  pressButton,
  selectTab,
  unlockBook,
  waitUntilIdle,
} from '../support/appDriver';
import { buildNote, buildPasswordItem } from '../support/records';

const RECORDS = [
  buildNote({ title: 'A day at the library', body: 'Quiet.' }),
  buildNote({ title: 'Errands', body: 'Return the library books.' }),
  buildPasswordItem({ title: 'City library' }),
];

/** A book this small is indexed by one call, so the call count is the number of indexes built. */
const addAll = jest.spyOn(MiniSearch.prototype, 'addAll');

beforeEach(() => addAll.mockClear());

async function toggleTitleSearch() {
  await selectTab('Me');
  await pressButton('Title search', 'switch');
}

async function searchVault(query) {
  await selectTab('Vault');
  await pressButton('Search');
  await fillField('Search', query);
}

async function searchAllTitles(query) {
  const { device } = await launchWithBook(RECORDS);
  await toggleTitleSearch();
  await searchVault(query);
  await pressButton('Search all titles');
  await waitUntilIdle();
  return device;
}

it('is off by default, and builds no index', async () => {
  await launchWithBook(RECORDS);

  await searchVault('library');

  expect(screen.queryByText('Search all titles')).toBeNull();
  expect(addAll).not.toHaveBeenCalled();
});

it('finds notes and vault items by a mistyped title, and never by a body', async () => {
  await searchAllTitles('libary');

  expect(screen.getByText('A day at the library')).toBeOnTheScreen();
  expect(screen.getByText('City library')).toBeOnTheScreen();
  expect(screen.queryByText('Errands')).toBeNull();
});

it('drops a result that is opened and deleted', async () => {
  await searchAllTitles('libary');

  await pressButton(/^City library/);
  await pressButton('Delete');

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

it('drops the index at a lock, and builds a new one after the unlock', async () => {
  const device = await searchAllTitles('libary');

  await leaveAndReturn(device);
  expect(getRenderedStrings()).not.toContain('library');

  await unlockBook();
  await waitUntilIdle();
  expect(addAll).toHaveBeenCalledTimes(2);
});

it('is no longer offered once it is turned off', async () => {
  await searchAllTitles('libary');
  await pressButton('Back');

  await toggleTitleSearch();
  await selectTab('Vault');

  expect(screen.queryByText('Search all titles')).toBeNull();
});
