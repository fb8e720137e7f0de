import { addCalendarDays, type CalendarDay, toCalendarDay } from '../../src/common/calendarDay';
import { createCycleDay } from '../../src/cycle/cycleLog';
import { SYMPTOMS } from '../../src/records/cycleDay';
import type { RecordContent } from '../../src/records/record';
import type { Session } from '../../src/session/session';
import { addRecords } from './addRecords';

interface SampleCycleDay {
  flow: number;
  symptoms: (typeof SYMPTOMS)[number][];
  note?: string;
}

/** Cycles of 27, 29, 28, 30, 26 and 28 days; today is day 18 of the next. */
const PERIOD_START_OFFSETS = [-185, -158, -129, -101, -71, -45, -17];

const PERIOD_DAYS: SampleCycleDay[] = [
  { flow: 2, symptoms: ['cramps', 'tiredness'] },
  { flow: 3, symptoms: ['cramps', 'backPain'] },
  { flow: 2, symptoms: [] },
  { flow: 1, symptoms: ['headache'] },
  { flow: 1, symptoms: [] },
];

const SYMPTOM_DAYS: (SampleCycleDay & { dayOffset: number })[] = [
  { dayOffset: -9, flow: 0, symptoms: ['poorSleep'], note: 'Coffee too late again.' },
  { dayOffset: -3, flow: 0, symptoms: ['bloating', 'cravings'] },
];

const INTIMACY_ENTRIES = [
  { dayOffset: -1, kind: 'With my partner', location: 'Home', note: 'A slow morning.' },
  { dayOffset: -6, kind: 'Massage', location: 'Home', note: '' },
  { dayOffset: -11, kind: 'With my partner', location: 'The cottage', note: 'Rain all weekend.' },
  { dayOffset: -24, kind: 'On my own', location: 'Home', note: '' },
  { dayOffset: -38, kind: 'With my partner', location: 'Lisbon', note: 'Our anniversary.' },
];

function buildCycleDay(
  date: CalendarDay,
  { flow, symptoms, note = '' }: SampleCycleDay,
): RecordContent {
  const symptomIndexes = symptoms.map((symptom) => SYMPTOMS.indexOf(symptom));
  return { ...createCycleDay(date, flow), symptoms: symptomIndexes, note };
}

export async function addSampleLogs(session: Session): Promise<void> {
  const today = toCalendarDay(session.device.adapters.clock.getTimeMs());
  const getDate = (dayOffset: number) => addCalendarDays(today, dayOffset);
  await addRecords(session, [
    ...PERIOD_START_OFFSETS.flatMap((startOffset) =>
      PERIOD_DAYS.map((day, index) => buildCycleDay(getDate(startOffset + index), day)),
    ),
    ...SYMPTOM_DAYS.map((day) => buildCycleDay(getDate(day.dayOffset), day)),
    ...INTIMACY_ENTRIES.map(({ dayOffset, ...entry }): RecordContent => ({
      type: 'intimacy',
      date: getDate(dayOffset),
      ...entry,
    })),
  ]);
}
