import fc from 'fast-check';

import { FakeClock } from '../../../test/fakes/fakeClock';
import { buildTitleIndex } from '../titleIndex';

const options = { clock: new FakeClock() };

function buildIndex(entries) {
  return buildTitleIndex(entries, options);
}

async function findTitles(titles, query) {
  const index = await buildIndex(titles.map((title) => ({ id: title, title })));
  return index.findRecordIds(query, options);
}

it.each([
  ['a prefix', 'Electricity', 'elec'],
  ['words in any order', 'First swim of the year', 'year sw'],
  ['a wrong letter', 'Pharmacy', 'pharmecy'],
  ['a missing letter', 'Library', 'libary'],
  ['transposed letters', 'Mail', 'mial'],
  ['two typos in a long word', 'Electricity', 'elektrisity'],
  ['another case, without accents', 'Café Müller', ' CAFE  muller '],
  ['omitted punctuation', 'Home Wi-Fi', 'wifi'],
  ['added punctuation', 'Home WiFi', 'wi-fi'],
  ['the end of a host name', 'mail.example.com', 'example.com'],
  ['Arabic-Indic digits', 'Tax 2027', '٢٠٢٧'],
  ['a word inside unspaced text', '今日は東京へ行った', '東京'],
  ['a Korean prefix', '비밀번호', '비밀'],
])('matches %s', async (_, title, query) => {
  expect(await findTitles([title, 'Unrelated'], query)).toEqual([title]);
});

it.each([
  ['a title that lacks one of the words', 'First swim', 'first run'],
  ['a typo in a three-letter word', 'Tax', 'fax'],
  ['another number', 'Tax 2026', '2027'],
  ['an empty query', 'Mail', ''],
  ['punctuation alone', 'Mail', '.*'],
])('does not match %s', async (_, title, query) => {
  expect(await findTitles([title], query)).toEqual([]);
});

it('ranks an exact match above typos', async () => {
  expect((await findTitles(['Farm', 'From', 'Form'], 'form'))[0]).toBe('Form');
});

it('reads no field but the id and the title', async () => {
  const readKeys = new Set();
  const entry = new Proxy(
    { id: 'a', title: 'Mail', username: 'secret' },
    { get: (target, key) => readKeys.add(key) && target[key] },
  );

  await buildIndex([entry]);

  expect(readKeys).toEqual(new Set(['id', 'title']));
});

it('indexes every slice of a long list', async () => {
  const titles = Array.from({ length: 10_001 }, (_, index) => `Entry ${index}`);

  expect(await findTitles(titles, 'entry')).toHaveLength(10_001);
});

it('ranks an exact match in the last shard above a typo in the first', async () => {
  const otherTitles = Array.from({ length: 5_000 }, (_, index) => `Entry ${index}`);

  expect(await findTitles(['Farm', ...otherTitles, 'Form'], 'form')).toEqual(['Form', 'Farm']);
});

it('finds any title that contains a letter by its own text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      const title = `a${text}`;
      expect(await findTitles([title], title)).toEqual([title]);
    }),
  );
});
