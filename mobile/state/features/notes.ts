import type { TextModel } from '../../../src/ports/textModel';

export interface NotesAdapters {
  textModel?: TextModel;
}
