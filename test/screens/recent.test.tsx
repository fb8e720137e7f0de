import { screen } from '@testing-library/react-native';

import type { RecordContent } from '../../src/records/record';
import { moveToRecycleBin } from '../../src/recycleBin/recycleBin';
import {
  createPhone,
  getRenderedStrings,
  launchApp,
  launchWithBook,
  pressButton,
  selectTab,
  unlockBook,
} from '../support/appDriver';
import { buildCycleDay, buildIntimacyEntry } from '../support/logRecords';
import { addRecords, buildNote } from '../support/records';
import { openRecycleBin } from '../support/recordsDriver';
import { createTestBook } from '../support/testBook';
import { buildTransaction } from '../support/transactions';

const PROTECTED_NOTES = [
  buildNote({ title: 'Private', body: 'protected text', locked: true }),
  buildNote({ title: 'For later', body: 'protected text', capsuleOpenAt: '2028-01-01' }),
];

async function openRecent(contents: RecordContent[]) {
  await launchWithBook(contents);
  await selectTab('Records');
  await selectTab('Recent');
}

it('lists diary entries and the three logs, newest first', async () => {
  await openRecent([
    buildCycleDay('2027-03-17'),
    buildNote({ title: 'First swim', eventDate: '2027-03-02' }),
    buildTransaction({ date: '2027-03-18' }),
    buildIntimacyEntry({ kind: 'Massage', date: '2027-03-14' }),
  ]);

  const titles = screen.getAllByText(/^(Groceries|Medium flow|Massage|First swim)$/);

  expect(titles.map((title) => title.props.children)).toEqual([
    'Groceries',
    'Medium flow',
    'Massage',
    'First swim',
  ]);
});

it('asks for the password before it opens a locked note', async () => {
  await openRecent(PROTECTED_NOTES);

  await pressButton(/^Private/);

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(getRenderedStrings()).not.toContain('protected text');
});

it('stays on Recent after an item is added from its menu', async () => {
  await openRecent([]);
  await pressButton('Add to your book');
  await pressButton('Cycle day');
  await selectTab('Light');

  await pressButton('Save');

  expect(screen.getByLabelText('Light flow · Cycle day')).toBeOnTheScreen();
});

describe('the body of a locked or sealed note', () => {
  it('does not appear in Recent', async () => {
    await openRecent(PROTECTED_NOTES);

    expect(screen.getByText('Sealed until 1 January 2028')).toBeOnTheScreen();
    expect(getRenderedStrings()).not.toContain('protected text');
  });

  it('does not appear in the recycle bin', async () => {
    const { device, manager, session } = await createTestBook({ device: createPhone() });
    for (const recordId of await addRecords(session, PROTECTED_NOTES))
      await moveToRecycleBin(session.records, recordId);
    await manager.close();
    await launchApp(device);
    await unlockBook();

    await openRecycleBin();

    expect(screen.getByText('Private')).toBeOnTheScreen();
    expect(getRenderedStrings()).not.toContain('protected text');
  });
});
