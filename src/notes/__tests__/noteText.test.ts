import { buildNoteSummary } from '../../../test/support/notes';
import { countWords, createExcerpt } from '../noteText';

it('leaves markers out of an excerpt', () => {
  expect(createExcerpt('## Plan\n\n- [x] A **wool** hat')).toBe('Plan A wool hat');
});

it('does not split an emoji at the end of an excerpt', () => {
  expect(createExcerpt(`${'a'.repeat(139)}🌊`)).toBe(`${'a'.repeat(139)}…`);
});

it('counts a full-width character as two in an excerpt', () => {
  expect(createExcerpt('海'.repeat(100))).toBe(`${'海'.repeat(70)}…`);
});

it.each([{ locked: true }, { capsuleOpenAt: '2028-01-01' }])(
  'gives a note with %j no excerpt',
  (protection) => {
    expect(buildNoteSummary(protection).excerpt).toBe('');
  },
);

it.each([
  ['', 0],
  ['It’s a **well-known** café — 🌊', 4],
  ['## Plan\n- [x] hat\n1. map', 3],
  ['今日は海', 4],
  ['مرحبا بالعالم', 2],
])('counts the words of %j', (body, expected) => {
  expect(countWords(body)).toBe(expected);
});
