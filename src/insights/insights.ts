import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDay,
  type CalendarMonth,
  getMonthOfDay,
} from '../common/calendarDay';
import { averageRecentLengths, isLengthInRange, listCycles } from '../cycle/cycleEstimate';
import { sliceByDateRange, sliceByMonth } from '../records/summaryList';
import { listCurrencies, type TransactionSummary } from '../spending/totals';

const TREND_MONTH_COUNT = 6;

export interface CategoryTotal {
  categoryId: string;
  amountMinor: number;
}

/** The expenses of one currency. */
export interface SpendingInsight {
  currency: string;
  /** The current month, largest first. */
  categoryTotals: CategoryTotal[];
  /** The last six months, oldest first. */
  monthTotals: { month: CalendarMonth; amountMinor: number }[];
}

function listTrendMonths(currentMonth: CalendarMonth): CalendarMonth[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    addCalendarMonths(currentMonth, index + 1 - TREND_MONTH_COUNT),
  );
}

/** Every item must be in the same currency. */
export function sumAmounts(items: readonly { amountMinor: number }[]): number {
  return items.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

function sumByCategory(expenses: readonly TransactionSummary[]): CategoryTotal[] {
  const sums = new Map<string, number>();
  for (const { categoryId, amountMinor } of expenses)
    sums.set(categoryId, (sums.get(categoryId) ?? 0) + amountMinor);
  return [...sums]
    .map(([categoryId, amountMinor]) => ({ categoryId, amountMinor }))
    .sort((left, right) => right.amountMinor - left.amountMinor);
}

/** Returns one insight per currency spent in the last six months, the most frequent first. */
export function listSpendingInsights(
  transactions: readonly TransactionSummary[],
  currentMonth: CalendarMonth,
): SpendingInsight[] {
  const months = listTrendMonths(currentMonth);
  const allExpenses = sliceByDateRange(
    transactions,
    `${months[0]}-01`,
    `${currentMonth}-31`,
  ).filter(({ direction }) => direction === 'expense');
  return listCurrencies(allExpenses).map((currency) => {
    const expenses = allExpenses.filter((expense) => expense.currency === currency);
    return {
      currency,
      categoryTotals: sumByCategory(sliceByMonth(expenses, currentMonth)),
      monthTotals: months.map((month) => ({
        month,
        amountMinor: sumAmounts(sliceByMonth(expenses, month)),
      })),
    };
  });
}

/**
 * Returns, for each of the last six months, the mean length of the cycles that a period start in
 * that month completed, or null. It leaves out the same cycles as the estimate does.
 */
export function getCycleTrend(periodDates: readonly CalendarDay[], currentMonth: CalendarMonth) {
  const cycles = listCycles(periodDates).filter(isLengthInRange);
  const completionMonths = cycles.map(({ startDate, lengthDays }) =>
    getMonthOfDay(addCalendarDays(startDate, lengthDays)),
  );
  return listTrendMonths(currentMonth).map((month) => {
    const monthCycles = cycles.filter((_, index) => completionMonths[index] === month);
    return { month, lengthDays: monthCycles.length > 0 ? averageRecentLengths(monthCycles) : null };
  });
}
