import { buildNoteSummary } from '../../../test/support/notes';
import { getDefaultYear, listYears, reviewYear } from '../yearInReview';

const TODAY = '2027-12-31';

function buildNotesOn(...days) {
  return days.map((createdDate) => buildNoteSummary({ createdDate }));
}

it('counts a note in the year of its event date', () => {
  const notes = [buildNoteSummary(), buildNoteSummary({ eventDate: '2019-06-01' })];

  expect(listYears(notes)).toEqual(['2027', '2019']);
  expect(reviewYear(notes, '2019', TODAY).noteCount).toBe(1);
});

it('counts each day of a streak once, across the end of a month', () => {
  const notes = buildNotesOn('2027-03-03', '2027-03-01', '2027-03-01', '2027-02-28', '2027-02-27');

  expect(reviewYear(notes, '2027', TODAY).longestStreak).toBe(3);
});

it('leaves out the words of locked and sealed notes', () => {
  const notes = [{ body: 'two words' }, { locked: true }, { capsuleOpenAt: '2028-01-01' }].map(
    buildNoteSummary,
  );

  expect(reviewYear(notes, '2027', TODAY)).toMatchObject({ noteCount: 3, wordCount: 2 });
});

it('gives a day the mood of its newest note that has one', () => {
  const notes = [{ mood: null }, { mood: 'good' }, { mood: 'low' }].map(buildNoteSummary);

  expect([...reviewYear(notes, '2027', TODAY).moodCounts]).toEqual([['good', 1]]);
});

it('ranks tags by their number of notes', () => {
  const notes = [{ tags: ['work', 'sea'] }, { tags: ['sea'] }].map(buildNoteSummary);

  expect(reviewYear(notes, '2027', TODAY).topTags).toEqual([
    ['sea', 2],
    ['work', 1],
  ]);
});

it('names a habit from three notes on the same weekday and period', () => {
  const notes = buildNotesOn('2027-03-22', '2027-03-21', '2027-03-14', '2027-03-07');

  expect(reviewYear(notes, '2027', TODAY).habit).toEqual({ day: '2027-03-21', period: 'morning' });
  expect(reviewYear(notes.slice(0, 3), '2027', TODAY).habit).toBeNull();
});

it('does not default to a future year', () => {
  expect(getDefaultYear(buildNotesOn('2030-01-01', '2026-05-01'), TODAY)).toBe('2026');
});
