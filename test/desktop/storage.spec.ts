import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

import type { createBrowserStorage } from '../../desktop/adapters/storage';
import type { Database } from '../../src/ports/database';
import { expect, test } from './fixtures';

// Globals of the page, defined by `openStorage`.
declare const storage: ReturnType<typeof createBrowserStorage>;
declare const database: Database;

const ADAPTER_SCRIPT = buildSync({
  entryPoints: ['desktop/adapters/storage.ts'],
  bundle: true,
  globalName: 'adapter',
  write: false,
}).outputFiles[0].text;

/** Runs the storage adapter, on the built worker, in a page of the origin that has no app. */
async function openStorage(page: Page) {
  await page.goto('/manifest.json');
  await page.evaluate(`(async () => {
    ${ADAPTER_SCRIPT}
    globalThis.storage = adapter.createBrowserStorage('test');
    await storage.files.createDirectory('space/media');
    globalThis.database = await storage.openDatabase('space/book.db');
  })()`);
}

function runStatements(page: Page, statements: string[]) {
  return page.evaluate((list) => database.runTransaction(list.map((sql) => ({ sql }))), statements);
}

function listVersions(page: Page) {
  return page.evaluate(() => database.queryRows('SELECT DISTINCT version FROM items'));
}

test.beforeEach(async ({ page }) => {
  await openStorage(page);
  await runStatements(page, [
    'CREATE TABLE items (version INTEGER NOT NULL, content BLOB)',
    `WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids LIMIT 2000)
      INSERT INTO items SELECT 1, randomblob(2000) FROM ids`,
  ]);
});

test('writes under 64 kB to change one row of a 4 MB database', async ({ page }) => {
  const [worker] = page.workers();
  const counter = await worker.evaluateHandle(() => {
    const total = { byteCount: 0 };
    const { write } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.write = function (bytes, options) {
      total.byteCount += bytes.byteLength;
      return write.call(this, bytes, options);
    };
    return total;
  });

  await runStatements(page, ['UPDATE items SET version = 2 WHERE rowid = 1000']);

  const { byteCount } = await counter.jsonValue();
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(64_000);
});

test('commits no statement of a transaction that fails', async ({ page }) => {
  await expect(
    runStatements(page, ['UPDATE items SET version = 2', 'UPDATE items SET version = NULL']),
  ).rejects.toThrow('NOT NULL');

  expect(await listVersions(page)).toEqual([{ version: 1 }]);
});

test('rolls back a transaction that was on disk in part when its window ended', async ({
  page,
}) => {
  const [worker] = page.workers();
  await worker.evaluate(() => {
    const { write } = FileSystemSyncAccessHandle.prototype;
    let byteCount = 0;
    FileSystemSyncAccessHandle.prototype.write = function (bytes, options) {
      byteCount += bytes.byteLength;
      if (byteCount < 2_000_000) return write.call(this, bytes, options);
      new BroadcastChannel('stalled').postMessage(null);
      for (;;);
    };
  });
  await page.evaluate(async () => {
    // A small cache makes SQLite write changed pages before the commit.
    await database.queryRows('PRAGMA cache_size = 10');
    void database.runTransaction([{ sql: 'UPDATE items SET version = 2' }]);
    await new Promise((resolve) => (new BroadcastChannel('stalled').onmessage = resolve));
  });

  await openStorage(page);

  expect(await listVersions(page)).toEqual([{ version: 1 }]);
});

test('lists a database beside the other entries of its directory', async ({ page }) => {
  expect(await page.evaluate(() => storage.files.listDirectory('space'))).toEqual([
    'media',
    'book.db',
  ]);
});

test('deletes the databases and files of one directory, and no others', async ({ page }) => {
  const remainder = await page.evaluate(async () => {
    const { files, openDatabase } = storage;
    await files.writeFile('space/media/photo', Uint8Array.of(1));
    await files.createDirectory('space2');
    await openDatabase('space2/book.db');
    await files.deleteDirectory('space');
    return {
      photo: await files.readFile('space/media/photo'),
      space: await files.listDirectory('space'),
      space2: await files.listDirectory('space2'),
    };
  });

  expect(remainder).toEqual({ photo: null, space: [], space2: ['book.db'] });
});

test('refuses a write through the connection of a deleted database', async ({ page }) => {
  await page.evaluate(() => storage.files.deleteDirectory('space'));

  await expect(runStatements(page, ['DELETE FROM items'])).rejects.toThrow('closed');
});
