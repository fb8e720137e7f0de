import { addTags, parseTags, suggestTags } from '../tags';

it.each([
  ['  sea ', ['sea']],
  ['#sea #mornings', ['sea', 'mornings']],
  ['sea,#long   walks,,', ['sea', 'long walks']],
  ['海、朝，夜', ['海', '朝', '夜']],
  ['C#', ['C#']],
  [' # ', []],
])('parses %j', (input, expected) => {
  expect(parseTags(input)).toEqual(expected);
});

it('reuses the letter case of a known tag', () => {
  expect(addTags([], ['PARIS'], ['Paris'])).toEqual(['Paris']);
});

it('adds no duplicate', () => {
  expect(addTags(['sea'], ['Sea', 'hat', 'HAT'], [])).toEqual(['sea', 'hat']);
});

it('suggests for the last typed tag, ignoring case and accents', () => {
  expect(suggestTags(['sea', 'cafés'], 'sea, CAFE')).toEqual(['cafés']);
});
