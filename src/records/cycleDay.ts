import { z } from 'zod';

import {
  baseRecordSchema,
  calendarDaySchema,
  createBaseSummary,
  paragraphSchema,
} from './baseRecord';

export const cycleDaySchema = baseRecordSchema.extend({
  type: z.literal('cycleDay'),
  date: calendarDaySchema,
  /** 0 is none, 3 is heavy. A day with a flow above 0 is a period day. */
  flow: z.int().min(0).max(3),
  symptoms: z.array(z.int().min(0).max(17)),
  note: paragraphSchema,
});

export function summarizeCycleDay(day: z.infer<typeof cycleDaySchema>) {
  return { ...createBaseSummary(day, day.date), flow: day.flow, symptoms: day.symptoms };
}
