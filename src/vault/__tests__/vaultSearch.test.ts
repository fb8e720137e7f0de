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

function findTitles(query: string) {
  return filterVaultItems(ITEMS, query, () => 'Reisepass').map(({ title }) => title);
}

it.each([
  ['EXAMPLE.com', 'Mail'],
  [' 4821  hárbour ', 'Harbour Bank'],
  ['reisepass', 'Sam Ashdown'],
  ['door', 'Studio'],
])('finds by %j', (query, expected) => {
  expect(findTitles(query)).toEqual([expected]);
});

it.each(['otter', '40000000', 'A1402759', 'heron'])('does not search the secret %j', (query) => {
  expect(findTitles(query)).toEqual([]);
});

it('sorts titles with numbers in numeric order', () => {
  expect(sortByTitle([{ title: 'Locker 10' }, { title: 'locker 9' }], 'en')).toEqual([
    { title: 'locker 9' },
    { title: 'Locker 10' },
  ]);
});
