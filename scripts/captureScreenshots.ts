import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

// Runs the Playwright walks in every theme and size. Arguments after the directory go to Playwright.
const [outputDirectory = 'screenshots', ...playwrightArguments] = process.argv.slice(2);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', ...playwrightArguments],
  { env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) }, stdio: 'inherit' },
);
process.exitCode = status ?? 1;
