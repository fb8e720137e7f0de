import type { NotesAdapters } from '../../state/features/notes';

export function createPhoneNotesAdapters(): NotesAdapters {
  return {};
}
