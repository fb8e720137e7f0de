import { foldText } from '../common/text';
import type { DocumentType } from '../records/document';
import type { VaultSummary } from './vaultSections';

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
export function filterVaultItems(
  items: VaultSummary[],
  query: string,
  getTypeLabel: GetTypeLabel,
): VaultSummary[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const searchText = foldText(listSearchFields(item, getTypeLabel).join(' '));
    return terms.every((term) => searchText.includes(term));
  });
}
