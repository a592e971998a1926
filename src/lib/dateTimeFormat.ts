const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Returns a cached formatter, because constructing one costs milliseconds on Hermes. */
export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = locale + JSON.stringify(options);
  const format = formatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatCache.set(cacheKey, format);
  return format;
}
