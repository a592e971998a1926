/* eslint-disable @typescript-eslint/no-require-imports -- require defers evaluation of each language's JSON. */
import type { Content } from '@/lib/content';
import type { Language } from '@/lib/language';

// Metro resolves only literal require paths.
const CONTENT_LOADERS: Record<Language, () => Content> = {
  en: () => ({
    days: require('./en/days.json'),
    cards: require('./en/cards.json'),
    scripts: require('./en/scripts.json'),
    guides: require('./en/guides.json'),
  }),
  es: () => ({
    days: require('./es/days.json'),
    cards: require('./es/cards.json'),
    scripts: require('./es/scripts.json'),
    guides: require('./es/guides.json'),
  }),
  fr: () => ({
    days: require('./fr/days.json'),
    cards: require('./fr/cards.json'),
    scripts: require('./fr/scripts.json'),
    guides: require('./fr/guides.json'),
  }),
  nl: () => ({
    days: require('./nl/days.json'),
    cards: require('./nl/cards.json'),
    scripts: require('./nl/scripts.json'),
    guides: require('./nl/guides.json'),
  }),
};

const contentCache: Partial<Record<Language, Content>> = {};

/** Returns the bundled content for `language`, loaded on first use. The reference is stable. */
export function getContent(language: Language): Content {
  return (contentCache[language] ??= CONTENT_LOADERS[language]());
}
