import { addCalendarDays, type CalendarDay, toCalendarDay } from '../../src/common/calendarDay';
import type { RecordContent } from '../../src/records/record';
import type { Session } from '../../src/session/session';
import { generateRandomNote, generateRandomRecord } from './largeBookRecords';
import { SeededRandom } from './seededRandom';

/** A larger book has a longer history: 1,000 records span 40 days, and 100,000 span 11 years. */
const RECORDS_PER_DAY = 25;
const CYCLE_LENGTH_DAYS = 28;
const PERIOD_LENGTH_DAYS = 5;
const BATCH_SIZE = 1_000;

export interface LargeBookOptions {
  content: 'notes' | 'mixed';
  recordCount: number;
  seed: number;
}

/** Adds reproducible records for benchmarks, oldest first. The newest are dated today. */
export async function addLargeBookRecords(
  { records, device }: Session,
  { content, recordCount, seed }: LargeBookOptions,
): Promise<void> {
  const random = new SeededRandom(seed);
  const today = toCalendarDay(device.adapters.clock.getTimeMs());

  function generateContent(index: number, date: CalendarDay): RecordContent {
    if (content === 'notes') return generateRandomNote(random, date);
    const dayIndex = index / RECORDS_PER_DAY;
    if (Number.isInteger(dayIndex) && dayIndex % CYCLE_LENGTH_DAYS < PERIOD_LENGTH_DAYS)
      return { type: 'cycleDay', date, flow: 2, symptoms: [], note: '' };
    return generateRandomRecord(random, date);
  }

  for (let startIndex = 0; startIndex < recordCount; startIndex += BATCH_SIZE) {
    const endIndex = Math.min(startIndex + BATCH_SIZE, recordCount);
    await records.runTransaction((transaction) => {
      for (let index = startIndex; index < endIndex; index++) {
        const date = addCalendarDays(
          today,
          -Math.floor((recordCount - 1 - index) / RECORDS_PER_DAY),
        );
        const createdAt = new Date(Date.parse(date) + index).toISOString();
        transaction.putRecord({
          ...generateContent(index, date),
          id: records.createRecordId(),
          createdAt,
          updatedAt: createdAt,
          deletedAt: null,
        });
      }
      return { status: 'saved' };
    });
  }
}
