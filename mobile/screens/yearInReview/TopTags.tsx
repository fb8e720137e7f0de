import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EMPTY_FILTER } from '../../../src/notes/noteList';
import type { YearReview } from '../../../src/notes/yearInReview';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { useActiveTab } from '../../hooks/useActiveTab';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { layout } from '../../theme/layout';
import { PLAIN_LIST, useListView, useNoteFilter } from '../notes/list/listState';

export function TopTags({ review }: { review: YearReview }) {
  const { t } = useTranslation();
  const { closeDetail } = useDetailNavigation();
  const [, setActiveTab] = useActiveTab();
  const [, setFilter] = useNoteFilter();
  const [, setView] = useListView();

  function showTaggedNotes(tag: string) {
    setFilter({ ...EMPTY_FILTER, tag });
    setView(PLAIN_LIST);
    setActiveTab('notes');
    closeDetail();
  }

  return (
    <Panel>
      <AppText role="heading" variant="title">
        {t('yearInReview.topTags')}
      </AppText>
      <View style={layout.wrap}>
        {review.topTags.map(([tag, noteCount], index) => (
          <Chip
            key={tag}
            icon={Hash}
            label={t('tags.withCount', { tag, noteCount })}
            isSelected={index === 0}
            onPress={() => showTaggedNotes(tag)}
          />
        ))}
      </View>
    </Panel>
  );
}
