import { FlashList } from '@shopify/flash-list';
import Feather from 'lucide-react-native/icons/feather';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PanelSegment } from '../../components/Panel';
import {
  TabScreen,
  TabScrollView,
  useTabContentPadding,
} from '../../components/scaffold/TabScreen';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';

export function NotesTab() {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const formatDay = useDateFormatter();
  const notes = useSummaries('note');
  const isLoading = useLoadStatus() === 'loading';
  const contentPadding = useTabContentPadding();
  const createAction = { label: t('notes.new'), onPress: () => openDetail('NoteEditor') };

  return (
    <TabScreen title={t('tabs.notes')} createAction={createAction}>
      {notes.length > 0 ? (
        <FlashList
          data={notes}
          keyExtractor={(note) => note.id}
          contentContainerStyle={contentPadding}
          renderItem={({ item, index }) => (
            <PanelSegment isFirst={index === 0} isLast={index === notes.length - 1}>
              <ListRow
                title={item.title || formatDay(item.date, 'dayMonthYear')}
                subtitle={item.excerpt}
                maxLineCount={2}
                onPress={() => openDetail('NoteEditor', { recordId: item.id })}
              />
            </PanelSegment>
          )}
        />
      ) : (
        <TabScrollView>
          {isLoading ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon={Feather}
              title={t('notes.emptyTitle')}
              message={t('notes.emptyMessage')}
              action={{ ...createAction, icon: Plus }}
            />
          )}
        </TabScrollView>
      )}
    </TabScreen>
  );
}
