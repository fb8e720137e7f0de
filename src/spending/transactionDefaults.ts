import type { SummaryOf } from '../records/record';
import type { SummaryLists } from '../storage/summaryIndex';
import { DEFAULT_LABELS, getDefaultLabelId } from './defaultLabels';
import { type Label, type LabelGroup, listLabels, listSelectableLabels } from './labels';

/** A group is empty only if its records are damaged. A default id then keeps saving possible. */
function selectLabelId(
  labels: readonly Label[],
  group: LabelGroup,
  isPreferred: (label: Label) => boolean,
): string {
  const candidates = listSelectableLabels(labels, group);
  const label = candidates.find(isPreferred) ?? candidates[0];
  return label?.id ?? selectLabelId(DEFAULT_LABELS, group, isPreferred);
}

/** Returns the account of the transaction that was entered last, or else the first account. */
export function getDefaultAccountId(
  labels: readonly Label[],
  transactions: readonly SummaryOf<'transaction'>[],
): string {
  let lastEntered: SummaryOf<'transaction'> | undefined;
  for (const transaction of transactions) {
    if (!lastEntered || transaction.createdAt > lastEntered.createdAt) lastEntered = transaction;
  }
  return selectLabelId(labels, 'account', ({ id }) => id === lastEntered?.accountId);
}

/** Returns the labels of an expense that was captured without any. `lists` must be fully loaded. */
export function getExpenseDefaults(lists: SummaryLists): { categoryId: string; accountId: string } {
  const labels = listLabels(lists);
  return {
    categoryId: selectLabelId(
      labels,
      'expense',
      ({ id }) => id === getDefaultLabelId('otherExpense'),
    ),
    accountId: getDefaultAccountId(labels, lists.transaction),
  };
}
