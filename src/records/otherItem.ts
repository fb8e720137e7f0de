import { z } from 'zod';

import {
  baseRecordSchema,
  createBaseSummary,
  lineSchema,
  paragraphSchema,
  requiredLineSchema,
} from './baseRecord';

export const otherItemSchema = baseRecordSchema.extend({
  type: z.literal('other'),
  title: requiredLineSchema,
  fields: z.array(z.object({ name: lineSchema, value: paragraphSchema })),
  note: paragraphSchema,
});

export function summarizeOtherItem(item: z.infer<typeof otherItemSchema>) {
  return { ...createBaseSummary(item), title: item.title, fieldCount: item.fields.length };
}
