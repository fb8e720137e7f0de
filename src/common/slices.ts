import type { Clock } from '../ports/clock';

export interface SliceOptions {
  clock: Clock;
  signal?: AbortSignal;
}

/**
 * Maps each run of `sliceLength` items, and lets input and rendering run before each. Once `signal`
 * is aborted it stops, and the result is incomplete.
 */
export async function mapSlices<Item, Result>(
  items: readonly Item[],
  sliceLength: number,
  { clock, signal }: SliceOptions,
  mapSlice: (slice: Item[], startIndex: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += sliceLength) {
    await clock.yieldToEventLoop();
    if (signal?.aborted) break;
    results.push(await mapSlice(items.slice(startIndex, startIndex + sliceLength), startIndex));
  }
  return results;
}
