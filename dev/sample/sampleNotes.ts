import { addCalendarDays, type CalendarDay, toCalendarDay } from '../../src/common/calendarDay';
import { createEmptyNote, type NoteContent } from '../../src/notes/noteContent';
import type { Session } from '../../src/session/session';
import { addRecords } from './addRecords';
import type { SampleFolderName } from './diaryTopics';
import { generateNote, pickSeeded } from './generateNote';

const FOLDER_NAMES: SampleFolderName[] = ['Journal', 'Home', 'Travel', 'Work'];
/** Two years, so that the previous calendar year is complete on any date. */
const OLDEST_AGE_DAYS = 730;
const RECENT_AGE_DAYS = 12;

const SWIM_BODY = `The water was cold enough to stop every thought. I stayed in for **four minutes** and grinned all day.

Nobody on the beach but one dog, who clearly thought I needed rescuing.

> It is never as bad as the walk down.

## Next time
- [x] Wool hat
- [ ] A flask of something hot
- [ ] Check the tide first`;

const BREAD_BODY = `Less flour, a longer rest, a hotter oven. It finally sounded *hollow* when I knocked.

## What went in
- 450 g strong flour
- 340 g water, barely warm
- More salt than seems polite

## What I did
1. Fold it four times, half an hour apart
2. Leave it in the fridge overnight
3. Lid on for twenty minutes, off for twenty-five`;

type RecentNote = Partial<NoteContent> & { ageDays: number; folderName: SampleFolderName };

function listRecentNotes(today: CalendarDay): RecentNote[] {
  return [
    {
      ageDays: 11,
      folderName: 'Home',
      title: 'Seedlings',
      body: 'Nine of twelve tomatoes are up.',
      mood: 'good',
      createdTime: '09:15',
    },
    {
      ageDays: 9,
      folderName: 'Travel',
      title: 'A slow train home',
      body: 'Forty minutes outside the station, and the best light I have seen in months.',
      mood: 'okay',
      tags: ['travel'],
      favourite: true,
      createdTime: '18:04',
    },
    {
      ageDays: 7,
      folderName: 'Journal',
      title: 'To me, a year from now',
      body: 'Did you keep swimming? Did you ever ring Sam back? Be kind about the answers.',
      capsuleOpenAt: addCalendarDays(today, 358),
      createdTime: '21:30',
    },
    {
      ageDays: 4,
      folderName: 'Home',
      title: 'Bread, third attempt',
      body: BREAD_BODY,
      mood: 'good',
      tags: ['kitchen'],
      createdTime: '16:20',
    },
    {
      ageDays: 2,
      folderName: 'Journal',
      title: 'What I did not say',
      body: 'That I was hurt, and that I had been for a while. I said it was fine instead.',
      mood: 'low',
      locked: true,
      createdTime: '23:10',
    },
    {
      ageDays: 0,
      folderName: 'Journal',
      title: 'First swim of the year',
      body: SWIM_BODY,
      mood: 'great',
      tags: ['sea', 'mornings'],
      createdTime: '07:52',
    },
  ];
}

export async function addSampleNotes(session: Session): Promise<void> {
  const timeMs = session.device.adapters.clock.getTimeMs();
  const today = toCalendarDay(timeMs);
  const recordIds = await addRecords(
    session,
    FOLDER_NAMES.map((name) => ({ type: 'folder', name })),
  );
  const folderIds = new Map(FOLDER_NAMES.map((name, index) => [name, recordIds[index]]));

  const notes: NoteContent[] = [];
  for (let ageDays = OLDEST_AGE_DAYS; ageDays > RECENT_AGE_DAYS; ageDays--) {
    if (!pickSeeded([true, false], `hasNote/${ageDays}`)) continue;
    const day = addCalendarDays(today, -ageDays);
    notes.push(generateNote({ seed: ageDays, day, paragraphCount: 1 + (ageDays % 3), folderIds }));
  }
  for (const { ageDays, folderName, ...content } of listRecentNotes(today)) {
    notes.push({
      ...createEmptyNote(timeMs),
      ...content,
      createdDate: addCalendarDays(today, -ageDays),
      folderId: folderIds.get(folderName) ?? null,
    });
  }
  await addRecords(session, notes);
}
