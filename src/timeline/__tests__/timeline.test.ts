import fc from 'fast-check';

import { addCalendarDays } from '../../common/calendarDay';
import { compareSummaries } from '../../records/summaryList';
import { listTimelineItems } from '../timeline';

/** Returns a sorted list that holds only the fields by which summaries are ordered. */
function buildList(type: string, dayOffsets: number[]) {
  return dayOffsets
    .map((dayOffset, index) => ({
      type,
      id: `${type}-${index}`,
      date: addCalendarDays('2027-01-01', dayOffset),
      createdAt: '',
    }))
    .sort(compareSummaries);
}

it('returns the start of the fully sorted timeline', () => {
  const dayOffsets = fc.array(fc.nat(20), { maxLength: 30 });
  const offsetsByType = fc.record({
    note: dayOffsets,
    cycleDay: dayOffsets,
    intimacy: dayOffsets,
    transaction: dayOffsets,
  });
  fc.assert(
    fc.property(offsetsByType, fc.nat(40), (offsets, maxCount) => {
      const lists = Object.fromEntries(
        Object.keys(offsets).map((type) => [type, buildList(type, offsets[type])]),
      );
      const expectedItems = Object.values(lists).flat().sort(compareSummaries).slice(0, maxCount);

      expect(listTimelineItems(lists, maxCount)).toEqual(expectedItems);
    }),
  );
});

it('leaves out vault items and the recycle bin', () => {
  const lists = {
    note: [],
    cycleDay: [],
    intimacy: [],
    transaction: [],
    password: buildList('password', [1]),
    deleted: buildList('note', [1]),
  };

  expect(listTimelineItems(lists, 10)).toEqual([]);
});

it('reads as much of a list of 20,000 transactions as of 2,000', () => {
  function countReads(transactionCount: number) {
    const get = jest.fn(Reflect.get);
    const [summary] = buildList('transaction', [0]);
    const transaction = new Proxy(Array(transactionCount).fill(summary), { get });
    listTimelineItems({ note: [], cycleDay: [], intimacy: [], transaction }, 100);
    return get.mock.calls.length;
  }

  expect(countReads(20_000)).toBe(countReads(2_000));
});
