import { foldText } from '../common/text';
import type { SummaryOf } from '../records/record';

export function sortByTitle<Item extends { title: string }>(
  items: readonly Item[],
  locale: string,
): Item[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return [...items].sort((left, right) => collator.compare(left.title, right.title));
}

/** Keeps the items whose title, username or URL contain every word of `query`. */
export function filterPasswordItems(
  items: SummaryOf<'password'>[],
  query: string,
): SummaryOf<'password'>[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return items;
  return items.filter(({ title, username, url }) => {
    const searchText = foldText(`${title} ${username} ${url}`);
    return terms.every((term) => searchText.includes(term));
  });
}
