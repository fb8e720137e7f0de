import { truncateText } from '../common/text';
import { parseBlocks, toPlainText } from './markdown/blocks';

export const EXCERPT_LENGTH = 140;
/** Leaves room for the markers that an excerpt drops, and for an emphasis that closes after it. */
const EXCERPT_SOURCE_LENGTH = 1_000;

/** Chinese and Japanese have no spaces, so each of their characters counts as one word. */
const WORD = /[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{N}][^\s\u3040-\u30ff\u3400-\u9fff]*/gu;

export function createExcerpt(body: string): string {
  const text = toPlainText(parseBlocks(truncateText(body.trim(), EXCERPT_SOURCE_LENGTH)));
  return text.length > EXCERPT_LENGTH ? `${truncateText(text, EXCERPT_LENGTH)}…` : text;
}

export function countWords(body: string): number {
  return parseBlocks(body).reduce(
    (sum, { content }) => sum + (content.match(WORD)?.length ?? 0),
    0,
  );
}
