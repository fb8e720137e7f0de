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

/** 900 amounts of this size still sum to a safe integer. */
export const MAX_AMOUNT_MINOR = 9_999_999_999_999;

const directionSchema = z.enum(['income', 'expense']);
export type Direction = z.infer<typeof directionSchema>;

export const transactionSchema = baseRecordSchema.extend({
  type: z.literal('transaction'),
  direction: directionSchema,
  amountMinor: z.int().positive().max(MAX_AMOUNT_MINOR),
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
    excerpt: truncateText(note.trim(), NOTE_EXCERPT_LENGTH).replace(/\s+/g, ' '),
  };
}

/** The fields shared by the two labels of a transaction: its category and its account. */
export const labelSchema = baseRecordSchema.extend({
  /** Empty while `nameKey` is set. */
  name: lineSchema,
  /** Selects a translated name, which follows the app language. Renaming sets it to null. */
  nameKey: z
    .enum([
      'groceries',
      'eatingOut',
      'home',
      'transport',
      'bills',
      'shopping',
      'health',
      'leisure',
      'travel',
      'otherExpense',
      'salary',
      'gifts',
      'otherIncome',
      'cash',
      'debitCard',
      'creditCard',
      'bankAccount',
    ])
    .nullable(),
  icon: z.enum([
    'basket',
    'coffee',
    'house',
    'bus',
    'receipt',
    'bag',
    'heart',
    'ticket',
    'plane',
    'car',
    'education',
    'pet',
    'baby',
    'sport',
    'phone',
    'gift',
    'briefcase',
    'coins',
    'savings',
    'cash',
    'wallet',
    'card',
    'bank',
    'shapes',
  ]),
  color: z.enum(['primary', 'success', 'warning', 'purple', 'rose']),
  /** An archived label is not offered for new transactions. */
  archived: z.boolean(),
});

export const categorySchema = labelSchema.extend({
  type: z.literal('category'),
  direction: directionSchema,
});

export function summarizeCategory(category: z.infer<typeof categorySchema>) {
  return { ...category, ...createBaseSummary(category) };
}

export const accountSchema = labelSchema.extend({ type: z.literal('account') });

export function summarizeAccount(account: z.infer<typeof accountSchema>) {
  return { ...account, ...createBaseSummary(account) };
}
