import type { CalendarMonth } from '../common/calendarDay';
import { normalizeDigits } from '../common/text';

/** Without a separator the month needs two digits: "129" could be January or December. */
const EXPIRY_PATTERN = /^(0[1-9]|1[0-2]|[1-9](?!\d))[\s/／.,-]*(?:20)?(\d{2})$/;

/** Reads "MM/YY" and its variants, such as "0929", "9-29" and "09/2029". Returns null otherwise. */
export function parseExpiryText(text: string): CalendarMonth | null {
  const [, month, year] = EXPIRY_PATTERN.exec(normalizeDigits(text).trim()) ?? [];
  return month && year ? `20${year}-${month.padStart(2, '0')}` : null;
}

export function formatExpiryMonth(expiryMonth: CalendarMonth): string {
  return `${expiryMonth.slice(5)}/${expiryMonth.slice(2, 4)}`;
}

/** Inserts the slash that a number pad lacks, once the year has begun. */
export function insertExpirySlash(text: string): string {
  return normalizeDigits(text).replace(/^([01]\d|[2-9])(\d+)$/, '$1/$2');
}
