import fc from 'fast-check';

import { maskCardNumber, maskDocumentNumber } from '../masking';

it('masks a card number that has separators', () => {
  expect(maskCardNumber('3700-000000-14 821')).toBe('•••• •••• •••• 4821');
});

it('shows exactly the last four digits of a card number of any length', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9,15}$/), (prefix) => {
      expect(maskCardNumber(`${prefix}4821`)).toBe('•••• •••• •••• 4821');
    }),
  );
});

it.each([
  ['A1402759', 'A1•••••9'],
  ['A14029', 'A1•••••9'],
  [' A1 4027 5500 19 ', 'A1•••••9'],
  ['A1409', '•••••'],
  ['A1 409', '•••••'],
  ['7', '•••••'],
  ['', ''],
])('masks the document number %j as %j', (number, expected) => {
  expect(maskDocumentNumber(number)).toBe(expected);
});
