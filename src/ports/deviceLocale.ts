export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** ISO 4217. */
  currencyCode: string | null;
  /** 0 is Sunday, 6 is Saturday. */
  firstWeekday: number;
}
