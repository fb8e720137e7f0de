import { getLineAt, isChecked, type Line, listLines } from './lines';
import { applyEdits, type EditorState, type TextEdit } from './textEdit';

const LINE_MARKERS = { heading: '## ', bullet: '- ', checkbox: '- [ ] ', quote: '> ' };
type LineStyle = keyof typeof LINE_MARKERS;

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

/** Ticks or clears the checkbox of the line at `offset`. No offset in `body` changes. */
export function toggleCheckbox(body: string, offset: number): string {
  const line = getLineAt(body, offset);
  const marker = line.marker.replace(/\[.\]/, isChecked(line) ? '[ ]' : '[x]');
  return body.slice(0, line.start - marker.length) + marker + body.slice(line.start);
}
