import type { RecordContent } from '../../src/records/record';

export { addRecords } from '../../dev/sample/addRecords';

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
