import { sha256 } from '@noble/hashes/sha2.js';

import { type CalendarDay, toLocalDate } from '../../src/common/calendarDay';
import { encodeUtf8 } from '../../src/crypto/encoding';
import { createEmptyNote, type NoteContent } from '../../src/notes/noteContent';
import type { Mood } from '../../src/records/note';
import { DIARY_SENTENCES, DIARY_TOPICS, type SampleFolderName } from './diaryTopics';

/** Repeats weight the choice. */
const WEIGHTED_MOODS: Mood[] = [
  ...Array<Mood>(5).fill('great'),
  ...Array<Mood>(8).fill('good'),
  ...Array<Mood>(4).fill('okay'),
  ...Array<Mood>(2).fill('low'),
  'awful',
];
const WRITING_TIMES = ['07:40', '13:05', '19:12', '20:30', '21:47'];

interface NoteOptions {
  seed: number;
  day: CalendarDay;
  paragraphCount: number;
  folderIds?: Map<SampleFolderName, string | undefined>;
}

/** Returns an item that depends only on `seed`. */
export function pickSeeded<Item>(items: Item[], seed: string): Item {
  const [firstByte = 0] = sha256(encodeUtf8(seed));
  return items[firstByte % items.length] as Item;
}

export function generateNote({ seed, day, paragraphCount, folderIds }: NoteOptions): NoteContent {
  const topic = pickSeeded(DIARY_TOPICS, `topic/${seed}`);
  const [title, opening] = pickSeeded(topic.openings, `opening/${seed}`);
  const getSentence = (index: number) =>
    DIARY_SENTENCES[(seed + index * 3) % DIARY_SENTENCES.length];
  const paragraphs = Array.from(
    { length: paragraphCount },
    (_, index) => `${getSentence(index * 2)} ${getSentence(index * 2 + 1)}`,
  );
  return {
    ...createEmptyNote(toLocalDate(day).getTime()),
    title,
    body: [opening, ...paragraphs].join('\n\n'),
    mood: pickSeeded(WEIGHTED_MOODS, `mood/${seed}`),
    folderId: folderIds?.get(topic.folderName) ?? null,
    tags: [topic.tag],
    favourite: seed % 13 === 0,
    createdTime: pickSeeded(WRITING_TIMES, `time/${seed}`),
  };
}
