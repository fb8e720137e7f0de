import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { SearchableSummary } from '../../../src/search/titleIndex';
import { TITLE_SEARCH_PREFERENCE } from '../../../src/search/titleSearchPreference';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { PanelSegment } from '../../components/Panel';
import { useBottomInset } from '../../components/scaffold/BottomBar';
import { Screen } from '../../components/scaffold/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { VirtualList } from '../../components/VirtualList';
import { usePagedList } from '../../hooks/usePagedList';
import { usePreference } from '../../hooks/usePreference';
import { useSessionAction } from '../../hooks/useSessionAction';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { TitleResultRow } from './TitleResultRow';
import { useTitleQuery } from './useTitleQuery';
import { useTitleResults } from './useTitleResults';

function ResultList({ results }: { results: SearchableSummary[] }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const pagedList = usePagedList(results);
  return (
    <>
      <SectionHeader title={t('titleSearch.resultCount', { count: results.length })} />
      <VirtualList
        {...pagedList}
        keyExtractor={(summary) => summary.id}
        keyboardDismissMode="on-drag"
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

function TitleResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const results = useTitleResults(query);
  const hasQuery = query.trim() !== '';

  if (hasQuery && !results) return <LoadingState />;
  if (!results?.length)
    return (
      // At the top, where the keyboard does not cover it.
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingTop: spacing.xxl, paddingBottom }}>
        <EmptyState
          icon={hasQuery ? SearchX : Search}
          title={t(hasQuery ? 'titleSearch.noResultsTitle' : 'titleSearch.hintTitle')}
          message={t(hasQuery ? 'titleSearch.noResultsMessage' : 'titleSearch.hintMessage')}
        />
      </ScrollView>
    );
  return <ResultList results={results} />;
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
    <Screen
      onBack={navigation.goBack}
      isScrollable={false}
      headerContent={
        <View style={layout.fill}>
          <SearchField
            label={t('titleSearch.open')}
            query={query}
            onChange={(text) => (text === null ? navigation.goBack() : setQuery(text))}
          />
        </View>
      }
    >
      <TitleResults query={deferredQuery} />
    </Screen>
  );
}
