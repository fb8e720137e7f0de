import { copyFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { generateSW } from 'workbox-build';

import manifest from '../../desktop/public/manifest.json';
import { runExpo } from '../expoCli';
import { buildWorkers } from './buildWorkers';

export const OUTPUT_DIRECTORY = resolve('desktop/dist');

const MAX_PRECACHED_FILE_BYTES = 32 * 1024 * 1024;

export async function buildDesktop(): Promise<void> {
  buildWorkers('desktop');
  runExpo(['export', '--platform', 'web', '--source-maps'], 'desktop');
  for (const { src } of manifest.icons)
    copyFileSync(join('mobile/assets', src), join(OUTPUT_DIRECTORY, src));

  // With no `skipWaiting`, a new version starts only after every window of the old one has closed.
  const { warnings } = await generateSW({
    swDest: join(OUTPUT_DIRECTORY, 'serviceWorker.js'),
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns about a file that it leaves out, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(`Workbox reported: ${warnings.join(' ')}`);
}
