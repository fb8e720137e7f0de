import { parseLanguageChoice, resolveLanguage } from '../languages';

const MONDAY = 1;

function createDeviceLocale(...languageTags: string[]) {
  return { languageTags, firstWeekday: MONDAY };
}

it.each([
  ['de-CH', 'de'],
  ['es-419', 'es'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hant-US', 'zh-Hant'],
  ['pt', 'pt-BR'],
  ['pt-PT', 'pt-BR'],
  ['in-ID', 'id'],
  ['arn-CL', 'en'],
])('gives a device set to %s the language %s', (languageTag, expectedCode) => {
  expect(resolveLanguage('system', createDeviceLocale(languageTag)).code).toBe(expectedCode);
});

it('takes the first device language that has a translation', () => {
  expect(resolveLanguage('system', createDeviceLocale('ca-ES', 'es-ES', 'en')).code).toBe('es');
});

it("keeps the device's region and first weekday for one of the device's languages", () => {
  expect(resolveLanguage('en', createDeviceLocale('de-CH', 'en-CH'))).toMatchObject({
    locale: 'en-CH',
    firstWeekday: MONDAY,
  });
});

it("uses the language's own conventions when the device does not list it", () => {
  expect(resolveLanguage('ar', createDeviceLocale('de-CH'))).toEqual({
    code: 'ar',
    locale: 'ar',
    direction: 'rtl',
    firstWeekday: 6,
  });
});

it("keeps the device's first weekday when it falls back to English", () => {
  expect(resolveLanguage('system', createDeviceLocale('nl-NL')).firstWeekday).toBe(MONDAY);
});

it.each([null, 'nl', 'constructor'])('follows the device when the stored choice is %s', (value) => {
  expect(parseLanguageChoice(value)).toBe('system');
});
