import { findEmphases } from './emphasis';
import { getLineAt, type Line } from './lines';
import { applyEdits, createCursor, createInsertion, type EditorState } from './textEdit';

function getNextMarker({ marker }: Line): string {
  return marker.replace(/\d+/, (digits) => String(Number(digits) + 1)).replace(/x/i, ' ');
}

/** An emphasis cannot span lines, so a break just before its closing marker goes after it. */
function skipClosingMarkers(line: Line, cursor: number): number {
  const isBeforeClosingMarkers =
    /^\*+$/.test(line.content.slice(cursor - line.start)) &&
    findEmphases(line.content, line.start).some(
      ({ start, end }) => start < cursor && end === line.end,
    );
  return isBeforeClosingMarkers ? line.end : cursor;
}

function insertLineBreak(text: string, cursor: number): EditorState {
  const line = getLineAt(text, cursor);
  const offset = skipClosingMarkers(line, cursor);
  const state = { text, selection: createCursor(offset) };
  if (line.type === 'paragraph' || line.type === 'heading' || cursor < line.start)
    return applyEdits(state, [createInsertion(offset, '\n')]);
  if (line.content.trim() !== '')
    return applyEdits(state, [createInsertion(offset, `\n${line.indent}${getNextMarker(line)}`)]);
  const lineStart = line.start - line.marker.length - line.indent.length;
  return applyEdits(state, [{ start: lineStart, end: line.end, text: '' }]);
}

/**
 * If `state` is `previousText` after one press of Return, continues the list or quote of the line
 * above the cursor, or ends it at an empty item. Any other change is returned as it is.
 */
export function completeLineBreak(previousText: string, state: EditorState): EditorState {
  const { text, selection } = state;
  const breakOffset = selection.end - 1;
  const isReturn =
    text[breakOffset] === '\n' &&
    text.slice(0, breakOffset) + text.slice(selection.end) === previousText;
  return isReturn ? insertLineBreak(previousText, breakOffset) : state;
}
