import { buildNoteSummary } from '../../../test/support/notes';
import { SummaryIndex } from '../summaryIndex';

function addNote(index, rowId) {
  index.addPages([new Map([[rowId, { ...buildNoteSummary({}), id: `note${rowId}` }]])]);
}

it('never changes lists that it has returned', () => {
  const index = new SummaryIndex();
  addNote(index, 1);
  const earlierLists = index.getLists();

  addNote(index, 2);
  addNote(index, 3);

  expect(earlierLists.note.map(({ id }) => id)).toEqual(['note1']);
  expect(index.getLists().note.map(({ id }) => id)).toEqual(['note3', 'note2', 'note1']);
});

it('drops the summaries of an unfinished load when cleared', () => {
  const index = new SummaryIndex();
  addNote(index, 1);

  index.clear();

  expect(index.getLists().note).toEqual([]);
});
