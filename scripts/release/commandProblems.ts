import { spawnSync } from 'node:child_process';

/** A compiler error quotes its source line, which in a minified bundle can be megabytes long. */
const MAX_LINE_LENGTH = 200;

/** Runs a command, and returns its exit status and output when it fails. */
export function findCommandProblems(executablePath: string, args: string[]): string[] {
  const { error, status, stdout, stderr } = spawnSync(executablePath, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw error;
  if (status === 0) return [];
  const lines = `${stdout}${stderr}`.split('\n').filter((line) => line.trim() !== '');
  return [`Exit status ${status}`, ...lines.map((line) => line.slice(0, MAX_LINE_LENGTH))];
}
