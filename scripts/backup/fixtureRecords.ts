import type { RecordContent, RecordType } from '../../src/records/record';

/** Returns the fixed id of the record or photo called `name`. */
export function getFixtureId(name: RecordType | 'deletedNote' | 'photo'): string {
  return Buffer.from(name.padEnd(16)).toString('hex');
}

/** One record of every type. A new type does not compile until it is added here. */
export const FIXTURE_RECORDS: { [Type in RecordType]: RecordContent<Type> } = {
  note: {
    type: 'note',
    title: 'First swim / أول سباحة',
    body: 'The water was **cold**. 海 🌊\n\n- [x] Towel',
    mood: 'good',
    folderId: getFixtureId('folder'),
    tags: ['sea'],
    favourite: true,
    locked: true,
    createdDate: '2027-03-18',
    createdTime: '07:52',
    eventDate: '2027-03-17',
    capsuleOpenAt: '2028-03-18',
  },
  folder: { type: 'folder', name: 'Mornings' },
  password: {
    type: 'password',
    title: 'Mail',
    username: 'me@example.com',
    password: 'vK7#qe2Lx!9Rtm4$wa',
    url: 'mail.example.com',
    note: 'Work account',
  },
  card: {
    type: 'card',
    bankName: 'Example Bank',
    holder: 'A. Owner',
    number: '4111111111111111',
    expiryMonth: '2030-05',
    colorIndex: 2,
    note: 'Debit',
  },
  document: {
    type: 'document',
    documentType: 'passport',
    name: 'Passport',
    number: 'A1234569',
    issueDate: '2022-01-10',
    expiryDate: '2032-01-09',
    photoFront: getFixtureId('photo'),
    photoBack: null,
  },
  other: {
    type: 'other',
    title: 'Bicycle lock',
    fields: [{ name: 'Code', value: '4821' }],
    note: '',
  },
  cycleDay: { type: 'cycleDay', date: '2027-03-01', flow: 2, symptoms: [0, 17], note: 'Early' },
  intimacy: { type: 'intimacy', date: '2027-03-06', location: 'Home', kind: 'Together', note: '' },
  transaction: {
    type: 'transaction',
    direction: 'expense',
    amountMinor: 1_250,
    currency: 'EUR',
    categoryId: getFixtureId('category'),
    accountId: getFixtureId('account'),
    date: '2027-03-18',
    note: 'Flour',
  },
  category: {
    type: 'category',
    direction: 'expense',
    name: 'Baking',
    nameKey: null,
    icon: 'basket',
    color: 'warning',
    archived: false,
  },
  account: {
    type: 'account',
    name: '',
    nameKey: 'cash',
    icon: 'cash',
    color: 'success',
    archived: true,
  },
  captureReceipt: { type: 'captureReceipt' },
};
