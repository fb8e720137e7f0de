import type { RecordContent } from '../../src/records/record';
import type { Session } from '../../src/session/session';
import { putRecordContent } from '../../src/storage/recordTransaction';

export function buildNote(overrides: Partial<RecordContent<'note'>> = {}): RecordContent<'note'> {
  return {
    type: 'note',
    title: 'First swim',
    body: 'The water was cold.',
    mood: null,
    folderId: null,
    tags: [],
    favourite: false,
    locked: false,
    createdDate: '2027-03-18',
    createdTime: '07:52',
    eventDate: null,
    capsuleOpenAt: null,
    ...overrides,
  };
}

export function buildPasswordItem(
  overrides: Partial<RecordContent<'password'>> = {},
): RecordContent<'password'> {
  return {
    type: 'password',
    title: 'Mail',
    username: 'me@example.com',
    password: 'vK7#qe2Lx!9Rtm4$wa',
    url: '',
    note: '',
    ...overrides,
  };
}

/** Stores the records in one transaction and returns their ids. */
export async function addRecords({ records }: Session, contents: RecordContent[]) {
  const recordIds: string[] = [];
  const { status } = await records.runTransaction(async (transaction) => {
    for (const content of contents) {
      const recordId = records.createRecordId();
      recordIds.push(recordId);
      await putRecordContent(transaction, recordId, content);
    }
    return { status: 'saved' };
  });
  if (status !== 'saved') throw new Error(`Expected status "saved", received "${status}"`);
  return recordIds;
}
