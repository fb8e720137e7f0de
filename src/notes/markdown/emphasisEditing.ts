import {
  type Emphasis,
  EMPHASIS_MARKERS,
  type EmphasisStyle,
  findEmphases,
  getMarkerRanges,
} from './emphasis';
import { getLineAt, type Line, listLines, type TextRange } from './lines';
import {
  applyEdits,
  createCursor,
  createInsertion,
  type EditorState,
  type TextEdit,
} from './textEdit';

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
const PUNCTUATION = /\p{P}/u;
const WHITESPACE = /\s/;

function skipForward(text: string, offset: number, pattern: RegExp): number {
  let index = offset;
  while (pattern.test(text.charAt(index))) index += 1;
  return index;
}

function skipBackward(text: string, offset: number, pattern: RegExp): number {
  let index = offset;
  while (pattern.test(text.charAt(index - 1))) index -= 1;
  return index;
}

/**
 * Returns the part of `line` to put markers around. Markdown ignores a marker that has whitespace
 * inside it, or punctuation inside and a letter outside, as is usual in Chinese and Japanese.
 */
function clipSelection({ text, selection }: EditorState, line: Line): TextRange {
  let start = skipForward(text, Math.max(selection.start, line.start), WHITESPACE);
  let end = skipBackward(text, Math.min(selection.end, line.end), WHITESPACE);
  if (WORD_CHARACTER.test(text.charAt(start - 1)) && PUNCTUATION.test(text.charAt(start)))
    start = skipForward(text, skipForward(text, start, PUNCTUATION), WHITESPACE);
  if (WORD_CHARACTER.test(text.charAt(end)) && PUNCTUATION.test(text.charAt(end - 1)))
    end = skipBackward(text, skipBackward(text, end, PUNCTUATION), WHITESPACE);
  return { start, end };
}

function findOverlaps(text: string, range: TextRange, style: EmphasisStyle): Emphasis[] {
  const line = getLineAt(text, range.start);
  return findEmphases(line.content, line.start).filter(
    (emphasis) =>
      emphasis.style === style && emphasis.start < range.end && range.start < emphasis.end,
  );
}

function removeMarkers(emphasis: Emphasis): TextEdit[] {
  return getMarkerRanges(emphasis).map((range) => ({ ...range, text: '' }));
}

/** Wraps `range`, merged with the emphases of the same style that it `overlaps`. */
function addMarkers(range: TextRange, overlaps: Emphasis[], marker: string): TextEdit[] {
  const ranges = [range, ...overlaps];
  return [
    createInsertion(Math.min(...ranges.map(({ start }) => start)), marker),
    createInsertion(Math.max(...ranges.map(({ end }) => end)), marker),
    ...overlaps.flatMap(removeMarkers),
  ];
}

function toggleSelection(state: EditorState, style: EmphasisStyle): EditorState {
  const targets = listLines(state.text, state.selection)
    .filter(({ content }) => content !== '')
    .map((line) => clipSelection(state, line))
    .filter(({ start, end }) => start < end)
    .map((range) => ({ range, overlaps: findOverlaps(state.text, range, style) }));
  const unstyledTargets = targets.filter(
    ({ range, overlaps }) =>
      !overlaps.some(({ start, end }) => start <= range.start && range.end <= end),
  );
  const edits =
    unstyledTargets.length > 0
      ? unstyledTargets.flatMap(({ range, overlaps }) =>
          addMarkers(range, overlaps, EMPHASIS_MARKERS[style]),
        )
      : targets.flatMap(({ overlaps }) => overlaps.flatMap(removeMarkers));
  return applyEdits(state, edits);
}

/**
 * Moves the cursor past a closing marker, or returns null if it is not before one. Spaces before
 * the cursor move with it: keyboards add one after a suggested word, which would void the marker.
 */
function exitEmphasis({ text, selection }: EditorState, style: EmphasisStyle): EditorState | null {
  const marker = EMPHASIS_MARKERS[style];
  const cursor = selection.start;
  if (!text.startsWith(marker, cursor)) return null;
  const contentEnd = skipBackward(text, cursor, / /);
  const spaces = text.slice(contentEnd, cursor);
  const nextText = text.slice(0, contentEnd) + marker + spaces + text.slice(cursor + marker.length);
  const isClosingMarker = findOverlaps(nextText, createCursor(contentEnd), style).some(
    ({ end }) => end <= skipForward(nextText, contentEnd, /\*/),
  );
  return isClosingMarker
    ? { text: nextText, selection: createCursor(cursor + marker.length) }
    : null;
}

function isInEmptyPair({ text, selection }: EditorState, style: EmphasisStyle): boolean {
  const countBefore = selection.start - skipBackward(text, selection.start, /\*/);
  const countAfter = skipForward(text, selection.start, /\*/) - selection.start;
  const asteriskCount = Math.min(countBefore, countAfter);
  return style === 'bold' ? asteriskCount >= 2 : asteriskCount % 2 === 1;
}

function toggleAtCursor(state: EditorState, style: EmphasisStyle): EditorState {
  const { text, selection } = state;
  const cursor = selection.start;
  const marker = EMPHASIS_MARKERS[style];
  if (isInEmptyPair(state, style)) {
    const pair = { start: cursor - marker.length, end: cursor + marker.length };
    return applyEdits(state, [{ ...pair, text: '' }]);
  }

  const [emphasis] = findOverlaps(text, selection, style);
  if (emphasis) return applyEdits(state, removeMarkers(emphasis));

  const start = skipBackward(text, cursor, WORD_CHARACTER);
  const end = skipForward(text, cursor, WORD_CHARACTER);
  const isInsideWord = start < cursor && cursor < end;
  if (isInsideWord) return applyEdits(state, addMarkers({ start, end }, [], marker));

  return {
    text: text.slice(0, cursor) + marker + marker + text.slice(cursor),
    selection: createCursor(cursor + marker.length),
  };
}

/** Toggles `style` on the selection, on the word around the cursor, or for what is typed next. */
export function toggleEmphasis(state: EditorState, style: EmphasisStyle): EditorState {
  if (state.selection.start < state.selection.end) return toggleSelection(state, style);
  return exitEmphasis(state, style) ?? toggleAtCursor(state, style);
}
