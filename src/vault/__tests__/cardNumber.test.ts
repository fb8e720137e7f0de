import fc from 'fast-check';

import { failsLuhnCheck, formatCardNumber } from '../cardNumber';

it.each(['4222222222222', '378282246310005', '5555555555554444'])(
  'accepts the checksum of %s',
  (digits) => {
    expect(failsLuhnCheck(digits)).toBe(false);
  },
);

it('detects any one wrong digit', () => {
  fc.assert(
    fc.property(fc.nat(15), fc.integer({ min: 1, max: 9 }), (index, offset) => {
      const digits = Array.from('5555555555554444', Number);
      digits[index] = (digits[index] + offset) % 10;

      expect(failsLuhnCheck(digits.join(''))).toBe(true);
    }),
  );
});

it('does not check an incomplete number', () => {
  expect(failsLuhnCheck('411111111112')).toBe(false);
});

it.each([
  ['4222222222222', '4222 2222 2222 2'],
  ['378282246310005', '3782 822463 10005'],
  ['5555555555554444', '5555 5555 5555 4444'],
  ['6205500000000000004', '6205 5000 0000 0000 004'],
])('formats %s as %s', (digits, expected) => {
  expect(formatCardNumber(digits)).toBe(expected);
});
