import { listSuggestions } from '../suggestions';

it('keeps the given order, however often a value occurs', () => {
  expect(listSuggestions(['Lisbon', 'Home', '', 'Home', 'Home'], '')).toEqual(['Lisbon', 'Home']);
});

it('merges values that differ only in case or accents', () => {
  expect(listSuggestions(['Hôtel', 'hotel', 'HOTEL'], '')).toEqual(['Hôtel']);
});

it('matches typed text regardless of case, accents and outer spaces', () => {
  expect(listSuggestions(['Home', 'The Hôtel'], ' HOT ')).toEqual(['The Hôtel']);
});

it('leaves out the value that is already typed', () => {
  expect(listSuggestions(['Home', 'Home town'], 'Home')).toEqual(['Home town']);
});

it('returns at most six values', () => {
  expect(listSuggestions([...'abcdefgh'], '')).toEqual([...'abcdef']);
});
