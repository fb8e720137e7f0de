import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook } from '../../../test/support/testBook';
import { SessionLockedError } from '../../crypto/spaceCipher';
import { parseSearchTerms } from '../../common/text';
import { updateNote } from '../noteContent';
import { searchNotes } from '../noteSearch';

async function createSearch(noteOverrides, query) {
  const { device, manager, session } = await createTestBook();
  await addRecords(session, noteOverrides.map(buildNote));
  const { records } = session;
  const { note: notes } = await records.waitUntilLoaded();
  const terms = parseSearchTerms(query);
  return { manager, records, notes, terms, clock: device.clock, today: '2027-03-18' };
}

it.each([
  [{ title: 'Crème brûlée' }, 'CREME', 1],
  [{ tags: ['sea'] }, '#sea', 1],
  [{ body: '今日は海で泳いだ' }, '海で', 1],
  [{ title: 'Swim', body: '**four** minutes' }, 'four minutes swim', 1],
  [{ body: 'four minutes' }, 'four hours', 0],
  [{ body: 'anything' }, '.*', 0],
  [{ body: 'secret', locked: true }, 'secret', 0],
  [{ body: 'secret', capsuleOpenAt: '2027-03-19' }, 'secret', 0],
  [{ body: 'secret', capsuleOpenAt: '2027-03-18' }, 'secret', 1],
])('searches %j for %j', async (overrides, query, expectedCount) => {
  expect(await searchNotes(await createSearch([overrides], query))).toHaveLength(expectedCount);
});

it('takes the snippet from the line of the match and the next one', async () => {
  const search = await createSearch([{ body: 'Größe\n\n- Café day\n\nNext\nLast' }], 'cafe');

  expect(await searchNotes(search)).toMatchObject([{ excerpt: 'Café day Next' }]);
});

it('finds a locked note by its title, without a snippet', async () => {
  const search = await createSearch(
    [{ title: 'Secret', body: 'secret words', locked: true }],
    'secret',
  );

  expect(await searchNotes(search)).toMatchObject([{ title: 'Secret', excerpt: '' }]);
});

it('skips the body of a note that was locked after its summary was listed', async () => {
  const search = await createSearch([{ body: 'secret' }], 'secret');
  await updateNote(search.records, search.notes[0].id, () => ({ locked: true }));

  expect(await searchNotes(search)).toEqual([]);
});

it('reports matches slice by slice', async () => {
  const search = await createSearch(Array(60).fill({}), 'swim');
  const matchCounts = [];

  await searchNotes({ ...search, onProgress: (matches) => matchCounts.push(matches.length) });

  expect(matchCounts).toEqual([24, 48, 60]);
});

it('scans no further slice once aborted', async () => {
  const search = await createSearch(Array(60).fill({}), 'swim');
  const controller = new AbortController();

  const matches = await searchNotes({
    ...search,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(matches).toHaveLength(24);
});

it('rejects when the book locks during the scan', async () => {
  const search = await createSearch(Array(60).fill({}), 'swim');

  await expect(searchNotes({ ...search, onProgress: () => search.manager.lock() })).rejects.toThrow(
    SessionLockedError,
  );
});
