import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SliceOptions } from '../../../src/common/slices';
import { filterVaultItems, sortByTitle } from '../../../src/vault/vaultSearch';
import type { VaultSection, VaultSummary } from '../../../src/vault/vaultSections';
import { useLocale } from '../../hooks/useLocale';
import { useSlicedResult } from '../../hooks/useSlicedResult';
import { useSummaries } from '../../hooks/useSummaries';

/** Returns the section's items by title. The previous list stays while `query` is searched. */
export function useVaultItems(section: VaultSection, query: string): VaultSummary[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const summaries = useSummaries(section);
  const items = useMemo(() => sortByTitle<VaultSummary>(summaries, locale), [summaries, locale]);
  const findMatches = useCallback(
    async (options: SliceOptions) =>
      query === ''
        ? null
        : filterVaultItems(items, query, (type) => t(`document.types.${type}`), options),
    [items, query, t],
  );
  const matches = useSlicedResult(findMatches);
  return query === '' ? items : (matches ?? items);
}
