import { NoteDetailScreen } from '../../screens/notes/NoteDetailScreen';
import { NoteEditorScreen } from '../../screens/notes/NoteEditorScreen';
import { YearInReviewScreen } from '../../screens/yearInReview/YearInReviewScreen';

export const notesRoutes = {
  NoteDetail: NoteDetailScreen,
  NoteEditor: NoteEditorScreen,
  YearInReview: YearInReviewScreen,
};

export function useNotesEffects(): void {}
