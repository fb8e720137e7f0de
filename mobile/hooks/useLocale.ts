import { useTranslation } from 'react-i18next';

import { useAdapters } from '../state/services';

/** Returns the BCP 47 tag for dates and numbers: the device's regional form of the app language. */
export function useLocale(): string {
  const { language } = useTranslation().i18n;
  const { languageTags } = useAdapters().deviceLocale;
  return languageTags.find((tag) => tag.startsWith(`${language}-`)) ?? language;
}
