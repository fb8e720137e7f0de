import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { registerCleanup } from '../../../test/support/cleanup';

export function listProblems(checks) {
  return checks.flatMap((check) => check.findProblems());
}

export function writeTemporaryFile(name, text) {
  const directory = mkdtempSync(join(tmpdir(), 'latchbook-release-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, name), text);
  return { directory, path: join(directory, name) };
}
