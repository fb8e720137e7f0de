import { getLineAt, isChecked, type Line, listLines } from './lines';
import { applyEdits, createInsertion, type EditorState, type TextEdit } from './textEdit';

const LINE_MARKERS = { heading: '## ', bullet: '- ', checkbox: '- [ ] ', quote: '> ' };
export type LineStyle = keyof typeof LINE_MARKERS;

function replaceMarker(line: Line, marker: string): TextEdit {
  return { start: line.start - line.marker.length, end: line.start, text: marker };
}

/** Gives the selected lines `style`, or removes it if they all have it. */
export function toggleLineStyle(state: EditorState, style: LineStyle): EditorState {
  const selectedLines = listLines(state.text, state.selection);
  const lines = selectedLines.filter(
    ({ marker, content }) => marker + content !== '' || selectedLines.length === 1,
  );
  const unstyledLines = lines.filter(({ type }) => type !== style);
  const edits =
    unstyledLines.length > 0
      ? unstyledLines.map((line) => replaceMarker(line, LINE_MARKERS[style]))
      : lines.map((line) => replaceMarker(line, ''));
  return applyEdits(state, edits);
}

function getNextMarker({ marker }: Line): string {
  return marker.replace(/\d+/, (digits) => String(Number(digits) + 1)).replace(/x/i, ' ');
}

/**
 * If `state` is `previousText` after one press of Return, continues the list or quote of the line
 * above the cursor. Return on an empty item ends the list instead.
 */
export function continueList(previousText: string, state: EditorState): EditorState {
  const cursor = state.selection.end;
  const isReturn = state.text.length === previousText.length + 1 && state.text[cursor - 1] === '\n';
  if (!isReturn) return state;

  const line = getLineAt(previousText, cursor - 1);
  if (line.type === 'paragraph' || line.type === 'heading' || cursor <= line.start) return state;
  const lineStart = line.start - line.marker.length - line.indent.length;
  const edit =
    line.content.trim() === ''
      ? { start: lineStart, end: cursor, text: '' }
      : createInsertion(cursor, line.indent + getNextMarker(line));
  return applyEdits(state, [edit]);
}

/** Ticks or clears the checkbox of the line at `offset`. No offset in `body` changes. */
export function toggleCheckbox(body: string, offset: number): string {
  const line = getLineAt(body, offset);
  const marker = line.marker.replace(/\[.\]/, isChecked(line) ? '[ ]' : '[x]');
  return body.slice(0, line.start - marker.length) + marker + body.slice(line.start);
}
