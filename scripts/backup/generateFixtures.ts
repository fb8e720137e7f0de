import fs from 'node:fs';
import { join } from 'node:path';

import { KDF_PARAMETERS } from '../../src/crypto/keyDerivation';
import { moveToRecycleBin } from '../../src/recycleBin/recycleBin';
import type { Session } from '../../src/session/session';
import { defaultCurrencyPreference } from '../../src/spending/currency';
import { REGISTRY_PATH, SPACES_DIRECTORY } from '../../src/storage/paths';
import { BACKUP_PASSWORD, createBackupBytes, readBookContent } from '../../test/support/backups';
import { runCleanups } from '../../test/support/cleanup';
import { createTestBook, TEST_PASSWORD } from '../../test/support/testBook';
import { createTestDevice } from '../../test/support/testDevice';
import { FIXTURE_RECORDS, getFixtureId } from './fixtureRecords';

// Writes a book, its backup and their expected content to the new directory given as the first
// argument. Run it once for each format version: a released fixture is never regenerated.

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

async function fillBook({ records, media, preferences, drafts }: Session): Promise<void> {
  await media.writeFile(getFixtureId('photo'), Buffer.from(ONE_PIXEL_PNG, 'base64'));
  for (const content of Object.values(FIXTURE_RECORDS))
    await records.saveRecord(getFixtureId(content.type), content);
  await records.saveRecord(getFixtureId('deletedNote'), { ...FIXTURE_RECORDS.note, title: '' });
  await moveToRecycleBin(records, getFixtureId('deletedNote'));
  await preferences.setPreference(defaultCurrencyPreference, 'EUR');
  const recordId = getFixtureId('password');
  drafts.setDraft(recordId, { recordId, values: { ...FIXTURE_RECORDS.password, note: 'Unsaved' } });
}

async function generateFixtures(outputDirectory: string | undefined): Promise<void> {
  if (!outputDirectory || fs.existsSync(outputDirectory))
    throw new Error(`outputDirectory must be a new directory, received ${outputDirectory}`);
  const device = { ...createTestDevice(), kdfParameters: KDF_PARAMETERS };
  const { manager, session, recoveryWords } = await createTestBook({ device });
  await fillBook(session);
  const expected = {
    password: TEST_PASSWORD,
    backupPassword: BACKUP_PASSWORD,
    recoveryCode: recoveryWords.join(' '),
    content: await readBookContent(session),
    drafts: session.drafts.listDrafts(),
  };
  const backupBytes = await createBackupBytes(session);
  await manager.close();

  for (const path of [REGISTRY_PATH, SPACES_DIRECTORY]) {
    fs.cpSync(join(device.disk.rootDirectory, path), join(outputDirectory, 'book', path), {
      recursive: true,
    });
  }
  fs.writeFileSync(join(outputDirectory, 'backup.latchbook'), backupBytes);
  fs.writeFileSync(
    join(outputDirectory, 'expected.json'),
    `${JSON.stringify(expected, null, 2)}\n`,
  );
}

void generateFixtures(process.argv[2]).finally(runCleanups);
