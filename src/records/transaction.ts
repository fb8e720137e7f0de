import { z } from 'zod';

import { truncateText } from '../common/text';
import {
  baseRecordSchema,
  calendarDaySchema,
  createBaseSummary,
  idSchema,
  lineSchema,
  paragraphSchema,
} from './baseRecord';

const NOTE_EXCERPT_LENGTH = 60;

const directionSchema = z.enum(['income', 'expense']);

export const transactionSchema = baseRecordSchema.extend({
  type: z.literal('transaction'),
  direction: directionSchema,
  amountMinor: z.int().positive(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  categoryId: idSchema,
  accountId: idSchema,
  date: calendarDaySchema,
  note: paragraphSchema,
});

export function summarizeTransaction(transaction: z.infer<typeof transactionSchema>) {
  const { direction, amountMinor, currency, categoryId, accountId, date, note } = transaction;
  return {
    ...createBaseSummary(transaction, date),
    direction,
    amountMinor,
    currency,
    categoryId,
    accountId,
    excerpt: truncateText(note, NOTE_EXCERPT_LENGTH),
  };
}

export const categorySchema = baseRecordSchema.extend({
  type: z.literal('category'),
  name: lineSchema,
  direction: directionSchema,
  archived: z.boolean(),
});

export function summarizeCategory(category: z.infer<typeof categorySchema>) {
  return { ...category, ...createBaseSummary(category) };
}

export const accountSchema = baseRecordSchema.extend({
  type: z.literal('account'),
  name: lineSchema,
  archived: z.boolean(),
});

export function summarizeAccount(account: z.infer<typeof accountSchema>) {
  return { ...account, ...createBaseSummary(account) };
}
