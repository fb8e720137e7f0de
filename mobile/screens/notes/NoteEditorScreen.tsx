import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';

import { toCalendarDay } from '../../../src/common/calendarDay';
import { BASE_RECORD_KEYS } from '../../../src/records/baseRecord';
import { noteSchema } from '../../../src/records/note';
import type { RecordContent, RecordOf } from '../../../src/records/record';
import { FormTextField } from '../../components/form/FormTextField';
import { RecordLoader } from '../../components/RecordLoader';
import { FormScreen } from '../../components/scaffold/FormScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAdapters, useSession } from '../../state/services';

const formSchema = noteSchema.omit(BASE_RECORD_KEYS);

function createEmptyNote(timeMs: number): RecordContent<'note'> {
  return {
    type: 'note',
    title: '',
    body: '',
    mood: null,
    folderId: null,
    tags: [],
    favourite: false,
    locked: false,
    createdDate: toCalendarDay(timeMs),
    createdTime: lightFormat(timeMs, 'HH:mm'),
    eventDate: null,
    capsuleOpenAt: null,
  };
}

function NoteEditor({ note }: { note?: RecordOf<'note'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { records } = useSession();
  const draftForm = useDraftForm({
    formName: 'note',
    recordId: note?.id,
    initialValues: note ?? createEmptyNote(clock.getTimeMs()),
    schema: formSchema,
    saveValues: (recordId, content, draftKey) => records.saveRecord(recordId, content, draftKey),
    onClose: navigation.goBack,
  });
  return (
    <FormScreen draftForm={draftForm}>
      <FormTextField
        form={draftForm.form}
        name="title"
        nextName="body"
        label={t('common.title')}
        variant="noteTitle"
      />
      <FormTextField
        form={draftForm.form}
        name="body"
        label={t('notes.body')}
        placeholder={t('notes.bodyPlaceholder')}
        variant="noteBody"
        multiline
      />
    </FormScreen>
  );
}

export function NoteEditorScreen({ route }: StaticScreenProps<{ recordId: string } | undefined>) {
  if (!route.params) return <NoteEditor />;
  return (
    <RecordLoader type="note" recordId={route.params.recordId}>
      {(note) => <NoteEditor note={note} />}
    </RecordLoader>
  );
}
