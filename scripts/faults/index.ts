import { parseArgs } from 'node:util';

import { runCleanups } from '../../test/support/cleanup';
import { type KillResult, runKillTest } from './killTest';
import { OPERATION_NAMES } from './operations';

function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text))
    throw new RangeError(`--${optionName} must be a positive integer, received "${text}"`);
  return Number(text);
}

function countKillsByOperation(results: KillResult[]) {
  return OPERATION_NAMES.map((operationName) => {
    const kills = results.filter((result) => result.operationName === operationName);
    return {
      operationName,
      killCount: kills.length,
      inTransactionCount: kills.filter((kill) => kill.wasInTransaction).length,
      committedCount: kills.filter((kill) => kill.wasCommitted).length,
    };
  });
}

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'kill-count': { type: 'string', default: '200' },
      seed: { type: 'string', default: String(Date.now()) },
    },
  });
  const killCount = parsePositiveInteger('kill-count', values['kill-count']);
  const seed = parsePositiveInteger('seed', values.seed);

  console.log(`Running with --kill-count ${killCount} --seed ${seed}`);
  const results = await runKillTest(killCount, seed).finally(runCleanups);
  console.table(countKillsByOperation(results));
  console.log('After every kill, the book opened and held every acknowledged operation.');
}

void runCommand();
