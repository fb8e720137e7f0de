const MAX_KEYPAD_AMOUNT_MINOR = 99_999_999;

/** Digits enter from the smallest unit, so 4, 5, 0 is 4.50 and the keypad needs no separator key. */
export function appendDigit(amountMinor: number, digit: number): number {
  const nextAmountMinor = amountMinor * 10 + digit;
  return nextAmountMinor <= MAX_KEYPAD_AMOUNT_MINOR ? nextAmountMinor : amountMinor;
}

export function deleteLastDigit(amountMinor: number): number {
  return Math.floor(amountMinor / 10);
}
