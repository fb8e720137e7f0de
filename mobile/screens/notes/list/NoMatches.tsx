import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { EMPTY_FILTER, isFilterEmpty } from '../../../../src/notes/noteList';
import { EmptyState } from '../../../components/EmptyState';
import { useNoteFilter } from './listState';

export function NoMatches() {
  const { t } = useTranslation();
  const [filter, setFilter] = useNoteFilter();
  const isFiltered = !isFilterEmpty(filter);
  return (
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
  );
}
