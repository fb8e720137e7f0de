import { z } from 'zod';

import { CARD_NUMBER_PATTERN } from '../vault/cardNumber';
import { baseRecordSchema, createBaseSummary, lineSchema, paragraphSchema } from './baseRecord';

export const cardSchema = baseRecordSchema.extend({
  type: z.literal('card'),
  bankName: lineSchema.trim(),
  holder: lineSchema.trim(),
  number: z.string().regex(CARD_NUMBER_PATTERN),
  expiryMonth: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  colorIndex: z.int().min(0).max(5),
  note: paragraphSchema,
});

export function summarizeCard(card: z.infer<typeof cardSchema>) {
  const { bankName, holder, expiryMonth, colorIndex } = card;
  const lastDigits = card.number.slice(-4);
  return {
    ...createBaseSummary(card),
    title: bankName || `•••• ${lastDigits}`,
    bankName,
    holder,
    expiryMonth,
    colorIndex,
    lastDigits,
  };
}
