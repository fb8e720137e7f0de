import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

import { toCalendarDay } from '../common/calendarDay';
import { noteSchema } from '../records/note';
import { transactionSchema } from '../records/transaction';

/** In UTF-16 code units. Any such note fits WatchConnectivity's 64 KiB message limit. */
export const MAX_CAPTURE_TEXT_LENGTH = 5_000;

/** Later times have no four-digit ISO year. */
const MAX_TIME_MS = Date.UTC(9999, 11, 31);

const contentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('note'), text: z.string().min(1).max(MAX_CAPTURE_TEXT_LENGTH) }),
  transactionSchema
    .pick({ amountMinor: true, currency: true })
    .extend({ kind: z.literal('transaction') }),
]);

export const captureSchema = z.object({
  content: contentSchema,
  createdAtMs: z.int().min(0).max(MAX_TIME_MS),
  /** The watch's local day and time, since the phone may be in another time zone by the unlock. */
  localDate: noteSchema.shape.createdDate,
  localTime: noteSchema.shape.createdTime,
});

export type Capture = z.infer<typeof captureSchema>;
export type CaptureContent = Capture['content'];

/** Throws on `content` that the phone would refuse. */
export function createCapture(content: CaptureContent, createdAtMs: number): Capture {
  return captureSchema.parse({
    content,
    createdAtMs,
    localDate: toCalendarDay(createdAtMs),
    localTime: lightFormat(createdAtMs, 'HH:mm'),
  });
}
