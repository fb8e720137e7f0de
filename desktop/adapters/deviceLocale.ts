import { getDeviceLocale } from '../../mobile/adapters/deviceLocale';
import type { DeviceLocale } from '../../src/ports/deviceLocale';

/** expo-localization reads the first weekday from a property that browsers have replaced. */
export function getBrowserLocale(): DeviceLocale {
  const { locale: languageTag } = new Intl.DateTimeFormat().resolvedOptions();
  // Firefox has no week information.
  const locale: Partial<Intl.Locale> = new Intl.Locale(languageTag);
  // Intl numbers Sunday as 7.
  const firstDay = locale.getWeekInfo?.().firstDay;
  return { ...getDeviceLocale(), ...(firstDay && { firstWeekday: firstDay % 7 }) };
}
