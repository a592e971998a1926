/* eslint-disable @typescript-eslint/no-require-imports -- require defers evaluation of each language's JSON. */
import { LANGUAGES, type Language } from '@/lib/language';
import type { SearchResult } from '@/lib/search/documents';
import { findBestResult, rankResults } from '@/lib/search/ranking';
import {
  createSearchIndex,
  type SearchIndex,
  type SearchVocabulary,
} from '@/lib/search/searchIndex';
import type { Warning } from '@/lib/search/signs';
import {
  compileWarningRules,
  findWarning,
  type WarningRules,
  type WarningVocabulary,
} from '@/lib/search/warnings';

import { getContent } from './content';

export type { SearchResult, Warning };

interface Vocabulary {
  search: SearchVocabulary;
  warnings: WarningVocabulary;
}

// Metro resolves only literal require paths.
const VOCABULARY_LOADERS: Record<Language, () => Vocabulary> = {
  en: () => ({ search: require('./en/search.json'), warnings: require('./en/warnings.json') }),
  es: () => ({ search: require('./es/search.json'), warnings: require('./es/warnings.json') }),
  fr: () => ({ search: require('./fr/search.json'), warnings: require('./fr/warnings.json') }),
  nl: () => ({ search: require('./nl/search.json'), warnings: require('./nl/warnings.json') }),
};

const searchIndexCache: Partial<Record<Language, SearchIndex>> = {};
const warningRulesCache: Partial<Record<Language, WarningRules>> = {};

function buildSearchIndex(language: Language): SearchIndex {
  const { search, warnings } = VOCABULARY_LOADERS[language]();
  return createSearchIndex(getContent(language), search, warnings);
}

function getSearchIndex(language: Language): SearchIndex {
  return (searchIndexCache[language] ??= buildSearchIndex(language));
}

function getWarningRules(language: Language): WarningRules {
  return (warningRulesCache[language] ??= compileWarningRules(
    VOCABULARY_LOADERS[language]().warnings,
  ));
}

/** Returns the most urgent warning in `message`, which may be in any supported language. */
export function detectWarning(language: Language, message: string): Warning | null {
  return findWarning(message, LANGUAGES.map(getWarningRules), getWarningRules(language));
}

/** Returns at most five scripts and guides for `query`, best first. Its last word may be a prefix. */
export function searchContent(language: Language, query: string): SearchResult[] {
  return rankResults(getSearchIndex(language), query, detectWarning(language, query));
}

/** Returns the link to show under a chat `message`. It is never the pediatrician guide. */
export function findMatchingContent(language: Language, message: string): SearchResult | null {
  return findBestResult(getSearchIndex(language), message, detectWarning(language, message));
}
