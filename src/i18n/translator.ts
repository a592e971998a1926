// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/lib/language';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';
import nl from '@/locales/nl.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<Language, typeof en> = { en, es, fr, nl };

export function createTranslator(language: Language): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Translations are plain text. The printed page escapes them when it builds its HTML.
    interpolation: { escapeValue: false },
  });
  return i18n.getFixedT(language);
}
