import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EMPTY_FILTER, isFilterEmpty } from '../../../../src/notes/noteList';
import { EmptyState } from '../../../components/EmptyState';
import { spacing } from '../../../theme/tokens';
import { useNoteFilter } from './listState';

export function NoMatches() {
  const { t } = useTranslation();
  const [filter, setFilter] = useNoteFilter();
  const isFiltered = !isFilterEmpty(filter);
  return (
    <View style={styles.container}>
      <EmptyState
        icon={Search}
        title={t('notes.noMatchesTitle')}
        message={t(isFiltered ? 'notes.noFilterMatches' : 'notes.noSearchMatches')}
        action={
          isFiltered
            ? { label: t('notes.clearFilters'), onPress: () => setFilter(EMPTY_FILTER) }
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.xxl * 2 } });
