import type { CalendarDay, CalendarMonth } from '../common/calendarDay';
import { countOccurrences } from '../common/frequency';
import type { SummaryOf } from '../records/record';
import { sliceByDateRange, sliceByMonth } from '../records/summaryList';

export type TransactionSummary = SummaryOf<'transaction'>;

export interface CurrencyTotal {
  currency: string;
  incomeMinor: number;
  expenseMinor: number;
  netMinor: number;
}

export interface MonthLedger {
  totals: CurrencyTotal[];
  /** Holds only the days that have a transaction. */
  totalsByDay: Map<CalendarDay, CurrencyTotal[]>;
}

export function getSignedAmount({
  direction,
  amountMinor,
}: Pick<TransactionSummary, 'direction' | 'amountMinor'>): number {
  return direction === 'income' ? amountMinor : -amountMinor;
}

/** Returns the currencies of `transactions`, the most frequent first. */
export function listCurrencies(transactions: readonly TransactionSummary[]): string[] {
  return [...countOccurrences(transactions.map(({ currency }) => currency)).keys()];
}

/** Returns one total per currency, in the order of `listCurrencies`. */
export function sumByCurrency(transactions: readonly TransactionSummary[]): CurrencyTotal[] {
  return listCurrencies(transactions).map((currency) => {
    const sums = { income: 0, expense: 0 };
    for (const transaction of transactions) {
      if (transaction.currency === currency) sums[transaction.direction] += transaction.amountMinor;
    }
    return {
      currency,
      incomeMinor: sums.income,
      expenseMinor: sums.expense,
      netMinor: sums.income - sums.expense,
    };
  });
}

/** Reads only the transactions of `month` from the sorted list, however long that is. */
export function getMonthLedger(
  transactions: readonly TransactionSummary[],
  month: CalendarMonth,
): MonthLedger {
  const monthTransactions = sliceByMonth(transactions, month);
  const days = [...new Set(monthTransactions.map(({ date }) => date))];
  return {
    totals: sumByCurrency(monthTransactions),
    totalsByDay: new Map(
      days.map((day) => [day, sumByCurrency(sliceByDateRange(monthTransactions, day, day))]),
    ),
  };
}
