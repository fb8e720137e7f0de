import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { createKillTestBook, type KillTestBook, readBookState } from './killTestBook';
import { type KillTarget, runAndKillWorker } from './killWorker';
import {
  applyOperation,
  type BookState,
  type Operation,
  OPERATION_NAMES,
  operationArbitrary,
  type OperationName,
} from './operations';

/** Far more than a worker completes before the signal arrives. */
const OPERATIONS_PER_WORKER = 500;

const trialArbitrary = fc.record({
  operations: fc.array(operationArbitrary, {
    minLength: OPERATIONS_PER_WORKER,
    maxLength: OPERATIONS_PER_WORKER,
  }),
  target: fc.record({
    operationName: fc.constantFrom(...OPERATION_NAMES),
    durationFraction: fc.nat(1_000).map((value) => value / 1_000),
  }),
});

export interface KillResult {
  /** The first operation that the worker did not acknowledge. */
  operationName: OperationName;
  /** True when the kill left a rollback journal, so it interrupted an SQLite transaction. */
  wasInTransaction: boolean;
  /** True when the interrupted operation had already changed the book. */
  wasCommitted: boolean;
  state: BookState;
}

function listJournalPaths({ device }: KillTestBook): string[] {
  return device.disk.listFilePaths().filter((path) => path.endsWith('-journal'));
}

async function runTrial(
  book: KillTestBook,
  startState: BookState,
  { operations, target }: { operations: Operation[]; target: KillTarget },
): Promise<KillResult> {
  const { device, backupPath, recoveryCode, initialState } = book;
  const { rootDirectory } = device.disk;
  const earlierJournalPaths = listJournalPaths(book);
  const acknowledgedCount = await runAndKillWorker(
    { rootDirectory, backupPath, recoveryCode, password: startState.password, operations },
    target,
  );
  const wasInTransaction = listJournalPaths(book).some(
    (path) => !earlierJournalPaths.includes(path),
  );

  const interruptedOperation = operations[acknowledgedCount];
  assert(interruptedOperation, `The worker completed all ${acknowledgedCount} operations`);
  const acknowledgedState = operations
    .slice(0, acknowledgedCount)
    .reduce((state, operation) => applyOperation(state, operation, initialState), startState);
  const committedState = applyOperation(acknowledgedState, interruptedOperation, initialState);

  const state = await readBookState(book, [acknowledgedState.password, committedState.password]);
  const wasCommitted = !isDeepStrictEqual(state, acknowledgedState);
  if (wasCommitted) assert.deepEqual(state, committedState);
  return { operationName: interruptedOperation.name, wasInTransaction, wasCommitted, state };
}

/**
 * Kills `killCount` processes in turn on one book. Rejects unless, after each kill, the book holds
 * every acknowledged operation and either all or none of the interrupted one. `seed` fixes the
 * operations and the targets; the exact point of each kill also depends on the OS scheduler.
 */
export async function runKillTest(killCount: number, seed: number): Promise<KillResult[]> {
  const book = await createKillTestBook();
  const results: KillResult[] = [];
  for (const trial of fc.sample(trialArbitrary, { numRuns: killCount, seed, unbiased: true }))
    results.push(await runTrial(book, results.at(-1)?.state ?? book.initialState, trial));
  return results;
}
