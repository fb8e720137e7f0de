import { assignSliceColors, mergeRemainder } from '../chartSlices';

function buildSlices(colors) {
  return colors.map((color) => ({ name: color, amountMinor: 100, color }));
}

it('gives the first five slices different colours, and the sixth grey', () => {
  const slices = buildSlices(['rose', 'rose', 'primary', 'rose', 'success', 'purple']);

  expect(assignSliceColors(slices).map(({ color }) => color)).toEqual([
    'rose',
    'warning',
    'primary',
    'purple',
    'success',
    'textSecondary',
  ]);
});

it('merges the slices after the fifth into their sum', () => {
  const slices = mergeRemainder(buildSlices(Array(8).fill('rose')), (count) => `${count} more`);

  expect(slices.slice(5)).toEqual([{ name: '3 more', amountMinor: 300, color: 'textSecondary' }]);
});
