import { useMemo, useState } from 'react';

const PAGE_SIZE = 500;
/** In screen heights, so that a fast scroll does not reach the end of a page. */
const END_REACHED_THRESHOLD = 10;

/**
 * Returns the FlashList props that show `items`, adding a page as the user nears the end.
 * FlashList computes a layout for every item in `data`, so its cost would grow with the book.
 */
export function usePagedList<Item>(items: readonly Item[]) {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const data = useMemo(() => items.slice(0, maxCount), [items, maxCount]);
  return {
    data,
    onEndReachedThreshold: END_REACHED_THRESHOLD,
    onEndReached() {
      if (items.length > maxCount) setMaxCount(maxCount + PAGE_SIZE);
    },
  };
}
