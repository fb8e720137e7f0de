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

function mapOffset(offset: number, { start, end, text }: TextEdit): number {
  return offset < start ? offset : start + text.length + Math.max(0, offset - end);
}

function applyEdit({ text, selection }: EditorState, edit: TextEdit): EditorState {
  const start = mapOffset(selection.start, edit);
  const end = edit.start === selection.end ? selection.end : mapOffset(selection.end, edit);
  return {
    text: text.slice(0, edit.start) + edit.text + text.slice(edit.end),
    selection: { start, end: Math.max(start, end) },
  };
}

/** Applies non-overlapping edits. Text inserted at an edge of the selection stays outside it. */
export function applyEdits(state: EditorState, edits: TextEdit[]): EditorState {
  return [...edits]
    .sort((left, right) => right.start - left.start || right.end - left.end)
    .reduce(applyEdit, state);
}
