import { z } from 'zod';

import {
  baseRecordSchema,
  createBaseSummary,
  lineSchema,
  paragraphSchema,
  requiredLineSchema,
} from './baseRecord';

export const otherFieldSchema = z.object({ name: lineSchema.trim(), value: paragraphSchema });

export const otherItemSchema = baseRecordSchema.extend({
  type: z.literal('other'),
  title: requiredLineSchema,
  fields: z.array(otherFieldSchema),
  note: paragraphSchema,
});

export function summarizeOtherItem(item: z.infer<typeof otherItemSchema>) {
  const fieldNames = item.fields.map(({ name }) => name);
  return { ...createBaseSummary(item), title: item.title, fieldNames };
}
