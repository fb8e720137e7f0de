import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addCalendarDays } from '../../../../src/common/calendarDay';
import { DatePickerSheet } from '../../../components/calendar/DatePickerSheet';
import { useToday } from '../../../hooks/useToday';
import { FolderSheet } from '../folders/FolderSheet';
import { MoodSheet } from './MoodSheet';
import { TagSheet } from './TagSheet';
import type { EditorSheetName } from './useEditorSheet';
import type { NoteForm } from './useNoteForm';

interface EditorSheetProps {
  name: EditorSheetName;
  form: NoteForm;
  onClose: () => void;
}

/** Binds the sheet of one field to the note's form. */
export function EditorSheet({ name, form, onClose }: EditorSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [mood, folderId, tags, createdDate, eventDate, capsuleOpenAt] = useWatch({
    control: form.control,
    name: ['mood', 'folderId', 'tags', 'createdDate', 'eventDate', 'capsuleOpenAt'],
  });

  switch (name) {
    case 'mood':
      return (
        <MoodSheet
          mood={mood}
          onChange={(value) => form.setValue('mood', value)}
          onClose={onClose}
        />
      );
    case 'tags':
      return (
        <TagSheet
          tags={tags}
          onChange={(value) => form.setValue('tags', value)}
          onClose={onClose}
        />
      );
    case 'folder':
      return (
        <FolderSheet
          noFolderLabel={t('folders.none')}
          selectedId={folderId}
          onSelect={(value) => form.setValue('folderId', value)}
          onCreate={(value) => {
            form.setValue('folderId', value);
            onClose();
          }}
          onClose={onClose}
        />
      );
    case 'eventDate':
      return (
        <DatePickerSheet
          title={t('notes.eventDateTitle')}
          value={eventDate ?? createdDate}
          onSelect={(day) => form.setValue('eventDate', day === createdDate ? null : day)}
          onClose={onClose}
        />
      );
    case 'capsule':
      return (
        <DatePickerSheet
          title={t('capsule.dateTitle')}
          value={capsuleOpenAt}
          minDay={addCalendarDays(today, 1)}
          onSelect={(day) => form.setValue('capsuleOpenAt', day)}
          onClear={() => form.setValue('capsuleOpenAt', null)}
          onClose={onClose}
        />
      );
  }
}
