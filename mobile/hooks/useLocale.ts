import { useLanguage } from '../state/language';

/** Returns the BCP 47 tag for dates and numbers: the device's regional form of the app language. */
export function useLocale(): string {
  return useLanguage().language.locale;
}
