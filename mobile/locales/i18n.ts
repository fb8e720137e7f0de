// Hermes lacks Intl.PluralRules, without which i18next silently uses only `one` and `other`.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import en from './en.json';

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}
