import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useSummaries } from '../../hooks/useSummaries';
import { DatedRow } from '../records/DatedRow';
import { GroupedList } from '../records/GroupedList';
import { useCreateIntimacyEntry } from './useCreateIntimacyEntry';

/** By design it shows no count, streak, ranking or comparison. */
export function IntimacySection() {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const { openDetail } = useDetailNavigation();
  const createEntry = useCreateIntimacyEntry();
  const entries = useSummaries('intimacy');
  return (
    <GroupedList
      items={entries}
      getHeading={(date) => formatDay(date, 'monthYear')}
      renderRow={({ id, date, kind, location }) => (
        <DatedRow
          date={date}
          color="purple"
          title={kind || t('recordTypes.intimacy')}
          subtitle={location}
          onPress={() => openDetail('IntimacyForm', { recordId: id })}
        />
      )}
      emptyState={
        <EmptyState
          icon={Heart}
          color="purple"
          title={t('intimacy.emptyTitle')}
          message={t('intimacy.emptyMessage')}
          action={{ label: t('intimacy.new'), icon: Plus, onPress: createEntry }}
        />
      }
    />
  );
}
