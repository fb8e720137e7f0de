import { truncateText } from '../../common/text';
import { parseSpans } from './emphasis';
import { getLineAt, type Line } from './lines';

/** Bounds the cost of lexing and laying out one row of the reader. */
const MAX_BLOCK_LENGTH = 4_000;
/** Any run of whitespace but a single space, whose replacement would cost a match per word. */
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

export interface Block extends Line {
  followsBlankLine: boolean;
}

/** Splits at spaces where it can. The parts after the first are plain paragraphs. */
function splitLongLine(line: Line): Line[] {
  const parts: Line[] = [];
  let remainder = line;
  while (remainder.content.length > MAX_BLOCK_LENGTH) {
    const head = truncateText(remainder.content, MAX_BLOCK_LENGTH);
    const length = head.lastIndexOf(' ') + 1 || head.length;
    const start = remainder.start + length;
    const content = remainder.content.slice(length);
    parts.push({ ...remainder, content: head.slice(0, length), end: start });
    remainder = { type: 'paragraph', indent: '', marker: '', content, start, end: line.end };
  }
  return [...parts, remainder];
}

/**
 * Yields one block for each line that has content, in linear time. Unlike in CommonMark, no line
 * changes the meaning of another, so an entry keeps the line breaks that were typed.
 */
export function* iterateBlocks(body: string): Generator<Block, undefined> {
  let followsBlankLine = false;
  let offset = 0;
  while (offset < body.length) {
    const line = getLineAt(body, offset);
    for (const part of splitLongLine(line)) {
      if (part.content !== '') yield { ...part, followsBlankLine };
      followsBlankLine = part.content === '';
    }
    offset = line.end + 1;
  }
}

export function parseBlocks(body: string): Block[] {
  return [...iterateBlocks(body)];
}

/** Returns the text of `blocks` on one line, without markers. */
export function toPlainText(blocks: Block[]): string {
  return blocks
    .map(({ content }) =>
      parseSpans(content)
        .map(({ text }) => text)
        .join(''),
    )
    .join(' ')
    .replace(IRREGULAR_WHITESPACE, ' ');
}
