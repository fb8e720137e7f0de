import { NoteEditorScreen } from '../../screens/notes/NoteEditorScreen';

export const notesRoutes = { NoteEditor: NoteEditorScreen };

export function useNotesEffects(): void {}
