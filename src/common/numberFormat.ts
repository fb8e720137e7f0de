/** Constructing a formatter costs far more than using one. */
const formatters = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  locale: string,
  options: Intl.NumberFormatOptions = {},
): string {
  const cacheKey = locale + JSON.stringify(options);
  const formatter = formatters.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
  formatters.set(cacheKey, formatter);
  return formatter.format(value);
}

/** Replaces each ASCII digit with the locale's own, for a year, a day or a time. */
export function localizeDigits(text: string, locale: string): string {
  return text.replace(/\d/g, (digit) => formatNumber(Number(digit), locale));
}
