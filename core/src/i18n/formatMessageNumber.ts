const numberFormats = new Map<string, Intl.NumberFormat>();

/**
 * Formats `{{value, number}}` and `{{value, number(maximumFractionDigits: 4)}}`. The cache key of i18next's own
 * formatter includes every message parameter, so it constructs an Intl.NumberFormat for each title and name.
 */
export function formatMessageNumber(
  value: number,
  language: string | undefined,
  { maximumFractionDigits }: Pick<Intl.NumberFormatOptions, 'maximumFractionDigits'>,
): string {
  const cacheKey = `${language}:${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(cacheKey) ?? new Intl.NumberFormat(language, { maximumFractionDigits });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}
