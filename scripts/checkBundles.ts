import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './expoCli';

const OUTPUT_DIRECTORY = 'dist/phone';
const STAND_IN_PATH = /^\/?(dev|test|scripts)\/|^\/?(src|mobile)\/.*__tests__\//;

function listBundledSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(directory, name), 'utf8')) as { sources: string[] }).sources,
    );
}

runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/mobile/index.ts'))
    throw new Error(`The ${platform} bundle lacks /mobile/index.ts`);
  const standIns = sources.filter((source) => STAND_IN_PATH.test(source));
  if (standIns.length > 0)
    throw new Error(`The ${platform} bundle contains ${standIns.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
