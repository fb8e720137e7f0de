import assert from 'node:assert/strict';
import fs from 'node:fs';
import { join } from 'node:path';

import { finalizeRestore } from '../../src/backup/inactiveDirectories';
import type { Session } from '../../src/session/session';
import { SessionManager } from '../../src/session/sessionManager';
import { REGISTRY_PATH } from '../../src/storage/paths';
import { addPhotoDocument, createBackupBytes } from '../../test/support/backups';
import { createTestBook, openSpaceDatabase, TEST_PASSWORD } from '../../test/support/testBook';
import { type BookState, buildLongNote, getNoteId, INITIAL_NOTE_COUNT } from './operations';

const PHOTO = Buffer.alloc(300_000, 'photo');

export type KillTestBook = Awaited<ReturnType<typeof createKillTestBook>>;

/** Creates a closed book with notes and a photo, and a backup of it. */
export async function createKillTestBook() {
  const { device, manager, session, recoveryWords } = await createTestBook();
  const initialState: BookState = { password: TEST_PASSWORD, titlesById: {} };
  for (let noteIndex = 0; noteIndex < INITIAL_NOTE_COUNT; noteIndex++) {
    const title = String(noteIndex);
    await session.records.saveRecord(getNoteId(noteIndex), buildLongNote(title));
    initialState.titlesById[getNoteId(noteIndex)] = title;
  }
  const photoFileId = await addPhotoDocument(session, PHOTO);
  const backupPath = join(device.disk.rootDirectory, 'backup');
  fs.writeFileSync(backupPath, await createBackupBytes(session));
  await manager.close();
  return { device, initialState, photoFileId, backupPath, recoveryCode: recoveryWords.join(' ') };
}

async function assertIntactFiles({ device, photoFileId }: KillTestBook, session: Session) {
  const databases = [
    await device.openDatabase(REGISTRY_PATH),
    await openSpaceDatabase(device, session),
  ];
  for (const database of databases) {
    const [row] = await database.queryRows<{ integrity_check: string }>('PRAGMA integrity_check');
    await database.close();
    assert.equal(row?.integrity_check, 'ok');
  }
  const photo = await session.media.readFile(photoFileId);
  assert(photo && PHOTO.equals(photo), `photoFileId ${photoFileId} is missing or altered`);
}

/** Returns the title of each note, after checking its summary against its record. */
async function readTitles({ records }: Session): Promise<BookState['titlesById']> {
  const titlesById: BookState['titlesById'] = {};
  for (const { id, title } of (await records.waitUntilLoaded()).note) {
    const result = await records.readRecord(id);
    assert(result.status === 'found', `Record ${id} has status ${result.status}`);
    assert(
      result.record.type === 'note' && result.record.body === buildLongNote(title).body,
      `Record ${id} does not match its summary`,
    );
    titlesById[id] = title;
  }
  return titlesById;
}

/** Opens the book as a restart does. Rejects when it is damaged or none of `passwords` opens it. */
export async function readBookState(book: KillTestBook, passwords: string[]): Promise<BookState> {
  const manager = await SessionManager.open(book.device);
  try {
    for (const password of passwords) {
      const result = await manager.unlockWithPassword(password);
      if (result.status !== 'unlocked') continue;
      await finalizeRestore(result.session);
      await assertIntactFiles(book, result.session);
      return { password, titlesById: await readTitles(result.session) };
    }
    throw new Error(`None of passwords ${JSON.stringify(passwords)} opens the book`);
  } finally {
    await manager.close();
  }
}
