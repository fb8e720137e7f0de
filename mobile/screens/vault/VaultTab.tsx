import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { VAULT_SECTIONS } from '../../../src/vault/vaultSections';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/scaffold/TabScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useFreeLimit } from '../../hooks/useFreeLimit';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useSummaries } from '../../hooks/useSummaries';
import { createViewStateHook } from '../../hooks/viewState';
import { FreeItemsNotice } from '../billing/FreeItemsNotice';
import { TitleSearchLink } from '../titleSearch/TitleSearchLink';
import { useVaultSection } from './useVaultSection';
import { VaultList } from './VaultList';

const FORM_ROUTES = {
  password: 'PasswordForm',
  card: 'CardForm',
  document: 'DocumentForm',
  other: 'OtherItemForm',
} as const;

/** Null while the search field is closed. */
const useVaultQuery = createViewStateHook<string | null>('vault.query', null);

export function VaultTab() {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const { ensureItemAllowed } = useFreeLimit();
  const [section, setSection] = useVaultSection();
  const [query, setQuery] = useVaultQuery();
  const hasItems = useSummaries(section).length > 0;

  const [createItem] = useSessionAction(
    async () => (await ensureItemAllowed()) && openDetail(FORM_ROUTES[section]),
  );
  const createAction = { label: t(`vault.sections.${section}.new`), onPress: createItem };

  return (
    <TabScreen
      title={t('tabs.vault')}
      createAction={createAction}
      actions={
        hasItems &&
        query === null && (
          <IconButton
            icon={Search}
            shortcut="search"
            variant="outlined"
            label={t('common.search')}
            onPress={() => setQuery('')}
          />
        )
      }
    >
      <SegmentedControl
        segments={VAULT_SECTIONS.map((value) => ({
          value,
          label: t(`vault.sections.${value}.label`),
        }))}
        selectedValue={section}
        onChange={setSection}
      />
      {query === null ? (
        <FreeItemsNotice />
      ) : (
        <>
          <SearchField label={t('common.search')} query={query} onChange={setQuery} />
          <TitleSearchLink query={query} />
        </>
      )}
      <VaultList key={section} section={section} query={query ?? ''} createAction={createAction} />
    </TabScreen>
  );
}
