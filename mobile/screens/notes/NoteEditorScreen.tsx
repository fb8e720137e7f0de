import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { createEmptyNote, type NoteContent } from '../../../src/notes/noteContent';
import { useAdapters, useSession } from '../../state/services';
import { NoteEditor } from './editor/NoteEditor';
import { getNoteDraft } from './editor/useNoteForm';
import { NoteLockGate } from './NoteLockGate';

type NewNoteParams = Pick<NoteContent, 'eventDate' | 'folderId'>;

/** A new note. A restored draft that was locked asks for the password like a saved note. */
export function NoteEditorScreen({ route }: StaticScreenProps<NewNoteParams | undefined>) {
  const { clock } = useAdapters();
  const { drafts } = useSession();
  const [initialValues] = useState(() => ({
    ...createEmptyNote(clock.getTimeMs()),
    ...route.params,
  }));
  return (
    <NoteLockGate isLocked={getNoteDraft(drafts, undefined)?.locked === true}>
      <NoteEditor initialValues={initialValues} />
    </NoteLockGate>
  );
}
