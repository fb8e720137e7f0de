import { LANGUAGE_CODES, resolveLanguage } from '../../../src/language/languages';
import { loadI18n } from '../i18n';

function loadDeviceLanguage(languageTag: string) {
  return loadI18n(resolveLanguage('system', { languageTags: [languageTag], firstWeekday: 1 }));
}

it.each(LANGUAGE_CODES)('loads the file of %s', async (code) => {
  const { t } = await loadDeviceLanguage(code);

  expect(t('welcome.tagline')).toBe(jest.requireActual(`../${code}.json`).welcome.tagline);
});

it("formats a number as the device's region does", async () => {
  const { t } = await loadDeviceLanguage('de-CH');

  expect(t('form.tooLong', { maxLength: 10_000 })).toMatch(/10['’]000/);
});

it.each([
  ['ar-EG', '١٢'],
  ['ar-MA', '12'],
])('writes a number in the digits of %s', async (languageTag, expectedDigits) => {
  const { t } = await loadDeviceLanguage(languageTag);

  expect(t('recoveryCode.word', { position: 12 })).toContain(expectedDigits);
});

it("keeps the digits of the user's text", async () => {
  const { t } = await loadDeviceLanguage('ar-EG');

  expect(t('card.ending', { lastDigits: '4821' })).toContain('4821');
});
