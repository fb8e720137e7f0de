import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { type CalendarDay, countDaysBetween } from '../../../../src/common/calendarDay';
import type { RecordOf } from '../../../../src/records/record';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/scaffold/Screen';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useToday } from '../../../hooks/useToday';
import { NoteHeading } from './NoteHeading';
import { useNoteActions } from './useNoteActions';

export function SealedNote({ note }: { note: RecordOf<'note'> & { capsuleOpenAt: CalendarDay } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDateFormatter();
  const today = useToday();
  const { deleteNote } = useNoteActions(note);
  return (
    <Screen
      onBack={navigation.goBack}
      actions={<IconButton icon={Trash} label={t('common.delete')} onPress={deleteNote} />}
    >
      <NoteHeading note={note} />
      <EmptyState
        icon={Hourglass}
        color="purple"
        title={t('capsule.sealedUntil', { date: formatDay(note.capsuleOpenAt, 'dayMonthYear') })}
        message={t('capsule.opensIn', { count: countDaysBetween(today, note.capsuleOpenAt) })}
      />
    </Screen>
  );
}
