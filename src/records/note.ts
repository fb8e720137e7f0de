import { z } from 'zod';

import { countWords, createExcerpt } from '../notes/noteText';
import {
  baseRecordSchema,
  calendarDaySchema,
  createBaseSummary,
  idSchema,
  lineSchema,
  requiredLineSchema,
} from './baseRecord';

export const MAX_BODY_LENGTH = 500_000;

export const MOODS = ['awful', 'low', 'okay', 'good', 'great'] as const;
export type Mood = (typeof MOODS)[number];

export const noteSchema = baseRecordSchema.extend({
  type: z.literal('note'),
  title: lineSchema,
  body: z.string().max(MAX_BODY_LENGTH),
  mood: z.enum(MOODS).nullable(),
  folderId: idSchema.nullable(),
  tags: z.array(requiredLineSchema),
  favourite: z.boolean(),
  locked: z.boolean(),
  /** The local day and `HH:mm` time of creation, which do not move with the time zone. */
  createdDate: calendarDaySchema,
  createdTime: z.iso.time({ precision: -1 }),
  eventDate: calendarDaySchema.nullable(),
  capsuleOpenAt: calendarDaySchema.nullable(),
});

export function summarizeNote(note: z.infer<typeof noteSchema>) {
  const { title, mood, folderId, tags, favourite, locked, capsuleOpenAt } = note;
  // A stored summary cannot depend on today's date, so a capsule has no excerpt even once open.
  const hasExcerpt = !locked && capsuleOpenAt === null;
  return {
    ...createBaseSummary(note, note.eventDate ?? note.createdDate),
    title,
    mood,
    folderId,
    tags,
    favourite,
    locked,
    capsuleOpenAt,
    createdDate: note.createdDate,
    createdTime: note.createdTime,
    wordCount: countWords(note.body),
    excerpt: hasExcerpt ? createExcerpt(note.body) : '',
  };
}

export const folderSchema = baseRecordSchema.extend({
  type: z.literal('folder'),
  name: requiredLineSchema,
});

export function summarizeFolder(folder: z.infer<typeof folderSchema>) {
  return { ...createBaseSummary(folder), name: folder.name };
}
