import { formatDay, formatDuration } from '../dateFormat';

it('capitalises a month that starts a heading', () => {
  expect(formatDay('2027-03-18', 'monthYear', 'fr')).toBe('Mars 2027');
});

it('keeps the case of a month that goes into a sentence', () => {
  expect(formatDay('2027-03-18', 'month', 'fr')).toBe('mars');
});

it.each([
  [65, 'en', '1:05'],
  [3_665, 'en', '1:01:05'],
  [65, 'ar-EG', '١:٠٥'],
])('formats %d seconds in %s as %s', (totalSeconds, locale, expectedText) => {
  expect(formatDuration(totalSeconds, locale)).toBe(expectedText);
});
