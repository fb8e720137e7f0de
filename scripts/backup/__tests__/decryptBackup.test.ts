import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';

import {
  addPhotoDocument,
  BACKUP_PASSWORD,
  createBackupBytes,
} from '../../../test/support/backups';
import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook } from '../../../test/support/testBook';
import { exportBackup } from '../exportBackup';

const PHOTO = Buffer.alloc(300_000, 0xff);

async function createFixture() {
  const { device, session } = await createTestBook();
  const [noteId] = await addRecords(session, [buildNote({ title: '../Sea: día 1' })]);
  const fileId = await addPhotoDocument(session, PHOTO);
  const filePath = join(device.disk.rootDirectory, 'saved');
  const outputDirectory = join(device.disk.rootDirectory, 'output');
  fs.writeFileSync(filePath, await createBackupBytes(session));
  const scriptArguments = [
    '--import',
    'tsx',
    'scripts/decryptBackup.ts',
    filePath,
    outputDirectory,
  ];
  return {
    noteId,
    fileId,
    filePath,
    outputDirectory,
    runScript: (input) => spawnSync(process.execPath, scriptArguments, { input, encoding: 'utf8' }),
    readOutput: (path) => fs.readFileSync(join(outputDirectory, path)),
  };
}

it('writes Markdown, JSON and images, with the password on standard input', async () => {
  const { noteId, fileId, runScript, readOutput } = await createFixture();

  expect(runScript(`${BACKUP_PASSWORD}\n`).status).toBe(0);

  expect(String(readOutput(`notes/2027-03-18-Sea-día-1-${noteId}.md`))).toBe(
    '# ../Sea: día 1\n\nThe water was cold.\n',
  );
  expect(JSON.parse(readOutput('book.json')).records).toHaveLength(2);
  expect(readOutput(`photos/${fileId}.jpg`).equals(PHOTO)).toBe(true);
});

it('fails and writes nothing for a wrong password', async () => {
  const { outputDirectory, runScript } = await createFixture();

  const { status, stderr } = runScript('another password');

  expect(status).toBe(1);
  expect(stderr).toContain('Cannot open backup');
  expect(fs.existsSync(outputDirectory)).toBe(false);
});

it('keeps the records that precede the damage in a truncated file', async () => {
  const { filePath, outputDirectory, readOutput } = await createFixture();
  fs.truncateSync(filePath, 290_000);

  const result = await exportBackup(filePath, BACKUP_PASSWORD, outputDirectory);

  expect(result).toEqual({ status: 'incomplete' });
  expect(JSON.parse(readOutput('book.json')).records).toHaveLength(2);
});

it('refuses a directory that already holds files', async () => {
  const { filePath, outputDirectory } = await createFixture();
  await exportBackup(filePath, BACKUP_PASSWORD, outputDirectory);

  await expect(exportBackup(filePath, BACKUP_PASSWORD, outputDirectory)).rejects.toThrow(
    'DIRECTORY must be empty or new',
  );
});
