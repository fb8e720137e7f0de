import type { RecordContent } from '../../src/records/record';
import { compareSummaries } from '../../src/records/summaryList';
import { summarizeTransaction } from '../../src/records/transaction';
import { getDefaultLabelId } from '../../src/spending/defaultLabels';

type TransactionOverrides = Partial<RecordContent<'transaction'>>;

export function buildTransaction(
  overrides: TransactionOverrides = {},
): RecordContent<'transaction'> {
  return {
    type: 'transaction',
    direction: 'expense',
    amountMinor: 4250,
    currency: 'EUR',
    categoryId: getDefaultLabelId('groceries'),
    accountId: getDefaultLabelId('debitCard'),
    date: '2027-03-18',
    note: '',
    ...overrides,
  };
}

/** Returns a sorted summary list of transactions that were entered in the order given. */
export function buildTransactionSummaries(overridesList: TransactionOverrides[]) {
  return overridesList
    .map((overrides, index) => {
      const createdAt = new Date(index).toISOString();
      return summarizeTransaction({
        ...buildTransaction(overrides),
        id: String(index),
        createdAt,
        updatedAt: createdAt,
        deletedAt: null,
      });
    })
    .sort(compareSummaries);
}
