import { z } from 'zod';

import { type BaseRecord, createBaseSummary } from './baseRecord';
import { captureReceiptSchema } from './captureReceipt';
import { cardSchema, summarizeCard } from './card';
import { cycleDaySchema, summarizeCycleDay } from './cycleDay';
import { documentSchema, summarizeDocument } from './document';
import { intimacyEntrySchema, summarizeIntimacyEntry } from './intimacyEntry';
import { folderSchema, noteSchema, summarizeFolder, summarizeNote } from './note';
import { otherItemSchema, summarizeOtherItem } from './otherItem';
import { passwordItemSchema, summarizePasswordItem } from './passwordItem';
import {
  accountSchema,
  categorySchema,
  summarizeAccount,
  summarizeCategory,
  summarizeTransaction,
  transactionSchema,
} from './transaction';

/** Increment when any summary changes: pages of another version are rebuilt from their records. */
export const SUMMARY_VERSION = 2;

export const recordSchema = z.discriminatedUnion('type', [
  noteSchema,
  folderSchema,
  passwordItemSchema,
  cardSchema,
  documentSchema,
  otherItemSchema,
  cycleDaySchema,
  intimacyEntrySchema,
  transactionSchema,
  categorySchema,
  accountSchema,
  captureReceiptSchema,
]);

export type StoredRecord = z.infer<typeof recordSchema>;
export type RecordType = StoredRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<StoredRecord, { type: Type }>;

/** The fields that a user edits: a record without its id and timestamps. */
export type RecordContent<Type extends RecordType = RecordType> = Type extends RecordType
  ? Omit<RecordOf<Type>, keyof BaseRecord>
  : never;

/** What lists and totals need. It never holds a note body or a vault secret. */
export type Summary = ReturnType<typeof summarizeRecord>;
export type SummaryOf<Type extends RecordType> = Extract<Summary, { type: Type }>;

export function summarizeRecord(record: StoredRecord) {
  switch (record.type) {
    case 'note':
      return summarizeNote(record);
    case 'folder':
      return summarizeFolder(record);
    case 'password':
      return summarizePasswordItem(record);
    case 'card':
      return summarizeCard(record);
    case 'document':
      return summarizeDocument(record);
    case 'other':
      return summarizeOtherItem(record);
    case 'cycleDay':
      return summarizeCycleDay(record);
    case 'intimacy':
      return summarizeIntimacyEntry(record);
    case 'transaction':
      return summarizeTransaction(record);
    case 'category':
      return summarizeCategory(record);
    case 'account':
      return summarizeAccount(record);
    case 'captureReceipt':
      return createBaseSummary(record);
  }
}
