import { LANGUAGES, type Language } from '@/lib/language';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';
import nl from '@/locales/nl.json';

interface Translations {
  [key: string]: string | Translations;
}

interface Entry {
  key: string;
  text: string;
}

const TRANSLATIONS: Record<Language, Translations> = { en, es, fr, nl };
const PLACEHOLDER_PATTERN = /{{.*?}}/g;
/** Excludes placeholders. Names and cognates, such as "Constipation", fit within this length. */
const MAX_UNTRANSLATED_LENGTH = 12;

function flattenEntries(translations: Translations, prefix = ''): Entry[] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [{ key: `${prefix}${key}`, text: value }]
      : flattenEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(entries: Entry[]): string[] {
  return entries.map(({ key }) => key).sort();
}

function listPlaceholders(entries: Entry[]): string[] {
  return entries
    .flatMap(({ key, text }) =>
      (text.match(PLACEHOLDER_PATTERN) ?? []).map((placeholder) => `${key} ${placeholder}`),
    )
    .sort();
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s locale', (language) => {
  const entries = flattenEntries(TRANSLATIONS[language]);
  const englishEntries = flattenEntries(en);

  test('has the same keys as English', () => {
    expect(listKeys(entries)).toEqual(listKeys(englishEntries));
  });

  test('has the same placeholders as English in each string', () => {
    expect(listPlaceholders(entries)).toEqual(listPlaceholders(englishEntries));
  });

  test('has no long string that equals its English source', () => {
    const englishTextByKey = new Map(englishEntries.map(({ key, text }) => [key, text]));
    const longEntries = entries.filter(
      ({ text }) => text.replace(PLACEHOLDER_PATTERN, '').length > MAX_UNTRANSLATED_LENGTH,
    );
    expect(longEntries.filter(({ key, text }) => text === englishTextByKey.get(key))).toEqual([]);
  });
});

test.each(LANGUAGES)('%s locale has no blank string', (language) => {
  const entries = flattenEntries(TRANSLATIONS[language]);
  expect(entries.filter(({ text }) => text.trim() === '')).toEqual([]);
});
