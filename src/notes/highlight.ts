import { foldText, truncateText } from '../common/text';
import { iterateBlocks, toPlainText } from './markdown/blocks';
import { EXCERPT_LENGTH } from './noteText';

/** Short enough that the match is within two lines of a list row, in full-width scripts too. */
const LEADING_CONTEXT_LENGTH = 20;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

function findMatchedOffsets(foldedText: string, terms: string[]): boolean[] {
  const isMatched = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      isMatched.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  return isMatched;
}

/** Splits `text` at the matches of `terms`. Folding changes lengths, so it maps each character. */
export function splitAtMatches(text: string, terms: string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  const isMatched = findMatchedOffsets(foldText(text), terms);
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const character of text) {
    const { length } = foldText(character);
    const isMatch = isMatched.slice(offset, offset + length).includes(true);
    const segment = segments.at(-1);
    // A combining accent folds to nothing, and stays with its letter.
    if (segment && (segment.isMatch === isMatch || length === 0)) segment.text += character;
    else segments.push({ text: character, isMatch });
    offset += length;
  }
  return segments;
}

function findSourceOffset(text: string, foldedOffset: number): number {
  // Folding keeps the length of most text, which spares mapping each character.
  if (foldText(text.slice(0, foldedOffset)).length === foldedOffset) return foldedOffset;
  let sourceOffset = 0;
  let foldedLength = 0;
  for (const character of text) {
    foldedLength += foldText(character).length;
    if (foldedLength > foldedOffset) break;
    sourceOffset += character.length;
  }
  return sourceOffset;
}

/** Returns the plain text of the first block that contains `term`, and of the block after it. */
function findMatchingText(body: string, term: string): string | null {
  const blocks = iterateBlocks(body);
  for (const block of blocks) {
    if (!foldText(block.content).includes(term)) continue;
    const nextBlock = blocks.next().value;
    return toPlainText(nextBlock ? [block, nextBlock] : [block]);
  }
  return null;
}

/** Returns an excerpt that starts shortly before the first match of `term`, or null if none. */
export function createSnippet(body: string, term: string): string | null {
  const text = findMatchingText(body, term);
  if (text === null) return null;
  const matchOffset = findSourceOffset(text, foldText(text).indexOf(term));
  if (matchOffset <= LEADING_CONTEXT_LENGTH) return truncateText(text, EXCERPT_LENGTH);
  const leadingContext = text
    .slice(matchOffset - LEADING_CONTEXT_LENGTH, matchOffset)
    // Drops the word, or the surrogate pair, that the slice split.
    .replace(/^\S* |^[\udc00-\udfff]/, '');
  return `…${leadingContext}${truncateText(text.slice(matchOffset), EXCERPT_LENGTH)}`;
}
