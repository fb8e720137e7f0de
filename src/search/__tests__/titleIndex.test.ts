import fc from 'fast-check';

import { FakeClock } from '../../../test/fakes/fakeClock';
import { buildTitleIndex } from '../titleIndex';

function buildIndex(entries, signal = new AbortController().signal) {
  return buildTitleIndex(entries, new FakeClock(), signal);
}

async function findTitles(titles, query) {
  const index = await buildIndex(titles.map((title) => ({ id: title, title })));
  return index.findRecordIds(query);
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
  const titles = Array.from({ length: 601 }, (_, index) => `Entry ${index}`);

  expect(await findTitles(titles, 'entry')).toHaveLength(601);
});

it('returns null when it is aborted', async () => {
  const controller = new AbortController();
  const building = buildIndex([{ id: 'a', title: 'Mail' }], controller.signal);

  controller.abort();

  expect(await building).toBeNull();
});

it('finds any title that contains a letter by its own text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      const title = `a${text}`;
      expect(await findTitles([title], title)).toEqual([title]);
    }),
  );
});
