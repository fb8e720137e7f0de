import { z } from 'zod';

import { baseRecordSchema, createBaseSummary, lineSchema, paragraphSchema } from './baseRecord';

export const cardSchema = baseRecordSchema.extend({
  type: z.literal('card'),
  bankName: lineSchema,
  holder: lineSchema,
  number: z.string().regex(/^\d{13,19}$/),
  expiryMonth: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  colorIndex: z.int().min(0).max(5),
  note: paragraphSchema,
});

export function summarizeCard(card: z.infer<typeof cardSchema>) {
  const { bankName, holder, expiryMonth, colorIndex } = card;
  return {
    ...createBaseSummary(card),
    title: bankName,
    holder,
    expiryMonth,
    colorIndex,
    lastDigits: card.number.slice(-4),
  };
}
