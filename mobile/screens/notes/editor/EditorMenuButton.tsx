import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecordOf } from '../../../../src/records/record';
import { useRecycleBinActions } from '../../../hooks/useRecycleBinActions';
import { usePrompts } from '../../../state/prompts';
import {
  createDeleteItem,
  createLockItem,
  NoteMenuButton,
  type NoteMenuItem,
} from '../NoteMenuButton';
import { useNoteLockPrompts } from '../useNoteLockPrompts';
import type { EditorSheetName } from './useEditorSheet';
import type { useNoteForm } from './useNoteForm';

interface EditorMenuButtonProps {
  draftForm: ReturnType<typeof useNoteForm>;
  savedNote: RecordOf<'note'> | undefined;
  onOpenSheet: (name: EditorSheetName) => void;
}

export function EditorMenuButton({ draftForm, savedNote, onOpenSheet }: EditorMenuButtonProps) {
  const { t } = useTranslation();
  const { promptConfirmation } = usePrompts();
  const { deleteRecord } = useRecycleBinActions();
  const { authorizeDeletion, authorizeLockRemoval } = useNoteLockPrompts(
    savedNote?.locked === true,
  );
  const { form, recordId, confirmClose, discardDraft, closeForm } = draftForm;
  const isLocked = useWatch({ control: form.control, name: 'locked' });

  async function toggleLock() {
    if (!isLocked || (await authorizeLockRemoval())) form.setValue('locked', !isLocked);
  }

  async function discardChanges() {
    const isConfirmed = await promptConfirmation({
      title: t('notes.discardTitle'),
      message: t('notes.discardMessage'),
      confirmLabel: t('form.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardDraft();
    closeForm();
  }

  /** Saves first, so that Undo brings back the latest text. */
  async function deleteNote() {
    if (!(await authorizeDeletion()) || !(await confirmClose())) return;
    closeForm();
    deleteRecord(recordId);
  }

  const items: NoteMenuItem[] = [
    { label: t('notes.changeDate'), icon: CalendarDays, value: () => onOpenSheet('eventDate') },
    createLockItem(t, isLocked, toggleLock),
    {
      label: t('capsule.title'),
      icon: Hourglass,
      color: 'purple',
      value: () => onOpenSheet('capsule'),
    },
    { label: t('form.discard'), icon: Undo2, color: 'warning', value: discardChanges },
  ];
  return <NoteMenuButton items={savedNote ? [...items, createDeleteItem(t, deleteNote)] : items} />;
}
