import { useNavigation } from '@react-navigation/native';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isNoteSealed } from '../../../../src/notes/noteAccess';
import { isNoteEmpty, type NoteContent } from '../../../../src/notes/noteContent';
import { BASE_RECORD_KEYS, lineSchema } from '../../../../src/records/baseRecord';
import { noteSchema } from '../../../../src/records/note';
import type { RecordOf } from '../../../../src/records/record';
import type { DraftStore } from '../../../../src/storage/draftStore';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { type FormDraft, getDraftKey, useDraftForm } from '../../../hooks/useDraftForm';
import { useRecycleBinActions } from '../../../hooks/useRecycleBinActions';
import { useToday } from '../../../hooks/useToday';
import { usePrompts } from '../../../state/prompts';
import { useSession } from '../../../state/services';
import { useNoteLockPrompts } from '../useNoteLockPrompts';

const FORM_NAME = 'note';
const formSchema = noteSchema.omit(BASE_RECORD_KEYS).extend({ title: lineSchema.trim() });

export type NoteForm = UseFormReturn<NoteContent, unknown, NoteContent>;

export function getNoteDraft(
  drafts: DraftStore,
  recordId: string | undefined,
): NoteContent | undefined {
  return drafts.getDraft<FormDraft<NoteContent>>(getDraftKey(FORM_NAME, recordId))?.values;
}

export function useNoteForm(savedNote: RecordOf<'note'> | undefined, initialValues: NoteContent) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDateFormatter();
  const today = useToday();
  const { records, drafts } = useSession();
  const { promptConfirmation } = usePrompts();
  const { deleteRecord } = useRecycleBinActions();
  const { authorizeDeletion } = useNoteLockPrompts(savedNote?.locked === true);

  async function confirmSealing(content: NoteContent): Promise<boolean> {
    if (!isNoteSealed(content, today)) return true;
    return promptConfirmation({
      title: t('capsule.confirmTitle', { date: formatDay(content.capsuleOpenAt, 'dayMonthYear') }),
      message: t('capsule.confirmMessage'),
      confirmLabel: t('capsule.seal'),
    });
  }

  /** Stores nothing. A saved note that was emptied moves to the recycle bin with its last text. */
  async function dropEmptyNote(draftKey: string) {
    if (!(await authorizeDeletion())) return { status: 'cancelled' };
    await drafts.deleteDraft(draftKey);
    if (savedNote) deleteRecord(savedNote.id);
    return { status: 'saved' };
  }

  return useDraftForm<NoteContent, NoteContent>({
    formName: FORM_NAME,
    recordId: savedNote?.id,
    initialValues,
    schema: formSchema,
    async saveValues(recordId, content, draftKey) {
      if (isNoteEmpty(content)) return dropEmptyNote(draftKey);
      if (!(await confirmSealing(content))) return { status: 'cancelled' };
      return records.saveRecord(recordId, content, draftKey);
    },
    savesOnClose: true,
    onClose: navigation.goBack,
  });
}
