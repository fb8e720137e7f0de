import { useTranslation } from 'react-i18next';

import { formatTime } from '../../../src/common/dateFormat';
import type { NoteContent } from '../../../src/notes/noteContent';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';

/** Returns the day that a note is listed under, with the time if it was written on that day. */
export function useNoteDateLabel(
  note: Pick<NoteContent, 'createdDate' | 'createdTime' | 'eventDate'>,
): string {
  const { t } = useTranslation();
  const formatDay = useDateFormatter();
  const locale = useLocale();
  const today = useToday();
  const day = note.eventDate ?? note.createdDate;
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  const date = formatDay(day, isCurrentYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
  if (day !== note.createdDate) return date;
  return t('notes.dateAndTime', { date, time: formatTime(note.createdTime, locale) });
}
