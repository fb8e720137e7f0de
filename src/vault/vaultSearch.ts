import { mapSlices, type SliceOptions } from '../common/slices';
import { foldText, parseSearchTerms } from '../common/text';
import type { DocumentType } from '../records/document';
import type { VaultSummary } from './vaultSections';

const ITEMS_PER_SLICE = 500;

export function sortByTitle<Item extends { title: string }>(
  items: readonly Item[],
  locale: string,
): Item[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return [...items].sort((left, right) => collator.compare(left.title, right.title));
}

type GetTypeLabel = (documentType: DocumentType) => string;

function listSearchFields(item: VaultSummary, getTypeLabel: GetTypeLabel): string[] {
  switch (item.type) {
    case 'password':
      return [item.title, item.username, item.url];
    case 'card':
      return [item.title, item.holder, item.lastDigits];
    case 'document':
      return [item.title, getTypeLabel(item.documentType)];
    case 'other':
      return [item.title, ...item.fieldNames];
  }
}

/** Keeps the items whose unmasked fields contain every word of `query`. No secret is searched. */
export async function filterVaultItems(
  items: VaultSummary[],
  query: string,
  getTypeLabel: GetTypeLabel,
  options: SliceOptions,
): Promise<VaultSummary[]> {
  const terms = parseSearchTerms(query);
  function isMatch(item: VaultSummary) {
    const searchText = foldText(listSearchFields(item, getTypeLabel).join(' '));
    return terms.every((term) => searchText.includes(term));
  }
  return (
    await mapSlices(items, ITEMS_PER_SLICE, options, (slice) => slice.filter(isMatch))
  ).flat();
}
