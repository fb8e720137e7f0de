import type { TextRange } from './lines';

export interface EditorState {
  text: string;
  selection: TextRange;
}

/** Replaces the range with `text`. */
export interface TextEdit extends TextRange {
  text: string;
}

export function createCursor(offset: number): TextRange {
  return { start: offset, end: offset };
}

export function createInsertion(offset: number, text: string): TextEdit {
  return { start: offset, end: offset, text };
}

/** Returns where `offset` is after `edits`. An offset inside an edit moves to the edit's end. */
function mapOffset(offset: number, edits: TextEdit[]): number {
  return edits
    .filter(({ start }) => start <= offset)
    .reduce(
      (sum, { start, end, text }) => sum + text.length - (Math.min(end, offset) - start),
      offset,
    );
}

/** Applies non-overlapping edits. Text inserted at an edge of the selection stays outside it. */
export function applyEdits({ text, selection }: EditorState, edits: TextEdit[]): EditorState {
  const sortedEdits = [...edits].sort(
    (left, right) => left.start - right.start || left.end - right.end,
  );
  const parts: string[] = [];
  let offset = 0;
  for (const edit of sortedEdits) {
    parts.push(text.slice(offset, edit.start), edit.text);
    offset = edit.end;
  }
  const start = mapOffset(selection.start, edits);
  const end = mapOffset(
    selection.end,
    edits.filter((edit) => edit.start < selection.end),
  );
  return {
    text: parts.join('') + text.slice(offset),
    selection: { start, end: Math.max(start, end) },
  };
}
