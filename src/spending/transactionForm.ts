import { z } from 'zod';

import type { RecordContent } from '../records/record';
import { transactionSchema } from '../records/transaction';
import { formatAmountInput } from './formatAmount';
import { getLabelGroup, type Label, type LabelGroup } from './labels';
import { type AmountErrorStatus, parseAmount } from './parseAmount';

const valuesSchema = transactionSchema
  .pick({ direction: true, currency: true, date: true, note: true })
  .extend({ amountText: z.string(), categoryId: z.string(), accountId: z.string() });

export type TransactionFormValues = z.infer<typeof valuesSchema>;

interface ErrorMessages {
  describeAmountError: (status: AmountErrorStatus, currency: string) => string;
  missingCategory: string;
  missingAccount: string;
}

export function toTransactionFormValues(
  transaction: RecordContent<'transaction'>,
  locale: string,
): TransactionFormValues {
  const { direction, amountMinor, currency, categoryId, accountId, date, note } = transaction;
  const amountText = formatAmountInput(amountMinor, currency, locale);
  return { direction, amountText, currency, categoryId, accountId, date, note };
}

/** A selected label may since have been deleted, or belong to the other direction. */
export function createTransactionFormSchema(
  labels: readonly Label[],
  locale: string,
  messages: ErrorMessages,
) {
  const hasLabel = (labelId: string, group: LabelGroup) =>
    labels.some((label) => label.id === labelId && getLabelGroup(label) === group);

  return valuesSchema.transform(
    ({ amountText, ...fields }, context): RecordContent<'transaction'> => {
      function rejectField(fieldName: keyof TransactionFormValues, message: string) {
        context.addIssue({ code: 'custom', path: [fieldName], message });
        return z.NEVER;
      }

      if (!hasLabel(fields.categoryId, fields.direction))
        rejectField('categoryId', messages.missingCategory);
      if (!hasLabel(fields.accountId, 'account')) rejectField('accountId', messages.missingAccount);
      const amount = parseAmount(amountText, fields.currency, locale);
      return amount.status === 'valid'
        ? { type: 'transaction', ...fields, amountMinor: amount.amountMinor }
        : rejectField('amountText', messages.describeAmountError(amount.status, fields.currency));
    },
  );
}
