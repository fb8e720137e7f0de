import { setDecoyPassword } from '../../src/session/decoy';
import { addRecords, buildNote } from './records';
import { createTestBook } from './testBook';

export const DECOY_PASSWORD = 'nothing to see here';

/** A book with one note and an empty decoy. The returned session is the primary's. */
export async function createBookWithDecoy(options?: Parameters<typeof createTestBook>[0]) {
  const book = await createTestBook(options);
  await addRecords(book.session, [buildNote({ title: 'Real note' })]);
  await setDecoyPassword(book.session, DECOY_PASSWORD);
  return book;
}
