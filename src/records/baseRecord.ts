import { z } from 'zod';

import type { CalendarDay } from '../common/calendarDay';
import { ID_PATTERN } from '../crypto/random';

/** Limits in UTF-16 code units. Lowering one would make stored backups fail validation. */
export const MAX_LINE_LENGTH = 1_000;
const MAX_PARAGRAPH_LENGTH = 20_000;

export const idSchema = z.string().regex(ID_PATTERN);
export const calendarDaySchema = z.iso.date();
export const lineSchema = z.string().max(MAX_LINE_LENGTH);
export const requiredLineSchema = lineSchema.trim().min(1);
export const paragraphSchema = z.string().max(MAX_PARAGRAPH_LENGTH);

export const baseRecordSchema = z.object({
  id: idSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Set while the record is in the recycle bin. */
  deletedAt: z.iso.datetime().nullable(),
});

export type BaseRecord = z.infer<typeof baseRecordSchema>;

/** Pass it to a record schema's `omit` to get the schema of the record's form. */
export const BASE_RECORD_KEYS = {
  id: true,
  createdAt: true,
  updatedAt: true,
  deletedAt: true,
} as const;

export interface BaseSummary<Type extends string = string> extends BaseRecord {
  type: Type;
  /** The day under which the record is listed, and the primary sort key of every summary list. */
  date: CalendarDay;
}

/** `date` defaults to the UTC day of creation, for record types that are not listed by day. */
export function createBaseSummary<Type extends string>(
  record: BaseRecord & { type: Type },
  date: CalendarDay = record.createdAt.slice(0, 10),
): BaseSummary<Type> {
  const { id, type, createdAt, updatedAt, deletedAt } = record;
  return { id, type, date, createdAt, updatedAt, deletedAt };
}
