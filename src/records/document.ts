import { z } from 'zod';

import { maskDocumentNumber } from '../vault/masking';
import {
  baseRecordSchema,
  calendarDaySchema,
  createBaseSummary,
  idSchema,
  lineSchema,
  requiredLineSchema,
} from './baseRecord';

export const DOCUMENT_TYPES = [
  'passport',
  'idCard',
  'drivingLicence',
  'residencePermit',
  'insurance',
  'other',
] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const PHOTO_SIDES = ['photoFront', 'photoBack'] as const;

export type PhotoSide = (typeof PHOTO_SIDES)[number];

export const documentSchema = baseRecordSchema.extend({
  type: z.literal('document'),
  documentType: z.enum(DOCUMENT_TYPES),
  name: requiredLineSchema,
  number: lineSchema.trim(),
  issueDate: calendarDaySchema.nullable(),
  expiryDate: calendarDaySchema.nullable(),
  /** File ids in the space's `MediaStore`. */
  photoFront: idSchema.nullable(),
  photoBack: idSchema.nullable(),
});

export function summarizeDocument(document: z.infer<typeof documentSchema>) {
  const { name, documentType, expiryDate, photoFront, photoBack } = document;
  const fileIds = [photoFront, photoBack].filter((fileId) => fileId !== null);
  return {
    ...createBaseSummary(document),
    title: name,
    documentType,
    maskedNumber: maskDocumentNumber(document.number),
    expiryDate,
    fileIds,
  };
}
