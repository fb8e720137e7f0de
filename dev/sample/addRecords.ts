import type { RecordContent } from '../../src/records/record';
import type { Session } from '../../src/session/session';
import { putRecordContent } from '../../src/storage/recordTransaction';

/** Stores the records in one transaction and returns their ids. */
export async function addRecords(
  { records }: Session,
  contents: RecordContent[],
): Promise<string[]> {
  const entries = contents.map((content) => ({ recordId: records.createRecordId(), content }));
  const { status } = await records.runTransaction(async (transaction) => {
    for (const { recordId, content } of entries)
      await putRecordContent(transaction, recordId, content);
    return { status: 'saved' };
  });
  if (status !== 'saved') throw new Error(`Expected status "saved", received "${status}"`);
  return entries.map(({ recordId }) => recordId);
}
