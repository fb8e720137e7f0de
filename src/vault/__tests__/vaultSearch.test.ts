import { FakeClock } from '../../../test/fakes/fakeClock';
import { buildPasswordItem } from '../../../test/support/records';
import { buildCard, buildDocument, buildOtherItem } from '../../../test/support/vaultRecords';
import { summarizeRecord } from '../../records/record';
import { filterVaultItems, sortByTitle } from '../vaultSearch';

const ITEMS = [
  buildPasswordItem({ password: 'otter' }),
  buildCard(),
  buildDocument(),
  buildOtherItem(),
].map((content) => summarizeRecord({ ...content, createdAt: '2027-03-18T07:52:00.000Z' }));

async function findTitles(query: string) {
  const items = await filterVaultItems(ITEMS, query, () => 'Reisepass', { clock: new FakeClock() });
  return items.map(({ title }) => title);
}

it.each([
  ['EXAMPLE.com', 'Mail'],
  [' 4821  hárbour ', 'Harbour Bank'],
  ['reisepass', 'Sam Ashdown'],
  ['door', 'Studio'],
])('finds by %j', async (query, expected) => {
  expect(await findTitles(query)).toEqual([expected]);
});

it.each(['otter', '40000000', 'A1402759', 'heron'])(
  'does not search the secret %j',
  async (query) => {
    expect(await findTitles(query)).toEqual([]);
  },
);

it('sorts titles with numbers in numeric order', () => {
  expect(sortByTitle([{ title: 'Locker 10' }, { title: 'locker 9' }], 'en')).toEqual([
    { title: 'locker 9' },
    { title: 'Locker 10' },
  ]);
});
