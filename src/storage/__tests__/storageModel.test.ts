import fc from 'fast-check';

import { addRecords, buildNote } from '../../../test/support/records';
import { createTestBook, requireSession, TEST_PASSWORD } from '../../../test/support/testBook';
import { SessionLockedError } from '../../crypto/spaceCipher';
import {
  deletePermanently,
  moveToRecycleBin,
  restoreFromRecycleBin,
} from '../../recycleBin/recycleBin';
import { SessionManager } from '../../session/sessionManager';

/** Just below the end of the first summary page, and of the pages that an unlock loads. */
const INITIAL_RECORD_COUNTS = [0, 63, 255, 319];

/** The oldest record, the two around the first page boundary, and three that start absent. */
const noteIndexArbitrary = fc.constantFrom(0, 63, 64, 1_000, 1_001, 1_002);

function createCommand(name, check, run) {
  return { check, run, toString: () => name };
}

/** Writes are not awaited, so a lock or a restart can follow one that is still queued. */
function createWriteCommand(name, noteIndex, updateNote, write) {
  return createCommand(
    `${name}(${noteIndex})`,
    () => true,
    async (model, book) => {
      const { records } = book.session;
      const recordId = (book.recordIds[noteIndex] ??= records.createRecordId());
      if (model.isLocked)
        return expect(write(records, recordId)).rejects.toThrow(SessionLockedError);
      book.pendingWrites.push(write(records, recordId));
      model.notes[recordId] = updateNote(model.notes[recordId]);
    },
  );
}

const createSaveCommand = ([noteIndex, title]) =>
  createWriteCommand(
    'save',
    noteIndex,
    () => ({ title, isDeleted: false }),
    (records, recordId) => records.saveRecord(recordId, buildNote({ title })),
  );

const createDeleteCommand = (noteIndex) =>
  createWriteCommand(
    'delete',
    noteIndex,
    (note) => note && { ...note, isDeleted: true },
    moveToRecycleBin,
  );

const createRestoreCommand = (noteIndex) =>
  createWriteCommand(
    'restore',
    noteIndex,
    (note) => note && { ...note, isDeleted: false },
    restoreFromRecycleBin,
  );

const createPurgeCommand = (noteIndex) =>
  createWriteCommand(
    'purge',
    noteIndex,
    (note) => (note?.isDeleted ? undefined : note),
    (records, recordId) => deletePermanently(records, [recordId]),
  );

const lockCommand = createCommand(
  'lock',
  (model) => !model.isLocked,
  async (model, book) => {
    book.manager.lock();
    model.isLocked = true;
  },
);

const unlockCommand = createCommand(
  'unlock',
  (model) => model.isLocked,
  async (model, book) => {
    book.session = requireSession(await book.manager.unlockWithPassword(TEST_PASSWORD));
    // As in the app, the older pages load while later commands run.
    void Promise.allSettled([book.session.records.waitUntilLoaded()]);
    model.isLocked = false;
  },
);

const restartCommand = createCommand(
  'restart',
  () => true,
  async (model, book) => {
    await book.manager.close();
    book.manager = await SessionManager.open(book.device);
    await unlockCommand.run(model, book);
  },
);

function toModelNotes(items) {
  return Object.fromEntries(
    items.map(({ id, title, deletedAt }) => [id, { title, isDeleted: deletedAt !== null }]),
  );
}

async function expectBookToMatchModel(model, { session, pendingWrites }) {
  await Promise.all(pendingWrites);
  const { note, deleted } = await session.records.waitUntilLoaded();
  const summaries = [...note, ...deleted];
  const results = await session.records.readRecords(summaries.map(({ id }) => id));

  expect(summaries).toHaveLength(Object.values(model.notes).filter(Boolean).length);
  expect(toModelNotes(summaries)).toEqual(model.notes);
  expect(toModelNotes(results.map(({ record }) => record))).toEqual(model.notes);
}

const verifyCommand = createCommand('verify', (model) => !model.isLocked, expectBookToMatchModel);

const commandsArbitrary = fc.commands(
  [
    fc.tuple(noteIndexArbitrary, fc.uuid()).map(createSaveCommand),
    noteIndexArbitrary.map(createDeleteCommand),
    noteIndexArbitrary.map(createRestoreCommand),
    noteIndexArbitrary.map(createPurgeCommand),
    fc.constantFrom(lockCommand, verifyCommand),
    fc.constant(unlockCommand),
    fc.constant(restartCommand),
  ],
  { maxCommands: 60, size: 'max' },
);

async function createInitialState(recordCount) {
  const book = await createTestBook();
  const notes = new Array(recordCount).fill(buildNote({ title: 'Initial' }));
  const recordIds = await addRecords(book.session, notes);
  return {
    model: {
      isLocked: false,
      notes: toModelNotes(recordIds.map((id) => ({ id, title: 'Initial', deletedAt: null }))),
    },
    real: { ...book, recordIds, pendingWrites: [] },
  };
}

it.each(INITIAL_RECORD_COUNTS)(
  'matches its model after any sequence of commands on %i records',
  async (recordCount) => {
    expect.hasAssertions();
    await fc.assert(
      fc.asyncProperty(commandsArbitrary, (commands) =>
        fc.asyncModelRun(
          () => createInitialState(recordCount),
          [...commands, restartCommand, verifyCommand],
        ),
      ),
      { numRuns: 12 },
    );
  },
);
