import { labelSchema } from '../records/transaction';
import type { Label } from '../spending/labels';

type LabelColor = Label['color'];

export const CHART_COLORS = labelSchema.shape.color.options;

/**
 * Categories can share a colour, but the slices of one chart must not. Keeps the first use of each
 * colour and replaces each repeat with an unused one, while any is left.
 */
export function assignDistinctColors(preferredColors: readonly LabelColor[]): LabelColor[] {
  const unusedColors = CHART_COLORS.filter((color) => !preferredColors.includes(color));
  return preferredColors.map((color, index) =>
    preferredColors.indexOf(color) === index ? color : (unusedColors.shift() ?? color),
  );
}
