import { z } from 'zod';

import {
  baseRecordSchema,
  createBaseSummary,
  lineSchema,
  paragraphSchema,
  requiredLineSchema,
} from './baseRecord';

export const passwordItemSchema = baseRecordSchema.extend({
  type: z.literal('password'),
  title: requiredLineSchema,
  username: lineSchema,
  password: lineSchema,
  url: paragraphSchema,
  note: paragraphSchema,
});

export function summarizePasswordItem(item: z.infer<typeof passwordItemSchema>) {
  const { title, username, url } = item;
  return { ...createBaseSummary(item), title, username, url, hasPassword: item.password !== '' };
}
