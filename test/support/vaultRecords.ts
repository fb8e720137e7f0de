import type { RecordContent } from '../../src/records/record';

export function buildCard(overrides: Partial<RecordContent<'card'>> = {}): RecordContent<'card'> {
  return {
    type: 'card',
    bankName: 'Harbour Bank',
    holder: 'Robin Ashdown',
    number: '4000000000014821',
    expiryMonth: '2029-09',
    colorIndex: 0,
    note: '',
    ...overrides,
  };
}

export function buildDocument(
  overrides: Partial<RecordContent<'document'>> = {},
): RecordContent<'document'> {
  return {
    type: 'document',
    documentType: 'passport',
    name: 'Sam Ashdown',
    number: 'A1402759',
    issueDate: null,
    expiryDate: null,
    photoFront: null,
    photoBack: null,
    ...overrides,
  };
}

export function buildOtherItem(
  overrides: Partial<RecordContent<'other'>> = {},
): RecordContent<'other'> {
  return {
    type: 'other',
    title: 'Studio',
    fields: [{ name: 'Door code', value: 'heron' }],
    note: '',
    ...overrides,
  };
}
