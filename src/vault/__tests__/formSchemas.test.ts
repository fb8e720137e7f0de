import { buildCard, buildDocument, buildOtherItem } from '../../../test/support/vaultRecords';
import { cardFormSchema, documentFormSchema, otherItemFormSchema } from '../formSchemas';

function listIssuePaths(schema, values) {
  return schema.safeParse(values).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

it.each([
  '4000 0000 0001 4821',
  '4000-0000-0001-4821\n',
  '\u202a4000–0000\u00a00001‑4821\u202c',
  '٤٠٠٠ ٠٠٠٠ ٠٠٠١ ٤٨٢١',
])('stores the card number %j as its digits', (number) => {
  expect(cardFormSchema.parse(buildCard({ number, expiryMonth: '09/29' })).number).toBe(
    '4000000000014821',
  );
});

it.each(['', '4'.repeat(12), '4'.repeat(20), '4000 0000 OOO1 4821'])(
  'refuses the card number %j',
  (number) => {
    expect(listIssuePaths(cardFormSchema, buildCard({ number, expiryMonth: '09/29' }))).toEqual([
      'number',
    ]);
  },
);

it('refuses a document that expires before it was issued', () => {
  const values = buildDocument({ issueDate: '2027-03-02', expiryDate: '2027-03-01' });

  expect(listIssuePaths(documentFormSchema, values)).toEqual(['expiryDate']);
});

it('drops blank fields and keeps a value as typed', () => {
  const fields = [
    { name: ' ', value: '' },
    { name: 'PIN', value: ' 0042 ' },
  ];

  expect(otherItemFormSchema.parse(buildOtherItem({ fields })).fields).toEqual([
    { name: 'PIN', value: ' 0042 ' },
  ]);
});

it('refuses a field that lacks its name or its value', () => {
  const fields = [
    { name: '', value: '0042' },
    { name: 'PIN', value: '' },
  ];

  expect(listIssuePaths(otherItemFormSchema, buildOtherItem({ fields }))).toEqual([
    'fields.0.name',
    'fields.1.value',
  ]);
});
