import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../../src/ports/deviceLocale';

const MONDAY = 1;

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const { firstWeekday } = getCalendars()[0];
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
    currencyCode: locales[0].currencyCode,
    // expo-localization numbers Sunday as 1.
    firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
  };
}
