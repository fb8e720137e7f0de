import { parseSearchTerms } from '../../common/text';
import { createSnippet, splitAtMatches } from '../highlight';

it.each([
  ['A Café day', 'cafe', 'A [Café] day'],
  ['cafe\u0301 day', 'CAFÉ', '[cafe\u0301] day'],
  ['Straße am Meer', 'meer strasse', '[Straße] am [Meer]'],
  ['🌊 sea, sea', 'sea', '🌊 [sea], [sea]'],
  ['ガラスの海へ', '海', 'ガラスの[海]へ'],
])('highlights %j for the query %j', (text, query, expected) => {
  const segments = splitAtMatches(text, parseSearchTerms(query));

  expect(
    segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join(''),
  ).toBe(expected);
});

it('starts a snippet at a word shortly before the match', () => {
  const body = `Intro\n\n${'Große '.repeat(50)}**Welle** heute`;

  expect(createSnippet(body, 'welle')).toBe('…Große Große Große Welle heute');
});
