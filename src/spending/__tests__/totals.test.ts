import fc from 'fast-check';

import { buildTransactionSummaries } from '../../../test/support/transactions';
import { addCalendarDays } from '../../common/calendarDay';
import { MAX_AMOUNT_MINOR } from '../../records/transaction';
import { getMonthLedger } from '../totals';

it('totals the first through the last day of the month', () => {
  const transactions = buildTransactionSummaries([
    { date: '2027-02-28', amountMinor: 1 },
    { date: '2027-03-01', amountMinor: 5_000, direction: 'income' },
    { date: '2027-03-31', amountMinor: 1_499 },
    { date: '2027-04-01', amountMinor: 1 },
  ]);

  expect(getMonthLedger(transactions, '2027-03').totals).toEqual([
    { currency: 'EUR', incomeMinor: 5_000, expenseMinor: 1_499, netMinor: 3_501 },
  ]);
});

it('never adds two currencies together', () => {
  const transactions = buildTransactionSummaries([
    { amountMinor: 100 },
    { amountMinor: 200 },
    { amountMinor: 500_000, currency: 'KRW' },
  ]);

  expect(getMonthLedger(transactions, '2027-03').totalsByDay.get('2027-03-18')).toMatchObject([
    { currency: 'EUR', netMinor: -300 },
    { currency: 'KRW', netMinor: -500_000 },
  ]);
});

it("sums the daily totals to the month's in every currency", () => {
  const transactionArbitrary = fc.record({
    date: fc.integer({ min: -5, max: 35 }).map((offset) => addCalendarDays('2027-03-01', offset)),
    direction: fc.constantFrom('income', 'expense'),
    currency: fc.constantFrom('EUR', 'KRW', 'KWD'),
    amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  });
  fc.assert(
    fc.property(fc.array(transactionArbitrary, { maxLength: 60, size: 'max' }), (transactions) => {
      const { totals, totalsByDay } = getMonthLedger(
        buildTransactionSummaries(transactions),
        '2027-03',
      );
      for (const total of totals) {
        const dayTotals = [...totalsByDay.values()]
          .flat()
          .filter(({ currency }) => currency === total.currency);
        for (const field of ['incomeMinor', 'expenseMinor', 'netMinor']) {
          expect(dayTotals.reduce((sum, dayTotal) => sum + dayTotal[field], 0)).toBe(total[field]);
        }
      }
    }),
  );
});
