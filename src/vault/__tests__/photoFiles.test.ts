import { randomBytes } from 'node:crypto';

import { TEST_JPEG_BYTES } from '../../../test/fakes/fakePhotoLibrary';
import { addRecords, buildPasswordItem } from '../../../test/support/records';
import { createTestBook, openSpaceDatabase, relockBook } from '../../../test/support/testBook';
import { buildDocument } from '../../../test/support/vaultRecords';
import { SessionLockedError } from '../../crypto/spaceCipher';
import { moveToRecycleBin } from '../../recycleBin/recycleBin';
import { deleteOrphanedPhotos, readPhotoUri, storePhoto } from '../photoFiles';

async function createBookWithPhoto() {
  const book = await createTestBook();
  const fileId = await storePhoto(book.session, TEST_JPEG_BYTES);
  return { ...book, fileId, content: buildDocument({ photoFront: fileId }) };
}

it('reads a stored photo as a data URI', async () => {
  const { session } = await createTestBook();
  const jpegBytes = randomBytes(20_000);

  const fileId = await storePhoto(session, jpegBytes);

  expect(await readPhotoUri(session, fileId)).toBe(
    `data:image/jpeg;base64,${jpegBytes.toString('base64')}`,
  );
});

it('deletes a photo that nothing references', async () => {
  const { session } = await createBookWithPhoto();

  await deleteOrphanedPhotos(session);

  expect(await session.media.listFileIds()).toEqual([]);
});

it('keeps the photo of a binned document', async () => {
  const { session, fileId, content } = await createBookWithPhoto();
  const [recordId] = await addRecords(session, [content]);
  await moveToRecycleBin(session.records, recordId);

  await deleteOrphanedPhotos(session);

  expect(await session.media.listFileIds()).toEqual([fileId]);
});

it('keeps the photo of a draft after an unlock', async () => {
  const { manager, session, fileId, content } = await createBookWithPhoto();
  session.drafts.setDraft('new/document', { values: content });
  const nextSession = await relockBook(manager);

  await deleteOrphanedPhotos(nextSession);

  expect(await nextSession.media.listFileIds()).toEqual([fileId]);
});

it('keeps a photo that is added to a draft during the cleanup', async () => {
  const { session } = await createTestBook();

  const cleanup = deleteOrphanedPhotos(session);
  const fileId = await storePhoto(session, TEST_JPEG_BYTES);
  session.drafts.setDraft('new/document', { values: { photoFront: fileId } });
  await cleanup;

  expect(await session.media.listFileIds()).toEqual([fileId]);
});

it('keeps the photo of a document whose page is not loaded at unlock', async () => {
  const { manager, session, fileId, content } = await createBookWithPhoto();
  await addRecords(session, [content, ...Array(400).fill(buildPasswordItem())]);
  const nextSession = await relockBook(manager);

  await deleteOrphanedPhotos(nextSession);

  expect(await nextSession.media.listFileIds()).toEqual([fileId]);
});

it('deletes nothing while a record is damaged', async () => {
  const { device, manager, session, fileId, content } = await createBookWithPhoto();
  await addRecords(session, [content]);
  const database = await openSpaceDatabase(device, session);
  await database.runTransaction([
    { sql: 'UPDATE records SET ciphertext = randomblob(300)' },
    { sql: 'DELETE FROM summary_pages' },
  ]);
  const nextSession = await relockBook(manager);

  await deleteOrphanedPhotos(nextSession);

  expect(await nextSession.media.listFileIds()).toEqual([fileId]);
});

it('deletes nothing when a lock clears the summaries during the cleanup', async () => {
  const { manager, session, fileId, content } = await createBookWithPhoto();
  await addRecords(session, [content]);

  const cleanup = deleteOrphanedPhotos(session);
  manager.lock();

  await expect(cleanup).rejects.toThrow(SessionLockedError);
  expect(await (await relockBook(manager)).media.listFileIds()).toEqual([fileId]);
});
