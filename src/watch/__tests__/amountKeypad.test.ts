import { appendDigit, deleteLastDigit } from '../amountKeypad';

it('enters digits from the smallest unit, ignoring leading zeros', () => {
  expect([0, 4, 5, 0].reduce(appendDigit, 0)).toBe(450);
});

it('ignores a ninth digit', () => {
  expect(appendDigit(12_345_678, 9)).toBe(12_345_678);
});

it('deletes the last digit', () => {
  expect([459, 4, 0].map(deleteLastDigit)).toEqual([45, 0, 0]);
});
