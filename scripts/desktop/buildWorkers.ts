import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

/**
 * Bundles desktop/workers into the `public` directory of an Expo project. SQLite locates its
 * WebAssembly file by `import.meta.url`, which Metro does not provide in a worker.
 */
export function buildWorkers(projectDirectory: 'dev' | 'desktop'): void {
  const outputDirectory = join(projectDirectory, 'public/workers');
  buildSync({
    entryPoints: ['desktop/workers/argon2Worker.ts', 'desktop/workers/storageWorker.ts'],
    outdir: outputDirectory,
    bundle: true,
    format: 'esm',
    minify: true,
    sourcemap: 'external',
  });
  copyFileSync(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    join(outputDirectory, 'sqlite3.wasm'),
  );
}
