import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { TITLE_SEARCH_PREFERENCE } from '../../../src/search/titleSearchPreference';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { PanelSegment } from '../../components/Panel';
import { useBottomInset } from '../../components/scaffold/BottomBar';
import { Screen } from '../../components/scaffold/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { usePreference } from '../../hooks/usePreference';
import { useSessionAction } from '../../hooks/useSessionAction';
import { TitleResultRow } from './TitleResultRow';
import { useTitleQuery } from './useTitleQuery';
import { useTitleResults } from './useTitleResults';

function TitleResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const results = useTitleResults(query);

  if (query.trim() === '')
    return (
      <EmptyState
        icon={Search}
        title={t('titleSearch.hintTitle')}
        message={t('titleSearch.hintMessage')}
      />
    );
  if (!results) return <LoadingState />;
  if (results.length === 0)
    return (
      <EmptyState
        icon={SearchX}
        title={t('titleSearch.noResultsTitle')}
        message={t('titleSearch.noResultsMessage')}
      />
    );
  return (
    <>
      <SectionHeader title={t('titleSearch.resultCount', { count: results.length })} />
      <FlashList
        data={results}
        keyExtractor={(summary) => summary.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item, index }) => (
          <PanelSegment isFirst={index === 0} isLast={index === results.length - 1}>
            <TitleResultRow summary={item} />
          </PanelSegment>
        )}
      />
    </>
  );
}

export function TitleSearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useTitleQuery();
  const deferredQuery = useDeferredValue(query);
  const [isEnabled, saveIsEnabled] = usePreference(TITLE_SEARCH_PREFERENCE);
  const [enableSearch] = useSessionAction(() => saveIsEnabled(true));

  // In the wide layout the switch in Me is visible beside this screen.
  if (!isEnabled)
    return (
      <Screen onBack={navigation.goBack}>
        <EmptyState
          icon={Search}
          title={t('titleSearch.offTitle')}
          message={t('titleSearch.offMessage')}
          action={{ label: t('titleSearch.turnOn'), onPress: enableSearch }}
        />
      </Screen>
    );
  return (
    <Screen title={t('titleSearch.title')} onBack={navigation.goBack} isScrollable={false}>
      <SearchField
        label={t('titleSearch.open')}
        query={query}
        onChange={(text) => (text === null ? navigation.goBack() : setQuery(text))}
      />
      <TitleResults query={deferredQuery} />
    </Screen>
  );
}
