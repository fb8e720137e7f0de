import { data as isoCurrencies } from 'currency-codes';

import type { DeviceLocale } from '../ports/deviceLocale';
import { transactionSchema } from '../records/transaction';
import {
  parsePreference,
  type Preference,
  type PreferenceValues,
} from '../storage/preferenceStore';

/** Funds, metals and test codes, which ISO 4217 lists beside the currencies. */
const NON_CURRENCY_CODE = /^(BOV|CHE|CHW|CLF|COU|CUC|MXV|USN|UYI|UYW|VED|X(?!AF|C|OF|PF))/;

/** ECMA-402's exponent for a code that is newer or older than the ISO 4217 list. */
const DEFAULT_EXPONENT = 2;

const EXPONENTS = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

export const CURRENCY_CODES = [...EXPONENTS.keys()].filter((code) => !NON_CURRENCY_CODE.test(code));

/** The currency of new transactions, or null to follow the region. */
export const defaultCurrencyPreference: Preference<string | null> = {
  key: 'spending.defaultCurrency',
  schema: transactionSchema.shape.currency.nullable(),
  defaultValue: null,
};

/** Returns the number of decimal digits in the minor unit: 2 for EUR, 0 for KRW, 3 for KWD. */
export function getCurrencyExponent(currencyCode: string): number {
  return EXPONENTS.get(currencyCode) ?? DEFAULT_EXPONENT;
}

/**
 * A browser reports a region but no currency. The code of a national currency starts with its
 * region's code, and the euro is the most widely shared of the others.
 */
function getRegionCurrency({ currencyCode, regionCode }: DeviceLocale): string {
  return (
    currencyCode ?? CURRENCY_CODES.find((code) => code.startsWith(regionCode ?? 'US')) ?? 'EUR'
  );
}

export function getDefaultCurrency(
  preferenceValues: PreferenceValues,
  deviceLocale: DeviceLocale,
): string {
  return (
    parsePreference(preferenceValues, defaultCurrencyPreference) ?? getRegionCurrency(deviceLocale)
  );
}
