import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  listWeeksOfMonth,
} from '../calendarDay';

it('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('subtracts months across a year boundary', () => {
  expect(addCalendarMonths('2027-01', -2)).toBe('2026-11');
});

it('counts the days between two dates', () => {
  expect(countDaysBetween('2027-03-01', '2027-03-29')).toBe(28);
});

it.each([
  ['Sunday', 0, 1],
  ['Monday', 1, 0],
  ['Saturday', 6, 2],
])('aligns the month to weeks that start on %s', (_, firstWeekday, expectedIndex) => {
  expect(listWeeksOfMonth('2027-03', firstWeekday)[0].indexOf('2027-03-01')).toBe(expectedIndex);
});
