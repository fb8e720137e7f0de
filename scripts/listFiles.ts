import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the paths below `directory` that end in `suffix`; none if it does not exist. */
export function listFiles(directory: string, suffix: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(suffix))
    .map((path) => join(directory, path));
}
