import { useTranslation } from 'react-i18next';

import { formatTime } from '../../../src/common/dateFormat';
import type { NoteContent } from '../../../src/notes/noteContent';
import { useLocale } from '../../hooks/useLocale';
import { useShortDateFormatter } from '../../hooks/useShortDateFormatter';

/** Returns the day that a note is listed under, with the time if it was written on that day. */
export function useNoteDateLabel(
  note: Pick<NoteContent, 'createdDate' | 'createdTime' | 'eventDate'>,
): string {
  const { t } = useTranslation();
  const formatDay = useShortDateFormatter();
  const locale = useLocale();
  const day = note.eventDate ?? note.createdDate;
  const date = formatDay(day, 'weekdayDayMonth');
  if (day !== note.createdDate) return date;
  return t('notes.dateAndTime', { date, time: formatTime(note.createdTime, locale) });
}
