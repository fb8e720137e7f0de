import { buildTransactionSummaries } from '../../../test/support/transactions';
import { getCycleTrend, listSpendingInsights } from '../insights';

function listMarchInsights(transactions) {
  return listSpendingInsights(buildTransactionSummaries(transactions), '2027-03');
}

function listTrendLengths(periodDates) {
  return getCycleTrend(periodDates, '2027-03').map(({ lengthDays }) => lengthDays);
}

describe('listSpendingInsights', () => {
  it("orders this month's categories by their total", () => {
    const [insight] = listMarchInsights([
      { categoryId: 'food', amountMinor: 300 },
      { categoryId: 'food', amountMinor: 300 },
      { categoryId: 'rent', amountMinor: 500 },
      { categoryId: 'rent', amountMinor: 500, date: '2027-02-28' },
    ]);

    expect(insight.categoryTotals).toEqual([
      { categoryId: 'food', amountMinor: 600 },
      { categoryId: 'rent', amountMinor: 500 },
    ]);
  });

  it('totals six months across a new year, empty ones included', () => {
    const [insight] = listMarchInsights([
      { date: '2026-09-30', amountMinor: 1 },
      { date: '2026-10-01', amountMinor: 200 },
      { date: '2027-03-31', amountMinor: 300 },
      { date: '2027-04-01', amountMinor: 1 },
    ]);

    expect(insight.monthTotals).toEqual([
      { month: '2026-10', amountMinor: 200 },
      { month: '2026-11', amountMinor: 0 },
      { month: '2026-12', amountMinor: 0 },
      { month: '2027-01', amountMinor: 0 },
      { month: '2027-02', amountMinor: 0 },
      { month: '2027-03', amountMinor: 300 },
    ]);
  });

  it('gives each currency its own insight', () => {
    const insights = listMarchInsights([
      { amountMinor: 100 },
      { amountMinor: 200 },
      { amountMinor: 900, currency: 'JPY' },
    ]);

    expect(insights).toMatchObject([
      { currency: 'EUR', categoryTotals: [{ amountMinor: 300 }] },
      { currency: 'JPY', categoryTotals: [{ amountMinor: 900 }] },
    ]);
  });

  it('does not count income as spending', () => {
    expect(listMarchInsights([{ direction: 'income' }])).toEqual([]);
  });
});

describe('getCycleTrend', () => {
  it('lists a cycle under the month in which the next period started', () => {
    expect(listTrendLengths(['2027-01-05', '2027-02-01', '2027-03-03'])).toEqual([
      null,
      null,
      null,
      null,
      27,
      30,
    ]);
  });

  it('averages two cycles that were completed in one month', () => {
    expect(listTrendLengths(['2027-01-30', '2027-03-01', '2027-03-27']).at(-1)).toBe(28);
  });

  it('leaves out starts that are 70 days apart', () => {
    expect(listTrendLengths(['2027-01-01', '2027-03-12']).at(-1)).toBeNull();
  });
});
