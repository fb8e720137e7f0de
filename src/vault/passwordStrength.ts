import type { Score, ZxcvbnFactory } from '@zxcvbn-ts/core';

/** zxcvbn's cost grows quickly with length, and a longer password cannot score lower. */
const MAX_SCORED_LENGTH = 40;

let estimator: Promise<ZxcvbnFactory> | undefined;

async function createEstimator(): Promise<ZxcvbnFactory> {
  const [core, common, english] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
    import('@zxcvbn-ts/language-en'),
  ]);
  return new core.ZxcvbnFactory({
    graphs: common.adjacencyGraphs,
    dictionary: { ...common.dictionary, ...english.dictionary, userInputs: ['latchbook'] },
    maxLength: MAX_SCORED_LENGTH,
  });
}

/** The dictionaries are large, so they load on first use and not on the way to the Lock screen. */
export function loadStrengthEstimator(): Promise<ZxcvbnFactory> {
  estimator ??= createEstimator();
  return estimator;
}

/** Resolves to zxcvbn's score: 0 is very weak, 4 is very strong. */
export async function estimatePasswordStrength(password: string): Promise<Score> {
  return (await loadStrengthEstimator()).check(password).score;
}
