import { useCallback } from 'react';

import { joinPhrases } from '../../../src/common/phrases';
import { getSignedAmount, type TransactionSummary } from '../../../src/spending/totals';
import { useAmountFormatter } from './useAmountFormatter';
import { useLabels } from './useLabels';

/** Returns a function that gives what any list shows for a transaction. */
export function useTransactionDescriber() {
  const { describeLabel } = useLabels();
  const { formatSigned } = useAmountFormatter();

  return useCallback(
    (transaction: TransactionSummary) => {
      const { name, icon, color } = describeLabel(transaction.categoryId);
      const accountName = describeLabel(transaction.accountId).name;
      return {
        title: name,
        subtitle: joinPhrases([accountName, transaction.excerpt]),
        amountText: formatSigned(getSignedAmount(transaction), transaction.currency),
        amountColor: transaction.direction === 'income' ? 'success' : 'text',
        icon,
        color,
      } as const;
    },
    [describeLabel, formatSigned],
  );
}
