import { labelSchema } from '../records/transaction';
import type { Label } from '../spending/labels';
import { sumAmounts } from './insights';

const ACCENT_COLORS = labelSchema.shape.color.options;
const REMAINDER_COLOR = 'textSecondary';

export interface Slice {
  name: string;
  amountMinor: number;
  color: Label['color'] | typeof REMAINDER_COLOR;
}

/**
 * Gives each of the first five slices a different accent colour, and the others grey. A slice keeps
 * its category's colour unless an earlier slice has the same one.
 */
export function assignSliceColors(slices: readonly Slice[]): Slice[] {
  const leadingColors = slices.slice(0, ACCENT_COLORS.length).map(({ color }) => color);
  const unusedColors = ACCENT_COLORS.filter((color) => !leadingColors.includes(color));
  return slices.map((slice, index) =>
    leadingColors.indexOf(slice.color) === index
      ? slice
      : { ...slice, color: unusedColors.shift() ?? REMAINDER_COLOR },
  );
}

/** Replaces two or more grey slices with their sum. */
export function mergeRemainder(
  slices: Slice[],
  getRemainderName: (sliceCount: number) => string,
): Slice[] {
  const remainder = slices.slice(ACCENT_COLORS.length);
  if (remainder.length < 2) return slices;
  return [
    ...slices.slice(0, ACCENT_COLORS.length),
    {
      name: getRemainderName(remainder.length),
      amountMinor: sumAmounts(remainder),
      color: REMAINDER_COLOR,
    },
  ];
}
