import MiniSearch, { type Query } from 'minisearch';

import { mapSlices, type SliceOptions } from '../common/slices';
import { foldText, normalizeDigits } from '../common/text';
import type { SummaryOf } from '../records/record';
import type { SummaryLists } from '../storage/summaryIndex';

const TITLES_PER_SLICE = 25;
/** MiniSearch answers a query in one call, so the size of an index bounds a query's slice. */
const MAX_TITLES_PER_SHARD = 5_000;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
/** Relative to an exact match, and close to the weight that MiniSearch gives other typos. */
const TRANSPOSITION_WEIGHT = 0.35;

/** Thai, kana and Han are written without spaces, so each character is a word. */
const UNSPACED_CHARACTER = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;
const PUNCTUATION = /[\p{P}\p{S}]+/u;

export type SearchableSummary = SummaryOf<'note' | 'password' | 'card' | 'document' | 'other'>;

interface TitleEntry {
  id: string;
  title: string;
}

interface TitleIndex {
  /** Returns the ids whose title matches every word of `query`, best match first. */
  findRecordIds(query: string, options: SliceOptions): Promise<string[]>;
}

export function listSearchableSummaries(lists: SummaryLists): SearchableSummary[] {
  return [...lists.password, ...lists.card, ...lists.document, ...lists.other, ...lists.note];
}

/** Returns each distinct word, split at punctuation: "Home Wi-Fi" is [[home], [wi, fi]]. */
function splitWords(text: string): string[][] {
  const words = foldText(normalizeDigits(text)).replace(UNSPACED_CHARACTER, ' $& ').split(/\s+/);
  return [...new Set(words)]
    .map((word) => word.split(PUNCTUATION).filter(Boolean))
    .filter((parts) => parts.length > 0);
}

/** A word with punctuation is also indexed without it, so that "wifi" finds "Wi-Fi". */
function tokenizeTitle(title: string): string[] {
  return splitWords(title).flatMap((parts) =>
    parts.length > 1 ? [...parts, parts.join('')] : parts,
  );
}

/** A term with a digit gets none: 2026 is not a typo of 2027. */
function getMaxEditDistance(term: string): number {
  if (term.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(term)) return 0;
  return term.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

/** Returns `term` with each pair of adjacent characters swapped. */
function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

function buildWordQuery(parts: string[]): Query {
  const word = parts.join('');
  const queries: Query[] = [word];
  if (parts.length > 1) queries.push({ combineWith: 'AND', queries: parts });
  // MiniSearch counts a transposition, the commonest typo, as two edits.
  if (getMaxEditDistance(word) === 1)
    queries.push({
      queries: listTranspositions(word),
      fuzzy: false,
      boostTerm: () => TRANSPOSITION_WEIGHT,
    });
  return { combineWith: 'OR', queries };
}

async function buildShard(entries: TitleEntry[], options: SliceOptions) {
  const shard = new MiniSearch<TitleEntry>({
    fields: ['title'],
    tokenize: tokenizeTitle,
    searchOptions: { prefix: true, fuzzy: getMaxEditDistance },
  });
  await mapSlices(entries, TITLES_PER_SLICE, options, (slice) => shard.addAll(slice));
  return shard;
}

/** Indexes ids and titles in memory, in slices. */
export async function buildTitleIndex(
  entries: readonly TitleEntry[],
  options: SliceOptions,
): Promise<TitleIndex> {
  // A score depends on the size of its index, so only shards of equal size can be merged.
  const shardLength = Math.ceil(entries.length / Math.ceil(entries.length / MAX_TITLES_PER_SHARD));
  const shards = await mapSlices(entries, shardLength, options, (shardEntries) =>
    buildShard(shardEntries, options),
  );
  return {
    async findRecordIds(query, queryOptions) {
      const queries = splitWords(query).map(buildWordQuery);
      const results = await mapSlices(shards, 1, queryOptions, (slice) =>
        slice.flatMap((shard) => shard.search({ combineWith: 'AND', queries })),
      );
      await queryOptions.clock.yieldToEventLoop();
      return results
        .flat()
        .sort((left, right) => right.score - left.score)
        .map((result) => result.id as string);
    },
  };
}
