import fc from 'fast-check';

import { addCalendarDays } from '../../common/calendarDay';
import { listPeriodDates, SYMPTOMS } from '../../records/cycleDay';
import { estimateCycle, listCycles } from '../cycleEstimate';
import { getCycleOverview } from '../cycleOverview';

/** Returns period starts from 1 January 2026, `cycleLengths` days apart. */
function listStartDates(cycleLengths: number[]) {
  const startDates = ['2026-01-01'];
  for (const [index, length] of cycleLengths.entries())
    startDates.push(addCalendarDays(startDates[index], length));
  return startDates;
}

describe('estimateCycle', () => {
  it('adds the average length to the last start', () => {
    expect(estimateCycle(['2027-03-01', '2027-03-02', '2027-03-29', '2027-03-30'])).toEqual({
      status: 'estimated',
      averageLengthDays: 28,
      nextStartDate: '2027-04-26',
    });
  });

  it.each([[[]], [['2027-03-01']], [['2027-02-28', '2027-03-01', '2027-03-02']]])(
    'needs two starts, which %j does not have',
    (periodDates) => {
      expect(estimateCycle(periodDates)).toEqual({ status: 'tooFewStarts' });
    },
  );

  it.each([2, 14, 61, 70])('gives no estimate for starts %i days apart', (length) => {
    expect(estimateCycle(listStartDates([length]))).toEqual({ status: 'noLengthInRange' });
  });

  it.each([
    ['includes the lower bound', [15], 15],
    ['includes the upper bound', [60], 60],
    ['rounds a half up', [28, 29], 29],
    ['rounds a third down', [28, 28, 29], 28],
    ['uses only the last six lengths', [60, 28, 28, 28, 28, 28, 28], 28],
    ['takes the six from the lengths in range', [40, 28, 28, 90, 28, 28, 28], 30],
  ])('%s', (_, cycleLengths, averageLengthDays) => {
    expect(estimateCycle(listStartDates(cycleLengths))).toMatchObject({ averageLengthDays });
  });

  it('counts from the last start even when its cycle is out of range', () => {
    expect(estimateCycle(['2027-01-01', '2027-01-29', '2027-06-01'])).toMatchObject({
      nextStartDate: '2027-06-29',
    });
  });

  it('ignores the order of the dates and their duplicates', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 80 })), (cycleLengths) => {
        const dates = listStartDates(cycleLengths);
        expect(estimateCycle([...dates, ...dates].reverse())).toEqual(estimateCycle(dates));
      }),
    );
  });
});

it('lists completed cycles oldest first, counting a leap day', () => {
  expect(listCycles(['2028-03-10', '2028-02-10', '2028-02-11', '2028-06-01'])).toEqual([
    { startDate: '2028-02-10', lengthDays: 29 },
    { startDate: '2028-03-10', lengthDays: 83 },
  ]);
});

it('does not count spotting as a period day', () => {
  const spottingDay = { date: '2027-03-10', flow: 0, symptoms: [SYMPTOMS.indexOf('spotting')] };

  expect(listPeriodDates([spottingDay, { date: '2027-03-01', flow: 1 }])).toEqual(['2027-03-01']);
});

describe('getCycleOverview', () => {
  it.each([
    ['2027-03-01', 1],
    ['2027-03-18', 18],
    ['2027-02-28', null],
  ])('numbers %s as day %s of a cycle that starts on 1 March', (today, expectedNumber) => {
    expect(getCycleOverview(['2027-03-01'], today).cycleDayNumber).toBe(expectedNumber);
  });

  it('predicts the length of the earlier periods, not of the one that has just started', () => {
    const periodDates = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-29'];

    expect(getCycleOverview(periodDates, '2027-03-29').predictedDates).toEqual([
      '2027-04-26',
      '2027-04-27',
      '2027-04-28',
    ]);
  });
});
