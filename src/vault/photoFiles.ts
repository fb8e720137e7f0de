import { createRandomId } from '../crypto/random';
import type { Session } from '../session/session';
import type { SummaryLists } from '../storage/summaryIndex';

/** Well below every engine's limit on the number of arguments to a call. */
const CHUNK_BYTE_COUNT = 8_192;

/** Encrypts a photo and returns its file id. Put that in a draft at once, or the file is an orphan. */
export async function storePhoto(session: Session, jpegBytes: Uint8Array): Promise<string> {
  const fileId = createRandomId(session.device.adapters.crypto);
  await session.media.writeFile(fileId, jpegBytes);
  return fileId;
}

/** `btoa` is native. Without a JIT, a JavaScript encoder takes over ten times as long. */
function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    binaryText += Reflect.apply(String.fromCharCode, undefined, chunk) as string;
  }
  return btoa(binaryText);
}

/** Decrypts a photo into a data URI, which needs no file. Returns null if it is missing or damaged. */
export async function readPhotoUri({ media }: Session, fileId: string): Promise<string | null> {
  const jpegBytes = await media.readFile(fileId);
  return jpegBytes && `data:image/jpeg;base64,${encodeBase64(jpegBytes)}`;
}

function listSavedFileIds(lists: SummaryLists): string[] {
  return [...lists.document, ...lists.deleted].flatMap((summary) =>
    summary.type === 'document' ? summary.fileIds : [],
  );
}

/**
 * Deletes the photos that no document, binned document or draft references. It deletes nothing
 * while a record is damaged, because that record's references are unknown.
 */
export async function deleteOrphanedPhotos({ records, drafts, media }: Session): Promise<void> {
  await records.waitUntilLoaded();
  const fileIds = await media.listFileIds();
  let orphanedFileIds: string[] = [];

  // A save moves a reference from a draft to a record. The transaction sees one side or the other.
  await records.runTransaction(() => {
    const { lists, damagedRecordCount } = records.snapshot.getValue();
    if (damagedRecordCount > 0) return { status: 'skipped' };
    const savedFileIds = new Set(listSavedFileIds(lists));
    const draftsJson = JSON.stringify(drafts.listDrafts());
    orphanedFileIds = fileIds.filter((id) => !savedFileIds.has(id) && !draftsJson.includes(id));
    return { status: 'listed' };
  });

  for (const fileId of orphanedFileIds) await media.deleteFile(fileId);
}
