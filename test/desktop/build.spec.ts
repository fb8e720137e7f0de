import { readdirSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { OUTPUT_DIRECTORY } from '../../scripts/desktop/buildDesktop';
import { startDesktopServer } from '../../scripts/desktop/desktopServer';
import { expect, test } from './fixtures';

function listBundledSources(): string[] {
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8')).sources);
}

test('bundles nothing from dev/, test/ or scripts/', () => {
  const sources = listBundledSources();

  expect(sources).toEqual(expect.arrayContaining(['/desktop/index.tsx', '/mobile/App.tsx']));
  expect(sources.filter((source) => /^[./]*(dev|test|scripts)\//.test(source))).toEqual([]);
});

test('refuses a port that is taken', async ({ server }) => {
  const { port } = server.address() as AddressInfo;

  await expect(startDesktopServer(OUTPUT_DIRECTORY, port)).rejects.toThrow('EADDRINUSE');
});
