import fc from 'fast-check';

import { buildNote } from '../../test/support/records';

export const OPERATION_NAMES = ['save', 'changePassword', 'recover', 'restore'] as const;
export type OperationName = (typeof OPERATION_NAMES)[number];

/** With the book's one document, the next record fills the first summary page. */
export const INITIAL_NOTE_COUNT = 62;

export interface Operation {
  name: OperationName;
  /** The note that a save creates or replaces. */
  noteIndex: number;
  /** The title of the saved note, or the new password. */
  text: string;
}

/** What the worker process reads from its standard input. */
export interface WorkerPlan {
  rootDirectory: string;
  backupPath: string;
  recoveryCode: string;
  password: string;
  operations: Operation[];
}

export interface BookState {
  password: string;
  titlesById: Record<string, string>;
}

export const operationArbitrary: fc.Arbitrary<Operation> = fc.record({
  name: fc.constantFrom(...OPERATION_NAMES),
  noteIndex: fc.nat(2 * INITIAL_NOTE_COUNT),
  text: fc.nat().map((value) => `random text ${value}`),
});

export function getNoteId(noteIndex: number): string {
  return noteIndex.toString(16).padStart(32, '0');
}

/** The body spans several SQLite pages, so that a partial write would be detected. */
export function buildLongNote(title: string) {
  return buildNote({ title, body: `${title}\n`.repeat(500) });
}

/** Returns the state that is expected once `operation` has committed. */
export function applyOperation(
  state: BookState,
  { name, noteIndex, text }: Operation,
  backupState: BookState,
): BookState {
  switch (name) {
    case 'save':
      return { ...state, titlesById: { ...state.titlesById, [getNoteId(noteIndex)]: text } };
    case 'changePassword':
    case 'recover':
      return { ...state, password: text };
    case 'restore':
      return { ...state, titlesById: backupState.titlesById };
  }
}
