import { Lexer, type Token } from 'marked';

import type { TextRange } from './lines';

export const EMPHASIS_MARKERS = { bold: '**', italic: '*' };
export type EmphasisStyle = keyof typeof EMPHASIS_MARKERS;

/** The lexer is quadratic in unmatched delimiters and recursive in nested ones. */
const MAX_DELIMITER_COUNT = 200;

/** The range includes both markers. */
export interface Emphasis extends TextRange {
  style: EmphasisStyle;
}

interface Span {
  text: string;
  isBold: boolean;
  isItalic: boolean;
}

function collectEmphases(tokens: Token[], offset: number): Emphasis[] {
  const emphases: Emphasis[] = [];
  let start = offset;
  for (const token of tokens) {
    if (token.type === 'strong' || token.type === 'em') {
      const style = token.type === 'strong' ? 'bold' : 'italic';
      emphases.push(
        { style, start, end: start + token.raw.length },
        ...collectEmphases(token.tokens ?? [], start + EMPHASIS_MARKERS[style].length),
      );
    }
    start += token.raw.length;
  }
  return emphases;
}

/** Finds the bold and italic ranges of one line's `content`, and adds `offset` to each. */
export function findEmphases(content: string, offset = 0): Emphasis[] {
  const delimiterCount = content.match(/[*_]/g)?.length ?? 0;
  if (delimiterCount === 0 || delimiterCount > MAX_DELIMITER_COUNT) return [];
  return collectEmphases(Lexer.lexInline(content, { gfm: false }), offset);
}

export function getMarkerRanges({ style, start, end }: Emphasis): TextRange[] {
  const { length } = EMPHASIS_MARKERS[style];
  return [
    { start, end: start + length },
    { start: end - length, end },
  ];
}

/** Drops only the emphasis markers. HTML, links, images and escapes stay exactly as typed. */
export function parseSpans(content: string): Span[] {
  const emphases = findEmphases(content);
  const markers = emphases.flatMap(getMarkerRanges).sort((left, right) => left.start - right.start);
  const hasStyle = (style: EmphasisStyle, offset: number) =>
    emphases.some((range) => range.style === style && range.start <= offset && offset < range.end);

  return [0, ...markers.map(({ end }) => end)]
    .map((start, index) => ({
      text: content.slice(start, markers[index]?.start),
      isBold: hasStyle('bold', start),
      isItalic: hasStyle('italic', start),
    }))
    .filter(({ text }) => text !== '');
}
