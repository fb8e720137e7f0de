import { FlashList } from '@shopify/flash-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { filterPasswordItems, sortByTitle } from '../../../src/vault/vaultSearch';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import {
  TabScreen,
  TabScrollView,
  useTabContentPadding,
} from '../../components/scaffold/TabScreen';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useLocale } from '../../hooks/useLocale';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';
import { createViewStateHook } from '../../hooks/viewState';
import { PasswordRow } from './password/PasswordRow';

/** Null while the search field is closed. */
const useVaultQuery = createViewStateHook<string | null>('vault.query', null);

export function VaultTab() {
  const { t } = useTranslation();
  const locale = useLocale();
  const { openDetail } = useDetailNavigation();
  const { ensureItemAllowed } = useFreeLimit();
  const [query, setQuery] = useVaultQuery();
  const summaries = useSummaries('password');
  const isLoading = useLoadStatus() === 'loading';
  const contentPadding = useTabContentPadding();
  const sortedItems = useMemo(() => sortByTitle(summaries, locale), [summaries, locale]);
  const items = useMemo(() => filterPasswordItems(sortedItems, query ?? ''), [sortedItems, query]);

  const [createItem] = useSessionAction(
    async () => (await ensureItemAllowed()) && openDetail('PasswordForm'),
  );
  const createAction = { label: t('passwordItem.new'), onPress: createItem };

  function renderEmptyState() {
    if (isLoading) return <LoadingState />;
    if (query)
      return (
        <EmptyState
          icon={Search}
          title={t('vault.noResultsTitle')}
          message={t('vault.noResultsMessage')}
        />
      );
    return (
      <EmptyState
        icon={KeyRound}
        title={t('passwordItem.emptyTitle')}
        message={t('passwordItem.emptyMessage')}
        action={{ ...createAction, icon: Plus }}
      />
    );
  }

  return (
    <TabScreen
      title={t('tabs.vault')}
      createAction={createAction}
      actions={
        summaries.length > 0 &&
        query === null && (
          <IconButton
            icon={Search}
            variant="outlined"
            label={t('common.search')}
            onPress={() => setQuery('')}
          />
        )
      }
    >
      {query !== null && (
        <SearchField label={t('common.search')} query={query} onChange={setQuery} />
      )}
      {items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
          renderItem={({ item, index }) => (
            <PasswordRow item={item} isFirst={index === 0} isLast={index === items.length - 1} />
          )}
        />
      ) : (
        <TabScrollView>{renderEmptyState()}</TabScrollView>
      )}
    </TabScreen>
  );
}
