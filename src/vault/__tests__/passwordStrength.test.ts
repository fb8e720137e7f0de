import { estimatePasswordStrength } from '../passwordStrength';

it.each([
  ['password', 0],
  ['latchbook', 0],
  ['violet harbour tin whistle', 4],
])('scores "%s" as %i', async (password, expectedScore) => {
  expect(await estimatePasswordStrength(password)).toBe(expectedScore);
});
