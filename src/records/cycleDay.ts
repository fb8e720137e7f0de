import { z } from 'zod';

import type { CalendarDay } from '../common/calendarDay';
import { truncateText } from '../common/text';
import {
  baseRecordSchema,
  calendarDaySchema,
  createBaseSummary,
  paragraphSchema,
} from './baseRecord';

const NOTE_EXCERPT_LENGTH = 80;

/** Records store indexes into these two lists, so their order is part of the storage format. */
export const FLOW_LEVELS = ['none', 'light', 'medium', 'heavy'] as const;
export const SYMPTOMS = [
  'cramps',
  'headache',
  'backPain',
  'bloating',
  'tenderBreasts',
  'acne',
  'tiredness',
  'nausea',
  'cravings',
  'poorSleep',
  'moodSwings',
  'anxiety',
  'irritability',
  'lowMood',
  'dizziness',
  'diarrhoea',
  'constipation',
  'spotting',
] as const;

export const cycleDaySchema = baseRecordSchema.extend({
  type: z.literal('cycleDay'),
  date: calendarDaySchema,
  flow: z.int().min(0).lt(FLOW_LEVELS.length),
  symptoms: z.array(z.int().min(0).lt(SYMPTOMS.length)),
  note: paragraphSchema,
});

export function summarizeCycleDay(day: z.infer<typeof cycleDaySchema>) {
  const { date, flow, symptoms, note } = day;
  const excerpt = truncateText(note.replace(/\s+/g, ' ').trim(), NOTE_EXCERPT_LENGTH);
  return { ...createBaseSummary(day, date), flow, symptoms, excerpt };
}

/** Any flow makes a period day. Spotting is a symptom, and does not. */
export function isPeriodDay({ flow }: { flow: number }): boolean {
  return flow > 0;
}

export function listPeriodDates(
  cycleDays: readonly { date: CalendarDay; flow: number }[],
): CalendarDay[] {
  return cycleDays.filter(isPeriodDay).map(({ date }) => date);
}
