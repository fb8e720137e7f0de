import fc from 'fast-check';

import { compareSummaries, insertSummaries, removeSummaries, sliceByMonth } from '../summaryList';

const summaryArrays = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    date: fc.constantFrom('2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'),
    createdAt: fc.constantFrom('2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z'),
    isSelected: fc.boolean(),
  }),
  { selector: (summary) => summary.id, maxLength: 40 },
);

function partitionSummaries(summaries) {
  const sorted = summaries.toSorted(compareSummaries);
  return {
    sorted,
    selected: summaries.filter((item) => item.isSelected),
    sortedRest: sorted.filter((item) => !item.isSelected),
  };
}

it('inserts summaries in sorted order', () => {
  fc.assert(
    fc.property(summaryArrays.map(partitionSummaries), ({ sorted, selected, sortedRest }) => {
      insertSummaries(sortedRest, selected);

      expect(sortedRest).toEqual(sorted);
    }),
  );
});

it('removes exactly the given summaries', () => {
  fc.assert(
    fc.property(summaryArrays.map(partitionSummaries), ({ sorted, selected, sortedRest }) => {
      removeSummaries(sorted, selected);

      expect(sorted).toEqual(sortedRest);
    }),
  );
});

it('slices the same summaries as a filter by month', () => {
  fc.assert(
    fc.property(summaryArrays.map(partitionSummaries), ({ sorted }) => {
      expect(sliceByMonth(sorted, '2027-03')).toEqual(
        sorted.filter(({ date }) => date.startsWith('2027-03')),
      );
    }),
  );
});
