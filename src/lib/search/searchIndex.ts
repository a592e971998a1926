import type { Content } from '@/lib/content';

import { createDocuments, type SearchDocument, type TopicId } from './documents';
import { createFullTextIndex, type FullTextIndex } from './fullText';
import { createLexicon, type Lexicon } from './lexicon';
import { normalizeLists, normalizePatterns, type Pattern, type PatternLists } from './patterns';
import { splitWords } from './tokens';
import type { WarningVocabulary } from './warningRules';

const STRENGTHS = ['strong', 'medium', 'weak'] as const;
export type Strength = (typeof STRENGTHS)[number];

export interface SearchVocabulary {
  stopWords: string[];
  lists: Record<string, string[]>;
  topics: Record<TopicId, Record<Strength, string[]>>;
}

export interface Topic extends SearchDocument {
  /** Ordered from strongest to weakest. */
  keywords: { strength: Strength; patterns: Pattern[] }[];
}

export interface SearchIndex {
  topics: Topic[];
  stopWords: Set<string>;
  lists: PatternLists;
  lexicon: Lexicon;
  fullText: FullTextIndex;
}

/** The patterns of `vocabulary` can also refer to the lists of `warningVocabulary`. */
export function createSearchIndex(
  content: Content,
  vocabulary: SearchVocabulary,
  warningVocabulary: WarningVocabulary,
): SearchIndex {
  const topics = createDocuments(content).map((document) => ({
    ...document,
    keywords: STRENGTHS.map((strength) => ({
      strength,
      patterns: normalizePatterns(vocabulary.topics[document.result.id][strength]),
    })),
  }));
  const stopWords = new Set(splitWords(vocabulary.stopWords.join(' ')));
  const lists = normalizeLists({ ...warningVocabulary.lists, ...vocabulary.lists });
  const patterns = topics.flatMap((topic) => topic.keywords.flatMap((group) => group.patterns));

  return {
    topics,
    stopWords,
    lists,
    lexicon: createLexicon(patterns, lists, warningVocabulary.elisions),
    fullText: createFullTextIndex(topics, stopWords),
  };
}
