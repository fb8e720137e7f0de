export type NotesAdapters = object;
