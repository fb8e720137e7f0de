import type { Score, ZxcvbnFactory } from '@zxcvbn-ts/core';

import type { Clock } from '../ports/clock';
import {
  buildRankedDictionary,
  findDictionaryMatches,
  type RankedDictionary,
} from './dictionaryMatches';

/** zxcvbn's cost grows quickly with length, and a longer password cannot score lower. */
const MAX_SCORED_LENGTH = 40;
const MIN_LONG_LIST_LENGTH = 1_000;

let estimator: Promise<ZxcvbnFactory> | undefined;

/**
 * zxcvbn indexes its `dictionary` option in one call, which holds the thread for seconds without a
 * JIT. The long word lists are therefore indexed in slices and matched through a custom matcher.
 */
async function createEstimator(clock: Clock): Promise<ZxcvbnFactory> {
  const core = await import('@zxcvbn-ts/core');
  await clock.yieldToEventLoop();
  const common = await import('@zxcvbn-ts/language-common');
  await clock.yieldToEventLoop();
  const english = await import('@zxcvbn-ts/language-en');

  const shortLists: Record<string, string[]> = { userInputs: ['latchbook'] };
  const dictionaries: RankedDictionary[] = [];
  for (const [name, words] of Object.entries({ ...common.dictionary, ...english.dictionary })) {
    if (words.length < MIN_LONG_LIST_LENGTH) shortLists[name] = words;
    else dictionaries.push(await buildRankedDictionary(name, words, clock));
  }

  class DictionaryMatcher extends core.MatcherBaseClass {
    match({ password }: { password: string }) {
      return findDictionaryMatches(password, dictionaries);
    }
  }
  return new core.ZxcvbnFactory(
    { graphs: common.adjacencyGraphs, dictionary: shortLists, maxLength: MAX_SCORED_LENGTH },
    // The matches have zxcvbn's own `dictionary` pattern, so it never calls the two functions.
    { rankedWords: { Matching: DictionaryMatcher, scoring: () => 0, feedback: () => null } },
  );
}

/** The dictionaries are large, so they load on first use and not on the way to the Lock screen. */
export function loadStrengthEstimator(clock: Clock): Promise<ZxcvbnFactory> {
  estimator ??= createEstimator(clock);
  return estimator;
}

/** Resolves to zxcvbn's score: 0 is very weak, 4 is very strong. */
export async function estimatePasswordStrength(password: string, clock: Clock): Promise<Score> {
  return (await loadStrengthEstimator(clock)).check(password).score;
}
