import type { EditorState } from '../../src/notes/markdown/textEdit';
import type { NoteContent } from '../../src/notes/noteContent';
import { summarizeNote } from '../../src/records/note';
import { buildNote } from './records';

export function buildNoteSummary(overrides: Partial<NoteContent> = {}) {
  const timestamp = '2027-03-18T07:52:00.000Z';
  return summarizeNote({
    ...buildNote(overrides),
    id: 'note',
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
  });
}

/** In `markedText`, one `|` marks the cursor and two mark a selection. */
export function parseEditorState(markedText: string): EditorState {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  return { text: markedText.replaceAll('|', ''), selection: { start, end } };
}

export function formatEditorState({ text, selection: { start, end } }: EditorState): string {
  const selectedText = start < end ? `${text.slice(start, end)}|` : '';
  return `${text.slice(0, start)}|${selectedText}${text.slice(end)}`;
}
