import fs from 'node:fs';
import { dirname, join } from 'node:path';

import type { ArchiveReader } from '../../src/backup/archiveReader';
import { readBackup } from '../../src/backup/backupFile';
import { InvalidStreamError } from '../../src/crypto/chunkedStream';
import type { RecordOf, StoredRecord } from '../../src/records/record';
import { createNodeCrypto } from '../../test/adapters/nodeCrypto';
import { openReadableFile } from './readableFile';

const MAX_SLUG_LENGTH = 40;
const PNG_FIRST_BYTE = 0x89;

/** Only the letters and digits of a title reach the file name. */
function getNotePath({ id, title, createdDate, eventDate, deletedAt }: RecordOf<'note'>): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const slug = Array.from(words.join('-')).slice(0, MAX_SLUG_LENGTH).join('');
  const name = [eventDate ?? createdDate, slug, id].filter(Boolean).join('-');
  return join(deletedAt ? 'deleted-notes' : 'notes', `${name}.md`);
}

function formatNote({ title, body }: RecordOf<'note'>): string {
  return title ? `# ${title}\n\n${body}\n` : `${body}\n`;
}

async function writeArchiveFiles(archive: ArchiveReader, outputDirectory: string) {
  function writePrivateFile(relativePath: string, content: string | Uint8Array) {
    const path = join(outputDirectory, relativePath);
    fs.mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    fs.writeFileSync(path, content, { mode: 0o600 });
  }

  const book = { manifest: archive.manifest, preferences: {}, records: [] as StoredRecord[] };
  try {
    await archive.readBody({
      onPreferences: (values) => (book.preferences = values),
      onRecords(records) {
        book.records.push(...records);
        for (const record of records)
          if (record.type === 'note') writePrivateFile(getNotePath(record), formatNote(record));
      },
      onPhoto: (fileId, bytes) =>
        writePrivateFile(`photos/${fileId}.${bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpg'}`, bytes),
    });
    return { status: 'exported' } as const;
  } catch (error) {
    // Every entry read so far is authentic, and may be all that is left of the book.
    if (error instanceof InvalidStreamError) return { status: 'incomplete' } as const;
    throw error;
  } finally {
    writePrivateFile('book.json', JSON.stringify(book, null, 2));
  }
}

/** Writes a backup out as `book.json`, Markdown notes and images. */
export async function exportBackup(filePath: string, password: string, outputDirectory: string) {
  if (fs.existsSync(outputDirectory) && fs.readdirSync(outputDirectory).length > 0)
    throw new Error(`DIRECTORY must be empty or new, received ${outputDirectory}`);
  return readBackup(createNodeCrypto(), openReadableFile(filePath), password, (archive) =>
    writeArchiveFiles(archive, outputDirectory),
  );
}
