import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { OperationName, WorkerPlan } from './operations';

export interface KillTarget {
  operationName: OperationName;
  /** From 0 to 1: the share of the operation's last duration that elapses before the signal. */
  durationFraction: number;
}

/** A save can take less than the 1 ms resolution of `setTimeout`. */
function blockThread(durationMs: number): void {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

/**
 * Runs `plan` in a child process, sends it SIGKILL during the second run of the target operation,
 * and returns the number of acknowledged operations. Scheduling can delay the signal past `target`.
 */
export async function runAndKillWorker(plan: WorkerPlan, target: KillTarget): Promise<number> {
  const worker = spawn(process.execPath, ['--import', 'tsx', join(__dirname, 'worker.ts')], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const closing = once(worker, 'close');
  worker.stdin.end(JSON.stringify(plan));

  const isTarget = (index: number) => plan.operations[index]?.name === target.operationName;
  let acknowledgedCount = 0;
  let targetDurationMs: number | undefined;
  for await (const line of createInterface(worker.stdout)) {
    if (isTarget(acknowledgedCount)) targetDurationMs = Number(line);
    acknowledgedCount += 1;
    if (!worker.killed && targetDurationMs !== undefined && isTarget(acknowledgedCount)) {
      blockThread(targetDurationMs * target.durationFraction);
      worker.kill('SIGKILL');
    }
  }

  await closing;
  if (worker.signalCode !== 'SIGKILL')
    throw new Error(`Expected the worker to end by SIGKILL, received exitCode ${worker.exitCode}`);
  return acknowledgedCount;
}
