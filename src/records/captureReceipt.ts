import { z } from 'zod';

import { baseRecordSchema } from './baseRecord';

/**
 * Marks the watch capture with the same `id` as applied. It is written in the entry's transaction
 * and outlives the entry, so a repeated capture is ignored after a deletion too. No screen shows it.
 */
export const captureReceiptSchema = baseRecordSchema.extend({ type: z.literal('captureReceipt') });
