import { truncateText } from '../common/text';
import { parseBlocks, toPlainText } from './markdown/blocks';

export const EXCERPT_LENGTH = 140;
/** Leaves room for the markers that an excerpt drops, and for an emphasis that closes after it. */
const EXCERPT_SOURCE_LENGTH = 1_000;

/** Chinese and Japanese have no spaces, so each of their characters counts as one word. */
const WORD = /[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{N}][^\s\u3040-\u30ff\u3400-\u9fff]*/gu;
/** Kana, Han and Hangul, which are twice as wide as Latin letters. */
const FULL_WIDTH_RUN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+/g;

export function createExcerpt(body: string): string {
  const text = toPlainText(parseBlocks(truncateText(body.trim(), EXCERPT_SOURCE_LENGTH)));
  // Every unlock decodes every excerpt, so none is longer than a row can show.
  const fullWidthCount =
    text
      .slice(0, EXCERPT_LENGTH / 2)
      .match(FULL_WIDTH_RUN)
      ?.join('').length ?? 0;
  const maxLength = EXCERPT_LENGTH - fullWidthCount;
  return text.length > maxLength ? `${truncateText(text, maxLength)}…` : text;
}

export function countWords(body: string): number {
  return parseBlocks(body).reduce(
    (sum, { content }) => sum + (content.match(WORD)?.length ?? 0),
    0,
  );
}
