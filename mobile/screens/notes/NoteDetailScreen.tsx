import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isNoteSealed } from '../../../src/notes/noteAccess';
import { RecordLoader } from '../../components/RecordLoader';
import { useToday } from '../../hooks/useToday';
import { useSession } from '../../state/services';
import { NoteEditor } from './editor/NoteEditor';
import { getNoteDraft } from './editor/useNoteForm';
import { NoteLockGate } from './NoteLockGate';
import { NoteReader } from './reader/NoteReader';
import { SealedNote } from './reader/SealedNote';

type NoteDetailParams = {
  recordId: string;
  /** Set while editing: the offset in the body at which the cursor starts. */
  cursorOffset?: number;
};

/** A saved note. Reading and editing share this route, so both are behind one lock check. */
export function NoteDetailScreen({ route }: StaticScreenProps<NoteDetailParams>) {
  const { recordId, cursorOffset } = route.params;
  const navigation = useNavigation();
  const { drafts } = useSession();
  const today = useToday();
  const [draft] = useState(() => getNoteDraft(drafts, recordId));
  const isEditing = cursorOffset !== undefined || draft !== undefined;

  return (
    <RecordLoader type="note" recordId={recordId}>
      {(note) =>
        isNoteSealed(note, today) ? (
          <SealedNote note={note} />
        ) : (
          <NoteLockGate key={recordId} isLocked={note.locked || draft?.locked === true}>
            {isEditing ? (
              <NoteEditor savedNote={note} initialValues={note} cursorOffset={cursorOffset} />
            ) : (
              <NoteReader
                note={note}
                onEdit={(offset) =>
                  navigation.navigate('NoteDetail', { recordId, cursorOffset: offset })
                }
              />
            )}
          </NoteLockGate>
        )
      }
    </RecordLoader>
  );
}
