export const LANGUAGES = ['en', 'es', 'fr', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  nl: 'Nederlands',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Returns the supported language of a BCP-47 `tag`, or undefined when it has no translation. */
function findLanguage(tag: string): Language | undefined {
  const primarySubtag = tag.split('-')[0]?.toLowerCase();
  return LANGUAGES.find((language) => language === primarySubtag);
}

/** Returns the first supported language in `tags`, which are ordered by preference. */
export function resolveLanguage(tags: readonly string[]): Language {
  return tags.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}

/** Returns the locale for dates in `language`: the phone's regional variant when it has one. */
export function resolveLocale(language: Language, deviceTags: readonly string[]): string {
  return deviceTags.find((tag) => findLanguage(tag) === language) ?? language;
}
