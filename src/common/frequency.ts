/** Counts each value. The map is ordered by descending count, then by first occurrence. */
export function countOccurrences<Value>(values: readonly Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return new Map([...counts].sort(([, leftCount], [, rightCount]) => rightCount - leftCount));
}
