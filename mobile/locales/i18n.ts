// Hermes lacks Intl.PluralRules, without which i18next silently uses only `one` and `other`.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { formatNumber } from '../../src/common/numberFormat';
import type { Language, LanguageCode } from '../../src/language/languages';
import en from './en.json';

const TRANSLATION_LOADERS: Record<LanguageCode, () => Promise<{ default: object }>> = {
  ar: () => import('./ar.json'),
  de: () => import('./de.json'),
  en: () => Promise.resolve({ default: en }),
  es: () => import('./es.json'),
  fr: () => import('./fr.json'),
  hi: () => import('./hi.json'),
  id: () => import('./id.json'),
  it: () => import('./it.json'),
  ja: () => import('./ja.json'),
  ko: () => import('./ko.json'),
  'pt-BR': () => import('./pt-BR.json'),
  ru: () => import('./ru.json'),
  tr: () => import('./tr.json'),
  'zh-Hans': () => import('./zh-Hans.json'),
  'zh-Hant': () => import('./zh-Hant.json'),
};

export async function loadI18n({ code, locale }: Language): Promise<i18n> {
  const { default: translation } = await TRANSLATION_LOADERS[code]();
  const instance = createInstance();
  await instance.init({
    lng: code,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [code]: { translation } },
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', (value: number) => formatNumber(value, locale));
  return instance;
}
