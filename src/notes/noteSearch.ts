import type { CalendarDay } from '../common/calendarDay';
import { foldText } from '../common/text';
import type { Clock } from '../ports/clock';
import type { RecordStore } from '../storage/recordStore';
import { createSnippet } from './highlight';
import { isBodyHidden } from './noteAccess';
import type { NoteSummary } from './noteList';

const MAX_NOTES_PER_SLICE = 24;
const MAX_WORDS_PER_SLICE = 8_000;
/** Each report copies the matches, so reports are spaced geometrically to keep the scan linear. */
const REPORT_GROWTH_FACTOR = 1.1;

interface SearchOptions {
  records: RecordStore;
  clock: Clock;
  notes: readonly NoteSummary[];
  /** From `parseSearchTerms`. Each must occur in the title, a tag or the body. */
  terms: string[];
  today: CalendarDay;
  signal?: AbortSignal;
  /** Receives every match so far: after the first slice, then as more are found. */
  onProgress?: (matches: NoteSummary[]) => void;
}

function takeSlice(notes: readonly NoteSummary[], startIndex: number): NoteSummary[] {
  const slice: NoteSummary[] = [];
  let wordCount = 0;
  for (const note of notes.slice(startIndex, startIndex + MAX_NOTES_PER_SLICE)) {
    slice.push(note);
    wordCount += note.wordCount;
    if (wordCount >= MAX_WORDS_PER_SLICE) break;
  }
  return slice;
}

/** Returns the bodies that may be searched, by record id. A hidden body is not decrypted. */
async function readVisibleBodies(
  { records, today }: SearchOptions,
  slice: NoteSummary[],
): Promise<Map<string, string>> {
  const recordIds = slice.filter((note) => !isBodyHidden(note, today)).map(({ id }) => id);
  const bodies = new Map<string, string>();
  for (const result of await records.readRecords(recordIds)) {
    if (result.status !== 'found' || result.record.type !== 'note') continue;
    // The note may have been locked since the scan started.
    if (!isBodyHidden(result.record, today)) bodies.set(result.record.id, result.record.body);
  }
  return bodies;
}

function matchNote(note: NoteSummary, body: string, terms: string[]): NoteSummary | null {
  const foldedLabels = foldText([note.title, ...note.tags].join(' #'));
  const foldedBody = foldText(body);
  if (!terms.every((term) => foldedLabels.includes(term) || foldedBody.includes(term))) return null;
  // The longest term is the most telling one to show.
  const [bodyTerm] = terms
    .filter((term) => foldedBody.includes(term))
    .sort((left, right) => right.length - left.length);
  if (!bodyTerm) return note;
  // Folding keeps line feeds, so the lines before the match are skipped without parsing them.
  const lineIndex = foldedBody.slice(0, foldedBody.indexOf(bodyTerm)).split('\n').length - 1;
  const snippet = createSnippet(body.split('\n').slice(lineIndex).join('\n'), bodyTerm);
  return snippet ? { ...note, excerpt: snippet } : note;
}

/**
 * Scans `notes` in order, yielding before each slice, until done or `signal` is aborted. The
 * excerpt of a note whose body matches is replaced by the text around the match.
 */
export async function searchNotes(options: SearchOptions): Promise<NoteSummary[]> {
  const { clock, notes, terms, signal, onProgress } = options;
  const matches: NoteSummary[] = [];
  let reportThreshold = -1;
  let scannedCount = 0;
  while (scannedCount < notes.length) {
    await clock.yieldToEventLoop();
    if (signal?.aborted) break;
    const slice = takeSlice(notes, scannedCount);
    const bodies = await readVisibleBodies(options, slice);
    matches.push(
      ...slice.flatMap((note) => matchNote(note, bodies.get(note.id) ?? '', terms) ?? []),
    );
    scannedCount += slice.length;
    if (matches.length > reportThreshold) {
      reportThreshold = matches.length * REPORT_GROWTH_FACTOR;
      onProgress?.([...matches]);
    }
  }
  return matches;
}
