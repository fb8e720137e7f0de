const VISIBLE_CARD_DIGIT_COUNT = 4;

/** A fixed length, so that the mask does not reveal the length of the number. */
const DOCUMENT_MASK = '•••••';
const MAX_FULLY_MASKED_LENGTH = 5;

/** Shows exactly the last four digits, whatever the length and separators of `number`. */
export function maskCardNumber(number: string): string {
  const lastDigits = number.replace(/\D/g, '').slice(-VISIBLE_CARD_DIGIT_COUNT);
  return `•••• •••• •••• ${lastDigits.padStart(VISIBLE_CARD_DIGIT_COUNT, '•')}`;
}

/** Shows the first two characters and the last, or none of a number of five or fewer. */
export function maskDocumentNumber(number: string): string {
  const characters = Array.from(number.replace(/\s/g, ''));
  if (characters.length === 0) return '';
  if (characters.length <= MAX_FULLY_MASKED_LENGTH) return DOCUMENT_MASK;
  return [...characters.slice(0, 2), DOCUMENT_MASK, ...characters.slice(-1)].join('');
}
