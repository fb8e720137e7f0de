import { z } from 'zod';

import {
  baseRecordSchema,
  calendarDaySchema,
  createBaseSummary,
  lineSchema,
  paragraphSchema,
} from './baseRecord';

export const intimacyEntrySchema = baseRecordSchema.extend({
  type: z.literal('intimacy'),
  date: calendarDaySchema,
  location: lineSchema.trim(),
  kind: lineSchema.trim(),
  note: paragraphSchema,
});

export function summarizeIntimacyEntry(entry: z.infer<typeof intimacyEntrySchema>) {
  return { ...createBaseSummary(entry, entry.date), location: entry.location, kind: entry.kind };
}
