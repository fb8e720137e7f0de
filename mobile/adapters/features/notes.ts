import type { NotesAdapters } from '../../state/features/notes';
import { createPhoneTextModel } from '../textModel';

export function createPhoneNotesAdapters(): NotesAdapters {
  return { textModel: createPhoneTextModel() };
}
