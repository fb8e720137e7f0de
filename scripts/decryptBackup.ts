import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

import { exportBackup } from './backup/exportBackup';

const FAILURE_MESSAGES = {
  invalid: 'Cannot open backup: the password is wrong or the file is damaged.',
  newerFormat: 'This backup was made by a newer version of Latchbook.',
  incomplete: 'The file is damaged. Only what came before the damage was written.',
};

/** Returns the first line of standard input. With no output stream, a terminal does not echo it. */
async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) console.error('Backup password:');
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const firstLine = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (firstLine.done) throw new Error('Expected the backup password on standard input');
  return firstLine.value;
}

async function decryptBackup(): Promise<void> {
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  const [filePath, outputDirectory, ...extraArguments] = process.argv
    .slice(2)
    .map((path) => resolve(String(process.env.INIT_CWD ?? ''), path));
  if (!filePath || !outputDirectory || extraArguments.length > 0)
    throw new Error('Usage: npm run decrypt-backup -- FILE DIRECTORY');

  const { status } = await exportBackup(filePath, await readPassword(), outputDirectory);
  if (status !== 'exported') throw new Error(FAILURE_MESSAGES[status]);
  console.log(`Wrote your book to ${outputDirectory}. These files are not encrypted.`);
}

decryptBackup().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
