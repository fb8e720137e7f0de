import { z } from 'zod';

import { transactionSchema } from '../records/transaction';
import { getCurrencyExponent } from '../spending/currency';
import type { DeviceSettings } from '../storage/registry';

const watchConfigurationSchema = z.object({
  locale: z.string(),
  direction: z.enum(['ltr', 'rtl']),
  /** The watch's text, translated by the phone. */
  labels: z.record(z.string(), z.string()),
  pairing: z
    .object({
      publicKey: z.base64(),
      currency: transactionSchema.shape.currency,
      fractionDigitCount: z.int().min(0),
    })
    .nullable(),
});

/** Everything that the watch learns from the phone. */
export type WatchConfiguration = z.infer<typeof watchConfigurationSchema>;

export function serializeWatchConfiguration(
  language: Omit<WatchConfiguration, 'pairing'>,
  watchPairing: DeviceSettings['watchPairing'],
): string {
  const pairing = watchPairing && {
    ...watchPairing,
    fractionDigitCount: getCurrencyExponent(watchPairing.currency),
  };
  return JSON.stringify({ ...language, pairing } satisfies WatchConfiguration);
}

export function parseWatchConfiguration(json: string): WatchConfiguration {
  return watchConfigurationSchema.parse(JSON.parse(json));
}
