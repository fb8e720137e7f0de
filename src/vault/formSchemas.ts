import { z } from 'zod';

import { BASE_RECORD_KEYS } from '../records/baseRecord';
import { cardSchema } from '../records/card';
import { documentSchema } from '../records/document';
import { otherFieldSchema, otherItemSchema } from '../records/otherItem';
import { passwordItemSchema } from '../records/passwordItem';
import { normalizeCardNumber } from './cardNumber';
import { parseExpiryText } from './expiryText';

// Each schema takes a form's values as typed, and yields the content of its record.

export const passwordFormSchema = passwordItemSchema.omit(BASE_RECORD_KEYS);

export const cardFormSchema = cardSchema
  .omit(BASE_RECORD_KEYS)
  .extend({
    number: z.string().transform(normalizeCardNumber).pipe(cardSchema.shape.number),
    expiryMonth: z.string().transform(parseExpiryText).pipe(cardSchema.shape.expiryMonth),
  });

export const documentFormSchema = documentSchema
  .omit(BASE_RECORD_KEYS)
  .refine(({ issueDate, expiryDate }) => !issueDate || !expiryDate || issueDate <= expiryDate, {
    path: ['expiryDate'],
  });

/** A field is either complete or blank. */
const otherFieldFormSchema = otherFieldSchema
  .refine(({ name, value }) => name !== '' || value === '', { path: ['name'] })
  .refine(({ name, value }) => value !== '' || name === '', { path: ['value'] });

export const otherItemFormSchema = otherItemSchema
  .omit(BASE_RECORD_KEYS)
  .extend({
    fields: z
      .array(otherFieldFormSchema)
      .transform((fields) => fields.filter(({ value }) => value !== '')),
  });
