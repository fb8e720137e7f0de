import { useNavigation } from '@react-navigation/native';

import { updateNote } from '../../../../src/notes/noteContent';
import type { RecordOf } from '../../../../src/records/record';
import { useRecycleBinActions } from '../../../hooks/useRecycleBinActions';
import { useSessionAction } from '../../../hooks/useSessionAction';
import { useSession } from '../../../state/services';
import { useNoteLockPrompts } from '../useNoteLockPrompts';

/** The changes that are stored at once, without the editor. */
export function useNoteActions(note: RecordOf<'note'>) {
  const navigation = useNavigation();
  const { records } = useSession();
  const { deleteRecord } = useRecycleBinActions();
  const { authorizeDeletion, authorizeLockRemoval } = useNoteLockPrompts(note.locked);

  const [setFavourite] = useSessionAction((favourite: boolean) =>
    updateNote(records, note.id, () => ({ favourite })),
  );
  const [toggleLock] = useSessionAction(async () => {
    if (await authorizeLockRemoval())
      await updateNote(records, note.id, () => ({ locked: !note.locked }));
  });
  const [deleteNote] = useSessionAction(async () => {
    if (await authorizeDeletion()) deleteRecord(note.id, navigation.goBack);
  });
  return { setFavourite, toggleLock, deleteNote };
}
