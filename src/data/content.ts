import type { Content } from '@/lib/content';
import type { Language } from '@/lib/language';

// require defers evaluation until the loader runs. Metro resolves only literal paths.
const CONTENT_LOADERS: Record<Language, () => Content> = {
  en: () => ({
    days: require('./en/days.json') as Content['days'],
    cards: require('./en/cards.json') as Content['cards'],
    scripts: require('./en/scripts.json') as Content['scripts'],
    guides: require('./en/guides.json') as Content['guides'],
  }),
  es: () => ({
    days: require('./es/days.json') as Content['days'],
    cards: require('./es/cards.json') as Content['cards'],
    scripts: require('./es/scripts.json') as Content['scripts'],
    guides: require('./es/guides.json') as Content['guides'],
  }),
  fr: () => ({
    days: require('./fr/days.json') as Content['days'],
    cards: require('./fr/cards.json') as Content['cards'],
    scripts: require('./fr/scripts.json') as Content['scripts'],
    guides: require('./fr/guides.json') as Content['guides'],
  }),
  nl: () => ({
    days: require('./nl/days.json') as Content['days'],
    cards: require('./nl/cards.json') as Content['cards'],
    scripts: require('./nl/scripts.json') as Content['scripts'],
    guides: require('./nl/guides.json') as Content['guides'],
  }),
};

const contentCache: Partial<Record<Language, Content>> = {};

/** Returns the bundled content for `language`, loaded on first use. The reference is stable. */
export function getContent(language: Language): Content {
  return (contentCache[language] ??= CONTENT_LOADERS[language]());
}
