import { truncateText } from '../../common/text';
import { parseSpans } from './emphasis';
import { type Line, listLines } from './lines';

/** Bounds the cost of lexing and laying out one row of the reader. */
const MAX_BLOCK_LENGTH = 4_000;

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
 * Returns one block for each line that has content, in linear time. Unlike in CommonMark, no line
 * changes the meaning of another, so an entry keeps the line breaks that were typed.
 */
export function parseBlocks(body: string): Block[] {
  return listLines(body)
    .flatMap(splitLongLine)
    .flatMap((line, index, lines) =>
      line.content === '' ? [] : { ...line, followsBlankLine: lines[index - 1]?.content === '' },
    );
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
    .replace(/\s+/g, ' ');
}
