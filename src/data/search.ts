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
  type WarningRules,
  type WarningVocabulary,
} from '@/lib/search/warningRules';
import { findWarning } from '@/lib/search/warnings';

import { getContent } from './content';
import enSearch from './en/search.json';
import enWarnings from './en/warnings.json';
import esSearch from './es/search.json';
import esWarnings from './es/warnings.json';
import frSearch from './fr/search.json';
import frWarnings from './fr/warnings.json';
import nlSearch from './nl/search.json';
import nlWarnings from './nl/warnings.json';

export type { SearchResult, Warning };

interface Vocabulary {
  search: SearchVocabulary;
  warnings: WarningVocabulary;
}

const VOCABULARIES: Record<Language, Vocabulary> = {
  en: { search: enSearch, warnings: enWarnings },
  es: { search: esSearch, warnings: esWarnings },
  fr: { search: frSearch, warnings: frWarnings },
  nl: { search: nlSearch, warnings: nlWarnings },
};

const searchIndexCache: Partial<Record<Language, SearchIndex>> = {};
const warningRulesCache: Partial<Record<Language, WarningRules>> = {};

function buildSearchIndex(language: Language): SearchIndex {
  const { search, warnings } = VOCABULARIES[language];
  return createSearchIndex(getContent(language), search, warnings);
}

function getSearchIndex(language: Language): SearchIndex {
  return (searchIndexCache[language] ??= buildSearchIndex(language));
}

function getWarningRules(language: Language): WarningRules {
  return (warningRulesCache[language] ??= compileWarningRules(VOCABULARIES[language].warnings));
}

/** Returns the most urgent warning in `message`, which may be in any supported language. */
export function detectWarning(language: Language, message: string): Warning | null {
  return findWarning(message, LANGUAGES.map(getWarningRules), getWarningRules(language));
}

interface SearchResponse {
  warning: Warning | null;
  /** At most five scripts and guides, best first. */
  results: SearchResult[];
}

/** The last word of `query` may be a prefix. */
export function searchContent(language: Language, query: string): SearchResponse {
  const warning = detectWarning(language, query);
  return { warning, results: rankResults(getSearchIndex(language), query, warning) };
}

interface MessageAnalysis {
  warning: Warning | null;
  /** The script or guide to link. It is never the pediatrician guide, which `warning` opens. */
  match: SearchResult | null;
}

export function analyzeMessage(language: Language, message: string): MessageAnalysis {
  const warning = detectWarning(language, message);
  return { warning, match: findBestResult(getSearchIndex(language), message, warning) };
}
