import { foldText, normalizeDigits, truncateText } from '../text';

it.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['Straße', 'strasse'],
  ['İSTANBUL', 'istanbul'],
  ['Łódź', 'lodz'],
  ['ＡＢＣ', 'abc'],
  ['日記', '日記'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it.each(['١٢٣', '۱۲۳', '१२३', '１２３'])('normalises the digits %s', (text) => {
  expect(normalizeDigits(text)).toBe('123');
});

it('does not truncate inside a surrogate pair', () => {
  expect(truncateText('a😀', 2)).toBe('a');
});
