import { getDeviceLocale } from '../deviceLocale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
    { languageTag: 'es-MX' },
  ],
  getCalendars: () => [{ firstWeekday: 1 }],
}));

it('maps the device settings, numbering Sunday as 0', () => {
  expect(getDeviceLocale()).toEqual({
    languageTags: ['en-US', 'es-MX'],
    regionCode: 'US',
    currencyCode: 'USD',
    firstWeekday: 0,
  });
});
