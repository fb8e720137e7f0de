import type { DeviceLocale } from '../ports/deviceLocale';
import type { TextDirection } from '../ports/layoutDirection';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

/** In the order of the language list. Each code names a file in mobile/locales/. */
export const LANGUAGES = {
  id: { nativeName: 'Bahasa Indonesia', firstWeekday: SUNDAY },
  de: { nativeName: 'Deutsch', firstWeekday: MONDAY },
  en: { nativeName: 'English', firstWeekday: SUNDAY },
  es: { nativeName: 'Español', firstWeekday: MONDAY },
  fr: { nativeName: 'Français', firstWeekday: MONDAY },
  it: { nativeName: 'Italiano', firstWeekday: MONDAY },
  'pt-BR': { nativeName: 'Português (Brasil)', firstWeekday: SUNDAY },
  tr: { nativeName: 'Türkçe', firstWeekday: MONDAY },
  ru: { nativeName: 'Русский', firstWeekday: MONDAY },
  ar: { nativeName: 'العربية', firstWeekday: SATURDAY },
  hi: { nativeName: 'हिन्दी', firstWeekday: SUNDAY },
  ko: { nativeName: '한국어', firstWeekday: SUNDAY },
  ja: { nativeName: '日本語', firstWeekday: SUNDAY },
  'zh-Hans': { nativeName: '简体中文', firstWeekday: MONDAY },
  'zh-Hant': { nativeName: '繁體中文', firstWeekday: SUNDAY },
};

export type LanguageCode = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

/** `system` follows the device. */
export type LanguageChoice = LanguageCode | 'system';

export interface Language {
  code: LanguageCode;
  /** The BCP 47 tag for dates and numbers: the device's regional form of the language, if any. */
  locale: string;
  direction: TextDirection;
  /** 0 is Sunday, 6 is Saturday. */
  firstWeekday: number;
}

const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|TW|HK|MO)\b/;

function matchLanguageTag(languageTag: string): LanguageCode | undefined {
  const [primarySubtag] = languageTag.split('-');
  switch (primarySubtag) {
    case 'zh':
      return TRADITIONAL_CHINESE_TAG.test(languageTag) ? 'zh-Hant' : 'zh-Hans';
    case 'pt':
      return 'pt-BR';
    // Android reports Indonesian by its withdrawn ISO 639 code.
    case 'in':
      return 'id';
    default:
      return LANGUAGE_CODES.find((code) => code === primarySubtag);
  }
}

export function parseLanguageChoice(storedValue: string | null): LanguageChoice {
  return LANGUAGE_CODES.find((code) => code === storedValue) ?? 'system';
}

export function resolveLanguage(
  choice: LanguageChoice,
  { languageTags, firstWeekday }: Pick<DeviceLocale, 'languageTags' | 'firstWeekday'>,
): Language {
  const code =
    choice === 'system' ? (languageTags.map(matchLanguageTag).find(Boolean) ?? 'en') : choice;
  const deviceTag = languageTags.find((tag) => matchLanguageTag(tag) === code);
  const followsDevice = choice === 'system' || deviceTag !== undefined;
  return {
    code,
    locale: deviceTag ?? code,
    direction: code === 'ar' ? 'rtl' : 'ltr',
    firstWeekday: followsDevice ? firstWeekday : LANGUAGES[code].firstWeekday,
  };
}
